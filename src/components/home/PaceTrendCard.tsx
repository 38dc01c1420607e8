import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarContext } from '../../engine/history/calendar';
import { computePaceTrend } from '../../engine/history/paceTrend';
import { useUnits } from '../../hooks/useProfile';
import type { RunSummary } from '../../types/run';
import { formatPace, formatPaceWithUnit } from '../../utils/format';
import { formatCompactDate, getRunDate } from '../../utils/formatDate';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';

interface PaceTrendCardProps {
  runs: readonly RunSummary[];
  calendar: CalendarContext;
}

export default function PaceTrendCard({ runs, calendar }: PaceTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const trend = useMemo(() => computePaceTrend(runs, calendar), [runs, calendar]);
  const isEmpty = trend.length === 0;
  const endPoints = isEmpty ? [] : [trend[0], trend[trend.length - 1]];
  const [first, last] = endPoints.map((point) => formatPaceWithUnit(point.paceSPerKm, units));

  return (
    <Card
      title={t('home.paceTrend')}
      detail={isEmpty ? undefined : t('home.latestPace', { pace: last })}
    >
      <LineChart
        lines={[trend.map((point, index) => ({ x: index, y: point.paceSPerKm }))]}
        xLabels={endPoints.map(({ run }) =>
          formatCompactDate(getRunDate(run), calendar.nowMs, 'dayAxis'),
        )}
        formatValue={(paceSPerKm) => formatPace(paceSPerKm, units)}
        axisKind="inverted"
        hasMarkers
        accessibilityLabel={
          isEmpty
            ? t('home.paceTrendEmpty')
            : t('home.paceTrendSummary', { count: trend.length, first, last })
        }
      />
    </Card>
  );
}
