import { computeDistanceM } from '../../engine/geo/distance';
import { clamp } from '../../engine/interpolation';
import { SIGNAL_GAP_MS } from '../../engine/recording/gpsState';
import { hasPosition } from '../../engine/samples/intervals';
import type { Interval } from '../IntervalIndex';
import {
  type ActivityTotals,
  createTrackPoint,
  type TimedPoint,
  type Track,
  type TrackPoint,
} from '../Track';
import { computeDeviceDistancesM } from './computeDeviceDistancesM';
import { listPauses } from './pauses';
import { readOdometer } from './readOdometer';
import { listFixes, type TrackFix } from './trackFixes';

/** On a treadmill, a watch whose GPS is on reports positions within this distance of each other. */
const MAX_INDOOR_DRIFT_M = 30;

/** What the engine needs to time an activity. */
export interface Activity {
  /** In time order. */
  fixes: readonly TrackFix[];
  pauses: readonly Interval[];
}

function createEmptyPoint(t: number, neighbor: TimedPoint | undefined): TimedPoint {
  return { ...createTrackPoint({}, neighbor?.segmentIndex ?? 0), t };
}

/** Adds a first and a last point where totals show that the activity lasted longer than points. */
function extendToTotals(
  points: readonly TimedPoint[],
  { startMs, durationMs }: ActivityTotals,
): readonly TimedPoint[] {
  const first = points.at(0) ?? createEmptyPoint(startMs, undefined);
  const last = points.at(-1) ?? first;
  const missingMs = durationMs - (last.t - first.t);
  if (missingMs < SIGNAL_GAP_MS) return points;
  const leadingMs = clamp(first.t - startMs, 0, missingMs);
  const trailingMs = missingMs - leadingMs;
  return [
    ...(leadingMs > 0 ? [createEmptyPoint(first.t - leadingMs, first)] : []),
    ...(points.length > 0 ? points : [first]),
    ...(trailingMs > 0 ? [createEmptyPoint(last.t + trailingMs, last)] : []),
  ];
}

export function isStationary(points: readonly TrackPoint[]): boolean {
  const first = points.find(({ position }) => position)?.position;
  if (!first) return true;
  return points.every(
    ({ position }) => !position || computeDistanceM(first, position) <= MAX_INDOOR_DRIFT_M,
  );
}

function removePosition(point: TimedPoint): TimedPoint {
  return { ...point, position: null, altM: null };
}

/** Returns null when neither positions nor the device give a distance. */
export function prepareActivity(
  recordedPoints: readonly TimedPoint[],
  { sport, totals, timerEvents }: Pick<Track, 'sport' | 'totals' | 'timerEvents'>,
): Activity | null {
  const odometer = readOdometer(recordedPoints);
  const isIndoor = (odometer ?? totals) && (sport === 'treadmill' || isStationary(recordedPoints));
  const points = isIndoor ? recordedPoints.map(removePosition) : recordedPoints;
  const fixes = listFixes(totals ? extendToTotals(points, totals) : points);
  const pauses = points.length > 0 ? listPauses(points, { timerEvents, totals }) : [];
  const distancesM = computeDeviceDistancesM(fixes, { odometer, totals, pauses });
  if (!distancesM) {
    // Time before the first position and after the last would count with no distance.
    const locatedRange = fixes.slice(
      fixes.findIndex(hasPosition),
      fixes.findLastIndex(hasPosition) + 1,
    );
    return locatedRange.length > 0 ? { fixes: locatedRange, pauses } : null;
  }
  fixes.forEach((fix, index) => (fix.deviceDistanceM = distancesM[index]));
  return { fixes, pauses };
}
