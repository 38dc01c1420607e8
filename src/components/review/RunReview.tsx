import { useMemo, type ReactElement } from 'react';
import { findInterruptions } from '../../engine/history/interruptions';
import { useLoadedRun } from '../../hooks/useLoadedRun';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { formatDistance, getDistanceUnitLabel } from '../../utils/format';
import { formatRunDate, formatRunTime } from '../../utils/formatDate';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import HealthExportCard from '../health/HealthExportCard';
import AttemptOffers from '../routes/AttemptOffers';
import RaceResultCard from './RaceResultCard';
import RunActions from './RunActions';
import RunAnalysis from './RunAnalysis';
import RunRouteSection from './RunRouteSection';
import RunStatGrid from './RunStatGrid';
import SelectionNotices from './SelectionNotices';

interface RunReviewProps {
  run: RunSummary;
  route: Route | undefined;
}

/** Everything that Run detail shows about a saved run. */
export default function RunReview({ run, route }: RunReviewProps): ReactElement {
  const units = useUnits();
  const routes = useLibraryStore((state) => state.routes);
  const loadedRun = useLoadedRun(run);
  const interruptions = useMemo(
    () => loadedRun.value && findInterruptions(loadedRun.value),
    [loadedRun.value],
  );
  const candidateRuns = useMemo(() => [run], [run]);
  // A new route's offers appear in view: near the top after a build, else in place of MAKE ROUTE.
  const routeSection = route && <RunRouteSection run={run} route={route} />;

  return (
    <>
      <Card title={formatRunDate(run)} detail={formatRunTime(run)}>
        <FittedText variant="display" unit={getDistanceUnitLabel(units)}>
          {formatDistance(run.distanceM, units)}
        </FittedText>
      </Card>
      <SelectionNotices run={run} rides={interruptions?.rides ?? []} />
      {run.mode === 'build' && routeSection}
      <RunStatGrid run={run} interruptions={interruptions} hasDistance={false} />
      <RaceResultCard run={run} />
      <AttemptOffers runs={candidateRuns} routes={routes} />
      <RunAnalysis summary={run} loadedRun={loadedRun} />
      <HealthExportCard run={run} />
      {run.mode !== 'build' && routeSection}
      <RunActions run={run} areSamplesReadable={!loadedRun.hasFailed} />
    </>
  );
}
