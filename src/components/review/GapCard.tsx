import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareWithGhost } from '../../engine/history/raceComparison';
import { useUnits } from '../../hooks/useProfile';
import { useRaceTimelines } from '../../hooks/useRaceTimelines';
import { useLibraryStore } from '../../hooks/useStores';
import type { Run } from '../../types/run';
import { formatGap } from '../../utils/format';
import { getUnitLengthM } from '../../utils/units';
import DistanceChart from '../charts/DistanceChart';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import SplitGainTable from './SplitGainTable';

interface GapCardProps {
  /** Need not be saved. */
  run: Run;
}

/** Shows where a race was won or lost. Renders nothing without a ghost or a result. */
export default function GapCard({ run }: GapCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const timelines = useRaceTimelines(run);
  const ghostRunId = run.distanceRace?.ghost.runId ?? run.ghostRunId;
  const isGhostDeleted = useLibraryStore(
    (state) => ghostRunId !== null && !state.runs.some(({ id }) => id === ghostRunId),
  );
  const comparison = useMemo(
    () => timelines && compareWithGhost(timelines, getUnitLengthM(units)),
    [timelines, units],
  );

  if (!timelines || !comparison) return null;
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
      {timelines.newGround.length > 0 && (
        <PixelText variant="label" color="muted">
          {t('history.gap.newGround')}
        </PixelText>
      )}
      <SplitGainTable gains={comparison.splitGains} units={units} />
      {isGhostDeleted && (
        <PixelText variant="label" color="muted">
          {t('history.gap.evenPace')}
        </PixelText>
      )}
    </Card>
  );
}
