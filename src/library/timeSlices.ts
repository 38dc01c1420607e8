import type { YieldControl } from '../engine/forEachInSlices';
import type { LibraryDependencies } from './LibraryContext';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Returns a function that yields to the event loop when the current time slice has ended. */
export function createYieldControl({
  clock,
  yieldToEventLoop,
}: Pick<LibraryDependencies, 'clock' | 'yieldToEventLoop'>): YieldControl {
  let sliceStartMs = clock.now();
  return async () => {
    if (Math.abs(clock.now() - sliceStartMs) < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = clock.now();
  };
}
