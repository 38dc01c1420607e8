import type { Run, RunSummary } from '../../types/run';
import { createSourceAttempt } from './attempts';

const MAX_MOVING_TIME_DIFFERENCE_MS = 60_000;
/** A device with no GPS signal never auto-pauses, so its copy gains time but no distance. */
const MIN_DISTANCE_RATIO = 0.9;

function isMuchLonger(copy: RunSummary, originCopy: RunSummary): boolean {
  return (
    copy.movingMs - originCopy.movingMs > MAX_MOVING_TIME_DIFFERENCE_MS &&
    copy.distanceM >= MIN_DISTANCE_RATIO * originCopy.distanceM
  );
}

/**
 * Both devices record a mirrored run. The copy from the device that started it is kept, unless the
 * other is much longer, as it is after a crash or an empty battery.
 */
export function shouldReplaceCopy(stored: RunSummary, incoming: RunSummary): boolean {
  return incoming.sampleSource === incoming.originDevice
    ? !isMuchLonger(stored, incoming)
    : isMuchLonger(incoming, stored);
}

/** Returns incoming with what the runner has already done with the stored copy. */
export function replaceCopy(stored: RunSummary, incoming: Run, isRouteSource: boolean): Run {
  return {
    ...incoming,
    ...(isRouteSource && stored.routeId !== null && createSourceAttempt(incoming, stored.routeId)),
    healthStatus: stored.healthStatus,
    healthFailureReason: stored.healthFailureReason,
  };
}
