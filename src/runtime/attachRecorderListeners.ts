import { createCuePlayer } from '../recorder/cues/cuePlayer';
import { createDraftWriter } from '../recorder/draftWriter';
import { createLiveDisplayUpdater } from '../recorder/liveDisplay/liveDisplayUpdater';
import type { RecorderListener } from '../recorder/RunRecorder';
import { createCadenceReader } from '../recorder/sensors/cadenceReader';
import { createHeartRateReader } from '../recorder/sensors/heartRateReader';
import type { WatchSync } from '../sync/createWatchSync';
import type { Core } from './createCore';

/** The listeners that a run cannot be shown or saved without. */
export function createCoreListeners(core: Core): RecorderListener[] {
  const { database, finishStore, liveRunStore, logError } = core;
  return [
    // First, so that finishedRun is set before a screen sees the status `finishing`.
    finishStore.getState().handleRunUpdate,
    (run) => liveRunStore.setState({ run }),
    createDraftWriter({
      ...core,
      drafts: database.drafts,
      onFlushed: () => {
        if (liveRunStore.getState().isFlushFailing)
          liveRunStore.setState({ isFlushFailing: false });
      },
      onFlushFailed: (error) => {
        if (!liveRunStore.getState().isFlushFailing) logError(error);
        liveRunStore.setState({ isFlushFailing: true });
      },
    }),
  ];
}

/** Attaches everything that follows the run in progress, in the order in which it is called. */
export function attachRecorderListeners(core: Core, watchSync: WatchSync): void {
  const { recorder, liveDisplay, logError } = core;
  const listeners = [
    ...createCoreListeners(core),
    createLiveDisplayUpdater(core),
    createCuePlayer(core),
    createCadenceReader(core),
    createHeartRateReader(core),
    watchSync.mirrorRun,
  ];
  for (const listener of listeners) recorder.addListener(listener);

  // Android stops JavaScript timers while the phone is locked.
  liveDisplay.addTickListener(() => {
    recorder.handleTick().catch(logError);
  });
}
