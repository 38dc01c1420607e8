import { t } from '../i18n';
import type { Units } from '../types/profile';
import { formatDistance, formatDistanceWithUnit } from './format';
import { getUnitLengthM } from './units';

/** The decimal keypad has a point or a comma, depending on the phone's region. */
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

interface DistanceLimits {
  minM: number;
  maxM: number;
}

type TypedDistance = { distanceM: number; error: null } | { distanceM: null; error: string };

/** Reads kilometres or miles. The limits apply as the error states them, to two decimals. */
export function parseTypedDistance(
  text: string,
  units: Units,
  { minM, maxM }: DistanceLimits,
): TypedDistance {
  const unitCount = DECIMAL_NUMBER.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
  const min = formatDistance(minM, units);
  if (unitCount >= Number(min) && unitCount <= Number(formatDistance(maxM, units))) {
    return { distanceM: unitCount * getUnitLengthM(units), error: null };
  }
  const max = formatDistanceWithUnit(maxM, units);
  return { distanceM: null, error: t('finish.distanceOutOfRange', { min, max }) };
}
