import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLikelyIndoor, previewBuild } from '../../engine/history/finishedRun';
import { findInterruptions } from '../../engine/history/interruptions';
import { MIN_ROUTE_LENGTH_M } from '../../engine/race/routeGeometry';
import { useUnits } from '../../hooks/useProfile';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useFinishStore, useToastStore } from '../../hooks/useStores';
import type { Run } from '../../types/run';
import { formatShortDistanceWithUnit } from '../../utils/format';
import Banner from '../common/Banner';
import Screen from '../common/Screen';
import { getRunTitle } from '../history/runTitle';
import NewRecordsCard from '../records/NewRecordsCard';
import GapCard from '../review/GapCard';
import RaceResultCard from '../review/RaceResultCard';
import RideNotice from '../review/RideNotice';
import RunStatGrid from '../review/RunStatGrid';
import IndoorOffer from './IndoorOffer';
import SaveForm from './SaveForm';
import TrailPreview from './TrailPreview';

interface FinishViewProps {
  run: Run;
}

/** The result and summary of a run that waits for SAVE, DISCARD or RESUME. */
export default function FinishView({ run }: FinishViewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const route = useSavedRoute(run.routeId);
  const hasSaveFailed = useFinishStore((state) => state.hasSaveFailed);
  const setRidesKept = useFinishStore((state) => state.setRidesKept);
  const resumeRun = useFinishStore((state) => state.resumeRun);
  const showError = useToastStore((state) => state.showError);
  const build = useMemo(() => (run.mode === 'build' ? previewBuild(run) : null), [run]);
  const interruptions = useMemo(() => findInterruptions(run), [run]);
  const hasIndoorOffer = !run.isIndoor && interruptions.rides.length === 0 && isLikelyIndoor(run);
  const hasMap = !run.isIndoor && !hasIndoorOffer;

  const resumeAction = {
    label: t('run.resume'),
    accessibilityLabel: t('run.resume'),
    onPress: () =>
      resumeRun().catch((error: unknown) => showError(t('finish.resumeFailed'), error)),
  };

  return (
    <Screen
      title={getRunTitle(run, route, units)}
      headerAction={hasSaveFailed ? undefined : resumeAction}
      footer={<SaveForm run={run} needsRouteName={build !== null} />}
    >
      {hasIndoorOffer && <IndoorOffer elapsedMs={interruptions.elapsedMs} />}
      <RaceResultCard run={run} />
      <RideNotice
        rides={interruptions.rides}
        areRidesKept={run.areRidesKept}
        onChange={setRidesKept}
      />
      {run.mode === 'build' && !build && (
        <Banner
          variant="accent"
          icon="warning"
          message={t('finish.tooShort')}
          detail={t('finish.tooShortDetail', {
            distance: formatShortDistanceWithUnit(MIN_ROUTE_LENGTH_M, units),
          })}
        />
      )}
      <NewRecordsCard run={run} />
      <RunStatGrid run={build ?? run} interruptions={interruptions} />
      <GapCard run={run} />
      {hasMap && <TrailPreview outline={run.outline} />}
    </Screen>
  );
}
