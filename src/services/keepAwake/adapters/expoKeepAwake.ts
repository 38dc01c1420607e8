import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../KeepAwake';

const LOCK_TAG = 'live-run';

export const expoKeepAwake: KeepAwake = {
  activate: () => activateKeepAwakeAsync(LOCK_TAG),
  deactivate: () => deactivateKeepAwake(LOCK_TAG),
};
