import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { ACTIVITY_START_MS, recordLine } from '../../../test/fixtures/import/importFixtures';
import { computeSplits } from '../../engine/stats/splits';
import { createTimestamp } from '../../utils/timestamps';
import { expectTotals, readKinds, readRun } from './fileActions';

const METRES_PER_DEGREE = 111_195;
const DURATION_S = 500;

function formatElement(name, content) {
  return content === null ? '' : `<${name}>${content}</${name}>`;
}

function formatTrackpoint({ elapsedS, northM, distanceM, hr }) {
  const position =
    northM === null
      ? null
      : formatElement('LatitudeDegrees', 47 + northM / METRES_PER_DEGREE) +
        formatElement('LongitudeDegrees', 8);
  const elements = [
    formatElement('Time', createTimestamp(ACTIVITY_START_MS + elapsedS * 1000)),
    formatElement('Position', position),
    formatElement('DistanceMeters', distanceM),
    formatElement('HeartRateBpm', formatElement('Value', hr)),
  ];
  return formatElement('Trackpoint', elements.join(''));
}

/** 2 km north at 4 m/s. overridePoint returns changes to the point at elapsedS, or null to drop it. */
function createTcx(overridePoint, { lapDistanceM = null, sport = 'Running' } = {}) {
  const trackpoints = Array.from({ length: DURATION_S + 1 }, (_, elapsedS) => {
    const overrides = overridePoint(elapsedS);
    const point = {
      elapsedS,
      northM: 4 * elapsedS,
      distanceM: 4 * elapsedS,
      hr: 150,
      ...overrides,
    };
    return overrides === null ? '' : formatTrackpoint(point);
  });
  return `<TrainingCenterDatabase><Activities><Activity Sport="${sport}">
    <Lap StartTime="${createTimestamp(ACTIVITY_START_MS)}">
      <TotalTimeSeconds>${DURATION_S}</TotalTimeSeconds>${formatElement('DistanceMeters', lapDistanceM)}
      <Track>${trackpoints.join('')}</Track>
    </Lap></Activity></Activities></TrainingCenterDatabase>`;
}

function isInTunnel(elapsedS) {
  return elapsedS > 200 && elapsedS < 300;
}

test.each([
  ['positions that give 10% less', (elapsedS) => ({ northM: 3.6 * elapsedS })],
  ['no position at the start', (elapsedS) => elapsedS < 100 && { northM: null }],
  ['no position at the end', (elapsedS) => elapsedS > 50 && { northM: null }],
  ['no position in a tunnel', (elapsedS) => isInTunnel(elapsedS) && { northM: null }],
  ['a frozen position', (elapsedS) => elapsedS > 50 && { northM: 200 }],
  ['a position error', (elapsedS) => elapsedS === 250 && { northM: 9000 }],
  [
    'a distance that stalls in a tunnel',
    (elapsedS) => isInTunnel(elapsedS) && { northM: null, distanceM: 800 },
  ],
  ['a distance of 0 in a tunnel', (elapsedS) => isInTunnel(elapsedS) && { distanceM: 0 }],
  [
    'a distance that is updated every 20 s',
    (elapsedS) => ({ distanceM: 80 * Math.floor(elapsedS / 20) }),
  ],
  [
    'distances that are too high for 3 s',
    (elapsedS) => Math.abs(elapsedS - 100) < 2 && { distanceM: 3400 },
  ],
  [
    'sparse distances that restart at each lap',
    (elapsedS) => (elapsedS % 10 ? null : { distanceM: ((4 * elapsedS - 1) % 400) + 1 }),
  ],
  ['a distance that freezes', (elapsedS) => elapsedS > 200 && { distanceM: 800 }],
  ['a distance that ends', (elapsedS) => elapsedS > 100 && { distanceM: null }],
  [
    'a distance that creeps in a tunnel and catches up in two steps',
    (elapsedS) =>
      isInTunnel(elapsedS) && {
        northM: null,
        distanceM: elapsedS < 299 ? 798 + elapsedS / 100 : 1000,
      },
  ],
  ['one distance that is too low', (elapsedS) => elapsedS === 250 && { distanceM: 7 }],
  [
    'distances and positions in separate points',
    (elapsedS) => (elapsedS % 2 ? { distanceM: null } : { northM: null }),
  ],
  ['a distance that is always 0', () => ({ distanceM: 0 })],
  ['the length of each step as the distance', (elapsedS) => ({ distanceM: 3 + (elapsedS % 3) })],
])('a run keeps 2 km and its time with %s', async (_description, overridePoint) => {
  expectTotals(await readRun(createTcx(overridePoint)), 2000, DURATION_S);
});

