import { createSyncStore, type SyncStore } from '../stores/syncStore';
import { createWatchRunStore, type WatchRunStore } from '../stores/watchRunStore';
import { createWatchSync, type WatchSync } from '../sync/createWatchSync';
import type { Core } from './createCore';

export interface WatchFeatures {
  watchSync: WatchSync;
  syncStore: SyncStore;
  watchRunStore: WatchRunStore;
}

export function createWatchFeatures(core: Core): WatchFeatures {
  const syncStore = createSyncStore();
  const watchSync = createWatchSync({
    ...core,
    onSyncChange: syncStore.setState,
    onWatchRunChange: (changes) => watchRunStore.setState(changes),
  });
  const watchRunStore: WatchRunStore = createWatchRunStore(watchSync.follower, core.toastStore);
  core.library.addContentsListener(watchSync.handleDataChange);
  core.profileStore.subscribe(watchSync.handleDataChange);
  return { watchSync, syncStore, watchRunStore };
}
