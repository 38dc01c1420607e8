import { RECORD_DISTANCES } from '../engine/records/records';
import { t } from '../i18n';
import type { Units } from '../types/profile';
import { formatDistance } from './format';
import { getUnitLengthM } from './units';

/** In kilometres or miles. */
const MIN_DISTANCE = 0.1;
const MAX_DISTANCE = 200;

type ParsedDistance = { distanceM: number; error: null } | { distanceM: null; error: string };

/** Accepts a decimal point or comma. A value that reads like a record distance is that distance. */
export function parseRaceDistance(text: string, units: Units): ParsedDistance {
  const distance = /^\s*\d*[.,]?\d*\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!(distance >= MIN_DISTANCE && distance <= MAX_DISTANCE)) {
    const error = t('raceChoice.distance.outOfRange', { min: MIN_DISTANCE, max: MAX_DISTANCE });
    return { distanceM: null, error };
  }
  const typedM = Math.round(distance * getUnitLengthM(units));
  const recordDistance = RECORD_DISTANCES.find(
    ({ distanceM }) => formatDistance(distanceM, units) === formatDistance(typedM, units),
  );
  return { distanceM: recordDistance?.distanceM ?? typedM, error: null };
}
