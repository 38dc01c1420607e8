/** Timestamps have one fixed ISO 8601 format, so they sort and compare as strings. */
export function createTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns an updatedAt that is later than every previous one, even if the clock was set back. */
export function createUpdatedAt(nowMs: number, ...previousValues: (string | undefined)[]): string {
  const minimumTimesMs = previousValues.map((value) => (value ? Date.parse(value) + 1 : 0));
  return createTimestamp(Math.max(nowMs, ...minimumTimesMs));
}

/** Returns the phone's offset at timeMs in minutes east of UTC. */
export function getUtcOffsetMinutes(timeMs: number): number {
  // Subtraction, because negating an offset of 0 gives -0.
  return 0 - new Date(timeMs).getTimezoneOffset();
}
