import type { Cell } from '../types/cell';

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export interface Range {
  min: number;
  max: number;
}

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

/** Returns each cell of grid on the lines between consecutive vertices once. */
export function rasterizePolylines(
  polylines: readonly (readonly Cell[])[],
  { columnCount, rowCount }: GridSize,
): Cell[] {
  const cellsByIndex = new Map<number, Cell>();

  function addLine(from: Cell, to: Cell): void {
    if (isOutside(from.x, to.x, columnCount) || isOutside(from.y, to.y, rowCount)) return;
    const stepCount = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y), 1);
    for (let step = 1; step <= stepCount; step += 1) {
      const x = Math.round(from.x + ((to.x - from.x) * step) / stepCount);
      const y = Math.round(from.y + ((to.y - from.y) * step) / stepCount);
      const isInGrid = x >= 0 && x < columnCount && y >= 0 && y < rowCount;
      if (isInGrid) cellsByIndex.set(y * columnCount + x, { x, y });
    }
  }

  for (const vertices of polylines) {
    let from: Cell | null = null;
    for (const to of vertices) {
      if (to.x !== from?.x || to.y !== from.y) addLine(from ?? to, to);
      from = to;
    }
  }
  return [...cellsByIndex.values()];
}
