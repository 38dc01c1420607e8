import { createRun, createSamples, START_TIME_MS } from '../../../../test/support/factories';
import { NO_POSITION_ACCURACY_M } from '../../../engine/samples/intervals';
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

describe('a trimmed run', () => {
  const trim = { startMs: START_TIME_MS + 10_000, endMs: START_TIME_MS + 12_000 };
  const workout = createWorkout(createRun({ trim }), LIMITS);

  test('spans the kept part', () => {
    expect(workout).toMatchObject({ startMs: trim.startMs, endMs: trim.endMs + 1 });
  });

  test.each(['track', 'heartRates'])('has only kept samples in its %s', (field) => {
    expect(listOffsetsS(workout[field])).toEqual([10, 11, 12]);
  });
});

describe('a sample without a position', () => {
  const samples = createSamples(3);
  samples[1].accuracyM = NO_POSITION_ACCURACY_M;
  const workout = createWorkout(createRun({ samples }), LIMITS);

  test('is omitted from the track', () => {
    expect(listOffsetsS(workout.track)).toEqual([0, 2]);
  });

  test('keeps its heart rate', () => {
    expect(listOffsetsS(workout.heartRates)).toEqual([0, 1, 2]);
  });
});

test('has no track for an indoor run that received fixes', () => {
  expect(createWorkout(createRun({ isIndoor: true }), LIMITS).track).toEqual([]);
});

test('converts ellipsoidal altitudes to sea level', () => {
  const { track } = createWorkout(createRun({ altitudeDatum: 'ellipsoid' }), LIMITS);

  // The first sample is 40 m above the ellipsoid, where sea level is about 42 m above it.
  expect(track[0].altM).toBeCloseTo(-2, 0);
});
