import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

/**
 * iOS keeps a shorter value in its manifest of keys, and deletes the value's file before it writes
 * the manifest. Padding keeps every value in its own file, which iOS replaces atomically.
 */
const MIN_FILE_VALUE_LENGTH = 1025;

export const asyncKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  setItem: (key, value) => AsyncStorage.setItem(key, value.padEnd(MIN_FILE_VALUE_LENGTH)),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
