import { decodeBitmap } from '../../../../dev/fakes/decodeBitmap';
import { computeRange } from '../../../utils/pixelLine';
import { TrailPainter } from '../TrailPainter';

function createEquatorLine(...longitudes) {
  return longitudes.map((lon) => ({ lat: 0, lon }));
}

/** The position is the end of trail, unless overrides has another. */
function drawTrail(trail, painter = new TrailPainter(), overrides = {}) {
  const position = trail.at(-1)?.at(-1) ?? null;
  return painter.drawTrail({ trail, position, status: 'recording', isRiding: false, ...overrides });
}

function listColumns(bitmap) {
  return decodeBitmap(bitmap).map(({ x }) => x);
}

test('returns null before the first fix', () => {
  expect(drawTrail([])).toBeNull();
});

test('keeps both ends of a segment that it downsamples', () => {
  const line = createEquatorLine(...Array.from({ length: 997 }, (_, index) => index / 1e5), 0.02);

  expect(drawTrail([line, [line[0]]])).toEqual(drawTrail([createEquatorLine(0.02, 0)]));
});

test('fits the trail inside the margin and marks the position', () => {
  const columns = listColumns(drawTrail([createEquatorLine(0, 0.01)]));

  expect(computeRange(columns)).toEqual({ min: 5, max: 44 });
  expect(columns.filter((x) => x >= 40)).toHaveLength(25);
});

test('draws no line across a pause', () => {
  const trail = [createEquatorLine(0, 0.01), createEquatorLine(0.03, 0.04)];

  expect(listColumns(drawTrail(trail))).not.toContain(24);
});

describe('a second drawing equals a new one', () => {
  const line = createEquatorLine(0, 0.01);
  const corner = [{ lat: 0.01, lon: 0 }, ...line];
  const insidePoint = { lat: 0.005, lon: 0.01 };

  test.each([
    ['when the trail grows inside the view', [[...corner, insidePoint]], {}],
    ['when the trail leaves the view', [[...corner, { lat: 0, lon: 0.02 }]], {}],
    ['when a segment begins', [corner, [insidePoint]], {}],
    ['during a pause', [corner], { position: insidePoint, status: 'paused' }],
  ])('%s', (_, trail, overrides) => {
    const painter = new TrailPainter();
    drawTrail([corner], painter);

    expect(drawTrail(trail, painter, overrides)).toEqual(drawTrail(trail, undefined, overrides));
  });
});