test.each([
  ['a distance that restarts at each lap', (elapsedS) => ({ distanceM: (4 * elapsedS) % 400 })],
  [
    'positions alone that give 3% less',
    (elapsedS) => ({ northM: 3.88 * elapsedS, distanceM: null }),
  ],
  ['points that start late', (elapsedS) => (elapsedS < 100 ? null : { distanceM: null })],
  ['only heart rates', () => ({ northM: null, distanceM: null })],
  ['no points', () => null],
])('the total of its laps gives a run even splits with %s', async (_description, overridePoint) => {
  const run = await readRun(createTcx(overridePoint, { lapDistanceM: 2000 }));
  expectTotals(run, 2000, DURATION_S);
  expect(computeSplits(run, 1000)[0].durationMs / 1000).toBeCloseTo(250, -1);
});

test('a stretch without positions keeps its own pace and heart rate', async () => {
  const content = createTcx((elapsedS) =>
    elapsedS <= 200
      ? { northM: null, distanceM: 5 * elapsedS, hr: 170 }
      : { distanceM: 200 + 4 * elapsedS },
  );
  expect(computeSplits(await readRun(content), 1000)[0]).toMatchObject({
    durationMs: 200_000,
    avgHr: 170,
  });
});

test('a train ride without positions is left out of the distance', async () => {
  const content = createTcx((elapsedS) => {
    if (isInTunnel(elapsedS)) return { northM: null, distanceM: 800 };
    return elapsedS >= 300 && { northM: 1600 + 4 * elapsedS, distanceM: 1600 + 4 * elapsedS };
  });
  expectTotals(await readRun(content), 1600, 400);
});

test('the total of a FIT session holds across a pause', async () => {
  const samples = recordLine(2000, { intervalMs: 5000 });
  const fit = new FitBuilder()
    .addSession(samples, 'running', { distanceM: 1900 })
    .addTimerEvent(samples[20].t + 2000, 'stopAll')
    .addTimerEvent(samples[25].t + 2000, 'start');
  expect((await readRun(fit.getBytes())).distanceM).toBeCloseTo(1900, 0);
});

test.each([
  ['no positions', createTcx(() => ({ northM: null }))],
  ['positions that drift in one place', createTcx((elapsedS) => ({ northM: elapsedS % 9 }))],
  [
    'positions from a virtual world',
    new FitBuilder().addSession(recordLine(2000), 'running', { subSport: 'treadmill' }).getBytes(),
  ],
])('a treadmill run with %s is an indoor run', async (_description, content) => {
  expect(await readRun(content)).toMatchObject({
    isIndoor: true,
    outline: { polylines: [] },
    distanceM: expect.closeTo(2000, 0),
    avgHr: 150,
  });
});

test('an indoor activity of unknown sport at swimming speed is another sport', async () => {
  const content = createTcx((elapsedS) => ({ northM: null, distanceM: elapsedS }), {
    sport: 'Other',
  });
  expect(await readKinds(content)).toEqual(['otherSport']);
});

test('a treadmill run from a device whose clock was not set is rejected with that cause', async () => {
  const content = createTcx(() => ({ northM: null })).replaceAll('2025-', '1990-');
  expect(await readKinds(content)).toEqual(['noDate']);
});

test('a total that both the distances and the positions contradict is ignored', async () => {
  expectTotals(await readRun(createTcx(() => ({}), { lapDistanceM: 3000 })), 2000, DURATION_S);
});

test.each([
  ['continues a run whose session lasts longer', 500_000, 2000],
  ['ends a run whose session ends there', 100_000, 400],
])('a timer stop without a later start %s', async (_description, movingMs, distanceM) => {
  const samples = recordLine(2000).map((sample) => ({ ...sample, movingMs }));
  const fit = new FitBuilder()
    .addSession(samples, 'running', { distanceM })
    .addTimerEvent(samples[100].t, 'stopAll');
  expectTotals(await readRun(fit.getBytes()), distanceM, movingMs / 1000);
});

test('positions add nothing to a distance that reaches the total of its laps', async () => {
  const content = createTcx((elapsedS) => elapsedS > 400 && { distanceM: 1600 }, {
    lapDistanceM: 1600,
  });
  expectTotals(await readRun(content), 1600, 400);
});
