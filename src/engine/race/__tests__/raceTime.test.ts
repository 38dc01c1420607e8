import {
  createLine,
  createLoop,
  createOutAndBack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { displaceFixes, overrideFixes } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayRace } from '../../__tests__/replay';

const LINE = createLine(1000);
const LOOP = createLoop(300, 200);
const LAP = createLoop(120, 80);
const LAPS = repeatLaps(LAP, 12);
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
    ['beyond the first 10%', new RunScript(110, 0).moveTo(1000, 0)],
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

  test('excludes a wait in an auto-pause', () => {
    const script = new RunScript().standStill(30).followPath(LINE);
    expect(replayRace(LINE, script).run.raceMs).toBe(RACE_MS);
  });

  test('happens where the route begins with steps in the other direction', () => {
    const course = [
      [0, 0],
      [-35, 2],
      [1000, 4],
    ];
    expect(replayRace(course, new RunScript(-16, 4).moveTo(1000, 4)).run.result).toBe('newBest');
  });

  test.each([20, 70])(
    'happens at the line of many laps, for a runner %i m before it',
    (distanceM) => {
      const script = new RunScript(0, distanceM).moveTo(0, 0, 1.4).standStill(30).followPath(LAPS);
      expectWithin(replayRace(LAPS, script).run.raceMs, 1_200_000, 2000);
    },
  );

  test('happens late in the second half of a lap for a runner who does not wait at the line', () => {
    const script = new RunScript(0, 70).followPath(repeatLaps(LAP, 11));
    expect(replayRace(LAPS, script).run.raceMs).toBe(1_200_000);
  });

  test('counts progress from the line after a wait there', () => {
    const script = new RunScript(0, 70).moveTo(0, 0, 1.4).standStill(30).moveTo(100, 0);
    expectWithin(replayRace(LAPS, script).ticks.at(-1).progressM, 100, 1);
  });

  test('is not cancelled by a rest after a first lap that began without fixes', () => {
    const script = new RunScript().followPath(LAP).standStill(20).followPath(repeatLaps(LAP, 11));
    expect(replayRace(LAPS, script, overrideFixes(-1, 60, null)).run.raceMs).toBe(1_200_000);
  });

  test('is not cancelled by a rest at the second arrival at the line', () => {
    const script = new RunScript(0, 72)
      .followPath(LAP)
      .standStill(20)
      .followPath(repeatLaps(LAP, 10));
    expect(replayRace(LAPS, script).run.raceMs).toBe(1_200_000);
  });

  test('is timed from the line when a detour joins just before halfway', () => {
    const script = new RunScript().moveTo(0, 100).moveTo(480, 100).moveTo(480, 0).moveTo(1000, 0);
    expect(replayRace(LINE, script).run.raceMs).toBe(300_000);
  });

  test('is not missed on the way to the line of a few laps', () => {
    const script = new RunScript(90, 80).moveTo(0, 80).moveTo(0, 20);
    expect(replayRace(repeatLaps(LAP, 3), script).ticks.at(-1).phase).toBe('toStart');
  });

  test('happens beyond 10% when weak first fixes explain it', () => {
    const signal = overrideFixes(-1, 40, { accuracyM: 60 });
    expect(replayRace(LINE, new RunScript().followPath(LINE), signal).run.raceMs).toBe(RACE_MS);
  });

  test('is timed from the line when a detour begins there', () => {
    const script = new RunScript().moveTo(0, 100).moveTo(300, 100).moveTo(300, 0).moveTo(1000, 0);
    expect(replayRace(LINE, script).run.raceMs).toBe(300_000);
  });

  test('is timed from the line when a detour is a little shorter than the route', () => {
    const course = [
      [0, 0],
      [300, 0],
      [300, 1000],
    ];
    const script = new RunScript()
      .moveTo(0, 210)
      .moveTo(30, 250)
      .moveTo(300, 250)
      .moveTo(300, 1000);
    expect(replayRace(course, script).run.raceMs).toBe(320_000);
  });

  test('is not timed from the line after a shortcut of over 10%', () => {
    const course = [
      [0, 0],
      [300, 0],
      [300, 200],
      [-2000, 200],
    ];
    const script = new RunScript().moveTo(0, 200).moveTo(-2000, 200);
    expect(replayRace(course, script).run.incompleteReason).toBe('notStarted');
  });

  test('happens late on an opening loop that the route does not repeat', () => {
    const course = [...createLoop(120, 80), [0, -4000]];
    const { ticks } = replayRace(course, new RunScript(0, 80).moveTo(0, 60));
    expectWithin(ticks.at(-1).progressM, 340, 1);
  });

  test('does not happen at the far corner of a loop that is run backwards', () => {
    const course = createLoop(600, 400);
    const script = new RunScript().followPath([...course].reverse(), 3.3);
    const { run } = replayRace(course, script, { noiseM: 6, seed: 2 });
    expect(run.incompleteReason).toBe('notStarted');
  });

  test('is reported as missed after 100 m along the route beyond 10%', () => {
    const { ticks } = replayRace(LINE, new RunScript(150, 0).moveTo(300, 0));
    expect([ticks[20].phase, ticks[30].phase]).toEqual(['toStart', 'incomplete']);
  });
});

