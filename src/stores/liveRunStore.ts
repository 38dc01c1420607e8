import { createStore, type StoreApi } from 'zustand/vanilla';
import { listAttempts, selectGhost } from '../engine/history/attempts';
import type { Library } from '../library/Library';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { Clock } from '../services/clock/Clock';
import type { LiveRun, RunCommand } from '../types/liveRun';
import type { GhostChoice, RacePlan, RaceReference } from '../types/race';
import { createTimestamp, getUtcOffsetMinutes } from '../utils/timestamps';
import type { ProfileStore } from './profileStore';

export type RunRequest =
  | { mode: 'free' | 'build' }
  | { mode: 'ghost'; routeId: string; ghostChoice: GhostChoice }
  | { mode: 'ghost'; race: Exclude<RaceReference, { kind: 'route' }> };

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
  library: Library;
  profileStore: ProfileStore;
  clock: Clock;
  createId: () => string;
}

export function createLiveRunStore(dependencies: LiveRunDependencies): LiveRunStore {
  const { recorder, library, profileStore, clock, createId } = dependencies;

  async function loadRace(request: RunRequest): Promise<RacePlan | null> {
    if (request.mode !== 'ghost') return null;
    if ('race' in request) return library.loadRacePlan(request.race);
    const { runs } = library.getContents();
    const ghost = selectGhost(listAttempts(runs, request.routeId), request.ghostChoice);
    return library.loadRouteRacePlan(request.routeId, ghost);
  }

  return createStore<LiveRunState>(() => ({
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
}
