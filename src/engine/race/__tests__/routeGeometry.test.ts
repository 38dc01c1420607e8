import { createLine, createTrack, repeatLaps } from '../../../../dev/synthetic/courses';
import { generateFixes } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayScript } from '../../__tests__/replay';
import { createRouteGeometry, simplifyRoute } from '../routeGeometry';

const createPoints = (course) => generateFixes(new RunScript().followPath(course));

describe('a route', () => {
  test('needs 200 m', () => {
    expect(simplifyRoute(createPoints(createLine(199)))).toBeNull();
    expect(simplifyRoute(createPoints(createLine(200))).lengthM).toBe(200);
  });

  test('needs 10 points before simplification', () => {
    const points = replayScript(new RunScript().moveTo(360, 0), { intervalMs: 10_000 }).run.samples;
    expect(createRouteGeometry(points.slice(1))).toBeNull();
    expect(createRouteGeometry(points).points).toHaveLength(2);
  });

  test.each([
    [4, 2],
    [6, 3],
  ])('a bend of %i m leaves %i points', (bendM, expectedCount) => {
    expect(
      simplifyRoute(
        createPoints([
          [200, bendM],
          [400, 0],
        ]),
      ).points,
    ).toHaveLength(expectedCount);
  });

  test('keeps turnarounds that lie on one line', () => {
    expect(
      simplifyRoute(
        createPoints([
          [400, 0],
          [200, 0],
          [600, 0],
        ]),
      ).lengthM,
    ).toBe(1000);
  });

  test('keeps 100 laps of a track', () => {
    expectWithin(simplifyRoute(createPoints(repeatLaps(createTrack(), 100))).lengthM, 39_500, 500);
  });

  test('raises the tolerance to stay within 10,000 points', () => {
    const zigzag = Array.from({ length: 12_000 }, (_, index) => [
      index * 20,
      (index % 2) * (6 + index / 1000),
    ]);
    expectWithin(simplifyRoute(createPoints(zigzag)).points.length, 7500, 2500);
  });

  test('returns plain points for samples', () => {
    const { points } = createRouteGeometry(
      replayScript(new RunScript().moveTo(400, 0)).run.samples,
    );
    expect(Object.keys(points[0]).sort()).toEqual(['accuracyM', 'altM', 'lat', 'lon', 't']);
  });

  test('leaves out drift at a standstill', () => {
    const script = new RunScript()
      .moveTo(200, 0)
      .standStill(10)
      .moveTo(200, 12, 0.2)
      .moveTo(200, 0, 0.2)
      .moveTo(400, 0);
    expect(createRouteGeometry(replayScript(script).run.samples).lengthM).toBe(400);
  });
});
