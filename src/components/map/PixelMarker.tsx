import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapMarker } from '../../services/map/TileMap';
import { locateCell, type Viewport } from '../../utils/pixelTrail';
import { TRAIL_METRICS } from './trailMetrics';

interface PixelMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export default function PixelMarker({ marker, viewport }: PixelMarkerProps): ReactElement {
  const { cellSize } = TRAIL_METRICS.large;
  const cell = locateCell(marker.coordinate, viewport);
  const position: ViewStyle = {
    left: Math.floor((cell.x + 0.5) * cellSize),
    top: Math.floor((cell.y + 0.5) * cellSize),
    transform: [
      { translateX: `${-100 * marker.anchor.x}%` },
      { translateY: `${-100 * marker.anchor.y}%` },
    ],
  };
  return (
    <View testID={`${marker.id}-marker`} style={[styles.marker, position]}>
      {marker.sprite}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
