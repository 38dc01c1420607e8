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
