import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getRouteRace } from '../engine/getRouteRace';
import { createSourceAttempt } from '../engine/history/attempts';
import { createIndoorRun } from '../engine/history/finishedRun';
import { recomputeFigures } from '../engine/history/runFigures';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import { t } from '../i18n';
import type { Library } from '../library/Library';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { CancelTimer, Clock } from '../services/clock/Clock';
import type { LiveRun } from '../types/liveRun';
import type { RouteRecord } from '../types/route';
import type { Run } from '../types/run';
import type { ToastStore } from './toastStore';

const SAVE_RETRY_DELAY_MS = 5000;

interface FinishState {
  /** The run between FINISH and a successful SAVE, a DISCARD or a RESUME. */
  finishedRun: Run | null;
  hasSaveFailed: boolean;
  /** The id of the last finishedRun, if it was saved. */
  savedRunId: string | null;
  /** Never rejects: a failure sets hasSaveFailed and is retried. Only a build uses routeName. */
  saveRun: (routeName?: string) => Promise<void>;
  /** Like saveRun. The run stays an indoor run for every later attempt to save it. */
  saveIndoorRun: (distanceM: number) => Promise<void>;
  /** Rejects, and keeps the run, when its Draft cannot be removed. */
  discardRun: () => Promise<void>;
  /** Rejects, and leaves the run finished, when location tracking cannot start. */
  resumeRun: () => Promise<void>;
  setRidesKept: (areRidesKept: boolean) => void;
  handleRunUpdate: (run: LiveRun | null) => void;
}

export type FinishStore = StoreApi<FinishState>;

interface FinishDependencies {
  recorder: RunRecorder;
  library: Library;
  toastStore: ToastStore;
  clock: Clock;
  logError: (error: unknown) => void;
}

export function createFinishStore(dependencies: FinishDependencies): FinishStore {
  const { recorder, library, toastStore, clock, logError } = dependencies;
  const mutex = new Mutex();
  let cancelRetry: CancelTimer | null = null;
  let racedRoute: RouteRecord | undefined;

  /** Returns the build run as the first attempt of its new route, or as a free run if too short. */
  async function createRoute(run: Run, name: string): Promise<Run> {
    const route = await library.createRoute({
      name,
      points: selectKeptSamples(run),
      sourceRunId: run.id,
    });
    if (route) return { ...run, ...createSourceAttempt(run, route) };
    toastStore.getState().showToast(t('app.routeTooShort'));
    return { ...run, mode: 'free' };
  }

  async function saveRun(run: Run, routeName: string): Promise<void> {
    try {
      await library.saveRun(run.mode === 'build' ? await createRoute(run, routeName) : run);
    } catch (error) {
      logError(error);
      store.setState({ hasSaveFailed: true });
      cancelRetry = clock.setTimer(
        () => void store.getState().saveRun(routeName),
        SAVE_RETRY_DELAY_MS,
      );
      return;
    }
    // The run is safe, and the next launch removes a Draft that is left here.
    await library.removeDraft(run.id).catch(logError);
    store.setState({ savedRunId: run.id });
    await recorder.closeRun('saved');
  }

  async function discardRun(run: Run): Promise<void> {
    await library.removeDraft(run.id);
    await recorder.closeRun('discarded');
  }

  function updateFinishedRun(update: (run: Run) => Run): void {
    store.setState(({ finishedRun }) => ({ finishedRun: finishedRun && update(finishedRun) }));
  }

  function buildRun(areRidesKept: boolean): Run {
    const run = recorder.buildRun();
    return areRidesKept ? recomputeFigures({ ...run, areRidesKept }, racedRoute) : run;
  }

  /** Runs at FINISH, and again for each earlier fix that arrives after it. */
  function rebuildFinishedRun(): void {
    const previousRun = store.getState().finishedRun;
    if (previousRun?.isIndoor) return;
    const finishedRun = buildRun(previousRun?.areRidesKept ?? false);
    store.setState({ finishedRun, savedRunId: null });
  }

  /** A second SAVE, DISCARD or RESUME waits for the first, and then finds no run to act on. */
  function resolveFinishedRun(action: (run: Run) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      cancelRetry?.();
      const { finishedRun } = store.getState();
      if (finishedRun) await action(finishedRun);
    });
  }

  const store: FinishStore = createStore<FinishState>(() => ({
    finishedRun: null,
    hasSaveFailed: false,
    savedRunId: null,
    saveRun: (routeName = t('app.defaultRouteName')) =>
      resolveFinishedRun((run) => saveRun(run, routeName)),
    saveIndoorRun: (distanceM) => {
      updateFinishedRun((run) => createIndoorRun(run, distanceM));
      return store.getState().saveRun();
    },
    discardRun: () => resolveFinishedRun(discardRun),
    resumeRun: () => resolveFinishedRun(() => recorder.applyCommand('resume')),
    setRidesKept: (areRidesKept) => updateFinishedRun(() => buildRun(areRidesKept)),
    handleRunUpdate: (run) => {
      if (run?.metrics.status === 'finishing') {
        racedRoute = getRouteRace(run.plan)?.route;
        rebuildFinishedRun();
      } else if (store.getState().finishedRun) {
        cancelRetry?.();
        store.setState({ finishedRun: null, hasSaveFailed: false });
      }
    },
  }));
  return store;
}
