import type { LibraryDependencies } from './LibraryContext';

/** For work that can do without one run. Resolves to null when promise rejects. */
export function withLoggedError<Value>(
  promise: Promise<Value>,
  logError: LibraryDependencies['logError'],
): Promise<Value | null> {
  return promise.catch((error: unknown) => {
    logError(error);
    return null;
  });
}
