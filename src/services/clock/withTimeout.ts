import type { Clock } from './Clock';

export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';
}

/**
 * Settles as promise does, or rejects with a TimeoutError after timeoutMs. The work behind promise
 * is not cancelled, and its late result or error is ignored.
 */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new TimeoutError(`promise did not settle within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
