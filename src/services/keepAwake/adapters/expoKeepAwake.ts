import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../KeepAwake';

const LOCK_TAG = 'live-run';

export const expoKeepAwake: KeepAwake = {
  activate: async () => {
    // Android cannot release the tag of a destroyed activity, and ignores a tag that is still held.
    await Promise.all([deactivateKeepAwake(LOCK_TAG), activateKeepAwakeAsync(LOCK_TAG)]);
  },
  deactivate: () => deactivateKeepAwake(LOCK_TAG),
};
