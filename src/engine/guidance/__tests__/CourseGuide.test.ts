import {
  createFigureEight,
  createLine,
  createLoop,
  createTrack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { generateFixes } from '../../../../dev/synthetic/generateEvents';
import { createCourseRacePlan } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { CourseGuide } from '../CourseGuide';
import { classifyDirection } from '../directions';
import { guideRace } from './guideRace';

function listTurns(course, options = { bestMs: null }) {
  const guidances = guideRace(course, new RunScript().followPath(course), options);
  const turns = new Set(guidances.flatMap(({ nextTurn }) => nextTurn ?? []));
  return [...turns].map(({ direction, offsetM }) => [direction, Math.round(offsetM / 50) * 50]);
}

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
