/** A fix with a larger accuracyM is rejected. */
export const MAX_ACCURACY_M = 30;
/** This long without an accepted fix is a signal gap. */
export const SIGNAL_GAP_MS = 15_000;
/** The sample that ends a gap this long stores the gap's average cadence, and 0 for a seen stop. */
export const LONG_GAP_MS = 60_000;

/** A negative accuracyM is how iOS marks an invalid position. */
export function classifyAccuracy(accuracyM: number): 'weak' | 'good' {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M ? 'good' : 'weak';
}
