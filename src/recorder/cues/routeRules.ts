import type { Guidance } from '../../types/guidance';
import type { Cue } from './Cue';
import type { CueRuleFactory } from './CueRule';

/** The progress that confirms a return to the route. */
const REJOIN_PROGRESS_M = 30;
const MIN_REPEAT_INTERVAL_MS = 30_000;
/** The interval grows with the age of a warning, for a runner who has left the route for good. */
const REPEAT_AGE_FRACTION = 0.25;
/** A turn that comes up closer than the minimum is announced only on arrival. */
const TURN_APPROACH_RANGE_M = { min: 70, max: 100 };
const TURN_ARRIVAL_DISTANCE_M = 25;

function selectWarning(guidance: Guidance | undefined): Cue | null {
  if (guidance?.isWrongWay) return { kind: 'wrongWay' };
  return guidance?.returnVector ? { kind: 'offCourse', returnVector: guidance.returnVector } : null;
}

/** The time from a first warning until the runner makes progress again. */
interface Deviation {
  startMs: number;
  nextCueMs: number;
  /** The progress when a warning last applied. */
  progressM: number;
  hasAnnouncedWrongWay: boolean;
}

/** Returns warning when it is due. The first wrong way always is. */
function scheduleWarning(warning: Cue, deviation: Deviation, movingMs: number): Cue | null {
  const isFirstWrongWay = warning.kind === 'wrongWay' && !deviation.hasAnnouncedWrongWay;
  if (!isFirstWrongWay && movingMs < deviation.nextCueMs) return null;
  const ageMs = movingMs - deviation.startMs;
  deviation.nextCueMs = movingMs + Math.max(MIN_REPEAT_INTERVAL_MS, REPEAT_AGE_FRACTION * ageMs);
  deviation.hasAnnouncedWrongWay ||= isFirstWrongWay;
  return warning;
}

/** Announces the start, and each deviation from its first warning to its end. */
const createCourseRule: CueRuleFactory = () => {
  let deviation: Deviation | null = null;
  return ({ guidance, metrics: { race, movingMs, status } }, previousRun) => {
    if (!race || status === 'paused') return null;
    const { phase, progressM } = race;
    const warning = selectWarning(guidance);
    if (warning) {
      deviation ??= { startMs: movingMs, nextCueMs: 0, progressM, hasAnnouncedWrongWay: false };
      deviation.progressM = progressM;
      return scheduleWarning(warning, deviation, movingMs);
    }
    if (phase !== 'racing') return null;
    if (!deviation) return previousRun.metrics.race?.phase === phase ? null : { kind: 'raceStart' };
    if (progressM - deviation.progressM < REJOIN_PROGRESS_M) return null;
    deviation = null;
    return { kind: 'backOnCourse' };
  };
};

/** Announces each turn on approach, with its distance, and on arrival. */
const createTurnRule: CueRuleFactory = () => {
  let announced = { offsetM: -1, hasArrived: false };
  return ({ guidance, metrics: { race } }) => {
    if (!guidance?.nextTurn || race?.phase !== 'racing' || selectWarning(guidance)) return null;
    const { offsetM, direction } = guidance.nextTurn;
    const distanceM = offsetM - race.progressM;
    const hasArrived = distanceM <= TURN_ARRIVAL_DISTANCE_M;
    const { min, max } = TURN_APPROACH_RANGE_M;
    if (!hasArrived && (distanceM < min || distanceM > max)) return null;
    if (offsetM === announced.offsetM && hasArrived === announced.hasArrived) return null;
    announced = { offsetM, hasArrived };
    return { kind: 'turn', direction, distanceM: hasArrived ? null : distanceM };
  };
};

export const ROUTE_RULES = [createCourseRule, createTurnRule];
