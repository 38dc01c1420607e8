import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import LiveRunView from '../../components/run/LiveRunView';
import { useKeepAwakeOnFocus } from '../../hooks/useKeepAwakeOnFocus';
import { useLibraryStore, useWatchRunStore } from '../../hooks/useStores';
import { isRunActive } from '../../recorder/RunRecorder';
import type { RootScreenProps } from '../../types/navigation';

/** Follows a run that the watch records, and opens its detail once it has synced. */
export default function WatchRunScreen({ navigation }: RootScreenProps<'WatchRun'>): ReactElement {
  const { t } = useTranslation();
  const run = useWatchRunStore((state) => state.run);
  const isLinkLost = useWatchRunStore((state) => state.isLinkLost);
  const sendCommand = useWatchRunStore((state) => state.sendCommand);
  const [runId, setRunId] = useState(run?.plan.runId);
  if (run && run.plan.runId !== runId) setRunId(run.plan.runId);
  const syncedRunId = useLibraryStore((state) => state.runs.find(({ id }) => id === runId)?.id);
  useKeepAwakeOnFocus();

  useEffect(() => {
    if (syncedRunId) navigation.replace('RunDetail', { runId: syncedRunId });
  }, [syncedRunId, navigation]);

  if (run && isRunActive(run)) {
    const notice = isLinkLost ? t('watch.linkLost') : undefined;
    return <LiveRunView run={run} onCommand={sendCommand} notice={notice} isStale={isLinkLost} />;
  }

  const endMessage = t(isLinkLost ? 'watch.run.outOfRange' : 'watch.run.ended');
  const label = t('watch.run.done');
  return (
    <Screen title={t('watch.run.title')}>
      <EmptyState
        message={run ? t('watch.run.finished') : endMessage}
        action={{ label, accessibilityLabel: label, onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
