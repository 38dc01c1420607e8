import { computeLevel } from '../engine/history/levels';
import { createLibrary, type Library } from '../library/Library';
import { RunRecorder } from '../recorder/RunRecorder';
import { SensorCache } from '../recorder/SensorCache';
import type { HapticIntent } from '../services/haptics/Haptics';
import type { Services } from '../services/Services';
import { Database } from '../storage/Database';
import { type AnalysisStore, createAnalysisStore } from '../stores/analysisStore';
import { createFinishStore, type FinishStore } from '../stores/finishStore';
import { createLibraryStore, type LibraryStore } from '../stores/libraryStore';
import { createLiveRunStore, type LiveRunStore } from '../stores/liveRunStore';
import { createProfileStore, type ProfileStore } from '../stores/profileStore';
import { createRecoveryStore, type RecoveryStore } from '../stores/recoveryStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import type { Profile } from '../types/profile';

/** Recording and storage, which every other feature builds on. */
export interface Core extends Services {
  database: Database;
  library: Library;
  sensorCache: SensorCache;
  recorder: RunRecorder;
  toastStore: ToastStore;
  profileStore: ProfileStore;
  libraryStore: LibraryStore;
  analysisStore: AnalysisStore;
  liveRunStore: LiveRunStore;
  finishStore: FinishStore;
  recoveryStore: RecoveryStore;
  getProfile: () => Profile;
  /** Does nothing when the runner has turned haptics off. */
  playHaptic: (intent: HapticIntent) => void;
}

export function createCore(services: Services): Core {
  const { clock, haptics, logError } = services;
  const database = new Database(services.keyValueStore);
  const sensorCache = new SensorCache(clock);
  const profileStore = createProfileStore({ ...services, database });
  const { getProfile, raiseHighestLevel } = profileStore.getState();
  const library = createLibrary({ ...services, database });
  const dependencies = {
    ...services,
    database,
    sensorCache,
    profileStore,
    getProfile,
    library,
    libraryStore: createLibraryStore(library),
    recorder: new RunRecorder({ ...services, sensorCache }),
    toastStore: createToastStore(logError),
  };

  library.addContentsListener(({ lifetimeM }) => {
    raiseHighestLevel(computeLevel(lifetimeM)).catch(logError);
  });

  return {
    ...dependencies,
    analysisStore: createAnalysisStore(dependencies),
    finishStore: createFinishStore(dependencies),
    liveRunStore: createLiveRunStore(dependencies),
    recoveryStore: createRecoveryStore(dependencies),
    playHaptic: (intent) => {
      if (getProfile().haptics) haptics.playEffect(intent).catch(logError);
    },
  };
}
