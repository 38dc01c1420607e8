import { EQUIPMENT_IDS } from '../../types/profile';
import { EQUIPMENT_GRIDS } from '../equipment';
import { GHOST_GRID } from '../ghost';
import { HARE_GRIDS } from '../hare';
import { getHareGrid } from '../hareEquipment';
import { ICON_GRIDS } from '../icons';
import { applyPatch } from '../spriteGrid';

function expectSquareGrid(grid, size) {
  expect(grid).toEqual(Array(size).fill(expect.stringMatching(`^[.o+#-]{${size}}$`)));
}

test.each(Object.entries({ ...HARE_GRIDS, ...EQUIPMENT_GRIDS, ghost: GHOST_GRID }))(
  'sprite %s is 16 × 16 in the four tones',
  (_, grid) => expectSquareGrid(grid, 16),
);

test.each(Object.entries(ICON_GRIDS))('icon %s is 12 × 12', (_, grid) =>
  expectSquareGrid(grid, 12),
);

test.each(Object.keys(HARE_GRIDS))('frame %s differs with every item', (frame) => {
  const grids = [null, ...EQUIPMENT_IDS].map((equipmentId) => getHareGrid(frame, equipmentId));
  grids.forEach((grid) => expectSquareGrid(grid, 16));
  expect(new Set(grids.map(String)).size).toBe(grids.length);
});

test('a patch draws, keeps and erases pixels at its offset', () => {
  expect(applyPatch(['oooo', 'oooo'], { x: 1, y: 1, rows: ['#._'] })).toEqual(['oooo', 'o#o.']);
});
