import type { GhostTimeline } from '../../types/race';
import type { Sample } from '../../types/sample';
import { simplifyPath } from '../geo/simplify';
import { clamp, interpolateTable } from '../interpolation';
import { roundToScale } from '../recording/rounding';
import { RaceTracker } from './RaceTracker';
import type { RouteGeometry } from './routeGeometry';

const MAX_ENTRY_COUNT = 1000;
const TOLERANCE_M = 1;
const PROGRESS_STEPS_PER_M = 10;
/** Within these intervals, two samples per entry describe the pace of a moving ghost. */
const MIN_SAMPLE_INTERVAL_MS = 3500;
const MAX_SAMPLE_INTERVAL_MS = 7500;

interface ProgressRecord {
  progressM: number;
  timedMs: number;
  estimatedDistanceM: number;
}

/** Omits samples only between two moving intervals, so every stop and pause keeps its ends. */
function thinSamples(samples: readonly Sample[], raceMs: number): Sample[] {
  const intervalMs = clamp(
    raceMs / (2 * MAX_ENTRY_COUNT),
    MIN_SAMPLE_INTERVAL_MS,
    MAX_SAMPLE_INTERVAL_MS,
  );
  let lastMs = -Infinity;
  return samples.filter((sample, index) => {
    const next = samples.at(index + 1);
    const canOmit =
      next !== undefined &&
      next.t - lastMs <= intervalMs &&
      next.distM > sample.distM &&
      sample.distM > samples[index - 1].distM;
    if (!canOmit) lastMs = sample.t;
    return !canOmit;
  });
}

/** Feeds the samples to the tracker and returns the progress of its last attempt. */
function trackProgress(tracker: RaceTracker, samples: readonly Sample[]): ProgressRecord[] {
  const records: ProgressRecord[] = [];
  for (const sample of samples) {
    tracker.addSample(sample);
    const { attempt } = tracker;
    if (attempt === null) {
      records.length = 0;
      continue;
    }
    const { timer } = attempt;
    const { progressM, estimatedDistanceM } = timer;
    records.push({ progressM, timedMs: timer.getTimedMs(tracker.movingMs), estimatedDistanceM });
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

/** The times are scaled to raceMs, which is rounded, and can come from an earlier release's rules. */
export function createGhostTimeline(
  route: RouteGeometry,
  keptSamples: readonly Sample[],
  raceMs: number,
): GhostTimeline {
  const { lengthM } = route;
  const tracker = new RaceTracker(route);
  const records = trackProgress(tracker, thinSamples(keptSamples, raceMs));
  const paceMsPerM = tracker.attempt?.timer.getPaceMsPerM() ?? 0;
  if (paceMsPerM === 0 || raceMs <= 0) return createEvenPaceTimeline(lengthM, raceMs);

  const scale = raceMs / (paceMsPerM * lengthM);
  const timeline: GhostTimeline = { progressM: [0], timeMs: [0] };
  for (const { progressM, timedMs, estimatedDistanceM } of records) {
    const timeMs = Math.round((timedMs + estimatedDistanceM * paceMsPerM) * scale);
    timeline.progressM.push(Math.min(lengthM, roundToScale(progressM, PROGRESS_STEPS_PER_M)));
    timeline.timeMs.push(Math.min(raceMs, timeMs));
  }
  timeline.progressM.push(lengthM);
  timeline.timeMs.push(raceMs);
  return simplifyTimeline(timeline, lengthM / raceMs);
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
