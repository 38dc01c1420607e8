import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import ProgressBar from '../common/ProgressBar';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';

const SEGMENT_COUNT = 20;

/** Each progress is from 0 to 1. */
interface StripTrackProps {
  progress: number;
  ghostProgress: number | null;
  spriteSize: SpriteSize;
  accessibilityLabel: string;
}

function Lane({ progress, children }: { progress: number; children: ReactNode }): ReactElement {
  return (
    <View style={styles.lane}>
      <View style={{ flexGrow: progress }} />
      {children}
      <View style={{ flexGrow: 1 - progress }} />
    </View>
  );
}

/** The hare and the ghost on a bar from the start to the finish. */
export default memo(function StripTrack({
  progress,
  ghostProgress,
  spriteSize,
  accessibilityLabel,
}: StripTrackProps): ReactElement {
  return (
    <View>
      <View style={{ height: SPRITE_SIZES[spriteSize] }}>
        {ghostProgress !== null && (
          <Lane progress={ghostProgress}>
            <GhostSprite size={spriteSize} />
          </Lane>
        )}
        <Lane progress={progress}>
          <HareSprite size={spriteSize} />
        </Lane>
      </View>
      <ProgressBar
        progress={progress}
        segmentCount={SEGMENT_COUNT}
        accessibilityLabel={accessibilityLabel}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
