import type { RunMode } from '../types/run';
import { useCurrentRunScreen } from './useCurrentRunScreen';
import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that opens Pre-run, or the race choice for a race without a routeId.
 * attemptId preselects a ghost. While a run is in progress, it returns to that run instead.
 */
export function useOpenPreRun(): (mode: RunMode, routeId?: string, attemptId?: string) => void {
  const navigation = useRootNavigation();
  const currentRunScreen = useCurrentRunScreen();

  return (mode, routeId, attemptId) => {
    if (currentRunScreen) navigation.navigate(currentRunScreen);
    else if (mode !== 'ghost') navigation.navigate('PreRun', { mode });
    else if (routeId === undefined) navigation.navigate('RaceChoice');
    else navigation.navigate('PreRun', { mode, race: { kind: 'route', routeId, attemptId } });
  };
}
