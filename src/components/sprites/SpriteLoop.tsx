import { useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useFrameLoop } from '../../hooks/useStepAnimation';
import type { SpriteGrid } from '../../sprites/spriteGrid';
import type { SpriteSize } from '../../theme/spacing';
import { getPixelSize, SPRITE_CELL_COUNT } from './pixelSize';
import Sprite from './Sprite';

/** Two frames per step at a cadence of 170. */
const FRAME_DURATION_MS = 175;

interface SpriteLoopProps {
  frames: readonly SpriteGrid[];
  size: SpriteSize;
}

/** Slides a sprite sheet behind a window of one frame, so that no frame needs a render. */
export default function SpriteLoop({ frames, size }: SpriteLoopProps): ReactElement {
  const width = SPRITE_CELL_COUNT * getPixelSize(size);
  const frameIndex = useFrameLoop({
    frameCount: frames.length,
    frameDurationMs: FRAME_DURATION_MS,
  });
  const translateX = useMemo(() => Animated.multiply(frameIndex, -width), [frameIndex, width]);

  return (
    <View style={[styles.window, { width }]}>
      <Animated.View
        style={[styles.sheet, { width: frames.length * width, transform: [{ translateX }] }]}
      >
        {frames.map((grid, index) => (
          <Sprite key={index} grid={grid} size={width} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  sheet: { flexDirection: 'row' },
});
