import { memo, useMemo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import type { Trail } from '../../types/geo';
import { createCellPath } from '../../utils/pixelPath';
import { rasterizeTrail, type Viewport } from '../../utils/pixelTrail';
import FilledPath from '../common/FilledPath';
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

function createLinePath(
  line: Trail | undefined,
  viewport: Viewport | null,
  cellSize: number,
  squareSize: number,
): string {
  return line && viewport
    ? createCellPath(rasterizeTrail(line, viewport), cellSize, squareSize)
    : '';
}

/** At most three SVG paths for a run of any length. Each is rasterized only when its own input changes. */
export default memo(function PixelTrail({
  size,
  variant,
  viewport,
  trail,
  course,
}: PixelTrailProps): ReactElement {
  const { cellSize, dotSpacing } = TRAIL_METRICS[variant];
  const backgroundPath = useMemo(
    () => (dotSpacing === null ? '' : createBackgroundPath(size, dotSpacing)),
    [size, dotSpacing],
  );
  const coursePath = useMemo(
    () => createLinePath(course, viewport, cellSize, COURSE_DOT_SIZE),
    [course, viewport, cellSize],
  );

  return (
    <Svg {...size}>
      <FilledPath d={backgroundPath} fill={COLORS.background} />
      <FilledPath d={coursePath} fill={COLORS.secondaryFill} />
      <FilledPath
        d={createLinePath(trail, viewport, cellSize, cellSize)}
        fill={COLORS.primaryFill}
      />
    </Svg>
  );
});
