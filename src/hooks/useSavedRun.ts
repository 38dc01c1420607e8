import type { RunSummary } from '../types/run';
import { useLibraryStore } from './useStores';

/** Returns undefined when the run has been deleted. */
export function useSavedRun(runId: string): RunSummary | undefined {
  return useLibraryStore((state) => state.runs.find(({ id }) => id === runId));
}
