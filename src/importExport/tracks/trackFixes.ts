import { interpolateLinear } from '../../engine/interpolation';
import { SIGNAL_GAP_MS } from '../../engine/recording/gpsState';
import { NO_POSITION_ACCURACY_M } from '../../engine/samples/intervals';
import type { Coordinate, GeoPoint } from '../../types/geo';
import type { SensorReadings } from '../../types/sample';
import type { TimedPoint } from '../Track';

/** Files seldom state an accuracy, and their devices have already dropped the poor fixes. */
export const ASSUMED_ACCURACY_M = 5;
const INDOOR_POSITION = { lat: 0, lon: 0 };
/** A higher median cadence counts both legs. */
const MAX_CADENCE_PER_LEG = 110;

export interface TrackFix extends GeoPoint, SensorReadings {
  deviceDistanceM?: number;
}

export interface LocatedPoint extends TimedPoint {
  position: Coordinate;
}

export function isLocated(point: TimedPoint): point is LocatedPoint {
  return point.position !== null;
}

function getCadenceFactor(points: readonly TimedPoint[]): number {
  let perLegSurplus = 0;
  for (const { cadence } of points) {
    if (cadence !== null) perLegSurplus += cadence <= MAX_CADENCE_PER_LEG ? 1 : -1;
  }
  return perLegSurplus > 0 ? 2 : 1;
}

/** Returns a stand-in position for timeMs, or null when there is no signal gap around it. */
function estimateGapPosition(
  timeMs: number,
  previous?: LocatedPoint,
  next?: LocatedPoint,
): Coordinate | null {
  if (!previous || !next) return (previous ?? next)?.position ?? INDOOR_POSITION;
  if (next.t - previous.t < SIGNAL_GAP_MS) return null;
  const fraction = (timeMs - previous.t) / (next.t - previous.t);
  return {
    lat: interpolateLinear(previous.position.lat, next.position.lat, fraction),
    lon: interpolateLinear(previous.position.lon, next.position.lon, fraction),
  };
}

/**
 * Returns a fix for each point that has a position or lies in a signal gap, with the cadence of
 * both legs. Any other point is a sensor's own record, and its values go to the next fix.
 */
export function listFixes(points: readonly TimedPoint[]): TrackFix[] {
  const cadenceFactor = getCadenceFactor(points);
  const locatedPoints = points.filter(isLocated);
  const fixes: TrackFix[] = [];
  let locatedCount = 0;
  let altM: number | null = null;
  let hr: number | null = null;
  let cadence: number | null = null;
  for (const point of points) {
    const { t } = point;
    altM = point.altM ?? altM;
    hr = point.hr ?? hr;
    if (point.cadence !== null) cadence = point.cadence * cadenceFactor;
    if (point.position) locatedCount += 1;
    const position =
      point.position ??
      estimateGapPosition(t, locatedPoints[locatedCount - 1], locatedPoints[locatedCount]);
    if (!position) continue;
    const accuracyM = point.position ? ASSUMED_ACCURACY_M : NO_POSITION_ACCURACY_M;
    fixes.push({ t, lat: position.lat, lon: position.lon, altM, accuracyM, hr, cadence });
    altM = hr = cadence = null;
  }
  return fixes;
}
