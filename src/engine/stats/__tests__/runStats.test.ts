import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayScript } from '../../__tests__/replay';
import { computePaceSPerKm } from '../pace';
import { computeSplitDurationMs, computeSplits } from '../splits';

const recordLine = (lengthM, overrideFix = () => ({})) =>
  replayScript(new RunScript().moveTo(lengthM, 0), { overrideFix }).run;
/** One kilometre at 200 s per km, then 500 m at 400 s per km. */
const createFade = () => new RunScript().moveTo(1000, 0, 5).moveTo(1500, 0, 2.5);

describe('pace', () => {
  test('current pace covers the last 30 s', () => {
    const { ticks } = replayScript(createFade());
    expectWithin(ticks[215].currentPaceSPerKm, 30_000 / 112.5, 0.1);
    expectWithin(ticks[230].currentPaceSPerKm, 400, 0.1);
  });

  test('average pace covers the whole run', () => {
    expectWithin(replayScript(createFade()).ticks.at(-1).averagePaceSPerKm, 400 / 1.5, 0.1);
  });

  test.each([true, false])(
    'there is no current pace at a standstill with autoPause %p',
    (autoPause) => {
      expect(
        replayScript(createFade().standStill(40), { autoPause }).ticks.at(-2).currentPaceSPerKm,
      ).toBeNull();
    },
  );

  test.each([
    [60_000, 0],
    [0, 100],
  ])('there is no pace for %i ms and %i m', (movingMs, distanceM) => {
    expect(computePaceSPerKm(movingMs, distanceM)).toBeNull();
  });
});

describe('splits', () => {
  const summarizeSplits = (run, splitLengthM) =>
    computeSplits(run, splitLengthM).map(({ distM, durationMs }) => [
      Math.round(distM),
      Math.round(durationMs / 1000),
    ]);

  test('end with a partial split and interpolate between sparse fixes', () => {
    const { run } = replayScript(new RunScript().moveTo(2200, 0), { intervalMs: 9000 });
    expect(summarizeSplits(run, 1000)).toEqual([
      [1000, 250],
      [1000, 250],
      [200, 50],
    ]);
  });

  test('have a duration as soon as they are complete', () => {
    const { run } = replayScript(createFade().moveTo(2001, 0, 2.5));
    expectWithin(computeSplitDurationMs(run, 0, 1000), 200_000, 20);
    expectWithin(computeSplitDurationMs(run, 1, 1000), 400_000, 20);
  });

  test('can be miles', () => {
    expect(summarizeSplits(recordLine(2000), 1609.344)).toEqual([
      [1609, 402],
      [391, 98],
    ]);
  });

  test('add a remainder below 10 m to the last full split', () => {
    expect(summarizeSplits(recordLine(2004), 1000)).toEqual([
      [1000, 250],
      [1004, 251],
    ]);
  });

  test('have their own average heart rate', () => {
    const run = recordLine(2000, (elapsedS) => ({ hr: elapsedS <= 250 ? 140 : 160 }));
    expect(computeSplits(run, 1000).map((split) => split.avgHr)).toEqual([140, 160]);
  });
});

describe('elevation gain', () => {
  test.each([
    ['jitter of 2 m', (elapsedS) => (elapsedS % 2) * 4, 0],
    ['a rise below 3 m', (elapsedS) => (elapsedS < 100 ? 0 : 2.9), 0],
    ['a climb', (elapsedS) => Math.min(40, elapsedS / 5), 40],
    ['two climbs', (elapsedS) => (Math.floor(elapsedS / 200) % 2) * 20, 40],
    ['a descent', (elapsedS) => -elapsedS, 0],
    ['no altitude', () => null, 0],
  ])('of %s', (_, getAltitudeM, expectedM) => {
    expect(recordLine(3600, (elapsedS) => ({ altM: getAltitudeM(elapsedS) })).elevGainM).toBe(
      expectedM,
    );
  });

  test('excludes height gained during a manual pause', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .sendCommand('pause')
      .standStill(60)
      .sendCommand('resume')
      .moveTo(800, 0);
    const overrideFix = (elapsedS) => ({ altM: elapsedS < 130 ? 0 : 80 });
    expect(replayScript(script, { overrideFix }).run.elevGainM).toBe(0);
  });
});

test('sensor averages are weighted by time, not by fix count', () => {
  const run = recordLine(800, (elapsedS) => {
    if (elapsedS <= 100) return { hr: 120, cadence: 160 };
    return elapsedS % 10 === 0 ? { hr: 180, cadence: 180 } : null;
  });
  expect(run).toMatchObject({ avgHr: 150, maxHr: 180, avgCadence: 170 });
});
