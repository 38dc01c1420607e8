import type { Coordinate } from '../types/geo';
import type { SensorReadings } from '../types/sample';
import type { Sport } from './formats/sports';

/** An earlier time is a placeholder, or comes from a device whose clock was not set. */
export const MIN_TIME_MS = Date.UTC(2000, 0);
/** The value of an empty one-byte field in FIT, which converters copy into GPX and TCX. */
const MISSING_READING = 255;

/** A point as its file states it, so cadence can be per leg. */
export interface TrackPoint extends SensorReadings {
  position: Coordinate | null;
  altM: number | null;
  t: number | null;
  /** The device's cumulative distance. */
  distanceM: number | null;
  /** The cumulative moving time, which only a GPX from Pacegeist has. */
  movingMs: number | null;
  segmentIndex: number;
}

export interface TimedPoint extends TrackPoint {
  t: number;
}

export interface TimerEvent {
  t: number;
  command: 'pause' | 'resume';
}

/** What a device or an app states about a whole activity. */
export interface ActivityTotals {
  startMs: number;
  /** Without pauses. */
  durationMs: number;
  distanceM: number;
}

/** One activity or course of a file, in any format. */
export interface Track {
  /** A GPX <trk> is `undeclared`, because both devices and planners write it. */
  kind: 'activity' | 'course' | 'undeclared';
  /** Empty when the file has none. */
  name: string;
  sport: Sport;
  utcOffsetMinutes: number | null;
  points: TrackPoint[];
  /** Null in a format that does not record them. */
  timerEvents: TimerEvent[] | null;
  totals: ActivityTotals | null;
  /** The file is damaged, so a part of the track can be missing. */
  isPartial: boolean;
}

/** The unvalidated numbers of a point. A missing one is undefined or NaN. */
export type PointFields = Partial<
  Record<'lat' | 'lon' | 'altM' | 't' | 'hr' | 'cadence' | 'distanceM' | 'movingMs', number>
>;

export function createTrack(kind: Track['kind']): Track {
  return {
    kind,
    name: '',
    sport: 'unknown',
    utcOffsetMinutes: null,
    points: [],
    timerEvents: null,
    totals: null,
    isPartial: false,
  };
}

/** Devices write 0 for a missing heart rate, cadence or position. */
export function createTrackPoint(fields: PointFields, segmentIndex: number): TrackPoint {
  const { lat = NaN, lon = NaN, altM = NaN, t = NaN, hr = NaN, cadence = NaN } = fields;
  const { distanceM = NaN, movingMs = NaN } = fields;
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return {
    position: hasPosition ? { lat, lon } : null,
    altM: Number.isFinite(altM) ? altM : null,
    t: t >= MIN_TIME_MS ? t : null,
    hr: hr > 0 && hr < MISSING_READING ? hr : null,
    cadence: cadence > 0 && cadence < MISSING_READING ? cadence : null,
    distanceM: Number.isFinite(distanceM) ? distanceM : null,
    movingMs: Number.isSafeInteger(movingMs) ? movingMs : null,
    segmentIndex,
  };
}

export function hasTime(point: TrackPoint): point is TimedPoint {
  return point.t !== null;
}
