import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { SpeedBar } from '../../engine/history/trimPreview';
import type { RangeEnd } from '../../engine/history/trimRange';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TimeRange } from '../../types/sampleSelection';
import SpeedPlot, { HANDLE_WIDTH } from './SpeedPlot';

const MIN_HEIGHT = 64;

interface Drag {
  end: RangeEnd;
  /** The end's time and the finger's position when the drag began. */
  timeMs: number;
  pageX: number;
}

interface SpeedChartProps {
  bars: readonly SpeedBar[];
  /** The time axis. */
  wholeRange: TimeRange;
  range: TimeRange;
  onMoveEnd: (end: RangeEnd, timeMs: number) => void;
  accessibilityLabel: string;
}

/** A drag anywhere moves the nearer handle, so that close handles never compete for a touch. */
export default function SpeedChart({
  bars,
  wholeRange,
  range,
  onMoveEnd,
  accessibilityLabel,
}: SpeedChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const dragRef = useRef<Drag | null>(null);
  const msPerPoint = (wholeRange.endMs - wholeRange.startMs) / ((size?.width ?? 0) - HANDLE_WIDTH);
  const getX = (timeMs: number): number =>
    HANDLE_WIDTH / 2 + (timeMs - wholeRange.startMs) / msPerPoint;

  function startDrag({ nativeEvent: { locationX, pageX } }: GestureResponderEvent): void {
    const end = locationX < getX((range.startMs + range.endMs) / 2) ? 'start' : 'end';
    dragRef.current = { end, timeMs: range[`${end}Ms`], pageX };
  }

  function continueDrag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const drag = dragRef.current;
    if (drag) onMoveEnd(drag.end, drag.timeMs + (pageX - drag.pageX) * msPerPoint);
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={styles.chart}
    >
      {/* locationX is relative to the touched view, so the plot must take no touches. */}
      <View style={[StyleSheet.absoluteFill, styles.plot]}>
        {size && <SpeedPlot bars={bars} range={range} getX={getX} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: MIN_HEIGHT },
  plot: { pointerEvents: 'none' },
});
