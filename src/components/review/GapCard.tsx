import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useLibraryStore } from '../../hooks/useStores';
import type { RouteRacePlan } from '../../types/race';
import type { Run } from '../../types/run';
import { formatGap } from '../../utils/format';
import DistanceChart from '../charts/DistanceChart';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import { compareWithGhost } from './raceComparison';
import SplitGainTable from './SplitGainTable';

interface GapCardProps {
  /** Need not be saved. */
  run: Run;
}

/** Loads the route and the ghost of a complete race. */
function useRacePlan({
  routeId,
  raceMs,
  ghostKind,
  ghostRunId,
  ghostMs,
}: Run): RouteRacePlan | null {
  const { loadRouteRacePlan } = useRuntime().library;
  const loadPlan = useCallback(async () => {
    if (routeId === null || raceMs === null || ghostKind === null || ghostMs === null) return null;
    return loadRouteRacePlan(routeId, { kind: ghostKind, runId: ghostRunId, raceMs: ghostMs });
  }, [loadRouteRacePlan, routeId, raceMs, ghostKind, ghostRunId, ghostMs]);
  return useAsyncResult(loadPlan).value;
}

/** Shows where a race was won or lost. Renders nothing without a finish, a ghost and a route. */
export default function GapCard({ run }: GapCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { samples, raceMs, ghostRunId } = run;
  const plan = useRacePlan(run);
  const isGhostDeleted = useLibraryStore(
    (state) => ghostRunId !== null && !state.runs.some(({ id }) => id === ghostRunId),
  );
  const comparison = useMemo(
    () => plan && compareWithGhost({ samples, raceMs }, plan, units),
    [samples, raceMs, plan, units],
  );

  if (!comparison) return null;
  const finishGap = formatGap(comparison.finishGapMs);
  return (
    <Card title={t('history.gap.title')} detail={finishGap}>
      <DistanceChart
        series={comparison.gapSeries}
        distanceM={comparison.distanceM}
        units={units}
        axisKind="signed"
        formatValue={formatGap}
        accessibilityLabel={t('history.gap.summary', { gap: finishGap })}
      />
      <SplitGainTable gains={comparison.splitGains} units={units} />
      {isGhostDeleted && (
        <PixelText variant="label" color="muted">
          {t('history.gap.evenPace')}
        </PixelText>
      )}
    </Card>
  );
}
