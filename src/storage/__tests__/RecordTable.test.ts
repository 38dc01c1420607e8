import { z } from 'zod';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { JsonStore } from '../JsonStore';
import { FORMAT_VERSION } from '../migrations';
import { RecordTable } from '../RecordTable';

const createPage = (rows, version = FORMAT_VERSION) => JSON.stringify({ version, data: rows });
const createRow = (id, value = 0) => ({ id, value });

async function openTable(keyValueStore) {
  const table = new RecordTable(new JsonStore(keyValueStore), {
    name: 'rows',
    rowSchema: z.object({ id: z.string(), value: z.number() }),
    rowsPerPage: 2,
  });
  await table.load(await keyValueStore.getAllKeys());
  return table;
}

test('starts a new page when the last one is full', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const table = await openTable(keyValueStore);

  await Promise.all(['a', 'b', 'c'].map((id) => table.put(createRow(id))));

  expect(keyValueStore.getSnapshot()).toEqual({
    'rows/0': createPage([createRow('a'), createRow('b')]),
    'rows/1': createPage([createRow('c')]),
  });
});

test('replaces a row in the page that holds it', async () => {
  const keyValueStore = new MemoryKeyValueStore({
    'rows/0': createPage([createRow('a')]),
    'rows/1': createPage([createRow('b')]),
  });

  await (await openTable(keyValueStore)).put(createRow('a', 7));

  expect(keyValueStore.getSnapshot()).toEqual({
    'rows/0': createPage([createRow('a', 7)]),
    'rows/1': createPage([createRow('b')]),
  });
});

test('putAll writes each changed page once', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  keyValueStore.onWrite = jest.fn();

  await (await openTable(keyValueStore)).putAll(['a', 'b', 'c'].map((id) => createRow(id)));

  expect(keyValueStore.onWrite.mock.calls.map(([key]) => key)).toEqual(['rows/0', 'rows/1']);
});

test('a removed row is gone after reopening', async () => {
  const keyValueStore = new MemoryKeyValueStore({
    'rows/0': createPage([createRow('a'), createRow('b')]),
  });

  await (await openTable(keyValueStore)).remove(['a']);

  expect((await openTable(keyValueStore)).getAll()).toEqual([createRow('b')]);
});

test('keeps the previous row in memory when a write fails', async () => {
  const keyValueStore = new MemoryKeyValueStore({ 'rows/0': createPage([createRow('a')]) });
  const table = await openTable(keyValueStore);
  keyValueStore.maxTotalLength = 0;

  await expect(table.put(createRow('a', 1000))).rejects.toThrow('full');

  expect(table.get('a')).toEqual(createRow('a'));
});

test('refuses a row that it could not read back', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const table = await openTable(keyValueStore);

  await expect(table.put(createRow('a', NaN))).rejects.toThrow();

  expect(keyValueStore.getSnapshot()).toEqual({});
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id"'],
  ['an invalid row', createPage([{ id: 'b' }])],
  ['a newer format version', createPage([createRow('b')], FORMAT_VERSION + 1)],
])('with a page of %s', (_, unreadablePage) => {
  const createKeyValueStore = () =>
    new MemoryKeyValueStore({ 'rows/0': createPage([createRow('a')]), 'rows/1': unreadablePage });

  test('loads the other pages', async () => {
    expect((await openTable(createKeyValueStore())).getAll()).toEqual([createRow('a')]);
  });

  test('reports its key', async () => {
    const { loadErrors } = await openTable(createKeyValueStore());
    expect(loadErrors.map(({ message }) => message)).toEqual([expect.stringContaining('rows/1')]);
  });

  test('does not overwrite it', async () => {
    const keyValueStore = createKeyValueStore();

    await (await openTable(keyValueStore)).put(createRow('c'));

    expect(keyValueStore.getSnapshot()).toMatchObject({
      'rows/1': unreadablePage,
      'rows/2': createPage([createRow('c')]),
    });
  });
});
