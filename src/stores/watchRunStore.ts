import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import type { WatchRunState } from '../sync/SyncContext';
import type { WatchRunFollower } from '../sync/WatchRunFollower';
import type { RunCommand } from '../types/liveRun';
import type { ToastStore } from './toastStore';

interface WatchRunActions {
  /** Shows a toast instead while the link is lost. */
  sendCommand: (command: RunCommand) => void;
}

export type WatchRunStore = StoreApi<WatchRunState & WatchRunActions>;

export function createWatchRunStore(
  follower: WatchRunFollower,
  toastStore: ToastStore,
): WatchRunStore {
  return createStore<WatchRunState & WatchRunActions>(() => ({
    run: null,
    isLinkLost: false,
    sendCommand: (command) => {
      const wasSent = follower.sendCommand(command);
      if (!wasSent) toastStore.getState().showToast(t('watch.run.useWatchControls'));
    },
  }));
}
