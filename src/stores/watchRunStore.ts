import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import type { CancelTimer } from '../services/clock/Clock';
import { LINK_TIMEOUT_MS } from '../sync/LiveSession';
import type { ToPhone } from '../sync/messages';
import type { SyncContext } from '../sync/SyncContext';
import { WatchRunSession } from '../sync/WatchRunSession';
import type { LiveRun, RunCommand } from '../types/liveRun';

/** A run that is discarded out of range sends nothing, so a lost link cannot be shown forever. */
const LOST_RUN_TIMEOUT_MS = 10 * 60_000;

/** A run that was started on the watch. The phone shows it and does not record it. */
interface WatchRunState {
  /** Changes with every tick, so only its own screen may select the whole value. */
  run: LiveRun | null;
  /** Stays true when run becomes null because the link did not return. */
  isLinkLost: boolean;
  /** Shows a toast instead while the link is lost, so that a command never arrives much later. */
  sendCommand: (command: RunCommand) => void;
  handleTick: (tick: ToPhone<'liveTick'>) => void;
  handleWatchEnd: (runId: string) => void;
}

export type WatchRunStore = StoreApi<WatchRunState>;

export function createWatchRunStore(context: SyncContext): WatchRunStore {
  const { clock, sender, toastStore } = context;
  const endedRunIds = new Set<string>();
  let session: WatchRunSession | null = null;
  let cancelTimeout: CancelTimer | null = null;

  return createStore((set, get) => {
    function handleLinkTimeout(): void {
      // An undelivered command must not pause the watch when the link returns.
      if (session) session.lastCommand = null;
      cancelTimeout = clock.setTimer(() => set({ run: null }), LOST_RUN_TIMEOUT_MS);
      set({ isLinkLost: true });
    }

    return {
      run: null,
      isLinkLost: false,
      sendCommand: (command) => {
        if (sender.isReachable() && !get().isLinkLost) session?.issueCommand(command);
        else toastStore.getState().showToast(t('watch.run.useWatchControls'));
      },
      handleTick: (tick) => {
        if (endedRunIds.has(tick.entityId) || session?.isTickObsolete(tick)) return;
        if (session?.runId !== tick.entityId) session = new WatchRunSession(tick, context);
        cancelTimeout?.();
        cancelTimeout = clock.setTimer(handleLinkTimeout, LINK_TIMEOUT_MS);
        set({ run: session.addTick(tick), isLinkLost: false });
      },
      handleWatchEnd: (runId) => {
        endedRunIds.add(runId);
        if (session?.runId !== runId) return;
        session = null;
        cancelTimeout?.();
        set({ run: null, isLinkLost: false });
      },
    };
  });
}
