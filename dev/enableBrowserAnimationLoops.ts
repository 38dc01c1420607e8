import { Animated, Platform } from 'react-native';

/**
 * react-native-web plays a loop only once when its animation asks for the native driver.
 * A loop around a sequence is restarted from JavaScript, so it repeats there too.
 */
export function enableBrowserAnimationLoops(): void {
  if (Platform.OS !== 'web') return;
  const { loop } = Animated;
  const loopSequence: typeof loop = (animation, config) =>
    loop(Animated.sequence([animation]), config);
  Object.assign(Animated, { loop: loopSequence });
}
