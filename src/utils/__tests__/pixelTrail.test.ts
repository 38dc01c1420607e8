import * as fc from 'fast-check';
import { createProjection } from '../../engine/geo/projection';
import { clampCell, fitViewport, rasterizeTrail } from '../pixelTrail';

const GRID = { columnCount: 9, rowCount: 5 };

function createSegment(pointsM, origin = { lat: 60, lon: 10 }) {
  return pointsM.map(([x, y]) => createProjection(origin).toCoordinate({ x, y }));
}

function drawTrail(trail, marginCellCount = 0) {
  const rows = Array.from({ length: GRID.rowCount }, () => Array(GRID.columnCount).fill('.'));
  for (const { x, y } of rasterizeTrail(trail, fitViewport(trail, GRID, marginCellCount))) {
    rows[y][x] = '#';
  }
  return rows.map((row) => row.join(''));
}

test.each([
  { lat: 60, lon: 10 },
  { lat: -17, lon: 179.999 },
])('draws a trail at %j centred, north up and undistorted', (origin) => {
  const segment = createSegment(
    [
      [0, 0],
      [400, 0],
      [400, 400],
    ],
    origin,
  );
  expect(drawTrail([segment])).toEqual([
    '......#..',
    '......#..',
    '......#..',
    '......#..',
    '..#####..',
  ]);
});

test('draws no line between segments', () => {
  const trail = [0, 600].map((x) =>
    createSegment([
      [x, 0],
      [x + 200, 0],
    ]),
  );
  expect(drawTrail(trail)[2]).toBe('###...###');
});

test('draws GPS jitter as one cell in the centre', () => {
  const rows = drawTrail([
    createSegment([
      [0, 0],
      [3, 2],
    ]),
  ]);
  expect(rows.slice(1, 4)).toEqual(['.........', '....#....', '.........']);
});

test('has no viewport for a trail without coordinates', () => {
  expect(fitViewport([[]], GRID, 0)).toBeNull();
});

test('draws only the part of a line that crosses the viewport', () => {
  const [center, ...line] = createSegment([
    [0, 0],
    [-5000, 0],
    [5000, 0],
    [5000, 5000],
  ]);
  const cells = rasterizeTrail([line], fitViewport([[center]], GRID, 0));
  expect(cells.map(({ y }) => y)).toEqual(Array(GRID.columnCount).fill(2));
});

test('clamps a cell outside the grid to the margin', () => {
  expect(clampCell({ x: 50, y: -50 }, GRID, 1)).toEqual({ x: 7, y: 1 });
});

test('keeps the margin free for any trail', () => {
  const offsetM = fc.integer({ min: -50_000, max: 50_000 });
  const property = fc.property(
    fc.array(fc.tuple(offsetM, offsetM), { minLength: 1 }),
    (pointsM) => {
      const rows = drawTrail([createSegment(pointsM)], 1);
      expect(rows.join('')).toContain('#');
      expect(rows[0] + rows.at(-1) + rows.map((row) => row[0] + row.at(-1))).not.toContain('#');
    },
  );
  fc.assert(property, { seed: 1 });
});
