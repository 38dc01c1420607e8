import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { SpeedBar } from '../../engine/history/trimPreview';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH } from '../../theme/spacing';
import type { TimeRange } from '../../types/sampleSelection';
import { createRectPath } from '../../utils/pixelPath';

export const HANDLE_WIDTH = 16;
const HANDLE_HEIGHT = 28;
const BAR_GAP = 1;
const MIN_BAR_HEIGHT = 2;
/** Leaves the tops of the handles above the tallest bar. */
const MAX_BAR_FRACTION = 0.9;

interface SpeedPlotProps {
  bars: readonly SpeedBar[];
  range: TimeRange;
  /** Returns the horizontal position of a time. */
  getX: (timeMs: number) => number;
  size: LayoutSize;
}

/** The bars of the kept part are dark, and a handle stands at each end of range. */
export default function SpeedPlot({ bars, range, getX, size }: SpeedPlotProps): ReactElement {
  const { width, height } = size;
  const barWidth = Math.floor((width - HANDLE_WIDTH) / bars.length) - BAR_GAP;
  const maxSpeedMps = Math.max(Number.EPSILON, ...bars.map(({ speedMps }) => speedMps));

  const isKept = ({ timeMs, isLeftOutRide }: SpeedBar): boolean =>
    !isLeftOutRide && timeMs >= range.startMs && timeMs <= range.endMs;
  const createBarPath = ({ timeMs, speedMps }: SpeedBar): string => {
    const scaledHeight = Math.round((MAX_BAR_FRACTION * height * speedMps) / maxSpeedMps);
    const barHeight = Math.max(MIN_BAR_HEIGHT, scaledHeight);
    return createRectPath(getX(timeMs) - barWidth / 2, height - barHeight, barWidth, barHeight);
  };
  const createHandlePath = (timeMs: number): string => {
    const x = Math.round(getX(timeMs));
    const gripY = (height - HANDLE_HEIGHT) / 2;
    return (
      createRectPath(x - BORDER_WIDTH / 2, 0, BORDER_WIDTH, height) +
      createRectPath(x - HANDLE_WIDTH / 2, gripY, HANDLE_WIDTH, HANDLE_HEIGHT)
    );
  };
  const leftOutBars = bars.filter((bar) => !isKept(bar));

  return (
    <Svg {...size}>
      <Path d={leftOutBars.map(createBarPath).join('')} fill={COLORS.tertiaryFill} />
      <Path d={bars.filter(isKept).map(createBarPath).join('')} fill={COLORS.secondaryFill} />
      <Path
        d={createHandlePath(range.startMs) + createHandlePath(range.endMs)}
        fill={COLORS.primaryFill}
      />
    </Svg>
  );
}
