import { RunScript } from '../../../dev/synthetic/RunScript';
import { START_TIME_MS } from '../../../test/support/factories';
import { launchPhone, restartPhone } from '../../../test/support/launchPhone';

let phone;

async function collectFlushTimesS(script) {
  const flushTimesS = [];
  phone.services.keyValueStore.onWrite = (key) => {
    if (key.startsWith('drafts/'))
      flushTimesS.push((phone.services.clock.now() - START_TIME_MS) / 1000);
  };
  await phone.recordRun(script);
  return flushTimesS;
}

beforeEach(async () => {
  phone = await launchPhone();
});

test('flushes at START and then every 8 s', async () => {
  expect(await collectFlushTimesS(new RunScript().moveTo(100, 0))).toEqual([0, 8, 16, 24]);
});

test('flushes while no timer fires', async () => {
  phone.services.clock.areTimersSuspended = true;
  expect(await collectFlushTimesS(new RunScript().moveTo(100, 0))).toEqual([0, 8, 16, 24]);
});

test('flushes as often in the background', async () => {
  phone.services.appLifecycle.setState('background');
  expect(await collectFlushTimesS(new RunScript().moveTo(100, 0))).toEqual([0, 8, 16, 24]);
});

test('flushes at each change of status', async () => {
  const script = new RunScript()
    .moveTo(12, 0)
    .sendCommand('pause')
    .standStill(2)
    .sendCommand('finish');
  expect(await collectFlushTimesS(script)).toEqual([0, 3, 5]);
});

describe('with storage full', () => {
  beforeEach(async () => {
    phone.services.keyValueStore.maxTotalLength = 0;
    await phone.recordRun(new RunScript().moveTo(2000, 0));
  });

  test('recording continues', () => {
    expect(phone.runtime.liveRunStore.getState().run.metrics.distanceM).toBeCloseTo(2000, -1);
  });

  test('the failure is reported', () => {
    expect(phone.runtime.liveRunStore.getState().isFlushFailing).toBe(true);
  });

  test('the first update after space is freed stores every sample', async () => {
    phone.services.keyValueStore.maxTotalLength = Infinity;

    await phone.runtime.recorder.handleTick();

    const [draft] = (await restartPhone(phone)).runtime.recoveryStore.getState().drafts;
    expect(draft.samples).toEqual(phone.runtime.recorder.getSamples());
  });
});
