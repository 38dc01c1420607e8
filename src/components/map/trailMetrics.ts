import type { LayoutSize } from '../../hooks/useLayoutSize';
import type { Trail } from '../../types/geo';
import { fitViewport, type Viewport } from '../../utils/pixelTrail';

/**
 * Sizes are in points. The margin of a large map leaves room for its sprites, and that of the live
 * map also for the switches and banners over it.
 */
export const TRAIL_METRICS = {
  large: { cellSize: 5, marginCellCount: 5, dotSpacing: 24 },
  live: { cellSize: 4, marginCellCount: 11, dotSpacing: 24 },
  thumbnail: { cellSize: 3, marginCellCount: 2, dotSpacing: 16 },
  inset: { cellSize: 2, marginCellCount: 4, dotSpacing: null },
} as const;

export type MapVariant = keyof typeof TRAIL_METRICS;

export function fitMapViewport(
  trail: Trail,
  size: LayoutSize,
  variant: MapVariant,
): Viewport | null {
  const { cellSize, marginCellCount } = TRAIL_METRICS[variant];
  const columnCount = Math.floor(size.width / cellSize);
  const rowCount = Math.floor(size.height / cellSize);
  if (Math.min(columnCount, rowCount) <= 2 * marginCellCount) return null;
  return fitViewport(trail, { columnCount, rowCount }, marginCellCount);
}
