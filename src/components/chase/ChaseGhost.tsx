import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useFrameLoop } from '../../hooks/useStepAnimation';
import type { SpriteSize } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import GhostSprite from '../sprites/GhostSprite';
import { getPixelSize, SPRITE_CELL_COUNT } from '../sprites/pixelSize';
import RoadPosition from './RoadPosition';

const HOVER_TIMING = { frameCount: 2, frameDurationMs: 500 };
/** In sprite pixels. */
const HOVER_HEIGHT = 2;
/** The label can be wider than the sprite by this many points on each side. */
const LABEL_OVERHANG = 24;

interface HoveringGhostProps {
  size: SpriteSize;
  isMoving: boolean;
}

interface ChaseGhostProps extends HoveringGhostProps {
  centerColumn: number;
  /** The formatted distance from the runner. */
  label: string | null;
}

const HoveringGhost = memo(function HoveringGhost({ size, isMoving }: HoveringGhostProps) {
  const pixelSize = getPixelSize(size);
  const translateY = Animated.multiply(useFrameLoop(HOVER_TIMING, isMoving), pixelSize);
  return (
    <Animated.View style={{ marginBottom: HOVER_HEIGHT * pixelSize, transform: [{ translateY }] }}>
      <GhostSprite size={size} />
    </Animated.View>
  );
});

export default memo(function ChaseGhost({
  centerColumn,
  label,
  size,
  isMoving,
}: ChaseGhostProps): ReactElement {
  return (
    <RoadPosition column={centerColumn - SPRITE_CELL_COUNT / 2} pixelSize={getPixelSize(size)}>
      <View style={styles.label}>
        <PixelText variant="caption" align="center" allowFontScaling={false}>
          {label}
        </PixelText>
      </View>
      <HoveringGhost size={size} isMoving={isMoving} />
    </RoadPosition>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: '100%', left: -LABEL_OVERHANG, right: -LABEL_OVERHANG },
});
