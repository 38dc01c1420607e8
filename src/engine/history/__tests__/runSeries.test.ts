import { createSamples } from '../../../../test/support/factories';
import { computeRunSeries } from '../../stats/series';

const MARATHON_SAMPLE_COUNT = 14_066;

/** Samples at 1 Hz and 3 m/s. */
function computeSeries(sampleCount, overrideSample = () => ({})) {
  return computeRunSeries(
    createSamples(sampleCount).map((sample, index) => ({ ...sample, ...overrideSample(index) })),
  );
}

function dropHeartRate(startS, durationS) {
  return (index) => (index > startS && index < startS + durationS ? { hr: null } : {});
}

function getLineEndsM(series) {
  return series.map((line) => [line[0].distanceM, line.at(-1).distanceM]);
}

test('pace follows its changes from the start to the end of the run', () => {
  const slowDown = (index) => ({ movingMs: 600 * (index + Math.max(0, index - 300)) });
  const [line] = computeSeries(501, slowDown).pace;
  expect([line[0], line.at(-1)]).toEqual([
    { distanceM: 0, value: 200 },
    { distanceM: 1500, value: 400 },
  ]);
});

test.each(['pace', 'heartRate', 'elevation'])('the %s of a marathon is bounded', (name) => {
  expect(computeSeries(MARATHON_SAMPLE_COUNT)[name].flat().length).toBeLessThanOrEqual(122);
});

test('a missing sensor has no line', () => {
  expect(computeSeries(100, () => ({ hr: null, altM: null }))).toMatchObject({
    heartRate: [],
    elevation: [],
  });
});

test.each([1001, MARATHON_SAMPLE_COUNT])(
  'a dropout of 200 s breaks the heart rate of %i samples',
  (sampleCount) => {
    expect(getLineEndsM(computeSeries(sampleCount, dropHeartRate(400, 200)).heartRate)).toEqual([
      [0, 1200],
      [1800, 3 * (sampleCount - 1)],
    ]);
  },
);

test('a dropout of 10 s does not break the line', () => {
  expect(getLineEndsM(computeSeries(1001, dropHeartRate(400, 10)).heartRate)).toEqual([[0, 3000]]);
});

test('the line ends at the last reading', () => {
  const { heartRate } = computeSeries(1001, dropHeartRate(400, Infinity));
  expect(getLineEndsM(heartRate)).toEqual([[0, 1200]]);
});

test('missing altitudes break the elevation', () => {
  const dropAltitude = (index) => (index > 400 && index < 600 ? { altM: null } : {});
  expect(computeSeries(1001, dropAltitude).elevation).toHaveLength(2);
});
