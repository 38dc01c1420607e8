import type { Run, RunSummary } from '../types/run';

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

/** A device that missed the start has no raceMs, so kept then takes the race of dropped. */
export function mergeRaceFields<Copy extends RunSummary>(kept: Copy, dropped: RunSummary): Copy {
  if (kept.raceMs !== null || dropped.raceMs === null) return kept;
  return {
    ...kept,
    mode: dropped.mode,
    routeId: dropped.routeId,
    courseProgress: dropped.courseProgress,
    raceMs: dropped.raceMs,
    result: dropped.result,
    incompleteReason: dropped.incompleteReason,
    previousBestMs: dropped.previousBestMs,
    ghostKind: dropped.ghostKind,
    ghostRunId: dropped.ghostRunId,
    ghostMs: dropped.ghostMs,
  };
}

/** Returns incoming with what the runner has already done with the stored copy. */
export function replaceCopy(stored: RunSummary, incoming: Run): Run {
  return {
    ...mergeRaceFields(incoming, stored),
    healthStatus: stored.healthStatus,
    healthFailureReason: stored.healthFailureReason,
  };
}
