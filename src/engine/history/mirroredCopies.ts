import type { Run, RunSummary } from '../../types/run';
import { createSourceAttempt } from './attempts';

const MAX_MOVING_TIME_DIFFERENCE_MS = 60_000;

/**
 * Both devices record a mirrored run. The copy from the device that started it is kept, unless the
 * other is much longer, as it is after a crash or an empty battery.
 */
export function shouldReplaceCopy(stored: RunSummary, incoming: RunSummary): boolean {
  const extraMovingMs = incoming.movingMs - stored.movingMs;
  return incoming.sampleSource === incoming.originDevice
    ? extraMovingMs >= -MAX_MOVING_TIME_DIFFERENCE_MS
    : extraMovingMs > MAX_MOVING_TIME_DIFFERENCE_MS;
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
