import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import type { Series } from '../../types/chart';
import { MISSING_VALUE } from '../../utils/format';
import { computeRange } from '../../utils/pixelLine';
import DistanceChart from '../charts/DistanceChart';
import type { LineChartProps } from '../charts/LineChart';
import Card from '../common/Card';

interface SeriesCardProps extends Pick<LineChartProps, 'formatValue' | 'axisKind'> {
  title: string;
  unit: string;
  series: Series;
  distanceM: number;
}

/** A titled chart over distance. Renders nothing when the series has no value to show. */
export default function SeriesCard({
  title,
  unit,
  series,
  distanceM,
  formatValue,
  axisKind,
}: SeriesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  // The pace of a long stop has no label, and would flatten the rest of the line.
  const lines = series
    .map((line) => line.filter(({ value }) => formatValue(value) !== MISSING_VALUE))
    .filter((line) => line.length > 0);
  if (lines.length === 0) return null;
  const { min, max } = computeRange(lines.flat().map(({ value }) => value));

  return (
    <Card title={title} detail={unit}>
      <DistanceChart
        series={lines}
        distanceM={distanceM}
        units={units}
        axisKind={axisKind}
        formatValue={formatValue}
        accessibilityLabel={t('history.charts.summary', {
          title,
          unit,
          min: formatValue(min),
          max: formatValue(max),
        })}
      />
    </Card>
  );
}
