import {
  createFigureEight,
  createHairpins,
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { generateEvents, generateFixes } from '../../../../dev/synthetic/generateEvents';
import { createCourseRacePlan, createRunPlan } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { applyEvent } from '../../replayEvents';
import { RunEngine } from '../../RunEngine';
import { CourseGuide } from '../CourseGuide';
import { classifyDirection } from '../directions';

const LOOPS = [
  ['a loop', createLoop(400, 300)],
  ['a track', repeatLaps(createTrack(), 3)],
  ['a figure of eight', createFigureEight(100)],
];
const NOISE = { noiseM: 3, seed: 7 };

/** Returns the guidance after each fix, with the runner's distance at that fix. */
function guideRace(course, script, { bestMs = 1, ...signalOptions } = {}) {
  const race = { ...createCourseRacePlan(course), bestMs };
  const engine = new RunEngine(createRunPlan({ race }));
  const guide = new CourseGuide(race);
  return generateEvents(script, signalOptions)
    .slice(0, -1)
    .map((event) => {
      applyEvent(engine, event);
      const metrics = engine.getMetrics(event.t);
      return { ...guide.updateGuidance(metrics), distanceM: metrics.distanceM };
    });
}

function findWrongWayDistanceM(...raceArguments) {
  return guideRace(...raceArguments).find(({ isWrongWay }) => isWrongWay)?.distanceM;
}

function listTurns(course, options = { bestMs: null }) {
  const guidances = guideRace(course, new RunScript().followPath(course), options);
  const turns = new Set(guidances.flatMap(({ nextTurn }) => nextTurn ?? []));
  return [...turns].map(({ direction, offsetM }) => [direction, Math.round(offsetM / 50) * 50]);
}

describe('isWrongWay', () => {
  test.each(LOOPS)('is set within 100 m of running %s backwards', (_, course) => {
    const script = new RunScript().followPath([...course].reverse());

    expect(findWrongWayDistanceM(course, script, NOISE)).toBeLessThanOrEqual(100);
  });

  test.each([
    ['a line', createLine(1000)],
    ['the first leg of an out-and-back', createOutAndBack(1000, 0)],
  ])('is set within 100 m of turning back on %s', (_, course) => {
    const script = new RunScript().moveTo(500, 0).moveTo(300, 0);

    expect(findWrongWayDistanceM(course, script)).toBeLessThanOrEqual(600);
  });

  test('is cleared by turning around, before the runner makes new progress', () => {
    const script = new RunScript().moveTo(500, 0).moveTo(300, 0).moveTo(340, 0);

    expect(guideRace(createLine(1000), script).at(-1).isWrongWay).toBe(false);
  });

  test.each([
    ...LOOPS,
    ['an out-and-back', createOutAndBack(500, 0)],
    ['hairpins', createHairpins(6, 150, 15)],
  ])('is never set while following %s', (_, course) => {
    expect(findWrongWayDistanceM(course, new RunScript().followPath(course), NOISE)).toBe(
      undefined,
    );
  });

  test('is not set while progress stalls on the way out of an out-and-back', () => {
    const guide = new CourseGuide(createCourseRacePlan(createOutAndBack(1000, 0)));
    const race = { phase: 'racing', progressM: 300 };
    const guidances = generateFixes(new RunScript(300, 0).moveTo(500, 0)).map((position) =>
      guide.updateGuidance({ race, position }),
    );

    expect(guidances.some(({ isWrongWay }) => isWrongWay)).toBe(false);
  });

  test('is not set by a warm-up along the route to its start', () => {
    const script = new RunScript(2000, 0).moveTo(0, 0);

    expect(findWrongWayDistanceM(createLine(2000), script)).toBe(undefined);
  });
});

describe('returnVector', () => {
  test.each([
    ['behind', [300, 120], 120],
    ['right', [400, 80], 80],
    ['left', [200, 80], 80],
  ])('points %s after leaving the route for %j', (direction, waypoint, expectedDistanceM) => {
    const script = new RunScript().followPath([[300, 0], [300, 80], waypoint]);

    expect(guideRace(createLine(1000), script).at(-1).returnVector).toEqual({
      direction,
      distanceM: expect.closeTo(expectedDistanceM, -1),
    });
  });

  test('does not lead to a nearer part of the route that would be a shortcut', () => {
    const script = new RunScript().moveTo(200, 0).moveTo(200, 140);
    const { returnVector } = guideRace(createLoop(1000, 200), script).at(-1);

    expect(returnVector).toEqual({ direction: 'behind', distanceM: expect.closeTo(140, -1) });
  });

  test('is null while the runner goes back along the route and returns', () => {
    const script = new RunScript().moveTo(800, 0).moveTo(500, 0).moveTo(900, 0);

    expect(
      guideRace(createLine(1500), script).flatMap(({ returnVector }) => returnVector ?? []),
    ).toEqual([]);
  });

  test('is null while the signal is lost', () => {
    const guide = new CourseGuide(createCourseRacePlan(createLine(1000)));
    const race = { phase: 'racing', progressM: 300, isOffCourse: true };
    const [position] = generateFixes(new RunScript(300, 80));

    expect(guide.updateGuidance({ race, position, gpsState: 'lost' }).returnVector).toBeNull();
  });

  test('uses the compass while the heading is unknown', () => {
    expect(classifyDirection({ x: -1, y: 0.2 }, null)).toBe('west');
  });
});

describe('nextTurn', () => {
  const course = [
    [0, 0],
    [200, 0],
    [200, 200],
    [500, 200],
    [300, 200],
  ];

  test('passes through each turn of a route with no best', () => {
    expect(listTurns(course)).toEqual([
      ['left', 200],
      ['right', 400],
      ['around', 700],
    ]);
  });

  test('is null on a route with a best', () => {
    expect(listTurns(course, { bestMs: 300_000 })).toEqual([]);
  });

  test.each([
    ['a gentle curve', createFigureEight(100)],
    ['a track', repeatLaps(createTrack(), 3)],
  ])('is null on %s', (_, curvedCourse) => {
    expect(listTurns(curvedCourse)).toEqual([]);
  });

  test('is sharp at a switchback', () => {
    expect(
      listTurns([
        [0, 0],
        [200, 0],
        [0, 80],
      ]),
    ).toEqual([['sharpLeft', 200]]);
  });

  test('omits the turns of a repeated lap', () => {
    expect(listTurns(repeatLaps(createLoop(200, 200), 3))).toHaveLength(4);
  });
});
