import type { Coordinate } from '../types/geo';
import type { SensorReadings } from '../types/sample';
import type { Sport } from './formats/sports';

/** An earlier time is a placeholder, or comes from a device whose clock was not set. */
const MIN_TIME_MS = Date.UTC(2000, 0);

/** A point as its file states it, so cadence can be per leg. */
export interface TrackPoint extends SensorReadings {
  position: Coordinate | null;
  altM: number | null;
  t: number | null;
  segmentIndex: number;
}

export interface TimedPoint extends TrackPoint {
  t: number;
}

export interface TimerEvent {
  t: number;
  command: 'pause' | 'resume';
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
}

/** The unvalidated numbers of a point. A missing one is undefined or NaN. */
export type PointFields = Partial<Record<'lat' | 'lon' | 'altM' | 't' | 'hr' | 'cadence', number>>;

export function createTrack(kind: Track['kind']): Track {
  return {
    kind,
    name: '',
    sport: 'unknown',
    utcOffsetMinutes: null,
    points: [],
    timerEvents: null,
  };
}

/** Devices write 0 for a missing heart rate, cadence or position. */
export function createTrackPoint(fields: PointFields, segmentIndex: number): TrackPoint {
  const { lat = NaN, lon = NaN, altM = NaN, t = NaN, hr = NaN, cadence = NaN } = fields;
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return {
    position: hasPosition ? { lat, lon } : null,
    altM: Number.isFinite(altM) ? altM : null,
    t: t >= MIN_TIME_MS ? t : null,
    hr: hr > 0 ? hr : null,
    cadence: cadence > 0 ? cadence : null,
    segmentIndex,
  };
}

export function hasTime(point: TrackPoint): point is TimedPoint {
  return point.t !== null;
}
