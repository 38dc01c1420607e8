import { createStravaExport, createZip } from '../../../dev/sampleFiles/createZip';
import { encodeRunGpx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import { getLibrary, flushPromises, launchPhone } from '../../../test/support/launchPhone';
import { importContents } from './fileActions';

const RIDE_EXPORT = createStravaExport([
  { name: 'Mislabelled', type: 'Ride', extension: 'gpx', content: GPX },
]);

test('a bad file does not stop the files after it', async () => {
  expect(await importContents(await launchPhone(), 'text', '', GPX)).toEqual([
    'unknownFormat',
    'empty',
    'imported',
  ]);
});

test('no temporary file remains after an import', async () => {
  const phone = await launchPhone();
  await importContents(phone, createZip({ 'inner.zip': createZip({ 'run.gpx': GPX }) }));
  expect(phone.services.files.temporaryFileNames.size).toBe(0);
});

test('a skipped activity of a zip can be imported anyway', async () => {
  const phone = await launchPhone();
  await importContents(phone, RIDE_EXPORT);
  const { results, overrideResult } = phone.runtime.importStore.getState();
  await overrideResult(results[0]);
  expect(getLibrary(phone).runs).toMatchObject([{ name: 'Mislabelled' }]);
});

test('each session of a file that its list skipped is imported anyway', async () => {
  const fit = new FitBuilder()
    .addSession(recordLine(400))
    .addSession(recordLine(400, { delayS: 200 }));
  const phone = await launchPhone();
  await importContents(
    phone,
    createStravaExport([
      { name: 'Brick', type: 'Ride', extension: 'fit', content: fit.getBytes() },
    ]),
  );
  const { results, overrideResult } = phone.runtime.importStore.getState();
  await overrideResult(results[0]);
  expect(getLibrary(phone).runs).toMatchObject([{ name: 'Brick' }, { name: 'Brick' }]);
});

test('a file that can be imported anyway is kept until the next import', async () => {
  const phone = await launchPhone();
  const { temporaryFileNames } = phone.services.files;
  await importContents(phone, RIDE_EXPORT);
  expect(temporaryFileNames.size).toBe(1);
  await importContents(phone, GPX);
  expect(temporaryFileNames.size).toBe(0);
});

test('an import that is cancelled at every step repeats none of them', async () => {
  const content = createZip({
    'inner.zip': createZip({ 'a.gpx': GPX, 'b.gpx': GPX.replaceAll('T07', 'T09') }),
  });

  async function runImport(shouldCancel) {
    let stepCount = 0;
    const phone = await launchPhone({
      yieldToEventLoop: async () => {
        const { activeKind, cancelTask } = phone.runtime.fileTaskStore.getState();
        if (shouldCancel && activeKind) void cancelTask();
      },
    });
    const { importStore, fileTaskStore } = phone.runtime;
    fileTaskStore.subscribe((state, previous) => {
      if (state.activeKind && previous.activeKind) stepCount += 1;
    });
    await importContents(phone, content);
    while (importStore.getState().status === 'cancelled')
      await importStore.getState().continueImport();
    return { stepCount, statuses: importStore.getState().results.map(({ status }) => status) };
  }

  const { stepCount } = await runImport(false);
  expect(await runImport(true)).toEqual({ stepCount, statuses: ['imported', 'imported'] });
});

test('an imported run counts toward the level', async () => {
  const phone = await launchPhone();
  await importContents(phone, encodeRunGpx(recordLine(5100, { intervalMs: 5000 })));
  await flushPromises();
  expect(phone.runtime.profileStore.getState().profile.highestLevel).toBe(2);
});

test('an imported run is not exported to the health store', async () => {
  const phone = await launchPhone();
  await phone.runtime.profileStore.getState().updateProfile({ healthExport: true });
  await importContents(phone, GPX);
  await flushPromises();
  expect(getLibrary(phone).runs).toMatchObject([{ healthStatus: 'none' }]);
});

test('full storage skips the file and leaves none of its samples', async () => {
  const phone = await launchPhone();
  const { keyValueStore } = phone.services;
  const snapshot = keyValueStore.getSnapshot();
  keyValueStore.maxTotalLength = 12_000;
  const content = encodeRunGpx(recordLine(8000, { noiseM: 1 }));
  expect(await importContents(phone, content)).toEqual(['storageFull']);
  expect(keyValueStore.getSnapshot()).toEqual(snapshot);
});
