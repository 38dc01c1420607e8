import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. */
const DOUBLE_TAP_RADIUS = 40;

interface Tap {
  controlKey: string;
  timeMs: number;
  pageX: number;
  pageY: number;
}

/** The last accepted tap on any control. */
let lastTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    // The absolute value keeps controls working when the clock is set back.
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <= DOUBLE_TAP_RADIUS
  );
}

/**
 * Wraps onPress so that it ignores the second tap of a double tap that began on another control,
 * as when START is replaced by PAUSE. A control whose label has changed counts as another one.
 */
export function useDoubleTapGuard(
  label: string,
  onPress: () => unknown,
): (event?: GestureResponderEvent) => void {
  const controlKey = useId() + label;

  return (event) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const tap = { controlKey, timeMs: Date.now(), pageX, pageY };
    if (lastTap && lastTap.controlKey !== controlKey && isDoubleTap(lastTap, tap)) return;
    lastTap = tap;
    onPress();
  };
}
