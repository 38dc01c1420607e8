import type { SpriteGrid } from './spriteGrid';

export const START_GRID: SpriteGrid = [
  '..####..',
  '.######.',
  '##oooo##',
  '##oooo##',
  '##oooo##',
  '##oooo##',
  '.######.',
  '..####..',
];

export const FINISH_GRID: SpriteGrid = [
  '##########..',
  '#oo##oo###..',
  '#oo##oo###..',
  '###oo##oo#..',
  '###oo##oo#..',
  '#oo##oo###..',
  '#oo##oo###..',
  '##########..',
  '#...........',
  '#...........',
  '#...........',
  '#...........',
];

const NORTH_ARROW_GRID: SpriteGrid = [
  '....#....',
  '...#o#...',
  '...#o#...',
  '..#ooo#..',
  '..#ooo#..',
  '.#ooooo#.',
  '.#oo#oo#.',
  '#oo#.#oo#',
  '###...###',
];

const NORTH_EAST_ARROW_GRID: SpriteGrid = [
  '......###',
  '....##oo#',
  '..##oooo#',
  '##ooooo#.',
  '#oooooo#.',
  '.###oo#..',
  '...#oo#..',
  '...#o#...',
  '....##...',
];

function rotateClockwise(grid: SpriteGrid, quarterCount: number): SpriteGrid {
  if (quarterCount === 0) return grid;
  const rotatedGrid = grid.map((_, x) => grid.reduce((column, row) => row[x] + column, ''));
  return rotateClockwise(rotatedGrid, quarterCount - 1);
}

/** Eight directions, clockwise from north. */
export const ARROW_GRIDS = [0, 1, 2, 3].flatMap((quarterCount) => [
  rotateClockwise(NORTH_ARROW_GRID, quarterCount),
  rotateClockwise(NORTH_EAST_ARROW_GRID, quarterCount),
]);
