import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme/colors';
import type { Trail } from '../../types/geo';
import PixelTrail from './PixelTrail';
import { fitMapViewport } from './trailMetrics';

const SIZE = { width: 66, height: 66 };

interface TrailThumbnailProps {
  trail: Trail;
}

/** A decorative thumbnail for long lists, where a native map per row would be too costly. */
export default function TrailThumbnail({ trail }: TrailThumbnailProps): ReactElement {
  const viewport = useMemo(() => fitMapViewport(trail, SIZE, 'thumbnail'), [trail]);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <PixelTrail size={SIZE} variant="thumbnail" viewport={viewport} trail={trail} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...SIZE, backgroundColor: COLORS.accentBackground },
});
