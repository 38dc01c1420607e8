import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import GapCard from '../../components/review/GapCard';
import RaceResultCard from '../../components/review/RaceResultCard';
import RunStatGrid from '../../components/review/RunStatGrid';
import SaveForm from '../../components/run/SaveForm';
import TrailPreview from '../../components/run/TrailPreview';
import { getRouteRace } from '../../engine/getRouteRace';
import { createRouteGeometry, MIN_ROUTE_LENGTH_M } from '../../engine/race/routeGeometry';
import { useUnits } from '../../hooks/useProfile';
import { useFinishStore, useLiveRunStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';
import { formatShortDistanceWithUnit } from '../../utils/format';
import { createStackOverHome } from './stackOverHome';

export default function FinishScreen({
  navigation,
}: RootScreenProps<'Finish'>): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const finishedRun = useFinishStore((state) => state.finishedRun);
  const savedRunId = useFinishStore((state) => state.savedRunId);
  const routeName = useLiveRunStore((state) => getRouteRace(state.run?.plan)?.route.name);
  // Outlives finishedRun, so that the screen does not go blank while it closes.
  const [run] = useState(finishedRun);
  const needsRouteName = useMemo(
    () => run?.mode === 'build' && createRouteGeometry(run.samples) !== null,
    [run],
  );

  // Follows the store and not the buttons, because a failed save is retried without a press.
  useEffect(() => {
    if (finishedRun) return;
    if (savedRunId === null) {
      navigation.popToTop();
    } else {
      navigation.reset(createStackOverHome({ name: 'RunDetail', params: { runId: savedRunId } }));
    }
  }, [finishedRun, savedRunId, navigation]);

  if (!run) return null;
  return (
    <Screen
      title={routeName ?? t(`history.modes.${run.mode}`)}
      footer={<SaveForm needsRouteName={needsRouteName} />}
    >
      {run.result === null ? <TrailPreview outline={run.outline} /> : <RaceResultCard run={run} />}
      {run.mode === 'build' && !needsRouteName && (
        <Banner
          variant="accent"
          icon="warning"
          message={t('finish.tooShort')}
          detail={t('finish.tooShortDetail', {
            distance: formatShortDistanceWithUnit(MIN_ROUTE_LENGTH_M, units),
          })}
        />
      )}
      <RunStatGrid run={run} />
      <GapCard run={run} />
    </Screen>
  );
}
