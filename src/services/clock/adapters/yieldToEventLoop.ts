/** One frame. A timer waits for the next frame, so yielding more often mostly idles. */
const TIME_SLICE_MS = 16;

let sliceStartMs = -Infinity;

/** Resolves in a later task, or at once while the current time slice lasts. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  sliceStartMs = performance.now();
}
