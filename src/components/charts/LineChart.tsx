import type { ReactElement } from 'react';
import type { ChartPoint } from '../../types/chart';
import { computeRange, type Range } from '../../utils/pixelLine';
import ChartFrame from './ChartFrame';
import { computeValueAxis, type AxisKind } from './lineChartLayout';
import LinePlot from './LinePlot';

export interface LineChartProps {
  /** Finite values in increasing order of x. No points show the empty state. */
  lines: readonly (readonly ChartPoint[])[];
  /** Single values around the lines. */
  dots?: readonly ChartPoint[];
  /** The default is the range of the points. */
  xRange?: Range;
  /** Spread below the plot. Equal labels are shown once. */
  xLabels: readonly string[];
  /** Formats the labels at the ends of the y axis. */
  formatValue: (value: number) => string;
  /** Use `inverted` for paces and times, so that faster is up, and `signed` for gaps. */
  axisKind?: AxisKind;
  /** Marks each point, unless there are too many to fit side by side. */
  hasMarkers?: boolean;
  /** The spoken summary. */
  accessibilityLabel: string;
}

export default function LineChart({
  lines,
  dots = [],
  xRange,
  xLabels,
  formatValue,
  axisKind = 'normal',
  hasMarkers = false,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const points = [...lines.flat(), ...dots];
  if (points.length === 0) {
    return <ChartFrame accessibilityLabel={accessibilityLabel} xLabels={[]} renderPlot={null} />;
  }

  const { top, bottom } = computeValueAxis(points, axisKind);
  const yLabels = [...new Set([formatValue(top), formatValue(bottom)])];
  // Variation below the labels' precision is drawn flat instead of being magnified.
  const axis = { top, bottom: yLabels.length === 1 ? top : bottom };
  const data = {
    lines,
    dots,
    xRange: xRange ?? computeRange(points.map(({ x }) => x)),
    axis,
    axisKind,
  };

  return (
    <ChartFrame
      accessibilityLabel={accessibilityLabel}
      xLabels={[...new Set(xLabels)]}
      yLabels={yLabels}
      renderPlot={(size) => <LinePlot data={data} hasMarkers={hasMarkers} size={size} />}
    />
  );
}
