import { encodeCourseGpx, encodeRunGpx } from '../../../dev/sampleFiles/encodeXml';
import {
  assertConsistentLibrary,
  repeatForEachWrite,
  WRITE_FAULTS,
} from '../../../test/durability/writeFaults';
import { BACKUP_V1, GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import {
  getLibrary,
  flushPromises,
  launchPhone,
  restartPhone,
} from '../../../test/support/launchPhone';
import { shareRouteGpx } from '../shareGpx';
import { createBackup, importContents, restoreContent } from './fileActions';

const CONTENTS = [
  GPX,
  encodeRunGpx(recordLine(2000, { delayS: 3600 })),
  encodeCourseGpx(recordLine(400), 'Canal'),
];

/** Rejects when a listed run lacks its samples. */
async function summarizeLibrary(phone) {
  const { runs, routes } = getLibrary(phone);
  const { loadRun } = phone.runtime.library;
  const loadedRuns = await Promise.all(runs.map(({ id }) => loadRun(id)));
  return {
    sampleCounts: loadedRuns.map(({ samples }) => samples.length),
    routes: routes.map(({ name, bestMs }) => ({ name, bestMs })),
  };
}

/** Calls handleWrite with the index of each later storage write. */
function observeWrites(phone, handleWrite) {
  let writeCount = 0;
  phone.services.keyValueStore.onWrite = () => handleWrite(writeCount++);
}

describe.each([
  ['an import', (phone) => importContents(phone, ...CONTENTS)],
  ['a restore', (phone) => restoreContent(phone, BACKUP_V1)],
])('%s', (_kind, runTask) => {
  const writeIndexes = [];
  let expectedLibrary;

  beforeAll(async () => {
    const phone = await launchPhone();
    observeWrites(phone, (index) => writeIndexes.push(index));
    await runTask(phone);
    expectedLibrary = await summarizeLibrary(phone);
    expect(expectedLibrary.sampleCounts).toHaveLength(2);
  });

  test.each(WRITE_FAULTS)(
    'leaves whole runs and can be repeated when any write %s',
    (_fault, shouldFail) =>
      repeatForEachWrite(shouldFail, async (injectFault) => {
        const phone = await launchPhone();
        injectFault(phone);
        await runTask(phone);

        const restartedPhone = await restartPhone(phone);
        await assertConsistentLibrary(restartedPhone);
        await runTask(restartedPhone);
        expect(await summarizeLibrary(restartedPhone)).toEqual(expectedLibrary);
      }),
  );

  test('leaves nothing when DELETE ALL DATA starts during any write', async () => {
    for (const deletionIndex of writeIndexes) {
      const phone = await launchPhone();
      const { appStore, importStore, backupStore } = phone.runtime;
      let deletion;
      observeWrites(phone, (index) => {
        if (index === deletionIndex) deletion = appStore.getState().deleteAllData();
      });
      await runTask(phone);
      await deletion;

      expect(await summarizeLibrary(phone)).toEqual({ sampleCounts: [], routes: [] });
      expect([importStore.getState().results, backupStore.getState().outcome]).toEqual([[], null]);
    }
  });
});

test.each(['deleteAllData', 'launchApp'])('%s removes the shared files', async (actionName) => {
  const phone = await launchPhone();
  const { files } = phone.services;
  await createBackup(phone);
  await shareRouteGpx(files, { name: 'Canal', points: recordLine(400) });
  expect(files.temporaryFileNames.size).toBe(2);

  await phone.runtime.appStore.getState()[actionName]();
  expect(files.temporaryFileNames.size).toBe(0);
});

test('a cancelled backup is neither shared nor kept', async () => {
  const phone = await launchPhone({
    yieldToEventLoop: async () => void phone.runtime.fileTaskStore.getState().cancelTask(),
  });
  expect(await createBackup(phone)).toBeUndefined();
  expect(phone.runtime.backupStore.getState().outcome).toBeNull();
  expect(phone.services.files.temporaryFileNames.size).toBe(0);
});

test('the library is refreshed during a long import', async () => {
  const runCounts = new Set();
  const phone = await launchPhone({
    yieldToEventLoop: () => {
      runCounts.add(getLibrary(phone).runs.length);
      phone.services.clock.advanceTime(1000);
      return flushPromises();
    },
  });
  await importContents(phone, ...CONTENTS);
  expect([...runCounts]).toEqual([0, 1, 2]);
});
