import type { RunSummary } from '../../types/run';
import type { Sample } from '../../types/sample';
import { forEachInSlices, type YieldControl } from '../forEachInSlices';
import { roundToSecond } from '../recording/rounding';
import { DistanceProfile } from './DistanceProfile';
import { findFastestEffort } from './efforts';

/** Shortest first. Stored efforts depend on this order. */
export const RECORD_DISTANCES = [
  { id: '1k', distanceM: 1000 },
  { id: 'mile', distanceM: 1609.344 },
  { id: '5k', distanceM: 5000 },
  { id: '10k', distanceM: 10_000 },
  { id: 'half', distanceM: 21_097.5 },
  { id: 'marathon', distanceM: 42_195 },
] as const;
export type RecordDistance = (typeof RECORD_DISTANCES)[number];

/** The range of starts that is searched in one time slice. */
const SLICE_LENGTH_M = 10_000;

export interface DistanceRecord {
  distanceM: number;
  /** Elapsed time, rounded to whole seconds. */
  durationMs: number;
  runId: string;
}

export interface NewRecord extends DistanceRecord {
  /** Null for the first run that covers the distance. */
  previousMs: number | null;
}

function canSetRecord(run: RunSummary): boolean {
  return run.isCounted && !run.isIndoor;
}

/** Returns the fastest time for each of RECORD_DISTANCES that the samples cover. */
export async function findEffortsMs(
  samples: readonly Sample[],
  yieldControl: YieldControl,
): Promise<number[]> {
  const profile = new DistanceProfile();
  await forEachInSlices(samples, (sample) => profile.addSample(sample), yieldControl);
  profile.closeSurge();
  const effortsMs: number[] = [];
  for (const { distanceM } of RECORD_DISTANCES) {
    let minDurationMs = Infinity;
    for (let fromM = 0; ; fromM += SLICE_LENGTH_M) {
      await yieldControl();
      const effort = findFastestEffort(profile, distanceM, { fromM, toM: fromM + SLICE_LENGTH_M });
      if (!effort) break;
      minDurationMs = Math.min(minDurationMs, effort.durationMs);
    }
    if (minDurationMs < Infinity) effortsMs.push(roundToSecond(minDurationMs));
  }
  return effortsMs;
}

/**
 * Returns one record for each of RECORD_DISTANCES that a run covers. Expects runs newest first. A
 * tie keeps the older run.
 */
export function selectRecords(
  runs: readonly RunSummary[],
  getEffortsMs: (run: RunSummary) => readonly number[],
): DistanceRecord[] {
  const records: DistanceRecord[] = [];
  for (const run of runs.filter(canSetRecord)) {
    getEffortsMs(run).forEach((durationMs, index) => {
      if (durationMs > (records.at(index)?.durationMs ?? Infinity)) return;
      records[index] = { distanceM: RECORD_DISTANCES[index].distanceM, durationMs, runId: run.id };
    });
  }
  return records;
}

export function findRecord(
  records: readonly DistanceRecord[],
  distanceM: number,
): DistanceRecord | undefined {
  return records.find((record) => record.distanceM === distanceM);
}

/** Returns those of efforts that are faster than the record for their distance. */
export function listNewRecords(
  efforts: readonly DistanceRecord[],
  records: readonly DistanceRecord[],
): NewRecord[] {
  return efforts
    .map((effort) => ({
      ...effort,
      previousMs: findRecord(records, effort.distanceM)?.durationMs ?? null,
    }))
    .filter(({ durationMs, previousMs }) => previousMs === null || durationMs < previousMs);
}
