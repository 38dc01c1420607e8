import {
  DEFAULT_ORIGIN,
  DEFAULT_START_MS,
  displaceFixes,
  generateFixes,
} from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayEvents, replayScript } from '../../__tests__/replay';
import { computeDistanceM } from '../../geo/distance';

const createKilometre = () => new RunScript().moveTo(1000, 0);
const FAR_AWAY = { lat: DEFAULT_ORIGIN.lat + 0.01 };

function recordWithFix(second, overrides) {
  return replayScript(createKilometre(), {
    overrideFix: (elapsedS) => (elapsedS === second ? overrides : {}),
  });
}

describe('fix acceptance', () => {
  test.each([
    ['accuracyM above 30', { accuracyM: 30.1 }],
    ['negative accuracyM', { accuracyM: -1 }],
    ['NaN accuracyM', { accuracyM: NaN }],
    ['an implied speed above 12 m/s', { lat: DEFAULT_ORIGIN.lat + 0.00011 }],
    ['lat above 90', { lat: 91 }],
    ['NaN lon', { lon: NaN }],
    ['infinite t', { t: Infinity }],
    ['the time of the previous fix', { t: DEFAULT_START_MS + 99_000 }],
    ['a time before START', { t: DEFAULT_START_MS - 1 }],
  ])('rejects a fix with %s', (_, overrides) => {
    const { run } = recordWithFix(100, overrides);
    expect(run.samples).toHaveLength(250);
    expectWithin(run.distanceM, 1000, 0.1);
  });

  test('accepts a fix whose accuracyM is exactly 30', () => {
    expect(recordWithFix(100, { accuracyM: 30 }).run.samples).toHaveLength(251);
  });

  test('replaces a cached first fix that the next fixes contradict', () => {
    const { run } = recordWithFix(0, FAR_AWAY);
    expect(run.samples[0].t).toBe(DEFAULT_START_MS + 1000);
    expectWithin(run.distanceM, 996, 0.1);
  });

  test('replaces eight first fixes at a cached position', () => {
    const overrideFix = (elapsedS) => (elapsedS < 8 ? FAR_AWAY : {});
    expectWithin(replayScript(createKilometre(), { overrideFix }).run.distanceM, 968, 0.1);
  });

  test('recovers from a burst of outliers after the first few fixes', () => {
    const overrideFix = (elapsedS) => (elapsedS >= 4 && elapsedS < 10 ? FAR_AWAY : {});
    expectWithin(replayScript(createKilometre(), { overrideFix }).run.distanceM, 960, 0.1);
  });

  test('keeps the first fix when only the second is an outlier', () => {
    expectWithin(recordWithFix(1, FAR_AWAY).run.distanceM, 1000, 0.1);
  });

  test('rejects a burst of consistent outliers in the middle of a run', () => {
    const overrideFix = (elapsedS) => (elapsedS >= 100 && elapsedS < 110 ? FAR_AWAY : {});
    expectWithin(replayScript(createKilometre(), { overrideFix }).run.distanceM, 1000, 0.1);
  });

  test('rejects a single wrong position after a signal gap', () => {
    const overrideFix = (elapsedS) => {
      if (elapsedS === 160) return { lat: DEFAULT_ORIGIN.lat + 0.004 };
      return elapsedS > 100 && elapsedS < 160 ? null : {};
    };
    expectWithin(replayScript(createKilometre(), { overrideFix }).run.distanceM, 1000, 0.1);
  });

  test('drops a position error of 30 s, although a runner could have reached it by then', () => {
    const { run } = replayScript(createKilometre(), displaceFixes(100, 131, 0, 60));
    expectWithin(run.distanceM, 1000, 0.1);
  });

  test('a lasting jump keeps its time and adds no distance', () => {
    const { run } = replayScript(createKilometre(), displaceFixes(100, Infinity, 300, 0));
    expect(run.movingMs).toBe(250_000);
    expectWithin(run.distanceM, 996, 0.1);
  });

  test('a jump that catches up with a lag adds its distance', () => {
    const getErrorM = (elapsedS) => ({
      x: elapsedS > 100 && elapsedS < 140 ? 2.5 * (100 - elapsedS) : 0,
      y: 0,
    });
    expectWithin(replayScript(createKilometre(), { getErrorM }).run.distanceM, 1000, 0.1);
  });

  test('a small early jump does not replace the first fixes', () => {
    const { run } = replayScript(createKilometre(), displaceFixes(25, Infinity, 30, 0));
    expect(run.samples[0].t).toBe(DEFAULT_START_MS);
  });

  test('keeps every fix of a sprint through a signal gap', () => {
    const overrideFix = (elapsedS) => (elapsedS > 10 && elapsedS <= 30 ? null : {});
    const { run } = replayScript(new RunScript().moveTo(400, 0, 8), { overrideFix });
    expect(run.samples).toHaveLength(31);
  });

  test('rounds a sample to the stored precision, without negative zero', () => {
    const overrides = {
      t: DEFAULT_START_MS + 1000.4,
      altM: -0.04,
      accuracyM: 4.6,
      hr: 150.5,
      cadence: NaN,
    };
    expect(recordWithFix(1, overrides).run.samples[1]).toMatchObject({
      t: DEFAULT_START_MS + 1000,
      altM: 0,
      accuracyM: 5,
      hr: 151,
      cadence: null,
    });
  });
});

describe('GPS state', () => {
  test('is searching before any fix', () => {
    expect(replayEvents([]).engine.getMetrics(DEFAULT_START_MS + 60_000).gpsState).toBe(
      'searching',
    );
  });

  test('follows the accuracy of the last fix', () => {
    const { ticks } = recordWithFix(100, { accuracyM: 65 });
    expect(ticks.slice(99, 102).map((tick) => tick.gpsState)).toEqual(['good', 'weak', 'good']);
  });

  test('is lost after 15 s without an accepted fix, while time continues', () => {
    const { engine } = replayEvents(generateFixes(createKilometre()));
    expect(engine.getMetrics(DEFAULT_START_MS + 265_000)).toMatchObject({
      gpsState: 'lost',
      status: 'recording',
      movingMs: 265_000,
      currentPaceSPerKm: null,
    });
    expect(engine.getMetrics(DEFAULT_START_MS + 264_999).gpsState).toBe('good');
  });
});

describe('live trail', () => {
  test('keeps its identity while no point is added', () => {
    const { ticks } = replayScript(new RunScript().moveTo(80, 0).standStill(20));
    expect(ticks[40].trail).toBe(ticks[20].trail);
    expect(ticks[18].trail[0]).toHaveLength(ticks[20].trail[0].length - 1);
  });

  test('spans a long run with a bounded number of points', () => {
    const { trail, position } = replayScript(new RunScript().moveTo(20_000, 0)).ticks.at(-1);
    expectWithin(trail[0].length, 750, 250);
    expectWithin(computeDistanceM(trail[0][0], DEFAULT_ORIGIN), 0, 0.01);
    expectWithin(computeDistanceM(trail[0].at(-1), position), 0, 45);
  });
});
