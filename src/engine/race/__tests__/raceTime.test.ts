import { createLine, createLoop, createOutAndBack } from '../../../../dev/synthetic/courses';
import { createCourseRacePlan, createRacePlan } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin, replayRace, replayScript } from '../../__tests__/engineTestKit';
import { createEvenPaceTimeline } from '../ghostTimeline';
import { determineRaceResult } from '../raceResult';

const LINE = createLine(1000);
const LOOP = createLoop(300, 200);
/** Either course at the scripts' default speed. The ghost needs 300 s. */
const RACE_MS = 250_000;

describe('start', () => {
  test('shows the distance to the start and no gap before the race', () => {
    const { ticks } = replayRace(LINE, new RunScript(-200, 0).moveTo(0, 0));
    expect(ticks[20]).toMatchObject({
      phase: 'toStart',
      gapMs: null,
      isOffCourse: false,
      raceMs: 0,
      ghostProgress: 0,
    });
    expectWithin(ticks[20].distanceToStartM, 120, 0.1);
  });

  test.each([
    ['against the direction of the route', new RunScript(100, 0).moveTo(0, 0)],
    ['beyond the first 100 m', new RunScript(110, 0).moveTo(1000, 0)],
  ])('does not happen %s', (_, script) => {
    expect(replayRace(LINE, script).run).toMatchObject({
      result: 'incomplete',
      incompleteReason: 'notStarted',
      courseProgress: 0,
    });
  });

  test.each([
    ['a warm-up along the last leg', () => new RunScript(0, 160).moveTo(0, 0, 2)],
    ['a wait on the start line', () => new RunScript().standStill(120)],
    [
      'strides along the course and back',
      () => new RunScript().moveTo(80, 0).moveTo(0, 0, 2).standStill(30),
    ],
  ])('%s is not race time', (_, createWarmUp) => {
    expectWithin(
      replayRace(LOOP, createWarmUp().followPath(LOOP), { autoPause: false }).run.raceMs,
      RACE_MS,
      200,
    );
  });

  test('excludes a wait that GPS error places 20 m beyond the line', () => {
    const script = new RunScript(-40, 0).moveTo(20, 0, 2).standStill(120).moveTo(1000, 0);
    expectWithin(replayRace(LINE, script, { autoPause: false }).run.raceMs, RACE_MS, 200);
  });

  test('from an auto-pause does not gain the 3 s before auto-resume', () => {
    expectWithin(
      replayRace(LINE, new RunScript().standStill(30).followPath(LINE)).run.raceMs,
      RACE_MS,
      200,
    );
  });
});

describe('distance that was not run is charged at the average pace', () => {
  test.each([
    ['a late start', new RunScript(80, 0).moveTo(1000, 0)],
    [
      'a slow 300 m climb in an auto-pause',
      new RunScript().moveTo(400, 0).standStill(10).moveTo(700, 0, 0.8).moveTo(1000, 0),
    ],
    ['an early finish', new RunScript().moveTo(984, 0)],
    [
      'a manual pause',
      new RunScript()
        .moveTo(400, 0)
        .sendCommand('pause')
        .moveTo(480, 0, 2)
        .sendCommand('resume')
        .moveTo(1000, 0),
    ],
  ])('after %s', (_, script) => {
    expectWithin(replayRace(LINE, script).run.raceMs, RACE_MS, 500);
  });

  test('after a signal gap that began in an auto-pause', () => {
    const script = new RunScript().moveTo(400, 0).standStill(10).moveTo(1000, 0);
    const overrideFix = (elapsedS) => (elapsedS > 110 && elapsedS < 130 ? null : {});
    expectWithin(replayRace(LINE, script, { overrideFix }).run.raceMs, RACE_MS, 500);
  });

  test('after a turnaround 60 m early', () => {
    const script = new RunScript().moveTo(940, 0).moveTo(0, 0);
    expectWithin(replayRace(createOutAndBack(1000, 0), script).run.raceMs, 500_000, 200);
  });
});

test('a turnaround in a signal gap that ends near its beginning is not charged', () => {
  const course = createOutAndBack(1000, 4);
  const overrideFix = (elapsedS) => (elapsedS > 170 && elapsedS < 330 ? null : {});
  const { run } = replayRace(course, new RunScript().followPath(course), { overrideFix });
  expect(run.raceMs).toBe(501_000);
});

