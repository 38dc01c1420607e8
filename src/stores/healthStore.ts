import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import { type HealthExportDependencies, HealthExportQueue } from '../library/HealthExportQueue';
import { addOutdatedWorkoutListener } from '../library/outdatedWorkouts';
import type { PermissionStatus } from '../types/permission';
import type { ProfileStore } from './profileStore';
import type { ToastStore } from './toastStore';

/** A screen's actions never reject: a failure is stored on its run, shown as a toast or logged. */
interface HealthState {
  permission: PermissionStatus;
  /** The runs whose export is waiting or running. */
  pendingRunIds: readonly string[];
  /** Shows no prompt. */
  refreshPermission: () => Promise<void>;
  /** Turning export on prompts for permission, and a refusal leaves it off. */
  setAutoExport: (isEnabled: boolean) => Promise<void>;
  /** Exports on the runner's request, so it can prompt for permission. */
  exportRun: (runId: string) => Promise<void>;
  /** The launch task for the exports that the previous process did not finish. */
  recoverExports: () => Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

interface HealthDependencies extends HealthExportDependencies {
  profileStore: ProfileStore;
  toastStore: ToastStore;
}

export function createHealthStore(dependencies: HealthDependencies): HealthStore {
  const { healthExporter, library, profileStore, toastStore, logError } = dependencies;
  const { getProfile, updateProfile } = profileStore.getState();
  const { showError } = toastStore.getState();

  const queue = new HealthExportQueue(dependencies, {
    onPendingChange: (pendingRunIds) => store.setState({ pendingRunIds }),
    onPermission: async (status) => {
      // An export shows no prompt, so a permission that was reset counts as refused.
      const permission = status === 'undetermined' ? 'denied' : status;
      store.setState({ permission });
      if (permission === 'denied') await saveAutoExport(false);
    },
  });

  async function saveAutoExport(healthExport: boolean): Promise<void> {
    if (getProfile().healthExport !== healthExport) await updateProfile({ healthExport });
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await healthExporter.requestPermission();
    store.setState({ permission });
    return permission;
  }

  const store: HealthStore = createStore<HealthState>((set, get) => ({
    permission: 'undetermined',
    pendingRunIds: [],

    refreshPermission: async () => {
      try {
        const status = await healthExporter.getStatus();
        const wasRequested = get().permission === 'denied' || getProfile().healthExport;
        set({ permission: status === 'undetermined' && wasRequested ? 'denied' : status });
      } catch (error) {
        logError(error);
      }
    },

    setAutoExport: async (isEnabled) => {
      try {
        await saveAutoExport(isEnabled && (await requestPermission()) === 'granted');
      } catch (error) {
        showError(t('app.settingNotSaved'), error);
      }
    },

    exportRun: async (runId) => {
      try {
        await requestPermission();
        await queue.queueExport(runId);
      } catch (error) {
        showError(t('health.exportFailed'), error);
      }
    },

    recoverExports: () => queue.recoverExports(),
  }));

  library.addRecordingListener((runId) => {
    if (getProfile().healthExport) queue.queueExport(runId).catch(logError);
  });
  addOutdatedWorkoutListener(library, {
    onChanged: (runId) => void queue.queueExport(runId).catch(logError),
    onReplaced: (run) => void queue.queueDeletion(run).catch(logError),
  });
  return store;
}
