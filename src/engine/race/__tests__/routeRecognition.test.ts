import { createLoop, repeatLaps } from '../../../../dev/synthetic/courses';
import { createCourseRacePlan } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { replayScript } from '../../__tests__/replay';
import { evaluateAttempt } from '../evaluateAttempt';
import { mayCompleteRoute } from '../routeRecognition';

const LOOP = createLoop(900, 600);
const { route } = createCourseRacePlan(LOOP);

test.each([
  ['the route itself', new RunScript().followPath(LOOP)],
  ['a long run that contains the route', new RunScript(-5000, 0).followPath(LOOP).moveTo(0, -5000)],
  [
    'a late start and an early finish',
    new RunScript(85, 0).followPath(LOOP.slice(1, -1)).moveTo(0, 35),
  ],
  [
    'a detour',
    new RunScript().followPath([
      [1000, 0],
      [1000, 600],
      [0, 600],
      [0, 0],
    ]),
  ],
  ['ten laps', new RunScript().followPath(repeatLaps(LOOP, 10))],
])('recognizes %s', (_, script) => {
  const { samples, ...summary } = replayScript(script, { noiseM: 3 }).run;
  expect(mayCompleteRoute(summary, route)).toBe(true);
  expect(evaluateAttempt(route, samples).incompleteReason).toBeNull();
});

test.each([
  ['a short run', new RunScript().followPath(createLoop(300, 200))],
  ['a run elsewhere', new RunScript(0, 5000).moveTo(3000, 5000)],
  ['a run that stops before the end', new RunScript(90, 0).followPath(LOOP.slice(1, -1))],
  ['another loop from the same start', new RunScript().followPath(createLoop(900, -600))],
])('excludes %s by its summary', (_, script) => {
  expect(mayCompleteRoute(replayScript(script).run, route)).toBe(false);
});

test('the route in reverse is not an attempt', () => {
  const { run } = replayScript(new RunScript().followPath([...LOOP].reverse()));
  expect(evaluateAttempt(route, run.samples)).toEqual({
    raceMs: null,
    courseProgress: 0,
    incompleteReason: 'notStarted',
  });
});
