import type { Sample } from '../../types/sample';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { SIGNAL_GAP_MS } from '../recording/gpsState';
import { classifyInterval, isUnmeasuredPause } from '../samples/intervals';
import { computeReachM, MAX_SPEED_MPS, MAX_SUSTAINED_SPEED_MPS } from '../samples/speed';
import { MAX_LATERAL_M } from './Course';

/** Between fixes this far apart, the path can be much longer than the straight line. */
const SPARSE_INTERVAL_MS = 4000;
/** The average speed begins as if the runner had already covered this distance in this time. */
const PRIOR_DISTANCE_M = 30;
const PRIOR_MS = 10_000;

/** A sample with its position in the course's projection. */
export interface RacePosition {
  sample: Sample;
  point: PlanarPoint;
}

/**
 * `skipped` is a manual pause or a ride. `unobserved` is a crash, or a signal gap that looks like a
 * stop: only the course can show whether the runner ran on.
 */
export type StepKind = 'moving' | 'stopped' | 'positionError' | 'skipped' | 'unobserved';

/** The movement between two consecutive samples. */
export interface RaceStep {
  kind: StepKind;
  from: RacePosition;
  to: RacePosition;
  durationMs: number;
  movingMs: number;
  straightM: number;
  /** The estimated length of the runner's path, timed or not. */
  pathM: number;
  /** The longest course distance that movingMs accounts for. */
  timedM: number;
  /** How much further than straightM the runner is expected to be along the course. */
  expectedExtraM: number;
}

function classifyStep(from: Sample, to: Sample, straightM: number): StepKind {
  const durationMs = to.t - from.t;
  switch (classifyInterval(from, to)) {
    case 'moving':
      // Samples of format version 1 add the distance of an auto-pause after it, with no time.
      if (to.movingMs === from.movingMs) return 'stopped';
      // An imported run's distance is its device's, so its position can jump while it is moving.
      return straightM > computeReachM(MAX_SPEED_MPS, durationMs) ? 'positionError' : 'moving';
    case 'stopped':
      return durationMs >= SIGNAL_GAP_MS ? 'unobserved' : 'stopped';
    case 'paused': {
      const isOnFoot = straightM <= computeReachM(MAX_SUSTAINED_SPEED_MPS, durationMs);
      return isUnmeasuredPause(from, to) && isOnFoot ? 'unobserved' : 'skipped';
    }
    case 'positionError':
      return 'positionError';
  }
}

function computeAverageSpeedMps(first: Sample, last: Sample): number {
  const distanceM = last.distM - first.distM + PRIOR_DISTANCE_M;
  return (distanceM * 1000) / (last.movingMs - first.movingMs + PRIOR_MS);
}

/** Replaces the straight line by what the runner's average speed suggests. */
function estimatePath(step: RaceStep, speedMps: number): RaceStep {
  const { kind, from, to, durationMs, movingMs, straightM } = step;
  const measuredM = Math.max(straightM, to.sample.pausedDistM - from.sample.pausedDistM);
  const inMovingTimeM = computeReachM(speedMps, movingMs);
  let pathM = measuredM;
  let timedM = Math.min(measuredM, inMovingTimeM);
  if (kind === 'unobserved') {
    pathM = Math.max(measuredM, computeReachM(speedMps, durationMs));
  } else if (kind !== 'stopped' && movingMs >= SPARSE_INTERVAL_MS) {
    pathM = Math.max(measuredM, inMovingTimeM);
    timedM = kind === 'moving' ? pathM : inMovingTimeM;
  }
  const isLikelyStop = kind !== 'moving' && measuredM <= MAX_LATERAL_M;
  return { ...step, pathM, timedM, expectedExtraM: isLikelyStop ? 0 : pathM - straightM };
}

export function createRaceStep(
  from: RacePosition,
  to: RacePosition,
  firstSample: Sample,
): RaceStep {
  const straightM = computePlanarDistanceM(from.point, to.point);
  const kind = classifyStep(from.sample, to.sample, straightM);
  const movingMs = to.sample.movingMs - from.sample.movingMs;
  const durationMs = to.sample.t - from.sample.t;
  const step = {
    kind,
    from,
    to,
    durationMs,
    movingMs,
    straightM,
    pathM: straightM,
    timedM: straightM,
    expectedExtraM: 0,
  };
  if (kind === 'moving' && movingMs < SPARSE_INTERVAL_MS) return step;
  return estimatePath(step, computeAverageSpeedMps(firstSample, from.sample));
}
