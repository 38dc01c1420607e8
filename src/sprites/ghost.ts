import type { SpriteGrid } from './spriteGrid';

export const GHOST_GRID: SpriteGrid = [
  '................',
  '.....++++++.....',
  '...++oooooo++...',
  '..+oooooooooo+..',
  '..+oooooooooo+..',
  '.+oooo##ooo##o+.',
  '.+oooo##ooo##o+.',
  '.+oooo##ooo##o+.',
  '.+oo--ooooooo-+.',
  '.+oooooo+o+ooo+.',
  '.+-oooooo+oooo+.',
  '.+o-oooooooooo+.',
  '.+-o-ooooooooo+.',
  '.+o-o+oooo+ooo+.',
  '.+-o+.+oo+.+oo+.',
  '..++...++...++..',
];
