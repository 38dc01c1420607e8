import { useTranslation } from 'react-i18next';
import { hasWatchApp } from '../services/watchLink/WatchLink';
import { useLibraryStore, useProfileStore, useSyncStore } from './useStores';

/** Says what DISCARD does. It leaves a copy saved on the watch, which can be the only whole one. */
export function useDiscardMessage(runId: string): string {
  const { t } = useTranslation();
  const hasWatchCopy = useLibraryStore((state) => state.runs.some(({ id }) => id === runId));
  const hasWatch = useSyncStore((state) => hasWatchApp(state.status));
  const recordOnWatch = useProfileStore((state) => state.profile.recordOnWatch);

  if (hasWatchCopy) return t('watch.discard.savedCopy');
  return t(hasWatch && recordOnWatch ? 'watch.discard.possibleCopy' : 'finish.discard.message');
}
