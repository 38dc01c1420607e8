import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

type Loader<Value> = () => Promise<Value>;

interface Outcome<Value> {
  /** Null while loading, and after a failure. */
  value: Value | null;
  hasFailed: boolean;
}

export interface AsyncResult<Value> extends Outcome<Value> {
  reload: () => void;
}

/** Calls load whenever its identity changes, and logs a rejection. A stale result is dropped. */
export function useAsyncResult<Value>(load: Loader<Value>): AsyncResult<Value> {
  const { logError } = useRuntime();
  const [lastOutcome, setLastOutcome] = useState<Outcome<Value> & { load: Loader<Value> }>();
  const outcome = lastOutcome?.load === load ? lastOutcome : undefined;
  const isSettled = outcome !== undefined;

  useEffect(() => {
    if (isSettled) return undefined;
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setLastOutcome({ load, value, hasFailed: false });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setLastOutcome({ load, value: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [isSettled, load, logError]);

  return {
    value: outcome?.value ?? null,
    hasFailed: outcome?.hasFailed ?? false,
    reload: () => setLastOutcome(undefined),
  };
}
