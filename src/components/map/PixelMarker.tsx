import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapMarker } from '../../services/map/TileMap';
import { clampCell, locateCell, type Viewport } from '../../utils/pixelTrail';
import { TRAIL_METRICS, type MapVariant } from './trailMetrics';

interface PixelMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
  variant: MapVariant;
}

/** The runner stays inside the margin. Any other marker can be out of view. */
export default memo(function PixelMarker({
  marker,
  viewport,
  variant,
}: PixelMarkerProps): ReactElement {
  const { cellSize, marginCellCount } = TRAIL_METRICS[variant];
  const trueCell = locateCell(marker.coordinate, viewport);
  const cell = marker.id === 'runner' ? clampCell(trueCell, viewport, marginCellCount) : trueCell;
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
});

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
