import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { runInForeground } from './runInForeground';
import { useReducedMotion } from './useReducedMotion';

/**
 * An animated whole number. Pixel art moves in whole steps, because a position between two pixels,
 * like a fade, would blend the four tones.
 */
export type AnimatedStep = Animated.AnimatedSubtraction<number>;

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

/** Moves to each new targetStep within durationMs, or at once with reduced motion. */
export function useStepTransition(targetStep: number, durationMs: number): AnimatedStep {
  const [value] = useState(() => new Animated.Value(targetStep));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (isReduced) return value.setValue(targetStep);
    return runInForeground(() => {
      const timing = createTiming(value, targetStep, durationMs);
      timing.start();
      return () => timing.stop();
    });
  }, [isReduced, value, targetStep, durationMs]);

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
  const targetStep = useReducedMotion() ? 0 : playCount * frameCount;
  const step = useStepTransition(targetStep, frameCount * frameDurationMs);
  return useMemo(() => Animated.modulo(step, frameCount), [step, frameCount]);
}
