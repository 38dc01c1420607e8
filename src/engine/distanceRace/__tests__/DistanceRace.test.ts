import { RunScript } from '../../../../dev/synthetic/RunScript';
import { recordScript } from '../../../../test/support/syntheticRuns';
import { createEvenPaceTimeline } from '../../race/ghostTimeline';
import { retimeRoutelessRace } from '../../retimeRoutelessRace';
import { DistanceRace } from '../DistanceRace';
import { createRecordTimeline } from '../distanceTimelines';
import { selectDistanceGhost } from '../selectDistanceGhost';

const TARGET = { kind: 'target', runId: null, raceMs: 300_000 };

/** Races 1 km. `getMetrics` reads the state at delayMs after the end of script. */
function raceScript(script, timeline = createEvenPaceTimeline(1000, TARGET.raceMs)) {
  const { samples } = recordScript(script);
  const race = new DistanceRace({
    kind: 'distance',
    distanceM: 1000,
    ghost: { ...TARGET, timeline },
  });
  for (const sample of samples) race.addSample(sample);
  return {
    samples,
    result: race.getResult().distanceRace,
    getMetrics: (delayMs = 0, isSignalLost = false) =>
      race.getMetrics({ timeMs: samples.at(-1).t + delayMs, isSignalLost }),
  };
}

describe('the race time', () => {
  test('ends at the distance, whatever follows', () => {
    const { result } = raceScript(new RunScript().moveTo(1100, 0).moveTo(1500, 0, 2));

    expect(result).toEqual({ distanceM: 1000, raceMs: 250_000, ghost: TARGET });
  });

  test('begins when the runner sets off', () => {
    expect(raceScript(new RunScript().standStill(40).moveTo(1100, 0)).result.raceMs).toBe(250_000);
  });

  test('includes a rest', () => {
    const script = new RunScript().moveTo(500, 0).standStill(60).moveTo(1100, 0);

    expect(raceScript(script).result.raceMs).toBe(310_000);
  });

  test('is null short of the distance', () => {
    expect(raceScript(new RunScript().moveTo(990, 0)).result.raceMs).toBeNull();
  });

  test('is null after a trim to less than the distance', () => {
    const { result, samples } = raceScript(new RunScript().moveTo(1100, 0));
    const { distanceRace } = retimeRoutelessRace({ distanceRace: result }, samples.slice(0, 200));

    expect(distanceRace.raceMs).toBeNull();
  });
});

describe('the gap', () => {
  const { getMetrics } = raceScript(new RunScript().moveTo(400, 0));

  test.each([
    ['holds between fixes', 5000, false, 20_000],
    ['holds without a signal', 60_000, true, 20_000],
    ['falls during a rest', 60_000, false, -40_000],
  ])('%s', (_, delayMs, isSignalLost, expectedGapMs) => {
    expect(getMetrics(delayMs, isSignalLost).gapMs).toBeCloseTo(expectedGapMs, -2);
  });

  test("follows a record's own pacing", () => {
    const recordRun = new RunScript()
      .moveTo(200, 0, 2)
      .moveTo(700, 0, 5)
      .moveTo(1200, 0, 2.5)
      .moveTo(1400, 0, 2);
    const timeline = createRecordTimeline(recordScript(recordRun).samples, 1000, 300_000);

    expect(raceScript(new RunScript().moveTo(400, 0), timeline).getMetrics().gapMs).toBeCloseTo(
      -20_000,
      -2,
    );
  });
});

describe('the ghost', () => {
  const records = [{ distanceM: 1000, durationMs: 240_000, runId: 'run-1' }];

  test.each([
    ['is the record', records, 1000, null, { kind: 'record', runId: 'run-1', raceMs: 240_000 }],
    ['is a chosen target', records, 1000, 300_000, TARGET],
    ['is predicted from a shorter record', records, 2000, null, { ...TARGET, raceMs: 500_000 }],
    ['runs 6:00 per kilometre on day one', [], 2000, null, { ...TARGET, raceMs: 720_000 }],
  ])('%s', (_, knownRecords, distanceM, targetMs, expectedGhost) => {
    expect(selectDistanceGhost(knownRecords, distanceM, targetMs)).toEqual(expectedGhost);
  });
});
