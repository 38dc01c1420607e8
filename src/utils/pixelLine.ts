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

/** Returns each cell on the lines between consecutive vertices once. Vertices must be in grid. */
export function rasterizePolylines(
  polylines: readonly (readonly Cell[])[],
  grid: GridSize,
): Cell[] {
  const cellsByIndex = new Map<number, Cell>();
  for (const vertices of polylines) {
    let from = vertices[0];
    for (const to of vertices) {
      const stepCount = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y), 1);
      for (let step = 1; step <= stepCount; step += 1) {
        const x = Math.round(from.x + ((to.x - from.x) * step) / stepCount);
        const y = Math.round(from.y + ((to.y - from.y) * step) / stepCount);
        cellsByIndex.set(y * grid.columnCount + x, { x, y });
      }
      from = to;
    }
  }
  return [...cellsByIndex.values()];
}
