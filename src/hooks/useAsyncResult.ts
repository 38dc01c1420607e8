import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

export type AsyncResult<Value> =
  { status: 'loading' | 'failed'; value: null } | { status: 'loaded'; value: Value };

type Loader<Value> = () => Promise<Value>;

/** Calls load whenever its identity changes, and logs a rejection. A stale result is dropped. */
export function useAsyncResult<Value>(load: Loader<Value>): AsyncResult<Value> {
  const { logError } = useRuntime();
  const [settled, setSettled] = useState<{ load: Loader<Value>; result: AsyncResult<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setSettled({ load, result: { status: 'loaded', value } });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setSettled({ load, result: { status: 'failed', value: null } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, logError]);

  return settled?.load === load ? settled.result : { status: 'loading', value: null };
}
