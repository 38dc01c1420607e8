import { RunScript } from '../../../../dev/synthetic/RunScript';
import { flushPromises, launchPhone } from '../../../../test/support/launchPhone';

let phone;
let stepCounter;

function recordOneMinute() {
  return phone.recordRun(new RunScript().moveTo(0, 240));
}

function getLiveRun() {
  return phone.runtime.liveRunStore.getState().run;
}

beforeEach(async () => {
  phone = await launchPhone();
  stepCounter = phone.services.stepCounter;
  stepCounter.speedMps = 4;
  phone.services.clock.areTimersSuspended = true;
});

test('prompts at the first run, not at launch', async () => {
  expect(stepCounter.promptCount).toBe(0);

  await recordOneMinute();

  expect(stepCounter.promptCount).toBe(1);
});

test('records steps per minute with no timer firing', async () => {
  jest
    .spyOn(stepCounter, 'readRecentSteps')
    .mockResolvedValue({ stepCount: 43, durationMs: 15_000 });

  await recordOneMinute();

  expect((await phone.saveRun()).avgCadence).toBe(172);
});

describe('an interval that includes a standstill', () => {
  /** Reports the last 15 s of a runner who sets off now, at 180 steps per minute. */
  function simulateStandingStart() {
    const startMs = phone.services.clock.now();
    jest.spyOn(stepCounter, 'readRecentSteps').mockImplementation(async (nowMs) => ({
      stepCount: (3 * Math.min(nowMs - startMs, 15_000)) / 1000,
      durationMs: 15_000,
    }));
  }

  test('does not lower avgCadence after START', async () => {
    simulateStandingStart();

    await recordOneMinute();

    expect((await phone.saveRun()).avgCadence).toBe(180);
  });

  test('does not lower avgCadence after RESUME', async () => {
    simulateStandingStart();
    await recordOneMinute();
    await phone.runtime.recorder.applyCommand('pause');
    phone.services.clock.advanceTime(60_000);
    simulateStandingStart();

    await phone.runtime.recorder.applyCommand('resume');
    await phone.playScript(new RunScript(0, 240).moveTo(0, 480));

    expect((await phone.saveRun()).avgCadence).toBe(180);
  });
});

test('reads the step counter every 4 s, not at every fix', async () => {
  const readRecentSteps = jest.spyOn(stepCounter, 'readRecentSteps');

  await recordOneMinute();

  expect(readRecentSteps).toHaveBeenCalledTimes(1 + 60 / 4);
});

test('counts only until FINISH', async () => {
  await recordOneMinute();
  expect(stepCounter.isCounting).toBe(true);

  await phone.runtime.recorder.applyCommand('finish');
  await flushPromises();

  expect(stepCounter.isCounting).toBe(false);
});

test('drops the cadence when the sensor stops reporting', async () => {
  await recordOneMinute();
  expect(getLiveRun().sensors.cadence).toBe(174);

  stepCounter.speedMps = null;
  await phone.playScript(new RunScript(0, 240).moveTo(0, 300));

  expect(getLiveRun().sensors.cadence).toBeNull();
});

test.each(['denied', 'unavailable'])(
  'does not count while the permission is %s',
  async (status) => {
    stepCounter.status = status;

    await recordOneMinute();

    expect(stepCounter.isCounting).toBe(false);
    expect(phone.services.loggedErrors).toEqual([]);
  },
);

test.each(['startCounting', 'readRecentSteps'])('logs a failing %s once', async (methodName) => {
  const error = new Error('Sensor failed');
  jest.spyOn(stepCounter, methodName).mockRejectedValue(error);

  await recordOneMinute();

  expect((await phone.saveRun()).distanceM).toBeCloseTo(240, 0);
  expect(phone.services.loggedErrors).toEqual([error]);
});

test('records while the prompt is unanswered', async () => {
  jest.spyOn(stepCounter, 'requestPermission').mockReturnValue(new Promise(() => undefined));

  await recordOneMinute();

  expect((await phone.saveRun()).distanceM).toBeCloseTo(240, 0);
});
