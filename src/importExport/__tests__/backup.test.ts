import { RunScript } from '../../../dev/synthetic/RunScript';
import { BACKUP_V1, GPX } from '../../../test/fixtures/import/importFixtures';
import { createRun, createSamples } from '../../../test/support/factories';
import { getLibrary, flushPromises, launchPhone } from '../../../test/support/launchPhone';
import { createBackup, restoreContent } from './fileActions';

const LINES = BACKUP_V1.split('\n');

function getProfileState(phone) {
  return phone.runtime.profileStore.getState();
}

async function launchPhoneWithRuns(...runOverrides) {
  const phone = await launchPhone();
  for (const overrides of runOverrides) await phone.runtime.library.saveRun(createRun(overrides));
  await flushPromises();
  return phone;
}

async function moveToNewPhone(oldPhone) {
  const phone = await launchPhone();
  await restoreContent(phone, await createBackup(oldPhone));
  await flushPromises();
  return phone;
}

test.each([
  ['as written', BACKUP_V1],
  ['with CRLF', BACKUP_V1.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\ufeff${BACKUP_V1}`],
  ['without its last line break', BACKUP_V1.trimEnd()],
])('restores a backup of format version 1 %s', async (_variation, content) => {
  const phone = await launchPhone();
  await restoreContent(phone, content);

  const { routes } = getLibrary(phone);
  const { loadRun } = phone.runtime.library;
  expect(routes).toMatchObject([{ name: '<Tom & "Jo"> Süd', attemptCount: 2, bestMs: 60_000 }]);
  const { samples } = await loadRun(routes[0].bestRunId);
  expect(samples.at(-1)).toMatchObject({ distM: 300, movingMs: 60_000, hr: 150 });
  expect(getProfileState(phone).profile).toMatchObject({ units: 'mi', highestLevel: 3 });
});

test('a run that spans several reads arrives unchanged on a new phone', async () => {
  const oldPhone = await launchPhoneWithRuns({ samples: createSamples(15_000) });
  const phone = await moveToNewPhone(oldPhone);
  const expectedRun = await oldPhone.runtime.library.loadRun('run-1');
  expect(await phone.runtime.library.loadRun('run-1')).toEqual(expectedRun);
});

test.each([
  ['an empty file', 'empty', ''],
  ['a GPX file', 'notBackup', GPX],
  ['the JSON of another app', 'notBackup', '{"format":"other","version":1}\n'],
  ['a newer version', 'newerBackup', BACKUP_V1.replace('"version":1', '"version":99')],
  ['a file that ends inside a line', 'truncated', BACKUP_V1.slice(0, -100)],
  ['a file that ends after a run', 'truncated', LINES.toSpliced(-2, 1).join('\n')],
  ['a file that lacks a run', 'damaged', LINES.toSpliced(-3, 1).join('\n')],
  ['an invalid last run', 'damaged', BACKUP_V1.replace('"mode":"build"', '"mode":"fly"')],
  ['content after the last line', 'damaged', BACKUP_V1 + LINES[1]],
])('rejects %s as %s before any write', async (_description, errorCode, content) => {
  const phone = await launchPhone();
  const onWrite = jest.spyOn(phone.services.keyValueStore, 'onWrite');
  expect(await restoreContent(phone, content)).toEqual({ type: 'restoreFailed', errorCode });
  expect(onWrite).not.toHaveBeenCalled();
  expect(phone.services.files.temporaryFileNames.size).toBe(0);
});

test('a second restore keeps later edits and new runs, and doubles nothing', async () => {
  const phone = await launchPhone();
  const route = await phone.buildRoute(new RunScript().moveTo(300, 0), 'Canal');
  const backup = await createBackup(phone);
  await phone.runtime.library.renameRoute(route.id, 'Towpath');
  await phone.runtime.library.saveRun(createRun());
  const { runs, routes } = getLibrary(phone);

  const outcome = await restoreContent(phone, backup);
  expect(outcome).toMatchObject({ runCount: 0, routeCount: 0, unchangedCount: 2 });
  expect(getLibrary(phone)).toMatchObject({ runs, routes });
});

test('an unreadable run is left out of a backup, and an earlier backup repairs it', async () => {
  const phone = await launchPhoneWithRuns({ id: 'run-1' }, { id: 'run-2' });
  const earlierBackup = await createBackup(phone);
  await phone.services.keyValueStore.setItem('samples/run-1/phone/0', '{');

  expect(getLibrary(await moveToNewPhone(phone)).runs).toMatchObject([{ id: 'run-2' }]);
  expect(phone.runtime.backupStore.getState().outcome).toMatchObject({ type: 'backupIncomplete' });
  await restoreContent(phone, earlierBackup);
  expect((await phone.runtime.library.loadRun('run-1')).samples).toHaveLength(100);
});

test('a backup that cannot be written is neither shared nor kept', async () => {
  const phone = await launchPhone();
  const { files } = phone.services;
  const file = files.createOutputFile('backup', 'backup.jsonl');
  jest.spyOn(files, 'createOutputFile').mockReturnValue(file);
  jest.spyOn(file, 'appendText').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  expect(await createBackup(phone)).toBeUndefined();
  expect(phone.runtime.backupStore.getState().outcome).toEqual({ type: 'backupFailed' });
  expect(files.temporaryFileNames.size).toBe(0);
});

test('a run that was being exported is restored as interrupted', async () => {
  const phone = await moveToNewPhone(await launchPhoneWithRuns({ healthStatus: 'exporting' }));
  expect(getLibrary(phone).runs).toMatchObject([
    { healthStatus: 'failed', healthFailureReason: 'interrupted' },
  ]);
});

describe('the profile', () => {
  test('the levels of a backup cause no level-up', async () => {
    const phone = await moveToNewPhone(await launchPhoneWithRuns({ distanceM: 21_000 }));
    expect(getProfileState(phone)).toMatchObject({ levelUp: null, profile: { highestLevel: 3 } });
  });

  test('highestLevel never drops', async () => {
    const phone = await launchPhone();
    await getProfileState(phone).raiseHighestLevel(8);
    await restoreContent(phone, BACKUP_V1);
    expect(getProfileState(phone).profile.highestLevel).toBe(8);
  });

  test('device-bound fields do not move to a new phone', async () => {
    const oldPhone = await launchPhone();
    await oldPhone.runtime.appStore.getState().deleteAllData();
    await getProfileState(oldPhone).updateProfile({
      voiceCues: false,
      healthExport: true,
      heartRateDevice: { id: 'strap-1', name: 'Strap' },
    });
    expect(getProfileState(await moveToNewPhone(oldPhone)).profile).toMatchObject({
      voiceCues: false,
      healthExport: false,
      heartRateDevice: null,
      dataDeletedAt: null,
    });
  });
});
