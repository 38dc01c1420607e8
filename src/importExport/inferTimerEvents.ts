import { millisecondsInSecond } from 'date-fns/constants';
import { computeDistanceM } from '../engine/geo/distance';
import { SIGNAL_GAP_MS } from '../engine/recording/gpsState';
import { STOP_SPEED_MPS } from '../engine/recording/StandstillDetector';
import type { TimedPoint, TimerEvent } from './Track';

/** The longest usual interval of smart recording. A segment that starts within it is a lap. */
const MAX_LAP_GAP_MS = 10_000;

function isPause(from: TimedPoint, to: TimedPoint): boolean {
  const gapMs = to.t - from.t;
  if (from.segmentIndex !== to.segmentIndex) return gapMs > MAX_LAP_GAP_MS;
  if (gapMs < SIGNAL_GAP_MS) return false;
  // Strava and Garmin Connect export one segment, in which a pause is a gap with little movement.
  const distanceM = from.position && to.position ? computeDistanceM(from.position, to.position) : 0;
  return distanceM < (STOP_SPEED_MPS * gapMs) / millisecondsInSecond;
}

/** Finds the pauses of a file that has no timer events. points must be in time order. */
export function inferTimerEvents(points: readonly TimedPoint[]): TimerEvent[] {
  const events: TimerEvent[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (isPause(from, to)) {
      events.push({ t: from.t, command: 'pause' }, { t: to.t, command: 'resume' });
    }
  }
  return events;
}
