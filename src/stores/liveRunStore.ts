import { createStore, type StoreApi } from 'zustand/vanilla';
import { listAttempts, selectGhost } from '../engine/history/attempts';
import { attachDraftWriter } from '../recorder/draftWriter';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { Clock } from '../services/clock/Clock';
import type { Database } from '../storage/Database';
import type { LiveRun, RunCommand } from '../types/liveRun';
import type { GhostChoice, RacePlan } from '../types/race';
import { createTimestamp, getUtcOffsetMinutes } from '../utils/timestamps';
import type { LibraryStore } from './libraryStore';
import type { ProfileStore } from './profileStore';

export type RunRequest =
  { mode: 'free' | 'build' } | { mode: 'ghost'; routeId: string; ghostChoice: GhostChoice };

interface LiveRunState {
  /** Changes with every fix, so only Live run may select the whole value. */
  run: LiveRun | null;
  /** True while the Draft cannot be written. Recording continues in memory. */
  isFlushFailing: boolean;
  /** Rejects when location tracking cannot start. */
  startRun: (request: RunRequest) => Promise<void>;
  applyCommand: (command: RunCommand) => Promise<void>;
}

export type LiveRunStore = StoreApi<LiveRunState>;

interface LiveRunDependencies {
  recorder: RunRecorder;
  database: Database;
  libraryStore: LibraryStore;
  profileStore: ProfileStore;
  clock: Clock;
  createId: () => string;
  logError: (error: unknown) => void;
}

export function createLiveRunStore(dependencies: LiveRunDependencies): LiveRunStore {
  const { recorder, database, libraryStore, profileStore, clock, createId, logError } =
    dependencies;

  async function loadRace(request: RunRequest): Promise<RacePlan | null> {
    if (request.mode !== 'ghost') return null;
    const { runs, loadRacePlan } = libraryStore.getState();
    const ghost = selectGhost(listAttempts(runs, request.routeId), request.ghostChoice);
    return loadRacePlan(request.routeId, ghost);
  }

  const store = createStore<LiveRunState>(() => ({
    run: null,
    isFlushFailing: false,
    startRun: async (request) => {
      const race = await loadRace(request);
      const nowMs = clock.now();
      await recorder.startRun({
        runId: createId(),
        mode: request.mode,
        startedAt: createTimestamp(nowMs),
        utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
        originDevice: 'phone',
        autoPause: profileStore.getState().profile.autoPause,
        race,
      });
    },
    applyCommand: (command) => recorder.applyCommand(command),
  }));

  recorder.addListener((run) => store.setState({ run }));
  attachDraftWriter({
    recorder,
    drafts: database.drafts,
    clock,
    onFlushed: () => store.setState({ isFlushFailing: false }),
    onFlushFailed: (error) => {
      if (!store.getState().isFlushFailing) logError(error);
      store.setState({ isFlushFailing: true });
    },
  });
  return store;
}
