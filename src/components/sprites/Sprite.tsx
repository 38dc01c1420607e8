import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createCellPath } from '../../utils/pixelPath';
import { getSpriteLayers, type SpriteGrid } from '../../sprites/spriteGrid';

interface LayerPath {
  color: string;
  path: string;
}

const pathCache = new WeakMap<SpriteGrid, LayerPath[]>();

interface SpriteProps {
  grid: SpriteGrid;
  /** Width and height in points. */
  size: number;
  /** Replaces every tone, for icons and silhouettes. */
  color?: string;
}

function getLayerPaths(grid: SpriteGrid): LayerPath[] {
  const paths =
    pathCache.get(grid) ??
    getSpriteLayers(grid).map(({ color, cells }) => ({ color, path: createCellPath(cells, 1) }));
  pathCache.set(grid, paths);
  return paths;
}

/** Draws grid as one SVG path per tone. Screen readers skip it, so its parent needs the label. */
export default function Sprite({ grid, size, color }: SpriteProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${grid.length} ${grid.length}`}>
        {getLayerPaths(grid).map((layer) => (
          <Path key={layer.color} d={layer.path} fill={color ?? layer.color} />
        ))}
      </Svg>
    </View>
  );
}
