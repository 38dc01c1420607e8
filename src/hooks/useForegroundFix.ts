import { useEffect, useEffectEvent, useState } from 'react';
import { SIGNAL_GAP_MS } from '../engine/recording/gpsState';
import type { GeoPoint } from '../types/geo';
import { runInForeground } from './runInForeground';
import { useRuntime } from './useRuntime';

/**
 * Never prompts for permission. An error is only logged, because the caller already shows that
 * there is no fix.
 */
function useFixListener(isEnabled: boolean, onFix: (fix: GeoPoint) => void): void {
  const { location, logError } = useRuntime();
  // Stopping is asynchronous, so a fix can still arrive after isEnabled turns false.
  const handleFix = useEffectEvent((fix: GeoPoint) => {
    if (isEnabled) onFix(fix);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    return runInForeground(() => {
      const subscription = location
        .getPermissions()
        .then(({ foreground }) =>
          foreground === 'granted' ? location.watchFixes((fix) => handleFix(fix), logError) : null,
        )
        .catch(logError);
      return () => void subscription.then((stopWatching) => stopWatching?.());
    });
  }, [isEnabled, location, logError]);
}

/** Returns the latest fix, or null once it is SIGNAL_GAP_MS old. */
export function useRecentFix(isEnabled: boolean): GeoPoint | null {
  const { clock } = useRuntime();
  const [recentFix, setRecentFix] = useState<GeoPoint | null>(null);

  useFixListener(isEnabled, (fix) => {
    // The first fix can come from the system's cache.
    if (clock.now() - fix.t < SIGNAL_GAP_MS) setRecentFix(fix);
  });

  useEffect(() => {
    if (!recentFix) return undefined;
    const expiresAtMs = clock.now() + SIGNAL_GAP_MS;
    return runInForeground(() =>
      clock.setTimer(() => setRecentFix(null), Math.max(0, expiresAtMs - clock.now())),
    );
  }, [recentFix, clock]);

  return recentFix;
}

/** Returns the first fix that arrives while isEnabled. */
export function useFirstFix(isEnabled: boolean): GeoPoint | null {
  const [firstFix, setFirstFix] = useState<GeoPoint | null>(null);
  useFixListener(isEnabled && firstFix === null, (fix) =>
    setFirstFix((previousFix) => previousFix ?? fix),
  );

  return firstFix;
}
