import type { Cell } from '../types/cell';

/** Returns SVG path data for a rectangle. Concatenated results draw as a single SVG node. */
export function createRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Returns SVG path data with a square of squareSize centred in each cell of cellSize. */
export function createCellPath(
  cells: readonly Cell[],
  cellSize: number,
  squareSize = cellSize,
): string {
  const inset = (cellSize - squareSize) / 2;
  return cells
    .map(({ x, y }) =>
      createRectPath(x * cellSize + inset, y * cellSize + inset, squareSize, squareSize),
    )
    .join('');
}
