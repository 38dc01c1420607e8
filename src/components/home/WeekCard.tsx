import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeWeekTotals } from '../../engine/history/dashboard';
import { useCalendar } from '../../hooks/useCalendar';
import { useUnits } from '../../hooks/useProfile';
import type { RunSummary } from '../../types/run';
import { formatDistance, formatDistanceWithUnit, getDistanceUnitLabel } from '../../utils/format';
import { formatDate } from '../../utils/formatDate';
import BarChart from '../charts/BarChart';
import Card from '../common/Card';
import FittedText from '../common/FittedText';

interface WeekCardProps {
  runs: readonly RunSummary[];
}

export default function WeekCard({ runs }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const calendar = useCalendar();
  const weeks = useMemo(() => computeWeekTotals(runs, calendar), [runs, calendar]);
  const thisWeek = weeks[weeks.length - 1];
  const distancesM = weeks.map((week) => week.distanceM);
  const formatTotal = (distanceM: number): string => formatDistanceWithUnit(distanceM, units, 1);

  return (
    <Card title={t('home.thisWeek')} detail={t('history.runCount', { count: thisWeek.runCount })}>
      <FittedText variant="display" unit={getDistanceUnitLabel(units)}>
        {formatDistance(thisWeek.distanceM, units, 1)}
      </FittedText>
      <BarChart
        values={distancesM}
        labels={[
          formatDate(weeks[0].startDate, 'dayMonth'),
          t('home.maxWeek', { distance: formatTotal(Math.max(...distancesM)) }),
          formatDate(thisWeek.startDate, 'dayMonth'),
        ]}
        accessibilityLabel={t('home.weekChartSummary', {
          distances: distancesM.map(formatTotal).join(', '),
        })}
      />
    </Card>
  );
}
