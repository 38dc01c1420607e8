import {
  createFigureEight,
  createHairpins,
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { createRacePlan } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayRace, replayScript } from '../../__tests__/replay';

const LINE = createLine(1000);
const OUT_AND_BACK = createOutAndBack(1000, 4);
const SHORT_LOOP = createLoop(60, 40);
const TRACK = createTrack();

const COURSES = [
  ['a 210 m loop', createLoop(60, 45)],
  ['laps of a 200 m loop', repeatLaps(SHORT_LOOP, 5)],
  ['laps of a track', repeatLaps(TRACK, 6)],
  ['a figure-eight', repeatLaps(createFigureEight(40), 2)],
  ['an out-and-back on one line', createOutAndBack(600, 0)],
  ['hairpins', createHairpins(8, 80, 12)],
  ['repeats of one street', createHairpins(6, 150, 0)],
];

describe.each(COURSES)('progress on %s is right at every fix', (_, course) => {
  test.each([
    { intervalMs: 1000, noiseM: 0, toleranceM: 15 },
    { intervalMs: 7000, noiseM: 0, toleranceM: 30 },
    { intervalMs: 1000, noiseM: 3, toleranceM: 30 },
  ])('with intervalMs $intervalMs and noiseM $noiseM', ({ toleranceM, ...signal }) => {
    const script = new RunScript().followPath(course);
    const lengthM = script.getPosition(Infinity).distanceM;
    const errorsM = replayRace(course, script, signal).ticks.map((tick, index) =>
      Math.abs(
        tick.courseProgress * lengthM - script.getPosition(index * signal.intervalMs).distanceM,
      ),
    );
    expect(Math.max(...errorsM)).toBeLessThan(toleranceM);
  });
});

describe('off course', () => {
  const detour = new RunScript().followPath([
    [300, 0],
    [300, 80],
    [600, 80],
    [600, 0],
    [1000, 0],
  ]);

  test('begins beyond 50 m from the route', () => {
    const { ticks } = replayRace(LINE, detour);
    expect([ticks[87].isOffCourse, ticks[88].isOffCourse]).toEqual([false, true]);
  });

  test('freezes progress until the runner rejoins', () => {
    const { ticks } = replayRace(LINE, detour);
    expectWithin(ticks[177].progressM, 300, 0.1);
    expectWithin(ticks[178].progressM, 600, 0.1);
  });

  test('lasts until the jump of a shortcut is confirmed', () => {
    const script = new RunScript().moveTo(220, 0).moveTo(220, 200);
    expect(replayRace(createLoop(300, 200), script).ticks.at(-1).isOffCourse).toBe(true);
  });

  test('costs only the time of the detour', () => {
    expectWithin(replayRace(LINE, detour).run.raceMs, 290_000, 100);
  });
});

describe('choice between passes', () => {
  const getFinalProgressM = (...raceArguments) =>
    replayRace(...raceArguments).ticks.at(-1).progressM;

  test('stays on the outbound leg when the return leg is nearer', () => {
    expectWithin(getFinalProgressM(OUT_AND_BACK, new RunScript(0, 4).moveTo(980, 4)), 980, 1);
  });

  test('does not take an excursion before the turnaround for the return leg', () => {
    const script = new RunScript().followPath([
      [900, 0],
      [900, -80],
      [900, 0],
      [940, 0],
    ]);
    expectWithin(getFinalProgressM(OUT_AND_BACK, script), 940, 1);
  });

  test('does not count an excursion of a lap length as a lap', () => {
    const script = new RunScript().followPath([
      ...SHORT_LOOP,
      [30, 0],
      [30, -100],
      [30, 0],
      [50, 0],
    ]);
    expectWithin(getFinalProgressM(repeatLaps(SHORT_LOOP, 4), script), 250, 2);
  });

  test('holds progress while the runner goes back', () => {
    expectWithin(
      getFinalProgressM(OUT_AND_BACK, new RunScript().moveTo(500, 0).moveTo(400, 0)),
      500,
      1,
    );
  });

  test('continues on the return leg after an early turnaround', () => {
    expectWithin(
      getFinalProgressM(OUT_AND_BACK, new RunScript().moveTo(960, 0).moveTo(900, 0)),
      1104,
      5,
    );
  });

  test('counts a lap that was run during a manual pause', () => {
    const script = new RunScript()
      .followPath(TRACK)
      .sendCommand('pause')
      .followPath(TRACK)
      .sendCommand('resume')
      .moveTo(60, 0);
    expectWithin(getFinalProgressM(repeatLaps(TRACK, 4), script), 860, 20);
  });

  test('counts a lap that was run during a signal gap', () => {
    const course = repeatLaps(TRACK, 4);
    const overrideFix = (elapsedS) => (elapsedS > 110 && elapsedS < 240 ? null : {});
    expectWithin(
      replayRace(course, new RunScript().followPath(course), { overrideFix }).run.raceMs,
      400_000,
      500,
    );
  });

  test('does not take the noise of a long pause for a lap', () => {
    const script = new RunScript()
      .followPath(SHORT_LOOP)
      .sendCommand('pause')
      .standStill(900)
      .sendCommand('resume')
      .moveTo(40, 0);
    expectWithin(getFinalProgressM(repeatLaps(SHORT_LOOP, 4), script, { noiseM: 4 }), 240, 12);
  });
});

test('a track that is run backwards starts no race', () => {
  const course = repeatLaps(TRACK, 10);
  const script = new RunScript().followPath(repeatLaps([...TRACK].reverse(), 2));
  const phases = replayRace(course, script, { noiseM: 3 }).ticks.map(({ phase }) => phase);
  expect(new Set(phases)).toEqual(new Set(['toStart']));
});

test('matches a course across the antimeridian', () => {
  const origin = { lat: -16.8, lon: 179.996 };
  const script = new RunScript().followPath(LINE);
  const race = createRacePlan(replayScript(script, { origin }).run);
  expectWithin(replayRace(LINE, script, { origin, race }).ticks[200].progressM, 800, 0.5);
});
