import { clamp } from '../../engine/interpolation';
import type { Interval } from '../IntervalIndex';
import type { ActivityTotals } from '../Track';
import type { Odometer } from './readOdometer';
import { fillStallsFromPositions, spreadCatchUps } from './repairStalls';
import { listSteps, measureStraightLineM, type Step, sumLengthsM, sumSteps } from './steps';
import type { TrackFix } from './trackFixes';

/** A total that differs from the recording by more than this factor describes something else. */
const MAX_SCALE = 3;
/** Two measurements of one run are within this factor. */
const MAX_AGREEMENT_SCALE = 1.1;
/** An odometer that reaches this much of the total has missed nothing. */
const MIN_COMPLETE_FRACTION = 0.98;

interface DistanceEvidence {
  odometer: Odometer | null;
  totals: ActivityTotals | null;
  pauses: readonly Interval[];
}

function isWithinFactor(ratio: number, factor: number): boolean {
  return ratio <= factor && ratio >= 1 / factor;
}

/** Some devices record positions during a pause, in which a complete odometer rightly stands. */
function repairStalls(steps: readonly Step[], totals: ActivityTotals | null): void {
  spreadCatchUps(steps);
  const isComplete = totals && sumLengthsM(steps) >= totals.distanceM * MIN_COMPLETE_FRACTION;
  if (!isComplete) fillStallsFromPositions(steps);
}

function agreesWithPositions(steps: readonly Step[]): boolean {
  const ratio = sumLengthsM(steps) / sumSteps(steps, measureStraightLineM);
  return isWithinFactor(ratio, MAX_AGREEMENT_SCALE);
}

/**
 * Returns step lengths that add up to the total. Missing distance goes to the unmeasured steps, up
 * to the average speed, and scale makes up for the rest.
 */
function fitToTotal(
  steps: readonly Step[],
  totals: ActivityTotals,
): { lengthsM: number[]; scale: number } {
  const getCapacityM = ({ lengthM, durationMs, isMeasured }: Step): number =>
    isMeasured ? 0 : Math.max(0, (totals.distanceM * durationMs) / totals.durationMs - lengthM);
  const measuredM = sumLengthsM(steps);
  const capacityM = sumSteps(steps, getCapacityM);
  const addedM = clamp(totals.distanceM - measuredM, 0, capacityM);
  const addedFraction = addedM > 0 ? addedM / capacityM : 0;
  const scale = totals.distanceM / (measuredM + addedM);
  const lengthsM = steps.map((step) => (step.lengthM + getCapacityM(step) * addedFraction) * scale);
  return { lengthsM, scale };
}

function accumulateLengths(lengthsM: readonly number[]): number[] {
  const distancesM = [0];
  for (const lengthM of lengthsM) distancesM.push(distancesM[distancesM.length - 1] + lengthM);
  return distancesM;
}

/** Returns the device's cumulative distance at each fix, or null when the file has none. */
export function computeDeviceDistancesM(
  fixes: readonly TrackFix[],
  { odometer, totals, pauses }: DistanceEvidence,
): number[] | null {
  if (!odometer && !totals) return null;
  const steps = listSteps(fixes, odometer, pauses);
  if (odometer) repairStalls(steps, totals);
  if (totals) {
    const { lengthsM, scale } = fitToTotal(steps, totals);
    const isContradicted =
      !isWithinFactor(scale, MAX_AGREEMENT_SCALE) && odometer && agreesWithPositions(steps);
    if (isWithinFactor(scale, MAX_SCALE) && !isContradicted) return accumulateLengths(lengthsM);
  }
  return odometer && accumulateLengths(steps.map((step) => step.lengthM));
}
