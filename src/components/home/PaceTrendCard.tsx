import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computePaceTrend } from '../../engine/history/dashboard';
import { useUnits } from '../../hooks/useProfile';
import type { RunSummary } from '../../types/run';
import { formatPace, formatPaceWithUnit } from '../../utils/format';
import { formatRunDate } from '../../utils/formatDate';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';

interface PaceTrendCardProps {
  runs: readonly RunSummary[];
}

export default function PaceTrendCard({ runs }: PaceTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const trend = computePaceTrend(runs);
  const isEmpty = trend.length === 0;
  const endPoints = isEmpty ? [] : [trend[0], trend[trend.length - 1]];
  const [first, last] = endPoints.map((point) => formatPaceWithUnit(point.paceSPerKm, units));

  return (
    <Card
      title={t('home.paceTrend')}
      detail={isEmpty ? undefined : t('home.latestPace', { pace: last })}
    >
      <LineChart
        points={trend.map((point, index) => ({ x: index, y: point.paceSPerKm }))}
        xLabels={endPoints.map((point) => formatRunDate(point.run, 'dayMonth'))}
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
