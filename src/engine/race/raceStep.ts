import type { Sample } from '../../types/run';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { MAX_ACCURACY_M, SIGNAL_GAP_MS } from '../recording/gpsState';

/** The run before auto-resume triggers is paid for by the stop before auto-pause triggered. */
const AUTO_RESUME_ALLOWANCE_M = 30;

/** A sample with its position in the course's projection. */
export interface RacePosition {
  sample: Sample;
  point: PlanarPoint;
}

/** The movement between two positions. */
export interface RaceStep {
  from: PlanarPoint;
  to: PlanarPoint;
  /** The estimated length of the runner's path, paused or not. */
  movedM: number;
  /** The part of movedM that was covered in moving time. */
  timedM: number;
  /** The part of movedM beyond the straight line: curves in a pause or a signal gap. */
  unobservedM: number;
  hasPause: boolean;
}

export function hasMoved(from: Sample, to: Sample): boolean {
  return to.distM > from.distM || to.segmentIndex !== from.segmentIndex;
}

export function createRaceStep(from: RacePosition, to: RacePosition): RaceStep {
  const previous = from.sample;
  const { sample } = to;
  const movingMs = sample.movingMs - previous.movingMs;
  const straightM = computePlanarDistanceM(from.point, to.point);
  const atAveragePaceM =
    previous.movingMs > 0 ? (movingMs * previous.distM) / previous.movingMs : 0;
  const hasManualPause = sample.segmentIndex !== previous.segmentIndex;
  const hasPause = hasManualPause || movingMs < sample.t - previous.t;

  let movedM = straightM;
  let timedM = straightM;
  if (hasManualPause) {
    movedM = Math.max(straightM, sample.pausedDistM - previous.pausedDistM);
    timedM = Math.min(movedM, atAveragePaceM);
  } else if (hasPause) {
    timedM = Math.min(movedM, AUTO_RESUME_ALLOWANCE_M);
  } else if (movingMs >= SIGNAL_GAP_MS && straightM > MAX_ACCURACY_M) {
    movedM = Math.max(straightM, atAveragePaceM);
    timedM = movedM;
  }
  return {
    from: from.point,
    to: to.point,
    movedM,
    timedM,
    unobservedM: movedM - straightM,
    hasPause,
  };
}
