import { useCallback } from 'react';
import type { RaceTimelines } from '../types/race';
import type { Run } from '../types/run';
import { useAsyncResult } from './useAsyncResult';
import { useRuntime } from './useRuntime';

/** run has its stored samples. Returns null while loading, and unless run raced a ghost to the end. */
export function useRaceTimelines(run: Run): RaceTimelines | null {
  const { loadRaceTimelines } = useRuntime().library;
  return useAsyncResult(useCallback(() => loadRaceTimelines(run), [loadRaceTimelines, run])).value;
}
