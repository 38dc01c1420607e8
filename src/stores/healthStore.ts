import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import type { Library } from '../library/Library';
import type { Clock } from '../services/clock/Clock';
import type { HealthExporter } from '../services/health/HealthExporter';
import type { PermissionStatus } from '../types/permission';
import type { HealthFailureReason, HealthStatus } from '../types/run';
import { TimeoutError, withTimeout } from '../services/clock/withTimeout';
import type { ProfileStore } from './profileStore';
import type { ToastStore } from './toastStore';

const EXPORT_TIMEOUT_MS = 30_000;

/** No action rejects: a failure is stored on its run, shown as a toast or logged. */
interface HealthState {
  permission: PermissionStatus;
  /** The exports that are queued or running, oldest first. */
  pendingExports: readonly { runId: string }[];
  /** Shows no prompt. */
  refreshPermission: () => Promise<void>;
  /** Turning export on prompts for permission, and a refusal leaves it off. */
  setAutoExport: (isEnabled: boolean) => Promise<void>;
  /** Exports on the runner's request, so it can prompt for permission. */
  exportRun: (runId: string) => Promise<void>;
  /** Marks the exports that the previous process did not finish. */
  failInterruptedExports: () => Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

interface HealthDependencies {
  healthExporter: HealthExporter;
  library: Library;
  profileStore: ProfileStore;
  toastStore: ToastStore;
  clock: Clock;
  logError: (error: unknown) => void;
}

export function createHealthStore(dependencies: HealthDependencies): HealthStore {
  const { healthExporter, library, profileStore, toastStore, clock, logError } = dependencies;
  const { loadRun, updateRun, addRecordingListener } = library;
  const { showError } = toastStore.getState();
  const mutex = new Mutex();

  function saveStatus(
    runId: string,
    healthStatus: HealthStatus,
    healthFailureReason: HealthFailureReason | null = null,
  ): Promise<void> {
    return updateRun(runId, { healthStatus, healthFailureReason });
  }

  async function saveAutoExport(healthExport: boolean): Promise<void> {
    const { profile, updateProfile } = profileStore.getState();
    if (profile.healthExport !== healthExport) await updateProfile({ healthExport });
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await healthExporter.requestPermission();
    store.setState({ permission });
    return permission;
  }

  /** Shows no prompt, because a run from the watch can arrive while the phone is locked. */
  async function writeWorkout(runId: string): Promise<HealthFailureReason | null> {
    const status = await healthExporter.getStatus();
    store.setState({ permission: status === 'undetermined' ? 'denied' : status });
    if (status !== 'granted') {
      await saveAutoExport(false);
      return status === 'unavailable' ? 'error' : 'permission';
    }
    const run = await loadRun(runId);
    const route = library.getContents().routes.find(({ id }) => id === run.routeId);
    await healthExporter.exportRun(run, route ?? null);
    return null;
  }

  async function attemptExport(runId: string): Promise<HealthFailureReason | null> {
    try {
      return await withTimeout(writeWorkout(runId), EXPORT_TIMEOUT_MS, clock);
    } catch (error) {
      if (error instanceof TimeoutError) return 'timeout';
      if (!library.isRunDeleted(runId)) logError(error);
      return 'error';
    }
  }

  async function queueExport(runId: string): Promise<void> {
    const pendingExport = { runId };
    store.setState((state) => ({ pendingExports: [...state.pendingExports, pendingExport] }));
    try {
      // This write also raises updatedAt, which makes the export replace every earlier attempt.
      await saveStatus(runId, 'exporting');
      const failureReason = await mutex.runExclusive(() => attemptExport(runId));
      await saveStatus(runId, failureReason ? 'failed' : 'exported', failureReason);
    } finally {
      store.setState((state) => ({
        pendingExports: state.pendingExports.filter((other) => other !== pendingExport),
      }));
    }
  }

  const store: HealthStore = createStore<HealthState>((set, get) => ({
    permission: 'undetermined',
    pendingExports: [],

    refreshPermission: async () => {
      try {
        const status = await healthExporter.getStatus();
        const wasRequested =
          get().permission === 'denied' || profileStore.getState().profile.healthExport;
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
        await queueExport(runId);
      } catch (error) {
        showError(t('health.exportFailed'), error);
      }
    },

    failInterruptedExports: async () => {
      const interruptedRuns = library
        .getContents()
        .runs.filter((run) => run.healthStatus === 'exporting' && !isExportPending(get(), run.id));
      await Promise.all(
        interruptedRuns.map(({ id }) => saveStatus(id, 'failed', 'interrupted').catch(logError)),
      );
    },
  }));

  addRecordingListener((runId) => {
    if (profileStore.getState().profile.healthExport) queueExport(runId).catch(logError);
  });
  return store;
}

export function isExportPending(state: HealthState, runId: string): boolean {
  return state.pendingExports.some((pendingExport) => pendingExport.runId === runId);
}
