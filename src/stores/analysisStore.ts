import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { History } from '../engine/history/history';
import type { DistanceRecord } from '../engine/records/records';
import type { Library } from '../library/Library';
import type { RouteSuggestion } from '../library/suggestionOperations';

/** The records and found routes in the saved runs. */
export interface AnalysisState {
  /** Shortest distance first. */
  records: readonly DistanceRecord[];
  /** Most frequent first. */
  suggestions: readonly RouteSuggestion[];
  /** From 0 to 1 while runs are being searched, and otherwise null. */
  progress: number | null;
  /** True when records and suggestions cover every readable run. */
  isComplete: boolean;
  /** Searches new and changed runs until the returned function is called. */
  startAnalysis: () => () => void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

interface AnalysisDependencies {
  library: Library;
  logError: (error: unknown) => void;
}

export function createAnalysisStore({ library, logError }: AnalysisDependencies): AnalysisStore {
  const mutex = new Mutex();
  let consumerCount = 0;

  const store = createStore<AnalysisState>(() => ({
    records: [],
    suggestions: [],
    progress: null,
    isComplete: false,
    startAnalysis: () => {
      consumerCount += 1;
      requestAnalysis();
      return () => {
        consumerCount -= 1;
      };
    },
  }));

  async function publishSuggestions(contents: History): Promise<void> {
    const suggestions = await library.listRouteSuggestions();
    if (library.getContents() === contents) store.setState({ suggestions });
  }

  async function analyzeContents(contents: History): Promise<void> {
    // A suggestion that was hidden or accepted must not wait for a long search.
    await publishSuggestions(contents);
    let isCancelled = false;
    const hasSearched = await library.analyzeRuns({
      isCancelled: () =>
        (isCancelled ||= consumerCount === 0 || library.getContents() !== contents),
      onProgress: (progress) => store.setState({ progress, records: library.getDistanceRecords() }),
    });
    if (hasSearched) {
      store.setState({ records: library.getDistanceRecords() });
      await publishSuggestions(contents);
    }
    store.setState({ isComplete: !isCancelled && library.getContents() === contents });
  }

  /** A failure is only logged, because the next request continues where it ended. */
  function requestAnalysis(): void {
    mutex
      .runExclusive(async () => {
        if (consumerCount === 0 || store.getState().isComplete) return;
        await analyzeContents(library.getContents()).finally(() =>
          store.setState({ progress: null }),
        );
      })
      .catch(logError);
  }

  library.addContentsListener(() => {
    store.setState({ records: library.getDistanceRecords(), isComplete: false });
    requestAnalysis();
  });
  return store;
}
