import type { Cell } from '../types/cell';

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export interface Range {
  min: number;
  max: number;
}

type CellVisitor = (x: number, y: number) => void;

/** values must not be empty. A long run has too many values to spread into Math.min. */
export function computeRange(values: readonly number[]): Range {
  const range = { min: values[0], max: values[0] };
  for (const value of values) {
    if (value < range.min) range.min = value;
    if (value > range.max) range.max = value;
  }
  return range;
}

function isOutside(from: number, to: number, cellCount: number): boolean {
  return (from < 0 && to < 0) || (from >= cellCount && to >= cellCount);
}

/** Visits the cells of grid on the line that follow `from`, or `to` alone if the two are equal. */
function traceLine(from: Cell, to: Cell, grid: GridSize, visitCell: CellVisitor): void {
  const { columnCount, rowCount } = grid;
  if (isOutside(from.x, to.x, columnCount) || isOutside(from.y, to.y, rowCount)) return;
  const stepCount = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y), 1);
  for (let step = 1; step <= stepCount; step += 1) {
    const x = Math.round(from.x + ((to.x - from.x) * step) / stepCount);
    const y = Math.round(from.y + ((to.y - from.y) * step) / stepCount);
    if (x >= 0 && x < columnCount && y >= 0 && y < rowCount) visitCell(x, y);
  }
}

/** Visits each cell of grid on the lines between consecutive vertices, once per crossing. */
export function tracePolyline(
  vertices: readonly Cell[],
  grid: GridSize,
  visitCell: CellVisitor,
): void {
  let from: Cell | null = null;
  for (const to of vertices) {
    if (to.x !== from?.x || to.y !== from.y) traceLine(from ?? to, to, grid, visitCell);
    from = to;
  }
}

/** Returns each cell of grid on the lines between consecutive vertices once. */
export function rasterizePolylines(
  polylines: readonly (readonly Cell[])[],
  grid: GridSize,
): Cell[] {
  const cellsByIndex = new Map<number, Cell>();
  for (const vertices of polylines) {
    tracePolyline(vertices, grid, (x, y) => cellsByIndex.set(y * grid.columnCount + x, { x, y }));
  }
  return [...cellsByIndex.values()];
}
