import type { Cell } from '../../types/cell';
import { computeRange, rasterizePolylines, type GridSize, type Range } from '../../utils/pixelLine';

export interface ChartPoint {
  x: number;
  y: number;
}

/** The values at the top and bottom rows of a chart. */
export interface ValueAxis {
  top: number;
  bottom: number;
}

/** `inverted` puts the lowest value at the top. `signed` always includes zero. */
export type AxisKind = 'normal' | 'inverted' | 'signed';

interface LineChartLayout {
  vertices: Cell[];
  line: Cell[];
  /** The row to which the area extends: zero on a signed axis, else the lower edge of the grid. */
  baselineRow: number;
}

/** Maps range onto the indexes below cellCount. A range of one value maps to the middle. */
function scaleToIndex(value: number, { min, max }: Range, cellCount: number): number {
  const fraction = max === min ? 0.5 : Math.abs((value - min) / (max - min));
  return Math.round(fraction * (cellCount - 1));
}

/** points must not be empty. */
export function computeValueAxis(points: readonly ChartPoint[], kind: AxisKind): ValueAxis {
  const values = points.map(({ y }) => y);
  const { min, max } = computeRange(kind === 'signed' ? [0, ...values] : values);
  return kind === 'inverted' ? { top: min, bottom: max } : { top: max, bottom: min };
}

export function computeLineChartLayout(
  points: readonly ChartPoint[],
  axis: ValueAxis,
  kind: AxisKind,
  grid: GridSize,
): LineChartLayout {
  const xRange = computeRange(points.map(({ x }) => x));
  const findRow = (value: number): number =>
    scaleToIndex(value, { min: axis.top, max: axis.bottom }, grid.rowCount);
  const vertices = points.map(({ x, y }) => ({
    x: scaleToIndex(x, xRange, grid.columnCount),
    y: findRow(y),
  }));
  return {
    vertices,
    line: rasterizePolylines([vertices], grid),
    baselineRow: kind === 'signed' ? findRow(0) : grid.rowCount,
  };
}
