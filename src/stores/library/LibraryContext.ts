import type { Clock } from '../../services/clock/Clock';
import type { Database } from '../../storage/Database';

export interface LibraryDependencies {
  database: Database;
  clock: Clock;
  createId: () => string;
  logError: (error: unknown) => void;
}

/** What the library store shares with its groups of actions. */
export interface LibraryContext extends LibraryDependencies {
  /** Runs change after all earlier changes, then updates the store from the database. */
  applyChange: <Result>(change: () => Promise<Result>) => Promise<Result>;
  /** Only for use inside applyChange. It never rejects, because the next launch retries it. */
  removeUnusedValues: () => Promise<void>;
}
