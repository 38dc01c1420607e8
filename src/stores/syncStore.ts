import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WatchStatus } from '../services/watchLink/WatchLink';

/** The state of the link to the watch. Only src/sync changes it. */
interface SyncState {
  status: WatchStatus;
  /** The number of changes that the watch has not acknowledged. */
  queuedCount: number;
  lastSyncAt: string | null;
  /** True while a watch that joined the phone's run sends no ticks. */
  isMirrorLinkLost: boolean;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    status: 'unpaired',
    queuedCount: 0,
    lastSyncAt: null,
    isMirrorLinkLost: false,
  }));
}
