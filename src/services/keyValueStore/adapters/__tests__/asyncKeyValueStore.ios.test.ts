import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncKeyValueStore } from '../asyncKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const MAX_INLINE_LENGTH = 1024;
const LONG_VALUE = 'x'.repeat(2000);

let canWriteManifest;

// Follows _writeEntry in RNCAsyncStorage.mm. getItem returns what a relaunch would find on disk.
beforeEach(() => {
  const files = {};
  const manifest = {};
  let storedManifest = {};
  canWriteManifest = true;

  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    const isInline = value.length <= MAX_INLINE_LENGTH;
    files[key] = isInline ? null : value;
    if (!isInline && manifest[key] === null) return;
    manifest[key] = isInline ? value : null;
    if (!canWriteManifest) throw new Error('Failed to write manifest file.');
    storedManifest = { ...manifest };
  });
  AsyncStorage.getItem.mockImplementation(async (key) =>
    key in storedManifest ? (storedManifest[key] ?? files[key]) : null,
  );
});

test('reads a short value as it was written', async () => {
  await asyncKeyValueStore.setItem('key', 'short');

  expect(await asyncKeyValueStore.getItem('key')).toBe('short');
});

test('reads a missing key as null', async () => {
  expect(await asyncKeyValueStore.getItem('key')).toBeNull();
});

test('keeps a value that shrinks while the manifest cannot be written', async () => {
  await asyncKeyValueStore.setItem('key', LONG_VALUE);
  canWriteManifest = false;

  await Promise.allSettled([asyncKeyValueStore.setItem('key', 'short')]);

  expect([LONG_VALUE, 'short']).toContain(await asyncKeyValueStore.getItem('key'));
});

describe('after a new key could not be added to the manifest', () => {
  beforeEach(async () => {
    canWriteManifest = false;
    await Promise.allSettled([asyncKeyValueStore.setItem('key', LONG_VALUE)]);
  });

  test('a retry rejects while the failure lasts', async () => {
    await expect(asyncKeyValueStore.setItem('key', LONG_VALUE)).rejects.toThrow('manifest');
  });

  test('a retry that resolves has stored the value', async () => {
    canWriteManifest = true;

    await asyncKeyValueStore.setItem('key', LONG_VALUE);

    expect(await asyncKeyValueStore.getItem('key')).toBe(LONG_VALUE);
  });
});
