import { RECORD_DISTANCES } from '../engine/records/records';
import type { Units } from '../types/profile';
import { formatDistance } from './format';
import { parseTypedDistance } from './typedDistance';

const LIMITS = { minM: 200, maxM: 200_000 };

/** Like parseTypedDistance. A value that reads like a record distance is that distance. */
export function parseRaceDistance(
  text: string,
  units: Units,
): ReturnType<typeof parseTypedDistance> {
  const typed = parseTypedDistance(text, units, LIMITS);
  const recordDistance = RECORD_DISTANCES.find(
    ({ distanceM }) => formatDistance(distanceM, units) === formatDistance(typed.distanceM, units),
  );
  return recordDistance ? { distanceM: recordDistance.distanceM, error: null } : typed;
}
