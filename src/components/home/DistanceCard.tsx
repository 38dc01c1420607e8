import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarContext } from '../../engine/history/calendar';
import { computePeriodTotals, PERIODS, type Period } from '../../engine/history/periodTotals';
import { useUnits } from '../../hooks/useProfile';
import type { RunSummary } from '../../types/run';
import { formatDistance, formatDistanceWithUnit, getDistanceUnitLabel } from '../../utils/format';
import { formatCompactDate } from '../../utils/formatDate';
import { getUnitLengthM } from '../../utils/units';
import BarChart from '../charts/BarChart';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import SegmentedControl from '../common/SegmentedControl';

const TITLE_KEYS = { week: 'thisWeek', month: 'thisMonth', year: 'thisYear' } as const;
const AXIS_STYLES = { week: 'dayAxis', month: 'monthAxis', year: 'yearAxis' } as const;
/** From this many kilometres or miles, the maximum has no decimal, so that the axis fits one line. */
const MIN_WHOLE_UNIT_COUNT = 10;

interface DistanceCardProps {
  runs: readonly RunSummary[];
  calendar: CalendarContext;
}

/** The distance of this week, month or year, above a bar for each earlier one. */
export default function DistanceCard({ runs, calendar }: DistanceCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [period, setPeriod] = useState<Period>('week');
  const totals = useMemo(
    () => computePeriodTotals(runs, period, calendar),
    [runs, period, calendar],
  );
  const current = totals[totals.length - 1];
  const distancesM = totals.map(({ distanceM }) => distanceM);
  const maxM = Math.max(...distancesM);
  const maxFractionDigits = maxM < MIN_WHOLE_UNIT_COUNT * getUnitLengthM(units) ? 1 : 0;
  const [firstLabel, lastLabel] = [totals[0], current].map(({ startDate }) =>
    formatCompactDate(startDate, calendar.nowMs, AXIS_STYLES[period]),
  );
  const maxLabel = t('home.maxDistance', {
    distance: formatDistanceWithUnit(maxM, units, maxFractionDigits),
  });

  return (
    <Card
      title={t(`home.${TITLE_KEYS[period]}`)}
      detail={t('history.runCount', { count: current.runCount })}
    >
      <FittedText variant="display" unit={getDistanceUnitLabel(units)}>
        {formatDistance(current.distanceM, units, 1)}
      </FittedText>
      <BarChart
        values={distancesM}
        labels={[firstLabel, maxLabel, lastLabel]}
        accessibilityLabel={t(`home.distanceSummaries.${period}`, {
          start: firstLabel,
          distances: distancesM
            .map((distanceM) => formatDistanceWithUnit(distanceM, units, 1))
            .join(', '),
        })}
      />
      {runs.length > 0 && (
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`home.periods.${value}`) }))}
          value={period}
          onValueChange={setPeriod}
          accessibilityLabel={t('home.periodChoice')}
        />
      )}
    </Card>
  );
}
