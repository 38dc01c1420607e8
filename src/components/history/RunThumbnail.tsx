import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodeOutline } from '../../engine/geo/outline';
import { TREADMILL_GRID } from '../../sprites/treadmill';
import { SPRITE_SIZES } from '../../theme/spacing';
import type { RunSummary } from '../../types/run';
import TrailThumbnail from '../map/TrailThumbnail';
import Sprite from '../sprites/Sprite';

interface RunThumbnailProps {
  run: RunSummary;
}

/** An indoor run has an empty outline, and shows a treadmill instead. */
export default function RunThumbnail({ run }: RunThumbnailProps): ReactElement {
  const trail = useMemo(() => decodeOutline(run.outline), [run.outline]);
  return (
    <View>
      <TrailThumbnail trail={trail} />
      {run.isIndoor && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Sprite grid={TREADMILL_GRID} size={SPRITE_SIZES.md} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
