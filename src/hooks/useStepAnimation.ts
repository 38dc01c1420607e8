import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { runInForeground } from './runInForeground';
import { useReducedMotion } from './useReducedMotion';

/**
 * An animated whole number. Pixel art moves in whole steps, because a position between two pixels,
 * like a fade, would blend the four tones.
 */
type AnimatedStep = Animated.AnimatedSubtraction<number>;

interface FrameTiming {
  frameCount: number;
  frameDurationMs: number;
}

function floorValue(value: Animated.Value | Animated.AnimatedModulo<number>): AnimatedStep {
  return Animated.subtract(value, Animated.modulo(value, 1));
}

function createTiming(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.linear,
    useNativeDriver: true,
  });
}

/** Returns the index of a loop's current frame. It holds with reduced motion and in the background. */
export function useFrameLoop(
  { frameCount, frameDurationMs }: FrameTiming,
  isPlaying = true,
): AnimatedStep {
  const [value] = useState(() => new Animated.Value(0));
  const isAnimated = !useReducedMotion() && isPlaying;

  useEffect(() => {
    if (!isAnimated) return undefined;
    return runInForeground(() => {
      const timing = createTiming(value, frameCount, frameCount * frameDurationMs);
      const loop = Animated.loop(timing);
      loop.start();
      return () => {
        loop.stop();
        // Every iteration starts from the value at start(), so the next loop must start from 0.
        value.extractOffset();
      };
    });
  }, [isAnimated, value, frameCount, frameDurationMs]);

  return useMemo(() => floorValue(Animated.modulo(value, frameCount)), [value, frameCount]);
}

/** Moves to each new target within durationMs, or at once unless isAnimated. */
function useTransitionValue(
  target: number,
  durationMs: number,
  isAnimated: boolean,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));

  useEffect(() => {
    if (!isAnimated) return value.setValue(target);
    return runInForeground(() => {
      const timing = createTiming(value, target, durationMs);
      timing.start();
      return () => timing.stop();
    });
  }, [isAnimated, value, target, durationMs]);

  return value;
}

/** Moves to each new targetStep within durationMs, or at once with reduced motion. */
export function useStepTransition(targetStep: number, durationMs: number): AnimatedStep {
  const value = useTransitionValue(targetStep, durationMs, !useReducedMotion());
  return useMemo(() => floorValue(value), [value]);
}

/**
 * Plays the frames once for each increase of playCount, starting from a count of 0.
 * Returns the index of the current frame, which is 0 at rest and with reduced motion.
 */
export function useFrameSequence(
  { frameCount, frameDurationMs }: FrameTiming,
  playCount: number,
): AnimatedStep {
  const isAnimated = !useReducedMotion();
  const target = isAnimated ? playCount * frameCount : 0;
  const value = useTransitionValue(target, frameCount * frameDurationMs, isAnimated);
  return useMemo(() => floorValue(Animated.modulo(value, frameCount)), [value, frameCount]);
}
