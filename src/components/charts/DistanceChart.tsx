import type { ReactElement } from 'react';
import type { Series } from '../../types/chart';
import type { Units } from '../../types/profile';
import { formatDistanceWithUnit } from '../../utils/format';
import LineChart, { type LineChartProps } from './LineChart';

interface DistanceChartProps extends Pick<
  LineChartProps,
  'formatValue' | 'axisKind' | 'accessibilityLabel'
> {
  series: Series;
  /** The end of the x axis, which the series need not reach. */
  distanceM: number;
  units: Units;
}

/** Plots pace, heart rate, elevation or the gap to the ghost over distance. */
export default function DistanceChart({
  series,
  distanceM,
  units,
  ...chartProps
}: DistanceChartProps): ReactElement {
  return (
    <LineChart
      {...chartProps}
      lines={series.map((line) => line.map((point) => ({ x: point.distanceM, y: point.value })))}
      xRange={{ min: 0, max: distanceM }}
      xLabels={['0', formatDistanceWithUnit(distanceM, units, 1)]}
    />
  );
}
