import type { GhostTimeline } from '../../types/race';
import type { Sample } from '../../types/sample';
import { simplifyPath } from '../geo/simplify';
import { clamp, interpolateTable } from '../interpolation';
import { roundToScale, roundToSecond } from '../recording/rounding';
import { RaceTracker } from './RaceTracker';
import type { RouteGeometry } from './routeGeometry';

const MAX_ENTRY_COUNT = 1000;
const TOLERANCE_M = 1;
const PROGRESS_STEPS_PER_M = 10;

interface ProgressRecord {
  progressM: number;
  movingMs: number;
  chargedM: number;
  skippedM: number;
}

/** Feeds the samples to the tracker and returns the progress since the last restart. */
function trackProgress(tracker: RaceTracker, samples: readonly Sample[]): ProgressRecord[] {
  let records: ProgressRecord[] = [];
  for (const sample of samples) {
    const previousAttempt = tracker.attempt;
    tracker.addSample(sample);
    const { attempt } = tracker;
    if (attempt === null) continue;
    const { start, progressM, chargedM, skippedM } = attempt.timer;
    if (attempt !== previousAttempt) {
      records = [{ progressM: start.offsetM, movingMs: start.movingMs, chargedM: 0, skippedM: 0 }];
    }
    records.push({ progressM, movingMs: sample.movingMs, chargedM, skippedM });
    if (attempt.isFinal) break;
  }
  return records;
}

/** Scales time by the average speed, so that one tolerance in metres applies to both axes. */
function simplifyTimeline(
  { progressM, timeMs }: GhostTimeline,
  speedMPerMs: number,
): GhostTimeline {
  const path = progressM.map((x, index) => ({ x, y: timeMs[index] * speedMPerMs }));
  const indices = simplifyPath(path, TOLERANCE_M, MAX_ENTRY_COUNT);
  return {
    progressM: indices.map((index) => progressM[index]),
    timeMs: indices.map((index) => timeMs[index]),
  };
}

/**
 * The timeline is on the clock that produced raceMs: the race's for an attempt, and that of
 * computeSourceRaceMs for the run that the route was made from.
 */
export function createGhostTimeline(
  route: RouteGeometry,
  samples: readonly Sample[],
  raceMs: number,
): GhostTimeline {
  const tracker = new RaceTracker(route);
  const records = trackProgress(tracker, samples);
  if (tracker.attempt === null || raceMs <= 0) return createEvenPaceTimeline(route.lengthM, raceMs);

  const { timer } = tracker.attempt;
  const raceClockErrorMs = Math.abs(raceMs - (tracker.getResult().raceMs ?? Infinity));
  const paceMsPerM = timer.getPaceMsPerM();
  const sourceRaceMs = samples[samples.length - 1].movingMs + timer.getAutoPauseChargeMs();
  const isRaceClock = raceClockErrorMs <= Math.abs(raceMs - roundToSecond(sourceRaceMs));
  const timeline: GhostTimeline = { progressM: [0], timeMs: [0] };
  for (const { progressM, movingMs, chargedM, skippedM } of records) {
    const timeMs = isRaceClock
      ? timer.getRaceMs(movingMs, chargedM, paceMsPerM)
      : Math.round(movingMs + (chargedM - skippedM) * paceMsPerM);
    timeline.progressM.push(Math.min(route.lengthM, roundToScale(progressM, PROGRESS_STEPS_PER_M)));
    timeline.timeMs.push(clamp(timeMs, 0, raceMs));
  }
  timeline.progressM.push(route.lengthM);
  timeline.timeMs.push(raceMs);
  return simplifyTimeline(timeline, route.lengthM / raceMs);
}

export function createEvenPaceTimeline(lengthM: number, raceMs: number): GhostTimeline {
  return { progressM: [0, lengthM], timeMs: [0, raceMs] };
}

/** The race time at which the ghost first reached progressM. */
export function interpolateGhostTimeMs(timeline: GhostTimeline, progressM: number): number {
  return interpolateTable(timeline.progressM, timeline.timeMs, progressM);
}

export function interpolateGhostProgressM(timeline: GhostTimeline, raceMs: number): number {
  const lastIndex = timeline.timeMs.length - 1;
  if (raceMs >= timeline.timeMs[lastIndex]) return timeline.progressM[lastIndex];
  return interpolateTable(timeline.timeMs, timeline.progressM, raceMs);
}
