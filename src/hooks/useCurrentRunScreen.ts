import { isRunActive } from '../recorder/RunRecorder';
import { useLiveRunStore, useWatchRunStore } from './useStores';

/** Returns the screen that shows the unsaved run on either device, or null if there is none. */
export function useCurrentRunScreen(): 'LiveRun' | 'Finish' | 'WatchRun' | null {
  const isActive = useLiveRunStore((state) => isRunActive(state.run));
  const hasPhoneRun = useLiveRunStore((state) => state.run !== null);
  const hasWatchRun = useWatchRunStore((state) => state.run !== null);
  if (hasPhoneRun) return isActive ? 'LiveRun' : 'Finish';
  return hasWatchRun ? 'WatchRun' : null;
}
