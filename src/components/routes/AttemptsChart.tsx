import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createAttemptPlot } from '../../engine/history/attemptPlot';
import { isRankedAttempt } from '../../engine/history/attempts';
import { useCalendar } from '../../hooks/useCalendar';
import type { RunSummary } from '../../types/run';
import { formatDuration } from '../../utils/format';
import { formatCompactDate, getRunDate } from '../../utils/formatDate';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';

interface AttemptsChartProps {
  /** Newest first. */
  attempts: readonly RunSummary[];
}

/** Plots race times by date. Renders nothing until two attempts are ranked. */
export default function AttemptsChart({ attempts }: AttemptsChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { nowMs } = useCalendar();
  const rankedAttempts = attempts.filter(isRankedAttempt).reverse();
  if (rankedAttempts.length < 2) return null;
  const first = rankedAttempts[0];
  const last = rankedAttempts[rankedAttempts.length - 1];
  const { line, dots } = createAttemptPlot(
    rankedAttempts.map((run) => ({ x: Date.parse(run.startedAt), y: run.raceMs })),
  );

  return (
    <Card title={t('routes.attempts.chartTitle')} detail={t('routes.attempts.chartHint')}>
      <LineChart
        lines={[line]}
        dots={dots}
        xLabels={[first, last].map((run) => formatCompactDate(getRunDate(run), nowMs, 'dayAxis'))}
        formatValue={formatDuration}
        axisKind="inverted"
        hasMarkers={dots.length === 0}
        accessibilityLabel={t('routes.attempts.chartSummary', {
          count: rankedAttempts.length,
          first: formatDuration(first.raceMs),
          last: formatDuration(last.raceMs),
        })}
      />
    </Card>
  );
}
