import { createHairpins, createTrack, repeatLaps } from '../../../../dev/synthetic/courses';
import { DEFAULT_ORIGIN } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { replayScript } from '../../__tests__/replay';
import { decodeOutline } from '../outline';
import { computeSegmentDistanceM } from '../planar';
import { createProjection } from '../projection';

const { toPlanar } = createProjection(DEFAULT_ORIGIN);

function measureOutlineDistanceM(coordinate, trail) {
  return Math.min(
    ...trail.flatMap((polyline) =>
      polyline
        .slice(1)
        .map((to, index) =>
          computeSegmentDistanceM(toPlanar(coordinate), toPlanar(polyline[index]), toPlanar(to)),
        ),
    ),
  );
}

function createIntervals(count) {
  const script = new RunScript();
  for (let index = 1; index <= count; index += 1) {
    script
      .moveTo(index * 40, 30)
      .sendCommand('pause')
      .moveTo(index * 40, 0)
      .sendCommand('resume');
  }
  return script;
}

test.each([
  ['hairpins', new RunScript().followPath(createHairpins(50, 100, 40))],
  ['20 laps of a track', new RunScript().followPath(repeatLaps(createTrack(), 20))],
  ['100 segments', createIntervals(100)],
  ['a single step', new RunScript().moveTo(4, 0)],
])('the outline of %s has at most 64 points, within toleranceM of every sample', (_, script) => {
  const { outline, samples } = replayScript(script, { noiseM: 2 }).run;
  const trail = decodeOutline(outline);
  expect(trail.flat().length).toBeLessThanOrEqual(64);
  expect(
    Math.max(...samples.map((sample) => measureOutlineDistanceM(sample, trail))),
  ).toBeLessThanOrEqual(outline.toleranceM);
});

test('a manual pause separates two polylines', () => {
  expect(replayScript(createIntervals(3)).run.outline.polylines).toHaveLength(3);
});

test('the outline of many laps does not cross the infield', () => {
  const { outline } = replayScript(new RunScript().followPath(repeatLaps(createTrack(), 40)), {
    noiseM: 2,
  }).run;
  const center = createProjection(DEFAULT_ORIGIN).toCoordinate({ x: 42, y: 37 });
  expect(measureOutlineDistanceM(center, decodeOutline(outline))).toBeGreaterThan(25);
});
