import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import { getRunTitle } from '../../components/history/runTitle';
import LevelUpCard from '../../components/level/LevelUpCard';
import DeletedRecordScreen from '../../components/review/DeletedRecordScreen';
import RunReview from '../../components/review/RunReview';
import { getStoredSamplesKey } from '../../hooks/useLoadedRun';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useUnits } from '../../hooks/useProfile';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useSavedRun } from '../../hooks/useSavedRun';
import type { RootScreenProps } from '../../types/navigation';

export default function RunDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RunDetail'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const openPreRun = useOpenPreRun();
  const run = useSavedRun(params.runId);
  const route = useSavedRoute(run?.routeId ?? null);
  if (!run) return <DeletedRecordScreen kind="run" />;

  const raceButton = route && run.raceMs !== null && (
    <Button
      icon="play"
      label={t('history.detail.race')}
      accessibilityLabel={t('history.detail.race')}
      onPress={() => openPreRun('ghost', route.id, run.id)}
    />
  );

  return (
    <Screen
      // A trim also starts the screen anew, at the top, where its totals and its undo are.
      key={[getStoredSamplesKey(run), run.trim?.startMs, run.trim?.endMs].join()}
      title={getRunTitle(run, route, units)}
      onBack={() => navigation.goBack()}
      footer={raceButton}
    >
      <LevelUpCard />
      <RunReview run={run} route={route} />
    </Screen>
  );
}
