import { createLine } from '../../../dev/synthetic/courses';
import {
  DEFAULT_START_MS,
  displaceFixes,
  generateEvents,
  generateFixes,
} from '../../../dev/synthetic/generateEvents';
import {
  createCheckpoint,
  createCourseRacePlan,
  createRunPlan,
} from '../../../dev/synthetic/plans';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { RunEngine } from '../RunEngine';
import { expectWithin } from './assertions';
import { replayCrashedRace, replayEvents } from './replay';

const formatTime = (elapsedMs) => new Date(DEFAULT_START_MS + elapsedMs).toISOString();

test('builds a run that has no samples', () => {
  const { run } = replayEvents([{ t: DEFAULT_START_MS + 60_000, command: 'finish' }]);
  expect(run).toMatchObject({
    movingMs: 60_000,
    distanceM: 0,
    elevGainM: 0,
    avgHr: null,
    outline: { polylines: [] },
    routeId: null,
    result: null,
    healthStatus: 'none',
    endedAt: formatTime(60_000),
    updatedAt: formatTime(60_000),
  });
});

test('getMetrics affects no later result', () => {
  const events = generateEvents(new RunScript().moveTo(400, 0));
  const { engine } = replayEvents(events.slice(0, 50));
  engine.getMetrics(DEFAULT_START_MS + 3_600_000);
  expect(replayEvents(events.slice(50), engine).run).toEqual(replayEvents(events).run);
});

describe('restore', () => {
  /** Crashes 100.5 s and 400 m into a 1 km race. */
  function restoreRace() {
    const engine = new RunEngine(createRunPlan({ race: createCourseRacePlan(createLine(1000)) }));
    replayEvents(generateFixes(new RunScript().moveTo(400, 0)), engine);
    return new RunEngine(engine.plan, createCheckpoint(engine, DEFAULT_START_MS + 100_500));
  }

  test('is paused with the same progress and gap', () => {
    const metrics = restoreRace().getMetrics(DEFAULT_START_MS + 900_000);
    expect(metrics).toMatchObject({ status: 'paused', movingMs: 100_500, gpsState: 'searching' });
    expectWithin(metrics.race.progressM, 400, 0.1);
    expectWithin(metrics.race.gapMs, 20_000, 20);
  });

  test.each([
    ['a slow departure', new RunScript().moveTo(400, 0).standStill(20).moveTo(409, 0, 0.6), {}],
    ['a small jump', new RunScript().moveTo(400, 0), displaceFixes(75, Infinity, 30, 0)],
    ['the start of a drive', new RunScript().moveTo(400, 0).moveTo(1000, 0, 20), {}],
  ])('keeps the fixes that %s leaves undecided', (_, script, signal) => {
    const fixes = generateFixes(script, signal);
    const { engine } = replayEvents(fixes);
    const restored = new RunEngine(engine.plan, createCheckpoint(engine, fixes.at(-1).t));
    expect(engine.samples.length).toBeLessThan(fixes.length - 10);
    expect(restored.samples).toHaveLength(fixes.length);
  });

  test('drops a fix that repeats the time of the last stored sample', () => {
    const { run } = replayCrashedRace(createLine(1000), new RunScript().moveTo(1000, 0), 100, 100);
    expect(run.samples).toHaveLength(251);
  });

  test('followed by FINISH ends the run at the last flush', () => {
    const { run } = replayEvents(
      [{ t: DEFAULT_START_MS + 100_500, command: 'finish' }],
      restoreRace(),
    );
    expect(run).toMatchObject({
      endedAt: formatTime(100_500),
      movingMs: 100_500,
      incompleteReason: 'notFinished',
    });
    expect(run.samples).toHaveLength(101);
  });
});
