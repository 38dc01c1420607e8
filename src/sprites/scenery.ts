import type { Cell } from '../types/cell';
import { applyPatch, type SpriteGrid } from './spriteGrid';

const HILLS_COLUMN_COUNT = 120;
const HILLS_ROW_COUNT = 24;

// prettier-ignore
const CLOUD = [
  '.....----.....',
  '...--------.--',
  '--------------',
];

// prettier-ignore
const TREE = [
  '...++...',
  '..++++..',
  '.++++++.',
  '..++++..',
  '.++++++.',
  '++++++++',
  '...##...',
  '...##...',
];

// prettier-ignore
const BUSH = [
  '.+++..',
  '++++++',
];

// prettier-ignore
const ROAD = [
  '##########',
  '++++++++++',
  '++++++++++',
  '+++----+++',
  '++++++++++',
  '++++++++++',
];

export const FLAG_GRID: SpriteGrid = [
  '##########',
  '#oo##oo###',
  '#oo##oo###',
  '###oo##oo#',
  '###oo##oo#',
  '#oo##oo###',
  '#oo##oo###',
  '##########',
  ...Array<string>(17).fill('#.........'),
];

// prettier-ignore
export const SPARK_GRID: SpriteGrid = [
  '..#..',
  '.#o#.',
  '#ooo#',
  '.#o#.',
  '..#..',
];

function createTile(
  columnCount: number,
  rowCount: number,
  items: readonly (readonly [SpriteGrid, Cell])[],
): SpriteGrid {
  return items.reduce<SpriteGrid>(
    (tile, [rows, position]) => applyPatch(tile, { ...position, rows }),
    Array<string>(rowCount).fill('.'.repeat(columnCount)),
  );
}

/** Whole periods of two sine waves, so that the ends of the tile meet. */
function createHills(): SpriteGrid {
  const skylineRows = Array.from({ length: HILLS_COLUMN_COUNT }, (_, x) => {
    const angle = (2 * Math.PI * x) / HILLS_COLUMN_COUNT;
    return Math.round(7 - 5 * Math.sin(2 * angle + 0.5) - 2 * Math.sin(5 * angle));
  });
  return Array.from({ length: HILLS_ROW_COUNT }, (_, y) =>
    skylineRows.map((skylineRow) => (y < skylineRow ? '.' : '-')).join(''),
  );
}

/** The layers of the chase view. Each repeats horizontally. */
export const SCENERY_TILES = {
  clouds: createTile(100, 22, [
    [CLOUD, { x: 30, y: 13 }],
    [CLOUD, { x: 56, y: 18 }],
    [CLOUD, { x: 68, y: 8 }],
    [CLOUD, { x: 86, y: 0 }],
  ]),
  hills: createHills(),
  trees: createTile(110, 8, [
    [BUSH, { x: 23, y: 6 }],
    [TREE, { x: 55, y: 0 }],
    [TREE, { x: 67, y: 0 }],
    [BUSH, { x: 84, y: 6 }],
    [TREE, { x: 100, y: 0 }],
  ]),
  road: ROAD.map((row) => row.repeat(10)),
} satisfies Record<string, SpriteGrid>;
