import { Pedometer } from 'expo-sensors';
import { deviceStepCounter } from '../deviceStepCounter';

jest.mock('expo-sensors', () => ({ Pedometer: { getStepCountAsync: jest.fn() } }));

test('queries the 15 s that ended 3 s before nowMs', async () => {
  Pedometer.getStepCountAsync.mockResolvedValue({ steps: 43 });

  const interval = await deviceStepCounter.readRecentSteps(100_000);

  expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(new Date(82_000), new Date(97_000));
  expect(interval).toEqual({ stepCount: 43, durationMs: 15_000 });
});
