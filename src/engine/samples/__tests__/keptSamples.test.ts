import { DEFAULT_START_MS } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayScript } from '../../__tests__/replay';
import { createRouteGeometry } from '../../race/routeGeometry';
import { countStops } from '../intervals';
import { getKeptRun, selectKeptSamples } from '../keptSamples';
import { computeRunTotals } from '../runTotals';

/** 1 km on foot in 250 s, 2 km by car in 100 s, and 60 s parked. */
const driveHome = () => new RunScript().moveTo(1000, 0).moveTo(3000, 0, 20).standStill(60);
const RUN = replayScript(driveHome()).run;

const createTrim = (startS, endS) => ({
  startMs: DEFAULT_START_MS + startS * 1000,
  endMs: DEFAULT_START_MS + endS * 1000,
});

test.each([
  ['by default', {}, 1000, 250_000],
  ['with its ride kept', { areRidesKept: true }, 3000, 350_000],
  ['trimmed at both ends', { trim: createTrim(50, 200) }, 600, 150_000],
  ['trimmed in a kept ride', { trim: createTrim(0, 300), areRidesKept: true }, 2000, 300_000],
])('a run has the totals of its kept samples %s', (_, selection, distanceM, movingMs) => {
  const totals = computeRunTotals(selectKeptSamples({ ...RUN, ...selection }));
  expectWithin(totals.distanceM, distanceM, 0.1);
  expect(totals.movingMs).toBe(movingMs);
});

test('the kept run ends where the drive home begins', () => {
  expect(Date.parse(getKeptRun(RUN).endedAt)).toBe(DEFAULT_START_MS + 250_000);
});

test('the kept run begins where the drive to it ends', () => {
  const { run } = replayScript(new RunScript().moveTo(2000, 0, 20).moveTo(3000, 0));
  expect(Date.parse(getKeptRun(run).startedAt)).toBe(DEFAULT_START_MS + 100_000);
});

test('the walk to the door after a drive home is not a part of the route', () => {
  const { run } = replayScript(driveHome().moveTo(3000, 60, 1.5));
  expect(createRouteGeometry(selectKeptSamples(run)).lengthM).toBe(1000);
});

describe('countStops', () => {
  test('counts stops and pauses, but not standing at either end', () => {
    const script = new RunScript()
      .standStill(20)
      .moveTo(200, 0)
      .standStill(20)
      .moveTo(400, 0)
      .sendCommand('pause')
      .standStill(20)
      .sendCommand('resume')
      .moveTo(600, 0)
      .standStill(20);
    expect(countStops(replayScript(script).run.samples)).toBe(2);
  });

  test('does not count a position that the receiver repeats', () => {
    const getErrorM = (elapsedS) => ({ x: elapsedS % 10 === 5 ? -4 : 0, y: 0 });
    expect(
      countStops(replayScript(new RunScript().moveTo(400, 0), { getErrorM }).run.samples),
    ).toBe(0);
  });
});
