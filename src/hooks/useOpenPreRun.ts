import { isRunActive } from '../recorder/RunRecorder';
import type { RunMode } from '../types/run';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime } from './useRuntime';

/**
 * Returns a function that opens Pre-run, or the route choice for a race without a routeId.
 * While a run is in progress, it returns to that run instead.
 */
export function useOpenPreRun(): (mode: RunMode, routeId?: string) => void {
  const navigation = useRootNavigation();
  const { liveRunStore } = useRuntime();

  return (mode, routeId) => {
    const { run } = liveRunStore.getState();
    if (run) navigation.navigate(isRunActive(run) ? 'LiveRun' : 'Finish');
    else if (mode !== 'ghost') navigation.navigate('PreRun', { mode });
    else if (routeId === undefined) navigation.navigate('RouteChoice');
    else navigation.navigate('PreRun', { mode, routeId });
  };
}
