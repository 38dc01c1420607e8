import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { measureDisplacementM, measureSpeedMps, type RunFix } from './RunFix';

const STOP_WINDOW_MS = 5000;
/** A turnaround has no displacement either, but its apex is further away than this. */
export const MAX_STOP_RADIUS_M = 4;
export const RESUME_WINDOW_MS = 3000;
export const RESUME_SPEED_MPS = 1;
const MIN_NOISE_MARGIN_M = 2;
const MAX_NOISE_MARGIN_M = 8;
const NOISE_MARGIN_PER_JITTER_M = 0.3;

/** The fewest last fixes that span durationMs, or null when all of them do not. */
function findWindow(fixes: readonly RunFix[], durationMs: number): RunFix[] | null {
  const endMs = fixes[fixes.length - 1].t;
  for (let index = fixes.length - 2; index >= 0; index -= 1) {
    if (endMs - fixes[index].t >= durationMs) return fixes.slice(index);
  }
  return null;
}

/**
 * The last STOP_WINDOW_MS of fixes if they are a stop, and otherwise null. It measures their
 * displacement, because consecutive fixes jitter faster than STOP_SPEED_MPS.
 */
export function findStopWindow(fixes: readonly RunFix[]): RunFix[] | null {
  const window = findWindow(fixes, STOP_WINDOW_MS);
  if (window === null) return null;
  const first = window[0];
  const last = window[window.length - 1];
  const isNearAnEnd = (fix: RunFix): boolean =>
    Math.min(measureDisplacementM(first, fix), measureDisplacementM(fix, last)) < MAX_STOP_RADIUS_M;
  return measureSpeedMps(first, last) < STOP_SPEED_MPS && window.every(isNearAnEnd) ? window : null;
}

/** The first fix of the last window, if each step and the whole of it exceed RESUME_SPEED_MPS. */
export function findResumeFix(fixes: readonly RunFix[]): RunFix | null {
  const window = findWindow(fixes, RESUME_WINDOW_MS);
  if (window === null) return null;
  const isFast = (from: RunFix, to: RunFix): boolean =>
    measureSpeedMps(from, to) > RESUME_SPEED_MPS;
  const hasResumed =
    isFast(window[0], window[window.length - 1]) &&
    window.slice(1).every((fix, index) => isFast(window[index], fix));
  return hasResumed ? window[0] : null;
}

/**
 * The index of the fix at which a departure began: the one from which the last fix is furthest
 * ahead of someone who sets off at half the runner's current speed. It is 0 unless a later fix is
 * better by more than marginM.
 */
export function findSetOffIndex(fixes: readonly RunFix[], marginM: number): number {
  const last = fixes[fixes.length - 1];
  const window = findWindow(fixes, STOP_WINDOW_MS) ?? fixes;
  const halfSpeedMps = measureSpeedMps(window[0], last) / 2;
  const leadsM = fixes.map(
    (fix) => measureDisplacementM(fix, last) - computeReachM(halfSpeedMps, last.t - fix.t),
  );
  const maxLeadM = Math.max(...leadsM);
  return maxLeadM > leadsM[0] + marginM ? leadsM.indexOf(maxLeadM) : 0;
}

/** How far GPS noise can hold back a slow walker. It grows with the path that leads nowhere. */
export function computeNoiseMarginM(fixes: readonly RunFix[], displacementM: number): number {
  const jitterM = fixes.reduce((pathM, fix) => pathM + fix.stepM, 0) - displacementM;
  return Math.min(MAX_NOISE_MARGIN_M, MIN_NOISE_MARGIN_M + NOISE_MARGIN_PER_JITTER_M * jitterM);
}
