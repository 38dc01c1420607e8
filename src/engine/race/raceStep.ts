import type { Sample } from '../../types/sample';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { MAX_ACCURACY_M, SIGNAL_GAP_MS } from '../recording/gpsState';
import { STOP_WINDOW_MS } from '../recording/StandstillDetector';

/** Between fixes this far apart, the path can be much longer than the straight line. */
const SPARSE_INTERVAL_MS = 4000;

/** A sample with the runner's position in the course's projection. */
export interface RacePosition {
  sample: Sample;
  point: PlanarPoint;
  /** The moving time at which the runner reached `point`. */
  pointMovingMs: number;
}

/** The movement between two consecutive samples. */
export interface RaceStep {
  from: PlanarPoint;
  to: PlanarPoint;
  straightM: number;
  /** The estimated length of the runner's path, paused or not. */
  movedM: number;
  /** The part of movedM that was covered in moving time. */
  timedM: number;
  /** The part of movedM that was covered during an auto-pause, beyond a normal restart. */
  autoPausedM: number;
  /** How much further than straightM the runner is expected to be along the course. */
  unobservedM: number;
  hasManualPause: boolean;
}

export function hasMoved(from: Sample, to: Sample): boolean {
  return to.distM > from.distM || to.segmentIndex !== from.segmentIndex;
}

export function createRaceStep(
  { sample: previous, point: from, pointMovingMs }: RacePosition,
  { sample, point: to }: RacePosition,
): RaceStep {
  const straightM = computePlanarDistanceM(from, to);
  const movingMs = sample.movingMs - previous.movingMs;
  const averageSpeedMPerMs = previous.movingMs > 0 ? previous.distM / previous.movingMs : 0;
  const atAveragePaceM = movingMs * averageSpeedMPerMs;
  const intervalMs = sample.t - previous.t;
  const isSignalGap = intervalMs >= SIGNAL_GAP_MS;
  const hasManualPause = sample.segmentIndex !== previous.segmentIndex;
  const step = {
    from,
    to,
    straightM,
    movedM: straightM,
    timedM: straightM,
    autoPausedM: 0,
    unobservedM: 0,
    hasManualPause,
  };

  if (hasManualPause) {
    step.movedM = Math.max(straightM, sample.pausedDistM - previous.pausedDistM);
    step.timedM = Math.min(step.movedM, atAveragePaceM);
    step.unobservedM = step.movedM - straightM;
  } else if (movingMs === 0) {
    // The timer ran until the stop was detected, and that time covers the first metres after it.
    const detectionMs = isSignalGap ? STOP_WINDOW_MS : Math.max(STOP_WINDOW_MS, intervalMs);
    const isFromStop = pointMovingMs < sample.movingMs;
    step.timedM = isFromStop ? Math.min(straightM, detectionMs * averageSpeedMPerMs) : 0;
    step.autoPausedM = straightM - step.timedM;
  } else if (movingMs >= SPARSE_INTERVAL_MS) {
    step.movedM = Math.max(straightM, atAveragePaceM);
    step.timedM = step.movedM;
    const isLikelyStop = isSignalGap && straightM <= MAX_ACCURACY_M;
    step.unobservedM = isLikelyStop ? 0 : step.movedM - straightM;
  }
  return step;
}
