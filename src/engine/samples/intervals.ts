import type { GeoPoint } from '../../types/geo';
import type { Sample } from '../../types/sample';
import { computeSpeedMps, MAX_SUSTAINED_SPEED_MPS } from './speed';

/** The accuracyM of an imported sample that has a distance but no position. */
export const NO_POSITION_ACCURACY_M = -1;

/** A receiver can repeat a position for less than this while the runner moves. */
export const MIN_STOP_MS = 4000;

/** `paused` is a manual pause, a crash or a ride that was left out. Only `moving` adds distance. */
type IntervalClass = 'moving' | 'stopped' | 'paused' | 'positionError';

export function hasPosition(point: Pick<GeoPoint, 'accuracyM'>): boolean {
  return point.accuracyM >= 0;
}

/** Reads the class of the interval between two adjacent kept samples from their totals. */
export function classifyInterval(from: Sample, to: Sample): IntervalClass {
  if (to.segmentIndex !== from.segmentIndex) return 'paused';
  if (to.distM > from.distM) return 'moving';
  const isTimed = to.movingMs > from.movingMs;
  return isTimed && computeSpeedMps(from, to) > MAX_SUSTAINED_SPEED_MPS
    ? 'positionError'
    : 'stopped';
}

/** A crash is a pause in which nothing measured how far the runner moved. */
export function isUnmeasuredPause(from: Sample, to: Sample): boolean {
  return to.segmentIndex !== from.segmentIndex && to.pausedDistM === from.pausedDistM;
}

/** Counts the stops and pauses that have movement before and after them. */
export function countStops(keptSamples: readonly Sample[]): number {
  let stopCount = 0;
  let lastMovedMs = Infinity;
  for (let index = 1; index < keptSamples.length; index += 1) {
    const from = keptSamples[index - 1];
    const intervalClass = classifyInterval(from, keptSamples[index]);
    if (intervalClass === 'stopped' || intervalClass === 'paused') continue;
    if (from.t - lastMovedMs >= MIN_STOP_MS) stopCount += 1;
    lastMovedMs = keptSamples[index].t;
  }
  return stopCount;
}
