import { decodeBitmap } from '../../../../dev/fakes/decodeBitmap';
import { computeRange } from '../../../utils/pixelLine';
import { drawChaseStrip, drawCourseStrip, drawIcon } from '../drawBitmaps';

function listColumns(bitmap, isRowIncluded) {
  return decodeBitmap(bitmap)
    .filter(({ y }) => isRowIncluded(y))
    .map(({ x }) => x);
}

test('the icon wears the equipped item', () => {
  expect(drawIcon('crown')).not.toEqual(drawIcon(null));
});

describe('drawCourseStrip', () => {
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
    const { hare, ghost } = listSpriteColumns(drawCourseStrip(0, 0, null));

    expect(listSpriteColumns(drawCourseStrip(courseProgress, ghostProgress, null))).toEqual({
      hare: hare.map((x) => x + hareOffset),
      ghost: ghost.map((x) => x + ghostOffset),
    });
    expect(Math.min(hare.length, ghost.length)).toBeGreaterThan(0);
  });

  test('fills the track up to the centre of the hare', () => {
    const filledColumns = listColumns(drawCourseStrip(0.5, 0, null), (y) => y === 17);

    expect(computeRange(filledColumns)).toEqual({ min: 9, max: 94 });
  });
});

test.each([
  [0, 0.5],
  [125, 0.25],
  [-5000, 1],
])('drawChaseStrip puts a ghost that is %d m behind at %d of the track', (gapM, fraction) => {
  const listGhostColumns = (bitmap) => listColumns(bitmap, (y) => y >= bitmap.rowCount - 16);

  expect(listGhostColumns(drawChaseStrip(gapM, null))).toEqual(
    listGhostColumns(drawCourseStrip(0, fraction, null)),
  );
});
