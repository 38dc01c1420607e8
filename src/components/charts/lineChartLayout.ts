import type { Cell } from '../../types/cell';
import type { ChartPoint } from '../../types/chart';
import { computeRange, rasterizePolylines, type GridSize, type Range } from '../../utils/pixelLine';

/** The values at the top and bottom rows of a chart. */
interface ValueAxis {
  top: number;
  bottom: number;
}

/** `inverted` puts the lowest value at the top. `signed` always includes zero. */
export type AxisKind = 'normal' | 'inverted' | 'signed';

export interface PlotData {
  lines: readonly (readonly ChartPoint[])[];
  dots: readonly ChartPoint[];
  xRange: Range;
  axis: ValueAxis;
  axisKind: AxisKind;
}

interface LineChartLayout {
  vertices: Cell[];
  line: Cell[];
  dots: Cell[];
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
  { lines, dots, xRange, axis, axisKind }: PlotData,
  grid: GridSize,
): LineChartLayout {
  const findRow = (value: number): number =>
    scaleToIndex(value, { min: axis.top, max: axis.bottom }, grid.rowCount);
  const findCell = ({ x, y }: ChartPoint): Cell => ({
    x: scaleToIndex(x, xRange, grid.columnCount),
    y: findRow(y),
  });
  const polylines = lines.map((line) => line.map(findCell));
  return {
    vertices: polylines.flat(),
    line: rasterizePolylines(polylines, grid),
    dots: dots.map(findCell),
    baselineRow: axisKind === 'signed' ? findRow(0) : grid.rowCount,
  };
}
