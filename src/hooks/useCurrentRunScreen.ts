import { isRunActive } from '../recorder/RunRecorder';
import { useLiveRunStore, useWatchRunStore } from './useStores';

/**
 * Returns the screen of the run that prevents a new one, or null if there is none. A watch run that
 * is finished or out of range prevents nothing, because only the watch can end it.
 */
export function useCurrentRunScreen(): 'LiveRun' | 'Finish' | 'WatchRun' | null {
  const isActive = useLiveRunStore((state) => isRunActive(state.run));
  const hasPhoneRun = useLiveRunStore((state) => state.run !== null);
  const isWatchRecording = useWatchRunStore((state) => isRunActive(state.run) && !state.isLinkLost);
  if (hasPhoneRun) return isActive ? 'LiveRun' : 'Finish';
  return isWatchRecording ? 'WatchRun' : null;
}
