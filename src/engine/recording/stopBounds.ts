import { computeReachM } from '../samples/speed';
import { measureDisplacementM, measureSpeedMps, type RunFix } from './RunFix';
import { STOP_WINDOW_MS } from './stopWindows';

const MIN_NOISE_MARGIN_M = 2;
const MAX_NOISE_MARGIN_M = 8;
const NOISE_MARGIN_PER_JITTER_M = 0.3;
/** This displacement shows a speed, even if it takes less than STOP_WINDOW_MS. */
const SPEED_BASELINE_M = 8;

/** How far the runner gets ahead, between two fixes, of someone at half of speedMps. */
function measureLeadM(from: RunFix, to: RunFix, speedMps: number): number {
  return measureDisplacementM(from, to) - computeReachM(speedMps / 2, to.t - from.t);
}

/** The index of the fix at which movement at speedMps ended: the one with the largest lead. */
export function findArrivalIndex(fixes: readonly RunFix[], speedMps: number): number {
  const leadsM = fixes.map((fix) => measureLeadM(fixes[0], fix, speedMps));
  return leadsM.indexOf(Math.max(...leadsM));
}

/**
 * The index of the fix at which movement at speedMps began: the one from which the last fix has
 * the largest lead. It is 0 unless a later fix is better by more than marginM.
 */
export function findSetOffIndex(
  fixes: readonly RunFix[],
  speedMps: number,
  marginM: number,
): number {
  const leadsM = fixes.map((fix) => measureLeadM(fix, fixes[fixes.length - 1], speedMps));
  const maxLeadM = Math.max(...leadsM);
  return maxLeadM > leadsM[0] + marginM ? leadsM.indexOf(maxLeadM) : 0;
}

/** The speed at the last of two or more fixes. */
export function measureEndSpeedMps(fixes: readonly RunFix[]): number {
  const last = fixes[fixes.length - 1];
  const isBaseline = (fix: RunFix): boolean =>
    last.t - fix.t >= STOP_WINDOW_MS || measureDisplacementM(fix, last) >= SPEED_BASELINE_M;
  return measureSpeedMps(fixes.findLast(isBaseline) ?? fixes[0], last);
}

/** How far GPS noise can hold back a slow walker. It grows with the path that leads nowhere. */
export function computeNoiseMarginM(fixes: readonly RunFix[], displacementM: number): number {
  const jitterM = fixes.reduce((pathM, fix) => pathM + fix.stepM, 0) - displacementM;
  return Math.min(MAX_NOISE_MARGIN_M, MIN_NOISE_MARGIN_M + NOISE_MARGIN_PER_JITTER_M * jitterM);
}
