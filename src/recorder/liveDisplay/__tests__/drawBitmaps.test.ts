import { decodeBitmap } from '../../../../dev/fakes/decodeBitmap';
import { computeRange } from '../../../utils/pixelLine';
import { Bitmap } from '../Bitmap';
import { drawIcon, drawStrip, drawTrail } from '../drawBitmaps';

function listColumns(bitmap, isRowIncluded) {
  return decodeBitmap(bitmap)
    .filter(({ y }) => isRowIncluded(y))
    .map(({ x }) => x);
}

function createEquatorLine(...longitudes) {
  return longitudes.map((lon) => ({ lat: 0, lon }));
}

test('Bitmap packs rows without padding, most significant bit first', () => {
  const cells = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
    { x: 2, y: 2 },
  ];

  const { base64 } = new Bitmap({ columnCount: 3, rowCount: 3 }).drawCells(cells).encode();

  expect([...Buffer.from(base64, 'base64')]).toEqual([0b1000_1000, 0b1000_0000]);
});

test('the icon wears the equipped item', () => {
  expect(drawIcon('crown')).not.toEqual(drawIcon(null));
});

describe('drawTrail', () => {
  test('returns null before the first fix', () => {
    expect(drawTrail([], null)).toBeNull();
  });

  test('keeps both ends of a segment that it downsamples', () => {
    const line = createEquatorLine(...Array.from({ length: 997 }, (_, index) => index / 1e5), 0.02);

    expect(drawTrail([line], line[0])).toEqual(drawTrail([createEquatorLine(0, 0.02)], line[0]));
  });

  test('fits the trail inside the margin and marks the position', () => {
    const line = createEquatorLine(0, 0.01);

    const bitmap = drawTrail([line], line[1]);

    const columns = listColumns(bitmap, () => true);
    expect(computeRange(columns)).toEqual({ min: 2, max: 47 });
    expect(columns.filter((x) => x >= 43)).toHaveLength(25);
  });

  test('draws no line across a pause', () => {
    const trail = [createEquatorLine(0, 0.01), createEquatorLine(0.03, 0.04)];

    expect(listColumns(drawTrail(trail, trail[1][1]), () => true)).not.toContain(24);
  });
});

describe('drawStrip', () => {
  test.each([
    [0, 1, 0, 176],
    [0.5, 0.25, 88, 44],
    [1.01, -0.01, 176, 0],
  ])('at progress %d and %d, offsets the hare by %d and the ghost by %d', (...values) => {
    const [courseProgress, ghostProgress, hareOffset, ghostOffset] = values;
    const listSpriteColumns = (bitmap) => ({
      hare: listColumns(bitmap, (y) => y < 16),
      ghost: listColumns(bitmap, (y) => y >= bitmap.rowCount - 16),
    });
    const { hare, ghost } = listSpriteColumns(drawStrip(0, 0, null));

    expect(listSpriteColumns(drawStrip(courseProgress, ghostProgress, null))).toEqual({
      hare: hare.map((x) => x + hareOffset),
      ghost: ghost.map((x) => x + ghostOffset),
    });
    expect(Math.min(hare.length, ghost.length)).toBeGreaterThan(0);
  });

  test('fills the track up to the centre of the hare', () => {
    const filledColumns = listColumns(drawStrip(0.5, 0, null), (y) => y === 17);

    expect(computeRange(filledColumns)).toEqual({ min: 9, max: 94 });
  });
});
