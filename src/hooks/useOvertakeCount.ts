import { useState } from 'react';

/** A gap this close to zero is GPS noise, and does not change the lead. */
const LEAD_DEAD_BAND_MS = 1000;

/** Counts how often gapMs has changed from behind to ahead since the component mounted. */
export function useOvertakeCount(gapMs: number | null): number {
  const [{ isBehind, overtakeCount }, setState] = useState({ isBehind: false, overtakeCount: 0 });
  if (gapMs !== null && Math.abs(gapMs) >= LEAD_DEAD_BAND_MS && gapMs < 0 !== isBehind) {
    setState({ isBehind: !isBehind, overtakeCount: overtakeCount + (isBehind ? 1 : 0) });
  }
  return overtakeCount;
}
