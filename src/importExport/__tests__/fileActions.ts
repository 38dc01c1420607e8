import { createPickedFile, FakeFileService } from '../../../dev/fakes/FakeFileService';
import { START_TIME_MS } from '../../../test/support/factories';
import { readImportItems } from '../readImportItems';
import { visitSources } from '../visitSources';

/** Returns the items of a file or a zip. A source that rejects gives an item with its error code. */
export async function readItems(
  content,
  { autoPause = true, isForced = false, ...fileOverrides } = {},
) {
  const file = { ...createPickedFile({ name: 'activity.gpx', content }), ...fileOverrides };
  const options = { createId: () => 'id-1', nowMs: START_TIME_MS, autoPause, isForced };
  const items = [];
  async function visitSource(source, reportProgress) {
    const convertError = (error) => [{ errorCode: error.code }];
    items.push(...(await readImportItems(source, options, reportProgress).catch(convertError)));
  }
  const createTemporaryFile = () => new FakeFileService().createTemporaryFile();
  await visitSources(file, { createTemporaryFile, visitSource }, async () => undefined);
  return items;
}

export async function readRun(content, options = {}) {
  const items = await readItems(content, options);
  expect(items).toMatchObject([{ kind: 'run' }]);
  return items[0].run;
}

/** Returns `run`, `route` or the error code of each item. */
export async function readKinds(content, options = {}) {
  return (await readItems(content, options)).map((item) => item.errorCode ?? item.kind);
}

export function expectTotals(run, distanceM, movingS) {
  expect([Math.round(run.distanceM), run.movingMs / 1000]).toEqual([distanceM, movingS]);
}

export async function importContents(phone, ...contents) {
  const files = contents.map((content, index) => ({ name: `file-${index}`, content }));
  phone.services.files.multipleSelection = files;
  await phone.runtime.importStore.getState().importFiles();
  const { results } = phone.runtime.importStore.getState();
  return results.map((result) => result.errorCode ?? result.status);
}

export async function createBackup(phone) {
  await phone.runtime.backupStore.getState().shareBackup();
  return phone.services.files.lastSharedFile?.content;
}

export async function restoreContent(phone, content) {
  phone.services.files.singleSelection = { name: 'backup.jsonl', content };
  await phone.runtime.backupStore.getState().restoreFromFile();
  return phone.runtime.backupStore.getState().outcome;
}