describe('distance that was not run is estimated at the average pace', () => {
  test.each([
    ['a start at 10%', new RunScript(100, 0).moveTo(1000, 0)],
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

  test('after a turnaround 60 m early', () => {
    const script = new RunScript().moveTo(940, 0).moveTo(0, 0);
    expectWithin(replayRace(createOutAndBack(1000, 0), script).run.raceMs, 500_000, 200);
  });
});

describe('completion', () => {
  test.each([960, 998, 1010])('times all of a detour that rejoins from the side at %i m', (x) => {
    const script = new RunScript()
      .moveTo(700, 0)
      .moveTo(700, 100)
      .moveTo(x, 100)
      .moveTo(x, 0)
      .moveTo(1020, 0);
    expectWithin(replayRace(LINE, script).run.raceMs, 250 * (Math.max(x, 1000) + 200), 1000);
  });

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

  test('times a slow walk to the end as it took', () => {
    const script = new RunScript().moveTo(880, 0).standStill(10).moveTo(1000, 0, 0.8);
    expect(replayRace(LINE, script).run.raceMs).toBe(370_000);
  });

  test('fails as soon as more than 10% of the route is skipped', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .sendCommand('pause')
      .moveTo(520, 0)
      .sendCommand('resume')
      .moveTo(1000, 0);
    const { run, ticks } = replayRace(LINE, script);
    expect(run).toMatchObject({ result: 'incomplete', incompleteReason: 'skipped', raceMs: null });
    expect(ticks[135]).toMatchObject({ phase: 'incomplete', gapMs: null });
  });

  test('is reached by a detour that rejoins at the end', () => {
    const course = [
      [0, 0],
      [800, 0],
      [800, 200],
    ];
    const script = new RunScript().moveTo(720, 0).moveTo(720, 200).moveTo(800, 200);
    expect(replayRace(course, script).run.raceMs).toBe(RACE_MS);
  });

  test.each([
    ['a jump', displaceFixes(210, 240, 100, 0)],
    [
      'a jump that fades',
      {
        getErrorM: (elapsedS) => ({
          x: elapsedS > 215 ? Math.max(0, 5 * (240 - elapsedS)) : 0,
          y: 0,
        }),
      },
    ],
    [
      'a gradual drift',
      { getErrorM: (elapsedS) => ({ x: Math.max(0, 105 - 7 * Math.abs(elapsedS - 225)), y: 0 }) },
    ],
  ])('is not reached early by a position error that is %s', (_, signal) => {
    expect(replayRace(LINE, new RunScript().followPath(LINE), signal).run.raceMs).toBe(RACE_MS);
  });

  test.each([
    ['runs', new RunScript().moveTo(920, 0), 205],
    ['stands', new RunScript().moveTo(920, 0).standStill(20), 225],
  ])(
    'is not reached by a position error in which the runner %s until FINISH',
    (_, script, fromS) => {
      const signal = displaceFixes(fromS, Infinity, 90, 0);
      expect(replayRace(LINE, script, signal).run.result).toBe('incomplete');
    },
  );

  test('fails on half of an out-and-back', () => {
    const script = new RunScript().moveTo(500, 0).moveTo(0, 0);
    expect(replayRace(createOutAndBack(1000, 4), script).run.result).toBe('incomplete');
  });

  test('makes the time final only at the end of the route', () => {
    const { ticks } = replayRace(LINE, new RunScript().moveTo(1100, 0));
    expect(ticks[249]).toMatchObject({ phase: 'complete', isRaceTimeFinal: false });
    expect(ticks[250].isRaceTimeFinal).toBe(true);
  });

  test('is final 10 s into a stop at the line, also under GPS noise', () => {
    const script = new RunScript().moveTo(992, 0).standStill(15);
    expect(replayRace(LINE, script, { noiseM: 3 }).ticks.at(-2).isRaceTimeFinal).toBe(true);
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
