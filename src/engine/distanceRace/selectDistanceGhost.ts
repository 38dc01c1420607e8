import type { GhostReference } from '../../types/race';
import { roundToSecond } from '../recording/rounding';
import { findRecord, type DistanceRecord } from '../records/records';

/** 6:00 per kilometre, for a runner with no time to go by. */
export const DEFAULT_TARGET_PACE_MS_PER_M = 360;
/** Riegel's formula: a race time grows with this power of the distance. */
const FATIGUE_EXPONENT = 1.06;

/** Predicts a time from the longest record below distanceM, or else from the shortest. */
function predictRaceMs(records: readonly DistanceRecord[], distanceM: number): number {
  const basis = records.filter((record) => record.distanceM < distanceM).at(-1) ?? records.at(0);
  return roundToSecond(
    basis
      ? basis.durationMs * (distanceM / basis.distanceM) ** FATIGUE_EXPONENT
      : distanceM * DEFAULT_TARGET_PACE_MS_PER_M,
  );
}

/** Without targetMs, the ghost is the record for distanceM, or a predicted time when it has none. */
export function selectDistanceGhost(
  records: readonly DistanceRecord[],
  distanceM: number,
  targetMs: number | null,
): GhostReference {
  const record = findRecord(records, distanceM);
  if (targetMs === null && record)
    return { kind: 'record', runId: record.runId, raceMs: record.durationMs };
  return { kind: 'target', runId: null, raceMs: targetMs ?? predictRaceMs(records, distanceM) };
}
