import { useRef } from 'react';

/**
 * Wraps action so that calls are ignored while a promise that it returned is pending.
 * The wrapper rejects when action throws or rejects.
 */
export function useExclusiveAction(action: () => unknown): () => Promise<void> {
  const isPendingRef = useRef(false);

  return async () => {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    try {
      await result;
    } finally {
      isPendingRef.current = false;
    }
  };
}
