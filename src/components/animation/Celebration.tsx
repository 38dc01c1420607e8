import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useFrameSequence } from '../../hooks/useStepAnimation';
import { SPARK_GRID } from '../../sprites/scenery';
import type { SpriteSize } from '../../theme/spacing';
import { getPixelSize } from '../sprites/pixelSize';
import Sprite from '../sprites/Sprite';

// One value per frame, in sprite pixels: a pause, then two jumps that each release the sparks.
const JUMP_HEIGHTS = [0, 0, 0, 0, 2, 3, 4, 4, 3, 2, 0, 0, 2, 3, 4, 4, 3, 2, 0, 0];
const SPARK_RADII = [0, 0, 0, 0, 0, 10, 12, 14, 15, 16, 17, 0, 0, 10, 12, 14, 15, 16, 17, 0];
const FRAME_INDICES = JUMP_HEIGHTS.map((_, index) => index);
const FRAME_TIMING = { frameCount: FRAME_INDICES.length, frameDurationMs: 80 };
/** Centres a spark on a sprite, to the nearest sprite pixel. */
const SPARK_OFFSET = 5;
const SPARK_DIRECTIONS = [
  { x: -0.9, y: 0.35 },
  { x: -1.1, y: -0.1 },
  { x: -0.6, y: -0.5 },
  { x: 0.7, y: -0.5 },
  { x: 1.2, y: -0.1 },
  { x: 1, y: 0.35 },
];

interface CelebrationProps {
  /** The size of children. */
  size: SpriteSize;
  /** Each increase from 0 plays the animation once. */
  playCount: number;
  /** A sprite. */
  children: ReactNode;
}

/** Makes a sprite jump in a burst of sparks. It takes only the room of the sprite. */
export default function Celebration({ size, playCount, children }: CelebrationProps): ReactElement {
  const frameIndex = useFrameSequence(FRAME_TIMING, playCount);
  const pixelSize = getPixelSize(size);
  const mapFrames = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    frameIndex.interpolate({ inputRange: FRAME_INDICES, outputRange, extrapolate: 'clamp' });
  const mapLengths = (lengths: number[], scale: number): Animated.AnimatedInterpolation<number> =>
    mapFrames(lengths.map((length) => Math.round(length * scale) * pixelSize));
  const sparkStyle = {
    left: SPARK_OFFSET * pixelSize,
    top: SPARK_OFFSET * pixelSize,
    opacity: mapFrames(SPARK_RADII.map(Math.sign)),
  };

  return (
    <View>
      {SPARK_DIRECTIONS.map(({ x, y }) => {
        const transform = [
          { translateX: mapLengths(SPARK_RADII, x) },
          { translateY: mapLengths(SPARK_RADII, y) },
        ];
        return (
          <Animated.View key={x} style={[styles.spark, sparkStyle, { transform }]}>
            <Sprite grid={SPARK_GRID} size={SPARK_GRID.length * pixelSize} />
          </Animated.View>
        );
      })}
      <Animated.View style={{ transform: [{ translateY: mapLengths(JUMP_HEIGHTS, -1) }] }}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  spark: { position: 'absolute' },
});
