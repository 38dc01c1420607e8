import type { Sample } from '../../types/sample';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { SIGNAL_GAP_MS } from '../recording/gpsState';
import { classifyInterval, isUnmeasuredPause } from '../samples/intervals';
import { computeReachM, MAX_SPEED_MPS, MAX_SUSTAINED_SPEED_MPS } from '../samples/speed';
import { estimatePath } from './pathEstimate';

/** Between fixes this far apart, the path can be much longer than the straight line. */
const SPARSE_INTERVAL_MS = 4000;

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
  /** For a signal gap or a crash, the distance that the runner's own speed explains. Otherwise 0. */
  gapM: number;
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
      // A cadence of 0 shows that the runner really stood.
      return durationMs >= SIGNAL_GAP_MS && to.cadence !== 0 ? 'unobserved' : 'stopped';
    case 'paused': {
      const isOnFoot = straightM <= computeReachM(MAX_SUSTAINED_SPEED_MPS, durationMs);
      return isUnmeasuredPause(from, to) && isOnFoot ? 'unobserved' : 'skipped';
    }
    case 'positionError':
      return 'positionError';
  }
}

/** The runner's own speed is the average since firstSample. */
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
    gapM: 0,
    expectedExtraM: 0,
  };
  if (kind === 'moving' && movingMs < SPARSE_INTERVAL_MS) return step;
  return estimatePath(step, firstSample);
}
