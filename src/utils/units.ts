import type { Units } from '../types/profile';

const UNIT_LENGTHS_M: Record<Units, number> = { km: 1000, mi: 1609.344 };
const SHORT_UNIT_LENGTHS_M: Record<Units, number> = { km: 1, mi: 0.3048 };

/** Returns the length of a kilometre or a mile. */
export function getUnitLengthM(units: Units): number {
  return UNIT_LENGTHS_M[units];
}

/** Returns the length of a metre or a foot. */
export function getShortUnitLengthM(units: Units): number {
  return SHORT_UNIT_LENGTHS_M[units];
}
