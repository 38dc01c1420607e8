import { createAttemptPlot } from '../attemptPlot';

/** Times that improve by 1 s per attempt, and vary by 30 s from one attempt to the next. */
function createPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, x) => ({ x, y: (1800 - x + 30 * (x % 3)) * 1000 }));
}

test('a line passes through each of 24 attempts', () => {
  expect(createAttemptPlot(createPoints(24))).toEqual({ line: createPoints(24), dots: [] });
});

test('each of 300 attempts is a dot', () => {
  expect(createAttemptPlot(createPoints(300)).dots).toHaveLength(300);
});

test('the line of 300 attempts follows their trend, and not their variation', () => {
  const timesMs = createAttemptPlot(createPoints(300)).line.map(({ y }) => y);
  expect(timesMs).toEqual([...timesMs].sort((left, right) => right - left));
});

test('a walk among 300 runs is not plotted', () => {
  const walk = { x: 300, y: 3_600_000 };
  expect(createAttemptPlot([...createPoints(300), walk]).dots).not.toContain(walk);
});
