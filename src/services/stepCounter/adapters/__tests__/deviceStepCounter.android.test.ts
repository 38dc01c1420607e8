import { stepCounterModule } from '../../../../../modules/step-counter';
import { deviceStepCounter } from '../deviceStepCounter';

jest.mock('expo-sensors', () => ({}));
jest.mock('../../../../../modules/step-counter', () => ({
  stepCounterModule: {
    startCounting: jest.fn(),
    getLatestEvent: jest.fn(),
    stopCounting: jest.fn(),
  },
}));

function readAfterEvent(totalStepCount, uptimeMs) {
  stepCounterModule.getLatestEvent.mockResolvedValue({ totalStepCount, uptimeMs });
  return deviceStepCounter.readRecentSteps(0);
}

beforeEach(async () => {
  jest.resetAllMocks();
  await deviceStepCounter.startCounting();
});

test('starts the native listener', () => {
  expect(stepCounterModule.startCounting).toHaveBeenCalledTimes(1);
});

test('stops the native listener', async () => {
  await deviceStepCounter.stopCounting();

  expect(stepCounterModule.stopCounting).toHaveBeenCalledTimes(1);
});

test('has no interval before the second event', async () => {
  stepCounterModule.getLatestEvent.mockResolvedValue(null);

  expect(await deviceStepCounter.readRecentSteps(0)).toBeNull();
  expect(await readAfterEvent(9000, 1000)).toBeNull();
});

test('measures from the oldest event of the last 16 s', async () => {
  await readAfterEvent(9000, 1000);
  await readAfterEvent(9020, 9000);
  await readAfterEvent(9030, 13_000);

  expect(await readAfterEvent(9054, 21_000)).toEqual({ stepCount: 34, durationMs: 12_000 });
});

test('has no interval while the sensor sends no new event', async () => {
  await readAfterEvent(9000, 1000);
  await readAfterEvent(9012, 5000);

  expect(await readAfterEvent(9012, 5000)).toBeNull();
});

test('does not measure across a long standstill', async () => {
  await readAfterEvent(9000, 1000);

  expect(await readAfterEvent(9004, 61_000)).toBeNull();
});

test('does not measure from an event of the previous run', async () => {
  await readAfterEvent(9000, 1000);
  await deviceStepCounter.startCounting();

  expect(await readAfterEvent(9012, 5000)).toBeNull();
});
