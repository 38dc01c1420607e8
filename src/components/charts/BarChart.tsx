import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import { createRectPath } from '../../utils/pixelPath';
import ChartFrame from './ChartFrame';

const BAR_GAP = 8;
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
    const barPitch = (size.width + BAR_GAP) / values.length;
    const barWidth = Math.floor(barPitch - BAR_GAP);
    const barPaths = values.map((value, barIndex) => {
      // Rounding up keeps a short week distinct from an empty one.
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
