import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import type { Trail } from '../../types/geo';
import { createCellPath } from '../../utils/pixelPath';
import { rasterizeTrail, type Viewport } from '../../utils/pixelTrail';
import { TRAIL_METRICS, type MapVariant } from './trailMetrics';

const BACKGROUND_DOT_SIZE = 2;
const COURSE_DOT_SIZE = 3;

interface PixelTrailProps {
  size: LayoutSize;
  variant: MapVariant;
  /** Null draws only the background dots. */
  viewport: Viewport | null;
  trail: Trail;
  course?: Trail;
}

function createBackgroundPath({ width, height }: LayoutSize, dotSpacing: number): string {
  const columnCount = Math.ceil(width / dotSpacing);
  const dots = Array.from({ length: columnCount * Math.ceil(height / dotSpacing) }, (_, index) => ({
    x: index % columnCount,
    y: Math.floor(index / columnCount),
  }));
  return createCellPath(dots, dotSpacing, BACKGROUND_DOT_SIZE);
}

/** Three SVG paths for a run of any length. Memoized, so a marker move does not rasterize. */
export default memo(function PixelTrail({
  size,
  variant,
  viewport,
  trail,
  course = [],
}: PixelTrailProps): ReactElement {
  const { cellSize, dotSpacing } = TRAIL_METRICS[variant];
  const createLinePath = (line: Trail, squareSize: number): string =>
    viewport ? createCellPath(rasterizeTrail(line, viewport), cellSize, squareSize) : '';

  return (
    <Svg {...size}>
      <Path d={createBackgroundPath(size, dotSpacing)} fill={COLORS.background} />
      <Path d={createLinePath(course, COURSE_DOT_SIZE)} fill={COLORS.secondaryFill} />
      <Path d={createLinePath(trail, cellSize)} fill={COLORS.primaryFill} />
    </Svg>
  );
});
