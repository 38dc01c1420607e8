import { computeDistanceM } from '../../engine/geo/distance';
import { clamp, findLowerBound, interpolateTable } from '../../engine/interpolation';
import { SIGNAL_GAP_MS } from '../../engine/recording/gpsState';
import { hasPosition } from '../../engine/samples/intervals';
import type { Interval } from '../IntervalIndex';
import type { ActivityTotals } from '../Track';
import type { Odometer } from './readOdometer';
import type { TrackFix } from './trackFixes';

/** A total that differs from the recording by more than this factor describes something else. */
const MAX_SCALE = 2;

interface DistanceEvidence {
  odometer: Odometer | null;
  totals: ActivityTotals | null;
  pauses: readonly Interval[];
}

/** The way from one fix to the next. */
interface Step {
  lengthM: number;
  /** The step's duration if nothing measured its length, which is then only a minimum. Else 0. */
  unmeasuredMs: number;
}

function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function listOdometerSteps(fixes: readonly TrackFix[], { timesMs, distancesM }: Odometer): Step[] {
  const readingsM = fixes.map(({ t }) => interpolateTable(timesMs, distancesM, t));
  return fixes.slice(1).map((to, index) => {
    const from = fixes[index];
    const isMeasured = from.t >= timesMs[0] && to.t <= timesMs[timesMs.length - 1];
    const lengthM = readingsM[index + 1] - readingsM[index];
    return { lengthM, unmeasuredMs: isMeasured ? 0 : to.t - from.t };
  });
}

function listGpsSteps(fixes: readonly TrackFix[]): Step[] {
  return fixes.slice(1).map((to, index) => {
    const from = fixes[index];
    const isMeasured = hasPosition(from) && hasPosition(to) && to.t - from.t < SIGNAL_GAP_MS;
    return { lengthM: computeDistanceM(from, to), unmeasuredMs: isMeasured ? 0 : to.t - from.t };
  });
}

/** The engine counts no step that touches a pause, so the total must lie in the other steps. */
function clearPausedSteps(
  steps: Step[],
  fixes: readonly TrackFix[],
  pauses: readonly Interval[],
): void {
  const timesMs = fixes.map(({ t }) => t);
  for (const { start, end } of pauses) {
    const firstIndex = Math.max(0, findLowerBound(timesMs, start + 1) - 1);
    steps.fill({ lengthM: 0, unmeasuredMs: 0 }, firstIndex, findLowerBound(timesMs, end));
  }
}

/**
 * Returns step lengths that add up to the total, or null when it does not fit the steps. Missing
 * distance goes to the unmeasured steps, up to the average speed. Scaling takes care of the rest.
 */
function fitToTotal(
  steps: readonly Step[],
  { distanceM, durationMs }: ActivityTotals,
): number[] | null {
  const measuredM = computeSum(steps.map(({ lengthM }) => lengthM));
  const capacitiesM = steps.map(({ lengthM, unmeasuredMs }) =>
    Math.max(0, (distanceM * unmeasuredMs) / durationMs - lengthM),
  );
  const capacityM = computeSum(capacitiesM);
  const addedM = clamp(distanceM - measuredM, 0, capacityM);
  const scale = distanceM / (measuredM + addedM);
  if (scale > MAX_SCALE || scale < 1 / MAX_SCALE) return null;
  const addedFraction = addedM > 0 ? addedM / capacityM : 0;
  return steps.map(({ lengthM }, index) => (lengthM + capacitiesM[index] * addedFraction) * scale);
}

/** Returns the device's cumulative distance at each fix, or null when the file has none. */
export function computeDeviceDistancesM(
  fixes: readonly TrackFix[],
  { odometer, totals, pauses }: DistanceEvidence,
): number[] | null {
  if (!odometer && !totals) return null;
  const steps = odometer ? listOdometerSteps(fixes, odometer) : listGpsSteps(fixes);
  clearPausedSteps(steps, fixes, pauses);
  const fittedLengthsM = totals && fitToTotal(steps, totals);
  if (!odometer && !fittedLengthsM) return null;
  const distancesM = [0];
  for (const lengthM of fittedLengthsM ?? steps.map((step) => step.lengthM)) {
    distancesM.push(distancesM[distancesM.length - 1] + lengthM);
  }
  return distancesM;
}
