import { ManualClock } from '../../../../dev/fakes/ManualClock';
import { TimeoutError, withTimeout } from '../withTimeout';

test('resolves with the result and cancels its timer', async () => {
  const cancelTimer = jest.fn();
  const clock = { setTimer: () => cancelTimer };

  await expect(withTimeout(Promise.resolve(7), 1000, clock)).resolves.toBe(7);
  expect(cancelTimer).toHaveBeenCalledTimes(1);
});

test('propagates a rejection', async () => {
  const error = new Error('Write failed');

  await expect(withTimeout(Promise.reject(error), 1000, new ManualClock(0))).rejects.toBe(error);
});

test('rejects with a TimeoutError after timeoutMs', async () => {
  const clock = new ManualClock(0);
  const result = withTimeout(new Promise(() => undefined), 1000, clock);

  clock.advanceTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});
