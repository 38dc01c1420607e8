import { computeLevelProgress } from '../../engine/history/levels';
import type { Units } from '../../types/profile';
import { formatDistance } from '../../utils/format';
import { getUnitLengthM } from '../../utils/units';

/** In kilometres or miles, without the unit. */
interface LevelDistances {
  lifetime: string;
  nextThreshold: string;
  remaining: string;
}

/** Rounding never makes the next level look reached: close to it, the values gain a decimal. */
export function formatLevelDistances(lifetimeM: number, units: Units): LevelDistances {
  const { nextThresholdM } = computeLevelProgress(lifetimeM);
  const isClose = formatDistance(lifetimeM, units, 1) === formatDistance(nextThresholdM, units, 1);
  const fractionDigits = isClose ? 2 : 1;
  const remainingM = Math.max(nextThresholdM - lifetimeM, getUnitLengthM(units) / 100);
  return {
    lifetime: formatDistance(nextThresholdM - remainingM, units, fractionDigits),
    nextThreshold: formatDistance(nextThresholdM, units, fractionDigits),
    remaining: formatDistance(remainingM, units),
  };
}
