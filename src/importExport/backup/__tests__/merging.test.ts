import { encodeCourseGpx, encodeRunGpx } from '../../../../dev/sampleFiles/encodeXml';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { BACKUP_V1, recordLine } from '../../../../test/fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../../../../test/support/launchPhone';
import { createBackup, importContents, readRun, restoreContent } from '../../__tests__/fileActions';
import { ItemWriter } from '../../ItemWriter';

const RUN_FILES = [
  encodeRunGpx(recordLine(2000)),
  encodeRunGpx(recordLine(3000, { delayS: 3600 })),
];

let phone;

const getProfile = () => phone.runtime.getProfile();
const deleteAllData = () => phone.runtime.appStore.getState().deleteAllData();

function updateProfile(changes) {
  phone.services.clock.advanceTime(60_000);
  return phone.runtime.profileStore.getState().updateProfile(changes);
}

async function switchToNewPhone() {
  phone = await launchPhone({}, phone.services.clock.now() + 3_600_000);
}

beforeEach(async () => {
  phone = await launchPhone();
});

test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
  'three backups restored in the order %j give the newest state',
  async (order) => {
    const route = await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
    const backups = [];
    for (const name of ['pace', 'distance', 'trail']) {
      await updateProfile({ liveStyle: name });
      await phone.runtime.library.renameRoute(route.id, name);
      await phone.runtime.library.updateRun(route.sourceRunId, { name });
      backups.push(await createBackup(phone));
    }
    await switchToNewPhone();

    for (const index of order) await restoreContent(phone, backups[index]);

    expect(getLibrary(phone)).toMatchObject({
      runs: [{ name: 'trail' }],
      routes: [{ name: 'trail' }],
    });
    expect(getProfile().liveStyle).toBe('trail');
  },
);

describe('files that were imported before the backup and again after DELETE ALL DATA', () => {
  async function importAgainAndRestore(contents) {
    const backup = await createBackup(phone);
    await deleteAllData();
    await importContents(phone, ...contents);
    await restoreContent(phone, backup);
  }

  test('give each run once', async () => {
    await importContents(phone, ...RUN_FILES);

    await importAgainAndRestore(RUN_FILES);

    expect(getLibrary(phone).runs).toHaveLength(2);
  });

  test('give each route once', async () => {
    const course = encodeCourseGpx(recordLine(400), 'Canal');
    await importContents(phone, course);

    await importAgainAndRestore([course]);

    expect(getLibrary(phone).routes).toHaveLength(1);
  });

  test('keep the copy that is the attempt of a route', async () => {
    await importContents(phone, RUN_FILES[0]);
    await phone.runtime.library.createRouteFromRun(getLibrary(phone).runs[0].id, 'Canal');

    await importAgainAndRestore([RUN_FILES[0]]);

    expect(getLibrary(phone)).toMatchObject({ runs: [{}], routes: [{ attemptCount: 1 }] });
  });

  test('keep the fuller recording', async () => {
    await importContents(phone, RUN_FILES[0]);

    await importAgainAndRestore([encodeRunGpx(recordLine(1000))]);

    expect(getLibrary(phone).lifetimeM).toBeCloseTo(2000, -2);
  });

  test("give the phone's edited copy the fuller recording", async () => {
    await importContents(phone, RUN_FILES[0]);
    const backup = await createBackup(phone);
    await deleteAllData();
    await importContents(phone, encodeRunGpx(recordLine(1500)));
    await phone.runtime.library.createRouteFromRun(getLibrary(phone).runs[0].id, 'Canal');

    await restoreContent(phone, backup);

    expect(getLibrary(phone)).toMatchObject({
      lifetimeM: expect.closeTo(2000, -2),
      routes: [{ attemptCount: 1 }],
    });
  });
});

test('the parts of a run do not return after its whole recording replaced them', async () => {
  const points = recordLine(3000);
  const middleIndex = Math.floor(points.length / 2);
  await importContents(
    phone,
    encodeRunGpx(points.slice(0, middleIndex - 100)),
    encodeRunGpx(points.slice(middleIndex + 100)),
  );
  const backup = await createBackup(phone);
  const item = { kind: 'run', run: await readRun(encodeRunGpx(points)), isPartial: false };
  await new ItemWriter(phone.runtime.library, phone.runtime.logError).writeItem(item, {
    shouldReplace: true,
  });

  await restoreContent(phone, backup);

  expect(getLibrary(phone).lifetimeM).toBeCloseTo(3000, -2);
});

test('a deleted route returns from an older backup with its attempts', async () => {
  const route = await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  const olderBackup = await createBackup(phone);
  await phone.runtime.library.deleteRoute(route.id);
  const newerBackup = await createBackup(phone);
  await switchToNewPhone();

  await restoreContent(phone, newerBackup);
  await restoreContent(phone, olderBackup);

  expect(getLibrary(phone).routes).toMatchObject([{ bestMs: route.bestMs }]);
});

describe('a setting', () => {
  test('that was changed after the backup stays', async () => {
    const backup = await createBackup(phone);
    await updateProfile({ units: 'mi' });

    await restoreContent(phone, backup);

    expect(getProfile().units).toBe('mi');
  });

  test('that was changed on this phone wins over a backup of version 1', async () => {
    await updateProfile({ units: 'km' });

    await restoreContent(phone, BACKUP_V1);

    expect(getProfile().units).toBe('km');
  });

  test('returns after DELETE ALL DATA', async () => {
    await updateProfile({ units: 'mi' });
    const backup = await createBackup(phone);
    await deleteAllData();

    await restoreContent(phone, backup);

    expect(getProfile().units).toBe('mi');
  });

  test('returns on a new phone where another one was changed', async () => {
    await updateProfile({ units: 'mi' });
    const backup = await createBackup(phone);
    await switchToNewPhone();
    await updateProfile({ haptics: false });

    await restoreContent(phone, backup);

    expect(getProfile()).toMatchObject({ units: 'mi', haptics: false });
  });
});

test('a hidden suggestion stays hidden on a new phone', async () => {
  const suggestion = { kind: 'attemptOffer', id: 'run-1/route-1' };
  await phone.runtime.database.hiddenSuggestions.put(suggestion);
  const backup = await createBackup(phone);
  await switchToNewPhone();

  await restoreContent(phone, backup);

  expect(phone.runtime.library.listHiddenSuggestions()).toEqual([suggestion]);
});
