import { memo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createRectPath } from '../../utils/pixelPath';
import { getSpanLayers, type SpriteGrid } from '../../sprites/spriteGrid';

interface LayerPath {
  color: string;
  path: string;
}

const pathCache = new WeakMap<SpriteGrid, LayerPath[]>();

interface SpriteProps {
  grid: SpriteGrid;
  /** The height in points. It is snapped, so that each pixel of grid is whole device pixels. */
  size: number;
  /** Replaces every tone, for icons and silhouettes. */
  color?: string;
}

function getLayerPaths(grid: SpriteGrid): LayerPath[] {
  const paths =
    pathCache.get(grid) ??
    getSpanLayers(grid).map(({ color, spans }) => ({
      color,
      path: spans.map(({ x, y, width }) => createRectPath(x, y, width, 1)).join(''),
    }));
  pathCache.set(grid, paths);
  return paths;
}

/** Draws grid as one SVG path per tone. Screen readers skip it, so its parent needs the label. */
export default memo(function Sprite({ grid, size, color }: SpriteProps): ReactElement {
  const rowCount = grid.length;
  const columnCount = grid[0].length;
  const pixelSize = PixelRatio.roundToNearestPixel(size / rowCount);
  return (
    <View aria-hidden>
      <Svg
        width={columnCount * pixelSize}
        height={rowCount * pixelSize}
        viewBox={`0 0 ${columnCount} ${rowCount}`}
      >
        {getLayerPaths(grid).map((layer) => (
          <Path key={layer.color} d={layer.path} fill={color ?? layer.color} />
        ))}
      </Svg>
    </View>
  );
});
