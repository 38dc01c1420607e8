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
import {
  createCourseRacePlan,
  createRacePlan,
  createRunPlan,
  recordRun,
} from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { CourseGuide } from '../CourseGuide';
import { guideRace } from './guideRace';

const NOISE = { noiseM: 3, seed: 7 };
/** Nine lobes around a circle, with one waypoint per degree. 20 waypoints are about 260 m. */
const WINDING_LOOP = Array.from({ length: 361 }, (_, angleDeg) => {
  const angle = (angleDeg * Math.PI) / 180;
  const radiusM = 350 + 110 * Math.sin(9 * angle);
  return [radiusM * Math.sin(angle), 350 - radiusM * Math.cos(angle)];
});
const TRACK_LAPS = repeatLaps(createTrack(), 3);
const LOOPS = [
  ['a loop', createLoop(400, 300)],
  ['a winding loop', WINDING_LOOP],
  ['a track', TRACK_LAPS],
  ['a figure of eight', createFigureEight(100)],
];
/** 400 m east to a loop, and back. */
const LOLLIPOP = [
  [0, 0],
  [400, 0],
  [600, -200],
  [800, 0],
  [600, 200],
  [400, 0],
  [0, 0],
];

function reversePath(path) {
  return [...path].reverse();
}

function createScript(path) {
  return new RunScript(...path[0]).followPath(path);
}

/** Returns the runner's distance at the start and at the end of each warning. */
function listWarnings(course, script, signalOptions = NOISE) {
  const warnings = [];
  guideRace(course, script, signalOptions).forEach(
    ({ isWrongWay, distanceM }, index, guidances) => {
      if (!isWrongWay) return;
      if (!guidances[index - 1].isWrongWay) warnings.push({ fromM: distanceM });
      warnings.at(-1).toM = distanceM;
    },
  );
  return warnings;
}

describe('the warning begins within 100 m', () => {
  test.each(LOOPS)('of running %s backwards', (_, course) => {
    const [warning] = listWarnings(course, createScript(reversePath(course)));

    expect(warning.fromM).toBeLessThanOrEqual(100);
  });

  test('where the end of a loop, run backwards, comes nearer to the start', () => {
    const course = [
      [0, 0],
      [600, 0],
      [600, 80],
      [0, 80],
      [0, 300],
      [-100, 300],
      [-100, 0],
      [0, 0],
    ];
    const [warning] = listWarnings(course, new RunScript(0, 300).moveTo(0, 80).moveTo(200, 80));

    expect(warning.fromM).toBeLessThanOrEqual(100);
  });

  test('of going back over the start line', () => {
    const script = new RunScript(200, 0).moveTo(0, 0).moveTo(0, 200);

    expect(listWarnings(createLoop(400, 300), script, {})[0].fromM).toBeLessThanOrEqual(300);
  });

  test('of taking the wrong branch of a lollipop', () => {
    const [warning] = listWarnings(LOLLIPOP, createScript(reversePath(LOLLIPOP)), {});

    expect(warning.fromM).toBeLessThanOrEqual(500);
  });

  test.each([
    ['a line', createLine(1000)],
    ['the first leg of an out-and-back', createOutAndBack(1000, 0)],
  ])('of turning back on %s', (_, course) => {
    const script = new RunScript().moveTo(500, 0).moveTo(300, 0);

    expect(listWarnings(course, script, {})[0].fromM).toBeLessThanOrEqual(600);
  });

  test('of turning back with a fix every 14 m', () => {
    const script = new RunScript().moveTo(490, 0).moveTo(300, 0);
    const [warning] = listWarnings(createLine(1000), script, { intervalMs: 3500 });

    expect(warning.fromM).toBeLessThanOrEqual(590);
  });
});

test('counts a step back whose progress dates from before the turn', () => {
  const guide = new CourseGuide(createCourseRacePlan(createLoop(1000, 200)));
  const guidances = generateFixes(new RunScript(500, 200).moveTo(564, 200)).map((position, index) =>
    guide.updateGuidance({
      race: { phase: 'racing', progressM: index === 0 ? 1690 : 1700 },
      position,
    }),
  );

  expect(guidances.at(-1).isWrongWay).toBe(true);
});

