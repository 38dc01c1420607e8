import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isCompleteAttempt } from '../../engine/history/attempts';
import { getWallTime } from '../../engine/history/wallTime';
import type { RunSummary } from '../../types/run';
import { formatDuration } from '../../utils/format';
import { formatRunDate } from '../../utils/formatDate';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';

interface AttemptsChartProps {
  /** Newest first. */
  attempts: readonly RunSummary[];
}

/** Two full dates do not fit on a narrow screen, so attempts that span years show only years. */
function formatDateLabels(first: RunSummary, last: RunSummary): string[] {
  const years = [first, last].map((run) => String(getWallTime(run).getUTCFullYear()));
  return years[0] === years[1] ? [first, last].map((run) => formatRunDate(run, 'dayMonth')) : years;
}

/** Plots race times by date. Renders nothing until two attempts are complete. */
export default function AttemptsChart({ attempts }: AttemptsChartProps): ReactElement | null {
  const { t } = useTranslation();
  const completeAttempts = attempts.filter(isCompleteAttempt).reverse();
  if (completeAttempts.length < 2) return null;
  const first = completeAttempts[0];
  const last = completeAttempts[completeAttempts.length - 1];

  return (
    <Card title={t('routes.attempts.chartTitle')} detail={t('routes.attempts.chartHint')}>
      <LineChart
        points={completeAttempts.map((run) => ({ x: Date.parse(run.startedAt), y: run.raceMs }))}
        xLabels={formatDateLabels(first, last)}
        formatValue={formatDuration}
        axisKind="inverted"
        hasMarkers
        accessibilityLabel={t('routes.attempts.chartSummary', {
          count: completeAttempts.length,
          first: formatDuration(first.raceMs),
          last: formatDuration(last.raceMs),
        })}
      />
    </Card>
  );
}
