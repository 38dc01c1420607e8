import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from './useRuntime';

const HOLD_DURATION_MS = 1500;
const STEP_DURATION_MS = 100;
const HAPTIC_INTERVAL_MS = 400;

interface HoldGesture {
  /** From 0 to 1. */
  progress: number;
  startHold: () => void;
  endHold: () => void;
}

/** Replaces onLongPress, which 10 points of finger movement cancel: a runner's hand shakes more. */
export function useHoldGesture(onComplete: () => void): HoldGesture {
  const { playHaptic } = useRuntime();
  const [heldMs, setHeldMs] = useState<number | null>(null);
  const isHeld = heldMs !== null;

  const handleStep = useEffectEvent((elapsedMs: number) => {
    setHeldMs((previousMs) => (previousMs === null ? null : elapsedMs));
    if (elapsedMs === HOLD_DURATION_MS) {
      playHaptic('confirm');
      onComplete();
    } else if (elapsedMs % HAPTIC_INTERVAL_MS === 0) {
      playHaptic('holdProgress');
    }
  });

  useEffect(() => {
    if (!isHeld) return undefined;
    let elapsedMs = 0;
    const timerId = setInterval(() => {
      elapsedMs += STEP_DURATION_MS;
      if (elapsedMs === HOLD_DURATION_MS) clearInterval(timerId);
      handleStep(elapsedMs);
    }, STEP_DURATION_MS);
    return () => clearInterval(timerId);
  }, [isHeld]);

  return {
    progress: (heldMs ?? 0) / HOLD_DURATION_MS,
    startHold: () => setHeldMs(0),
    endHold: () => setHeldMs(null),
  };
}
