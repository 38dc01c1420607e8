import { RunScript } from '../../../dev/synthetic/RunScript';
import { flushPromises, launchPhone, restartPhone } from '../../../test/support/launchPhone';

let phone;

const getFinishState = () => phone.runtime.finishStore.getState();
const getLibrary = () => phone.runtime.libraryStore.getState();

beforeEach(async () => {
  phone = await launchPhone();
  await phone.recordRun(new RunScript().moveTo(2000, 0).sendCommand('finish'), { mode: 'build' });
});

test('two concurrent saves store one run and one route', async () => {
  await Promise.all([getFinishState().saveRun('Canal'), getFinishState().saveRun('Canal')]);

  expect(getLibrary()).toMatchObject({ runs: [{ mode: 'build' }], routes: [{ name: 'Canal' }] });
});

test('discarding leaves nothing in storage', async () => {
  await getFinishState().discardRun();

  expect(phone.services.keyValueStore.getSnapshot()).toEqual({});
});

test('a discarded run has no savedRunId, although the run before it was saved', async () => {
  await getFinishState().saveRun('Canal');
  await phone.recordRun(new RunScript().moveTo(100, 0).sendCommand('finish'));

  await getFinishState().discardRun();

  expect(getFinishState().savedRunId).toBeNull();
});

describe('when the summary cannot be written', () => {
  beforeEach(async () => {
    phone.services.keyValueStore.onWrite = (key) => {
      if (key.startsWith('runs/')) throw new Error('Write failed');
    };
    await getFinishState().saveRun('Canal');
    phone.services.keyValueStore.onWrite = () => undefined;
  });

  test('the failure is reported', () => {
    expect(getFinishState().hasSaveFailed).toBe(true);
  });

  test('the Draft is kept', async () => {
    expect((await restartPhone(phone)).runtime.recoveryStore.getState().drafts).toHaveLength(1);
  });

  test('a retry after 5 s saves the run without a second route', async () => {
    phone.services.clock.advanceTime(5000);
    await flushPromises();

    expect(getLibrary().routes).toMatchObject([{ name: 'Canal', attemptCount: 1 }]);
  });

  test('discarding cancels the retry', async () => {
    await getFinishState().discardRun();
    phone.services.clock.advanceTime(5000);
    await flushPromises();

    expect(getLibrary().runs).toEqual([]);
  });
});
