import { millisecondsInSecond } from 'date-fns/constants';
import { computeDistanceM } from '../engine/geo/distance';
import { SIGNAL_GAP_MS } from '../engine/recording/gpsState';
import { STOP_SPEED_MPS } from '../engine/samples/speed';
import type { TimedPoint, TimerEvent } from './Track';

/** The longest usual interval of smart recording. A segment that starts within it is a lap. */
const SMART_RECORDING_INTERVAL_MS = 10_000;
/** In a sparser file, a segment that starts within this many median intervals is a lap. */
const MAX_LAP_GAP_INTERVALS = 1.5;

function computeMaxLapGapMs(points: readonly TimedPoint[]): number {
  const gapsMs = points.slice(1).map((point, index) => point.t - points[index].t);
  const medianGapMs = gapsMs.sort((left, right) => left - right).at(Math.floor(gapsMs.length / 2));
  return Math.max(SMART_RECORDING_INTERVAL_MS, (medianGapMs ?? 0) * MAX_LAP_GAP_INTERVALS);
}

function isPause(from: TimedPoint, to: TimedPoint, maxLapGapMs: number): boolean {
  const gapMs = to.t - from.t;
  if (from.segmentIndex !== to.segmentIndex && gapMs > maxLapGapMs) return true;
  if (gapMs < SIGNAL_GAP_MS) return false;
  // Strava and Garmin Connect export one segment, in which a pause is a gap with little movement.
  const distanceM = from.position && to.position ? computeDistanceM(from.position, to.position) : 0;
  return distanceM < (STOP_SPEED_MPS * gapMs) / millisecondsInSecond;
}

/** Finds the pauses of a file that has no timer events. points must be in time order. */
export function inferTimerEvents(points: readonly TimedPoint[]): TimerEvent[] {
  const maxLapGapMs = computeMaxLapGapMs(points);
  const events: TimerEvent[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (isPause(from, to, maxLapGapMs)) {
      events.push({ t: from.t, command: 'pause' }, { t: to.t, command: 'resume' });
    }
  }
  return events;
}
