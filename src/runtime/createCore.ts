import { computeLevel } from '../engine/history/levels';
import { RunRecorder } from '../recorder/RunRecorder';
import { SensorCache } from '../recorder/SensorCache';
import type { HapticIntent } from '../services/haptics/Haptics';
import type { Services } from '../services/Services';
import { Database } from '../storage/Database';
import { createFinishStore, type FinishStore } from '../stores/finishStore';
import { createLibraryStore, type LibraryStore } from '../stores/libraryStore';
import { createLiveRunStore, type LiveRunStore } from '../stores/liveRunStore';
import { createProfileStore, type ProfileStore } from '../stores/profileStore';
import { createRecoveryStore, type RecoveryStore } from '../stores/recoveryStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';

/** Recording and storage, which every other feature builds on. */
export interface Core extends Services {
  database: Database;
  sensorCache: SensorCache;
  recorder: RunRecorder;
  toastStore: ToastStore;
  profileStore: ProfileStore;
  libraryStore: LibraryStore;
  liveRunStore: LiveRunStore;
  finishStore: FinishStore;
  recoveryStore: RecoveryStore;
  /** Does nothing when the runner has turned haptics off. */
  playHaptic: (intent: HapticIntent) => void;
}

export function createCore(services: Services): Core {
  const { clock, haptics, logError } = services;
  const database = new Database(services.keyValueStore);
  const sensorCache = new SensorCache(clock);
  const profileStore = createProfileStore({ ...services, database });
  const libraryStore = createLibraryStore({ ...services, database });
  const dependencies = {
    ...services,
    database,
    sensorCache,
    profileStore,
    libraryStore,
    recorder: new RunRecorder({ ...services, sensorCache }),
    toastStore: createToastStore(logError),
  };

  libraryStore.subscribe(({ lifetimeM }) => {
    profileStore.getState().raiseHighestLevel(computeLevel(lifetimeM)).catch(logError);
  });

  return {
    ...dependencies,
    // Created first, so that finishedRun is set before a screen sees the status `finishing`.
    finishStore: createFinishStore(dependencies),
    liveRunStore: createLiveRunStore(dependencies),
    recoveryStore: createRecoveryStore(dependencies),
    playHaptic: (intent) => {
      if (profileStore.getState().profile.haptics) haptics.play(intent).catch(logError);
    },
  };
}
