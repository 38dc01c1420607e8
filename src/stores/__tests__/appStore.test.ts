import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { launchPhone, restartPhone } from '../../../test/support/launchPhone';

const createCorruptStore = () =>
  new MemoryKeyValueStore({ 'runs/0': '{', 'drafts/a': '{', 'profile/0': '{' });

test('a launch that cannot list the stored keys fails instead of showing an empty app', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  keyValueStore.getAllKeys = () => Promise.reject(new Error('Database is locked'));

  const phone = await launchPhone({ keyValueStore });

  expect(phone.runtime.appStore.getState().launchStatus).toBe('failed');
});

test('a launch counts the unreadable values', async () => {
  const phone = await launchPhone({ keyValueStore: createCorruptStore() });

  expect(phone.runtime.appStore.getState().unreadableValueCount).toBe(3);
});

test('deleteAllData leaves only tombstones and the default profile', async () => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  await phone.recordRun(new RunScript().moveTo(2000, 0));

  await phone.runtime.appStore.getState().deleteAllData();

  const values = Object.entries(phone.services.keyValueStore.getSnapshot());
  const tombstone = { id: expect.any(String), updatedAt: expect.any(String), deleted: true };
  expect(Object.fromEntries(values.map(([key, json]) => [key, JSON.parse(json).data]))).toEqual({
    'runs/0': [tombstone],
    'routes/0': [tombstone],
    'profile/0': [{ id: 'runner', profile: expect.objectContaining({ highestLevel: 1 }) }],
  });
});

test('deleteAllData removes unreadable values', async () => {
  const phone = await launchPhone({ keyValueStore: createCorruptStore() });

  await phone.runtime.appStore.getState().deleteAllData();

  expect((await restartPhone(phone)).runtime.appStore.getState().unreadableValueCount).toBe(0);
});
