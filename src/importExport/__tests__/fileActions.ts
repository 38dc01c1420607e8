import { createPickedFile } from '../../../dev/fakes/FakeFileService';
import { START_TIME_MS } from '../../../test/support/factories';
import { readImportItems } from '../readImportItems';

export function readItems(content, { autoPause = true, ...fileOverrides } = {}) {
  const file = { ...createPickedFile({ name: 'activity.gpx', content }), ...fileOverrides };
  const options = { createId: () => 'id-1', nowMs: START_TIME_MS, autoPause };
  return readImportItems(file, options, async () => undefined);
}

export async function readRun(content, options = {}) {
  const items = await readItems(content, options);
  expect(items).toMatchObject([{ kind: 'run' }]);
  return items[0].run;
}

/** Returns `run`, `route` or the error code of each item, or the error code of the whole file. */
export function readKinds(content, options = {}) {
  return readItems(content, options).then(
    (items) => items.map((item) => item.errorCode ?? item.kind),
    (error) => [error.code],
  );
}

export async function importContents(phone, ...contents) {
  const files = contents.map((content, index) => ({ name: `file-${index}`, content }));
  phone.services.files.multipleSelection = files;
  await phone.runtime.importStore.getState().importFiles();
  const { results } = phone.runtime.importStore.getState();
  return results?.map((result) => result.errorCode ?? result.status);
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
