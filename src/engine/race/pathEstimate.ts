import type { Sample } from '../../types/sample';
import { LONG_GAP_MS, SIGNAL_GAP_MS } from '../recording/gpsState';
import { computeReachM, EASY_RUN_SPEED_MPS, MIN_RUNNING_CADENCE } from '../samples/speed';
import { MAX_LATERAL_M } from './Course';
import type { RaceStep } from './raceStep';

/** In a gap that was covered on foot, the path can be this multiple of its estimate. */
const TRUSTED_GAP_RATIO = 1.2;
/** The runner's own speed begins as if they had already run easily for this long. */
const PRIOR_MS = 10_000;

function computeOwnSpeedMps(first: Sample, last: Sample): number {
  const distanceM = last.distM - first.distM + computeReachM(EASY_RUN_SPEED_MPS, PRIOR_MS);
  return (distanceM * 1000) / (last.movingMs - first.movingMs + PRIOR_MS);
}

/** A long gap is trusted only with running steps, or while the runner's own speed is unknown. */
function canHideRide({ kind, from, to, durationMs }: RaceStep, firstSample: Sample): boolean {
  const hasRunningSteps = kind === 'moving' && (to.sample.cadence ?? 0) >= MIN_RUNNING_CADENCE;
  const isSpeedKnown = from.sample.movingMs - firstSample.movingMs >= LONG_GAP_MS;
  return durationMs >= LONG_GAP_MS && isSpeedKnown && !hasRunningSteps;
}

/** The distance that the runner can have covered on foot in gapMs. */
function estimateGapM(step: RaceStep, gapMs: number, firstSample: Sample): number {
  const atOwnSpeedM = computeReachM(computeOwnSpeedMps(firstSample, step.from.sample), gapMs);
  if (!canHideRide(step, firstSample)) {
    return Math.max(atOwnSpeedM, step.straightM) * TRUSTED_GAP_RATIO;
  }
  return Math.max(atOwnSpeedM, Math.min(step.straightM, computeReachM(EASY_RUN_SPEED_MPS, gapMs)));
}

/** Replaces a step's straight line by what the runner's speed since firstSample suggests. */
export function estimatePath(step: RaceStep, firstSample: Sample): RaceStep {
  const { kind, from, to, durationMs, movingMs, straightM } = step;
  const speedMps = computeOwnSpeedMps(firstSample, from.sample);
  const inMovingTimeM = computeReachM(speedMps, movingMs);
  const measuredM = Math.max(straightM, to.sample.pausedDistM - from.sample.pausedDistM);
  const atOwnSpeedM = kind === 'unobserved' ? computeReachM(speedMps, durationMs) : inMovingTimeM;
  const pathM = Math.max(measuredM, atOwnSpeedM);
  const isLikelyStop = kind !== 'moving' && measuredM <= MAX_LATERAL_M;
  const estimate = { ...step, pathM, expectedExtraM: isLikelyStop ? 0 : pathM - straightM };

  switch (kind) {
    case 'stopped':
      return { ...step, timedM: Math.min(straightM, inMovingTimeM) };
    case 'positionError':
    case 'skipped':
      return { ...estimate, timedM: inMovingTimeM };
    case 'unobserved': {
      const gapM = estimateGapM(step, durationMs, firstSample);
      return { ...estimate, timedM: Math.min(straightM, inMovingTimeM), gapM };
    }
    case 'moving': {
      if (durationMs < SIGNAL_GAP_MS) return { ...estimate, timedM: pathM };
      const gapM = estimateGapM(step, movingMs, firstSample);
      return { ...estimate, timedM: gapM, gapM };
    }
  }
}
