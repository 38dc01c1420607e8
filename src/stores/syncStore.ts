import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncState } from '../sync/SyncContext';

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    status: 'unpaired',
    queuedCount: 0,
    lastSyncAt: null,
    isMirrorLinkLost: false,
  }));
}
