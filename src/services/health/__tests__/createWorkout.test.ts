import { createRun, createSamples, START_TIME_MS } from '../../../../test/support/factories';
import { createTimestamp } from '../../../utils/timestamps';
import { createWorkout } from '../createWorkout';

const LIMITS = { maxTrackPointCount: 5, maxHeartRateCount: 3 };

function listOffsetsS(samples) {
  return samples.map(({ t }) => (t - START_TIME_MS) / 1000);
}

test('downsamples evenly, and keeps the first and last samples', () => {
  const workout = createWorkout(createRun({ samples: createSamples(101) }), LIMITS);

  expect(listOffsetsS(workout.track)).toEqual([0, 25, 50, 75, 100]);
  expect(listOffsetsS(workout.heartRates)).toEqual([0, 50, 100]);
});

test('ends after a sample whose time is not before endedAt', () => {
  const workout = createWorkout(createRun({ samples: createSamples(3) }), LIMITS);

  expect(workout.endMs).toBe(START_TIME_MS + 2001);
});

test('gives a run of no duration a positive one', () => {
  const startedAt = createTimestamp(START_TIME_MS);
  const workout = createWorkout(createRun({ startedAt, endedAt: startedAt, samples: [] }), LIMITS);

  expect(workout.endMs).toBeGreaterThan(workout.startMs);
});

test('omits samples from before startedAt', () => {
  const startedAt = createTimestamp(START_TIME_MS + 1000);
  const workout = createWorkout(createRun({ startedAt, samples: createSamples(3) }), LIMITS);

  expect(listOffsetsS(workout.track)).toEqual([1, 2]);
});

test('has no track for a single sample', () => {
  expect(createWorkout(createRun({ samples: createSamples(1) }), LIMITS).track).toEqual([]);
});

test('omits heart rates that are missing or outside 1 to 300', () => {
  const heartRates = [null, 0, 1, 300, 301];
  const samples = createSamples(5).map((sample, index) => ({ ...sample, hr: heartRates[index] }));
  const workout = createWorkout(createRun({ samples }), LIMITS);

  expect(workout.heartRates.map(({ hr }) => hr)).toEqual([1, 300]);
});
