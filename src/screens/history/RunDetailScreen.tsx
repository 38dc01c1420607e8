import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import FittedText from '../../components/common/FittedText';
import Screen from '../../components/common/Screen';
import HealthExportCard from '../../components/health/HealthExportCard';
import { getRunTitle } from '../../components/history/runTitle';
import ShareGpxButton from '../../components/importExport/ShareGpxButton';
import LevelUpCard from '../../components/level/LevelUpCard';
import DeleteButton from '../../components/review/DeleteButton';
import DeletedRecordScreen from '../../components/review/DeletedRecordScreen';
import MakeRouteButton from '../../components/review/MakeRouteButton';
import RaceResultCard from '../../components/review/RaceResultCard';
import RunAnalysis from '../../components/review/RunAnalysis';
import RunRouteSection from '../../components/review/RunRouteSection';
import RunStatGrid from '../../components/review/RunStatGrid';
import AttemptOffers from '../../components/routes/AttemptOffers';
import { canMakeRoute } from '../../engine/race/routeGeometry';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';
import { formatDistance, getDistanceUnitLabel } from '../../utils/format';
import { formatRunDate, formatRunTime } from '../../utils/formatDate';

export default function RunDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RunDetail'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const run = useLibraryStore((state) => state.runs.find(({ id }) => id === params.runId));
  const routes = useLibraryStore((state) => state.routes);
  const { deleteRun } = useRuntime().library;
  const route = useSavedRoute(run?.routeId ?? null);
  const candidateRuns = useMemo(() => (run ? [run] : []), [run]);
  const goBack = (): void => navigation.goBack();

  if (!run) {
    return (
      <DeletedRecordScreen
        title={t('history.detail.title')}
        message={t('history.detail.missing')}
        onBack={goBack}
      />
    );
  }

  // A new route's offers appear in view: near the top after a build, else in place of MAKE ROUTE.
  const routeSection = route && <RunRouteSection run={run} route={route} />;

  return (
    <Screen key={run.id} title={getRunTitle(run, route)} onBack={goBack}>
      <LevelUpCard />
      <Card title={formatRunDate(run)} detail={formatRunTime(run)}>
        <FittedText variant="display" unit={getDistanceUnitLabel(units)}>
          {formatDistance(run.distanceM, units)}
        </FittedText>
      </Card>
      {run.mode === 'build' && routeSection}
      <RunStatGrid run={run} hasDistance={false} />
      <RaceResultCard run={run} />
      <AttemptOffers runs={candidateRuns} routes={routes} />
      {/* Sync can replace the samples of a mirrored run with the other device's. */}
      <RunAnalysis key={run.sampleSource} run={run} />
      <HealthExportCard run={run} />
      {run.mode !== 'build' && routeSection}
      {canMakeRoute(run) && <MakeRouteButton run={run} />}
      <ShareGpxButton runId={run.id} />
      <DeleteButton
        title={t('history.detail.deleteTitle')}
        message={t('history.detail.deleteMessage')}
        confirmLabel={t('history.detail.deleteConfirm')}
        onDelete={() => deleteRun(run.id)}
      />
    </Screen>
  );
}