describe('the warning is continuous', () => {
  test.each(LOOPS)('to the end of %s run backwards', (_, course) => {
    const guidances = guideRace(course, createScript(reversePath(course)), NOISE);

    expect(guidances.filter(({ isWrongWay, distanceM }) => distanceM > 100 && !isWrongWay)).toEqual(
      [],
    );
  });

  test('through a part that the route runs in both directions', () => {
    const course = [
      [0, 0],
      [900, 0],
      [900, 400],
      [300, 400],
      [300, 600],
      [300, 400],
      [0, 400],
      [0, 0],
    ];

    expect(listWarnings(course, createScript(reversePath(course)))).toHaveLength(1);
  });

  test('when the race jumps to a later lap of a track', () => {
    const path = [...createTrack(), ...reversePath(TRACK_LAPS)];

    expect(listWarnings(repeatLaps(createTrack(), 12), createScript(path))).toHaveLength(1);
  });
});

describe('the warning ends', () => {
  test.each([
    ['a line', createLine(1000)],
    ['an out-and-back', createOutAndBack(1000, 0)],
  ])('by turning around on %s, before any new progress', (_, course) => {
    const script = new RunScript().moveTo(500, 0).moveTo(300, 0).moveTo(400, 0);

    expect(listWarnings(course, script, {})[0].toM).toBeLessThan(740);
  });

  test('by leaving the route', () => {
    const script = new RunScript().moveTo(500, 0).moveTo(300, 0).moveTo(300, 200);

    expect(listWarnings(createLine(1000), script, {})[0].toM).toBeLessThan(770);
  });

  test('when the race advances again, on the way home from a lollipop run backwards', () => {
    const [warning] = listWarnings(LOLLIPOP, createScript(reversePath(LOLLIPOP)), {});

    expect(warning.toM).toBeCloseTo(1550, -2);
  });
});

describe('there is no warning', () => {
  test.each([
    ...LOOPS,
    ['a lollipop', LOLLIPOP],
    ['an out-and-back', createOutAndBack(500, 0)],
    ['hairpins', createHairpins(6, 150, 15)],
  ])('while following %s', (_, course) => {
    expect(listWarnings(course, createScript(course))).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5])('on the outward side of a noisy out-and-back, seed %i', (seed) => {
    const course = createOutAndBack(2500, 25);
    const events = generateEvents(createScript(course), { noiseM: 5, seed: 100 + seed });
    const plan = createRacePlan(recordRun(createRunPlan({ mode: 'build' }), events));
    const script = createScript(createOutAndBack(2500, 0));

    expect(listWarnings(course, script, { plan, noiseM: 5, seed })).toEqual([]);
  });

  test('on the way back to the start, where that leads away from it at first', () => {
    const course = [
      [0, 0],
      [120, 0],
      [120, 60],
      [-40, 60],
      [-40, 600],
      [-300, 600],
      [-300, 0],
      [0, 0],
    ];
    const script = new RunScript(0, 60).moveTo(120, 60).moveTo(120, 0).moveTo(0, 0);

    expect(listWarnings(course, script)).toEqual([]);
  });

  test.each([
    ['straight', createLine(2000)],
    ['winding', [...createHairpins(5, 200, 100), [1500, 400]]],
  ])('in a warm-up from the finish of a %s point-to-point route', (_, course) => {
    expect(listWarnings(course, createScript(reversePath(course)))).toEqual([]);
  });

  test('while progress stalls on the way out of an out-and-back', () => {
    const guide = new CourseGuide(createCourseRacePlan(createOutAndBack(1000, 0)));
    const race = { phase: 'racing', progressM: 300 };
    const guidances = generateFixes(new RunScript(300, 0).moveTo(500, 0)).map((position) =>
      guide.updateGuidance({ race, position }),
    );

    expect(guidances.some(({ isWrongWay }) => isWrongWay)).toBe(false);
  });
});
