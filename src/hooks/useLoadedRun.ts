import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { pickFigures } from '../engine/history/runFigures';
import type { Run, RunSummary } from '../types/run';
import { useAsyncResult, type AsyncResult } from './useAsyncResult';
import { useRuntime } from './useRuntime';

/** Sync and import can replace a run's samples. Use this as the key of useLoadedRun's caller. */
export function getStoredSamplesKey({ id, sampleSource, startedAt, endedAt }: RunSummary): string {
  return [id, sampleSource, startedAt, endedAt].join();
}

/**
 * Reads a run with its stored samples once. Afterwards only its RunFigures follow summary, so that
 * a change such as its health status computes no chart again.
 */
export function useLoadedRun(summary: RunSummary): AsyncResult<Run> {
  const { loadRun } = useRuntime().library;
  const result = useAsyncResult(useCallback(() => loadRun(summary.id), [loadRun, summary.id]));
  const figures = useShallow(pickFigures)(summary);
  const run = useMemo(
    () => result.value && { ...result.value, ...figures },
    [result.value, figures],
  );
  return { ...result, value: run };
}
