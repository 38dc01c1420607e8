import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import { createRectPath } from '../../utils/pixelPath';
import ChartFrame from './ChartFrame';

const MAX_BAR_GAP = 8;
/** Limits the gap to this share of a bar's column, so that many bars stay wider than their gaps. */
const MAX_GAP_FRACTION = 0.25;
const SEGMENT_HEIGHT = 6;
const SEGMENT_PITCH = 8;

interface BarChartProps {
  /** Not negative, oldest first. The last bar is emphasized. All zeros show the empty state. */
  values: readonly number[];
  /** Spread below the bars, such as the first date, the maximum and the last date. */
  labels: readonly string[];
  /** The spoken summary. */
  accessibilityLabel: string;
}

export default function BarChart({
  values,
  labels,
  accessibilityLabel,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(0, ...values);

  const renderPlot = (size: LayoutSize): ReactElement => {
    const barGap = Math.min(MAX_BAR_GAP, (MAX_GAP_FRACTION * size.width) / values.length);
    const barPitch = (size.width + barGap) / values.length;
    const barWidth = Math.floor(barPitch - barGap);
    const barPaths = values.map((value, barIndex) => {
      // Rounding up keeps a small value distinct from zero.
      const segmentCount = Math.ceil((value / maxValue) * Math.round(size.height / SEGMENT_PITCH));
      const x = Math.round(barIndex * barPitch);
      return Array.from({ length: segmentCount }, (_, index) =>
        createRectPath(x, size.height - (index + 1) * SEGMENT_PITCH, barWidth, SEGMENT_HEIGHT),
      ).join('');
    });
    return (
      <Svg {...size}>
        <Path d={barPaths.slice(0, -1).join('')} fill={COLORS.secondaryFill} />
        <Path d={barPaths.at(-1)} fill={COLORS.primaryFill} />
      </Svg>
    );
  };

  return (
    <ChartFrame
      accessibilityLabel={accessibilityLabel}
      xLabels={labels}
      renderPlot={maxValue > 0 ? renderPlot : null}
    />
  );
}
