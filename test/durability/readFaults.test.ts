import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createBackup, restoreContent } from '../../src/importExport/__tests__/fileActions';
import version1Values from '../fixtures/storage-v1.json';
import { createRun, START_TIME_MS } from '../support/factories';
import { flushPromises, getLibrary, launchPhone, restartPhone } from '../support/launchPhone';
import { repeatForEachRead, repeatForEachWrite, WRITE_FAULTS } from './writeFaults';

const storedValues = { 'version 1': version1Values };

function createPhone(format) {
  const keyValueStore = new MemoryKeyValueStore(storedValues[format]);
  return new FakePhone({ ...createFakeServices(START_TIME_MS), keyValueStore });
}

async function readEverything(phone) {
  const { runs, routes } = getLibrary(phone);
  return {
    runs: await Promise.all(runs.map(({ id }) => phone.runtime.library.loadRun(id))),
    routes: routes.map(({ name, points, bestMs }) => ({ name, points, bestMs })),
    profile: phone.runtime.getProfile(),
    drafts: phone.runtime.recoveryStore.getState().drafts,
  };
}

beforeAll(async () => {
  const phone = await launchPhone();
  await phone.runtime.profileStore.getState().updateProfile({ units: 'mi', mapTiles: false });
  await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  await phone.runtime.library.saveRun(createRun({ distanceM: 21_000 }));
  await phone.recordRun(new RunScript().moveTo(1600, 0));
  storedValues.current = phone.services.keyValueStore.getSnapshot();
});

describe.each(['current', 'version 1'])('with storage in the %s format', (format) => {
  let expectedState;
  let expectedBackup;

  beforeAll(async () => {
    const phone = await createPhone(format).launchApp();
    expectedState = await readEverything(phone);
    expectedBackup = await createBackup(phone);
  });

  describe.each(WRITE_FAULTS)('when any one read %s', (_, shouldFail) => {
    function launchWithEachFault(verify) {
      return repeatForEachRead(shouldFail, async (injectFault) => {
        const phone = createPhone(format);
        injectFault(phone);
        await verify(await phone.launchApp(), phone.runtime.appStore.getState());
      });
    }

    test('the launch opens everything, at once or after TRY AGAIN', () =>
      launchWithEachFault(async (phone, { launchStatus }) => {
        phone.services.keyValueStore.onRead = () => undefined;
        if (launchStatus === 'failed') await phone.launchApp();

        expect(await readEverything(phone)).toEqual(expectedState);
      }));

    test('OPEN ANYWAY loses nothing for the next launch', () =>
      launchWithEachFault(async (phone, { launchStatus, openAnyway }) => {
        if (launchStatus === 'failed') await openAnyway();
        await flushPromises();

        expect(await readEverything(await restartPhone(phone))).toEqual(expectedState);
      }));

    test('a backup reports success only if it is whole', () =>
      repeatForEachRead(shouldFail, async (injectFault) => {
        const phone = await createPhone(format).launchApp();
        injectFault(phone);

        const isWhole = (await createBackup(phone)) === expectedBackup;

        expect(phone.runtime.backupStore.getState().outcome.type).toBe(
          isWhole ? 'backupCreated' : 'backupIncomplete',
        );
      }));

    test('a restore of the same data changes nothing', () =>
      repeatForEachRead(shouldFail, async (injectFault) => {
        const phone = await createPhone(format).launchApp();
        injectFault(phone);

        await restoreContent(phone, expectedBackup);

        expect(await readEverything(await restartPhone(phone))).toEqual(expectedState);
      }));
  });

  test.each(WRITE_FAULTS)(
    'storing every table again loses nothing when any one write %s',
    (_, shouldFail) =>
      repeatForEachWrite(shouldFail, async (injectFault) => {
        const phone = await createPhone(format).launchApp();
        const { runs, routes, profiles, drafts } = phone.runtime.database;
        injectFault(phone);

        await Promise.allSettled([
          ...[runs, routes, profiles].map((table) => table.putAll(table.getAll())),
          drafts.writeDraft(expectedState.drafts[0]),
        ]);

        expect(await readEverything(await restartPhone(phone))).toEqual(expectedState);
      }),
  );
});

describe('after OPEN ANYWAY', () => {
  async function openWithoutValue(unreadableKey, phone = createPhone('current')) {
    phone.services.keyValueStore.onRead = (key) => {
      if (key === unreadableKey) throw new Error('I/O error');
    };
    await phone.launchApp();
    await phone.runtime.appStore.getState().openAnyway();
    return phone;
  }

  /** The run is renamed after the backup, so its two stored rows differ. */
  async function restoreOverUnreadableRuns() {
    const earlierPhone = await createPhone('current').launchApp();
    const backup = await createBackup(earlierPhone);
    await earlierPhone.runtime.library.updateRun('run-1', { name: 'Renamed' });
    const phone = await openWithoutValue('runs/0', new FakePhone(earlierPhone.services));
    await restoreContent(phone, backup);
    return restartPhone(phone);
  }

  test('a backup reports that it is incomplete', async () => {
    const phone = await openWithoutValue('runs/0');

    await createBackup(phone);

    expect(phone.runtime.backupStore.getState().outcome.type).toBe('backupIncomplete');
  });

  test('map tiles are off while the profile is unreadable', async () => {
    const phone = await openWithoutValue('profile/0');

    expect(phone.runtime.getProfile().mapTiles).toBe(false);
  });

  test('a changed setting joins the profile once that is readable again', async () => {
    const phone = await openWithoutValue('profile/0');

    await phone.runtime.profileStore.getState().updateProfile({ haptics: false });

    expect((await restartPhone(phone)).runtime.getProfile()).toMatchObject({
      units: 'mi',
      highestLevel: 3,
      haptics: false,
    });
  });

  test('a restore does not undo an edit on the unreadable page', async () => {
    const phone = await restoreOverUnreadableRuns();

    expect(await phone.runtime.library.loadRun('run-1')).toMatchObject({ name: 'Renamed' });
  });

  test('a run that a restore stored a second time stays deleted', async () => {
    const phone = await restoreOverUnreadableRuns();

    await phone.runtime.library.deleteRun('run-1');

    expect((await restartPhone(phone)).runtime.library.isRunDeleted('run-1')).toBe(true);
  });
});
