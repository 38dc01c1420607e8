import type { GeoPoint } from '../types/geo';
import type { SensorReadings } from '../types/sample';
import type { TimedPoint } from './Track';

/** Files seldom state an accuracy, and their devices have already dropped the poor fixes. */
export const ASSUMED_ACCURACY_M = 5;
/** A higher median cadence counts both legs. */
const MAX_CADENCE_PER_LEG = 110;

export type TrackFix = GeoPoint & SensorReadings;

function getCadenceFactor(points: readonly TimedPoint[]): number {
  const cadences = points.map(({ cadence }) => cadence).filter((cadence) => cadence !== null);
  const perLegCount = cadences.filter((cadence) => cadence <= MAX_CADENCE_PER_LEG).length;
  return perLegCount > cadences.length / 2 ? 2 : 1;
}

/**
 * Returns one fix per time that has a position, with the cadence of both legs. Some apps write
 * sensor readings as points of their own, so those readings go to the next fix.
 */
export function listFixes(points: readonly TimedPoint[]): TrackFix[] {
  const cadenceFactor = getCadenceFactor(points);
  const fixes: TrackFix[] = [];
  let hr: number | null = null;
  let cadence: number | null = null;
  for (const point of points) {
    const { t, position, altM } = point;
    if (point.hr !== null) hr = point.hr;
    if (point.cadence !== null) cadence = point.cadence * cadenceFactor;
    if (position === null || t === fixes.at(-1)?.t) continue;
    const { lat, lon } = position;
    fixes.push({ t, lat, lon, altM, accuracyM: ASSUMED_ACCURACY_M, hr, cadence });
    hr = null;
    cadence = null;
  }
  return fixes;
}
