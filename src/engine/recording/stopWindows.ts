import { STOP_SPEED_MPS } from '../samples/speed';
import { measureDisplacementM, measureSpeedMps, type RunFix } from './RunFix';

export const STOP_WINDOW_MS = 5000;
/** A turnaround has no displacement either, but its apex is further away than this. */
export const MAX_STOP_RADIUS_M = 4;
export const RESUME_WINDOW_MS = 3000;
export const RESUME_SPEED_MPS = 1;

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