test('an ordinary auto-pause costs its 5 s of detection, less the 3 s before auto-resume', () => {
  const script = new RunScript().moveTo(400, 0).standStill(60).moveTo(1000, 0);
  expectWithin(replayRace(LINE, script).run.raceMs, RACE_MS + 2000, 20);
});

describe('completion', () => {
  test('needs 98% of the route', () => {
    expect(replayRace(LINE, new RunScript().moveTo(976, 0)).run).toMatchObject({
      result: 'incomplete',
      incompleteReason: 'notFinished',
      raceMs: null,
    });
  });

  test('needs the runner within 50 m of the end', () => {
    const { ticks } = replayRace(createLine(5000), new RunScript().moveTo(4952, 0));
    expect([ticks[1237].phase, ticks[1238].phase]).toEqual(['racing', 'complete']);
  });

  test('is reached by a walk too slow to end an auto-pause', () => {
    const script = new RunScript().moveTo(880, 0).standStill(10).moveTo(1000, 0, 0.8);
    expectWithin(replayRace(LINE, script).run.raceMs, RACE_MS, 500);
  });

  test('fails when more than 10% of the route was skipped', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .sendCommand('pause')
      .moveTo(520, 0)
      .sendCommand('resume')
      .moveTo(1000, 0);
    const { run, ticks } = replayRace(LINE, script);
    expect(run).toMatchObject({ result: 'incomplete', incompleteReason: 'skipped', raceMs: null });
    expect(ticks.at(-1)).toMatchObject({ phase: 'incomplete', gapMs: null });
  });

  test('fails on half of an out-and-back', () => {
    const script = new RunScript().moveTo(500, 0).moveTo(0, 0);
    expect(replayRace(createOutAndBack(1000, 4), script).run.result).toBe('incomplete');
  });

  test('makes the time final only at the end of the route', () => {
    const { ticks } = replayRace(LINE, new RunScript().moveTo(1100, 0));
    expect(ticks[249]).toMatchObject({ phase: 'complete', isRaceTimeFinal: false });
    expect(ticks[250].isRaceTimeFinal).toBe(true);
  });

  test('is not changed by a cool-down', () => {
    const { ticks } = replayRace(LINE, new RunScript().moveTo(1000, 0).moveTo(1000, 300, 2));
    expect(ticks.at(-1)).toEqual(ticks[250]);
  });

  test('excludes a rest just before the end', () => {
    const script = new RunScript().moveTo(996, 0).standStill(60).moveTo(1020, 0, 1.5);
    expectWithin(replayRace(LINE, script, { autoPause: false }).run.raceMs, RACE_MS, 200);
  });

  test.each([9000, 30_000])('interpolates both lines between fixes %i ms apart', (intervalMs) => {
    expectWithin(
      replayRace(LINE, new RunScript(-10, 0).moveTo(1200, 0), { intervalMs }).run.raceMs,
      RACE_MS,
      200,
    );
  });
});

describe('result', () => {
  test.each([
    [299_999, 300_000, 'newBest'],
    [300_000, 300_000, 'slower'],
    [300_000, null, 'newBest'],
    [null, null, 'incomplete'],
  ])('of raceMs %p against bestMs %p is %s', (raceMs, bestMs, expected) => {
    expect(determineRaceResult(raceMs, bestMs)).toBe(expected);
  });

  test('of a repeat of the build run is a tie', () => {
    expect(replayRace(LOOP, new RunScript().followPath(LOOP, 10 / 3)).run).toMatchObject({
      raceMs: 300_000,
      result: 'slower',
    });
  });

  test('of a repeat of a build run with a slow climb in an auto-pause has no gap', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .standStill(10)
      .moveTo(700, 0, 0.8)
      .moveTo(1000, 0);
    const race = createRacePlan(replayScript(script).run);
    const gapsMs = replayRace(LINE, script, { race }).ticks.map((tick) => tick.gapMs);
    expectWithin(gapsMs.at(-40), 0, 500);
    expectWithin(gapsMs.at(-1), 0, 500);
  });

  test('is judged against the best, whichever ghost is raced', () => {
    const ghost = {
      kind: 'target',
      runId: null,
      raceMs: 200_000,
      timeline: createEvenPaceTimeline(1000, 200_000),
    };
    const race = { ...createCourseRacePlan(LINE), ghost };
    expect(replayRace(LINE, new RunScript().followPath(LINE), { race }).run).toMatchObject({
      result: 'newBest',
      routeId: race.route.id,
      previousBestMs: 300_000,
      ghostKind: 'target',
      ghostRunId: null,
      ghostMs: 200_000,
    });
  });
});
