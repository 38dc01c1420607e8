import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

export const asyncKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
