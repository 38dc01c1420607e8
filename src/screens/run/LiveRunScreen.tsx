import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LiveRunView from '../../components/run/LiveRunView';
import { useKeepAwakeOnFocus } from '../../hooks/useKeepAwakeOnFocus';
import { useLiveRunStore, useSyncStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';

export default function LiveRunScreen({
  navigation,
}: RootScreenProps<'LiveRun'>): ReactElement | null {
  const { t } = useTranslation();
  const run = useLiveRunStore((state) => state.run);
  const isFlushFailing = useLiveRunStore((state) => state.isFlushFailing);
  const applyCommand = useLiveRunStore((state) => state.applyCommand);
  const isWatchLinkLost = useSyncStore((state) => state.isMirrorLinkLost);
  const status = run?.metrics.status;
  useKeepAwakeOnFocus();

  // Follows the recorder and not the button, because the watch can end the run too.
  useEffect(() => {
    if (status === 'finishing') navigation.replace('Finish');
    else if (status === undefined) navigation.popToTop();
  }, [status, navigation]);

  const watchNotice = isWatchLinkLost ? t('watch.linkLost') : undefined;
  const notice = isFlushFailing ? t('run.live.flushFailing') : watchNotice;
  return run && <LiveRunView run={run} onCommand={applyCommand} notice={notice} />;
}
