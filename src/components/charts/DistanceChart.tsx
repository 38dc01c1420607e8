import type { ReactElement } from 'react';
import type { SeriesPoint } from '../../types/chart';
import type { Units } from '../../types/profile';
import { formatDistanceWithUnit } from '../../utils/format';
import LineChart, { type LineChartProps } from './LineChart';

interface DistanceChartProps extends Pick<
  LineChartProps,
  'formatValue' | 'axisKind' | 'accessibilityLabel'
> {
  series: readonly SeriesPoint[];
  units: Units;
}

/** Plots pace, heart rate, elevation or the gap to the ghost over distance. */
export default function DistanceChart({
  series,
  units,
  ...chartProps
}: DistanceChartProps): ReactElement {
  return (
    <LineChart
      {...chartProps}
      points={series.map(({ distanceM, value }) => ({ x: distanceM, y: value }))}
      xLabels={['0', formatDistanceWithUnit(series.at(-1)?.distanceM ?? null, units, 1)]}
    />
  );
}
