import type { Guidance } from '../../types/guidance';
import type { Cue } from './Cue';
import type { CueRuleFactory } from './CueRule';

/** Limits the cues of a runner who follows the edge of the course corridor. */
const COURSE_COOLDOWN_MS = 10_000;
const MIN_REPEAT_INTERVAL_MS = 30_000;
/** The interval grows with the age of a warning, for a runner who has left the route for good. */
const REPEAT_AGE_FRACTION = 0.25;
const TURN_APPROACH_DISTANCE_M = 100;
const TURN_ARRIVAL_DISTANCE_M = 25;

function selectWarning(guidance: Guidance | undefined): Cue | null {
  if (guidance?.isWrongWay) return { kind: 'wrongWay' };
  return guidance?.returnVector ? { kind: 'offCourse', returnVector: guidance.returnVector } : null;
}

const createRaceStartRule: CueRuleFactory = () => (run, previousRun) =>
  previousRun.metrics.race?.phase !== 'racing' && run.metrics.race?.phase === 'racing'
    ? { kind: 'raceStart' }
    : null;

/** Announces a warning, repeats it while it holds, and announces its end. */
const createCourseRule: CueRuleFactory = () => {
  let announcedKind: Cue['kind'] | undefined;
  let changedAtMs = -Infinity;
  let announcedAtMs = -Infinity;
  return ({ guidance, metrics: { race, movingMs, status } }) => {
    const warning = selectWarning(guidance);
    if (status === 'paused' || (!warning && !announcedKind)) return null;
    const silenceMs = movingMs - announcedAtMs;
    if (warning?.kind === announcedKind) {
      const ageMs = announcedAtMs - changedAtMs;
      if (silenceMs < Math.max(MIN_REPEAT_INTERVAL_MS, REPEAT_AGE_FRACTION * ageMs)) return null;
    } else {
      if (warning?.kind !== 'wrongWay' && silenceMs < COURSE_COOLDOWN_MS) return null;
      announcedKind = warning?.kind;
      changedAtMs = movingMs;
    }
    announcedAtMs = movingMs;
    return warning ?? (race?.phase === 'racing' ? { kind: 'backOnCourse' } : null);
  };
};

/** Announces each turn twice: on approach, with its distance, and on arrival. */
const createTurnRule: CueRuleFactory = () => {
  let announced = { offsetM: -1, hasArrived: false };
  return ({ guidance, metrics: { race } }) => {
    if (!guidance?.nextTurn || race?.phase !== 'racing' || selectWarning(guidance)) return null;
    const { offsetM, direction } = guidance.nextTurn;
    const distanceM = offsetM - race.progressM;
    if (distanceM > TURN_APPROACH_DISTANCE_M) return null;
    const hasArrived = distanceM <= TURN_ARRIVAL_DISTANCE_M;
    if (offsetM === announced.offsetM && hasArrived === announced.hasArrived) return null;
    announced = { offsetM, hasArrived };
    return { kind: 'turn', direction, distanceM: hasArrived ? null : distanceM };
  };
};

export const ROUTE_RULES = [createRaceStartRule, createCourseRule, createTurnRule];
