import type { History } from '../engine/history/history';
import type { Clock } from '../services/clock/Clock';
import type { Database } from '../storage/Database';

export interface LibraryDependencies {
  database: Database;
  clock: Clock;
  createId: () => string;
  yieldToEventLoop: () => Promise<void>;
  logError: (error: unknown) => void;
}

/** What the library shares with its groups of operations. */
export interface LibraryContext extends LibraryDependencies {
  getContents: () => History;
  /** Runs change after all earlier changes, then publishes the contents. */
  applyChange: <Result>(change: () => Promise<Result>) => Promise<Result>;
  /**
   * Like applyChange, but publishes at most once a second, so that thousands of changes take linear
   * time. The task that makes them calls publishContents when it ends.
   */
  applyBulkChange: <Result>(change: () => Promise<Result>) => Promise<Result>;
  /** Only for use inside applyChange. It never rejects, because the next launch retries it. */
  removeUnusedValues: () => Promise<void>;
}
