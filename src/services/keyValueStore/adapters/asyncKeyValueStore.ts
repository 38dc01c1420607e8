import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

/**
 * iOS keeps a shorter value in its manifest of keys, and deletes the value's file before it writes
 * the manifest. Padding keeps every value in its own file, which iOS replaces atomically.
 */
const MIN_FILE_VALUE_LENGTH = 1025;

/** Holds an empty value, because only a short value or a new key makes iOS write the manifest. */
const MANIFEST_FLUSH_KEY = 'manifestFlush';

/** iOS no longer treats these keys as new, although its manifest on disk can lack them. */
const failedKeys = new Set<string>();

async function setItem(key: string, value: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value.padEnd(MIN_FILE_VALUE_LENGTH));
    if (failedKeys.delete(key)) await AsyncStorage.setItem(MANIFEST_FLUSH_KEY, '');
  } catch (error) {
    failedKeys.add(key);
    throw error;
  }
}

export const asyncKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  setItem,
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
