import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize, type LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH, SPACING } from '../../theme/spacing';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';

const PLOT_HEIGHT = 88;

interface ChartFrameProps {
  accessibilityLabel: string;
  /** From left to right. */
  xLabels: readonly string[];
  /** From top to bottom. */
  yLabels?: readonly string[];
  /** Null shows the empty state. */
  renderPlot: ((size: LayoutSize) => ReactElement) | null;
}

export default function ChartFrame({
  accessibilityLabel,
  xLabels,
  yLabels,
  renderPlot,
}: ChartFrameProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.frame}>
      {yLabels && (
        <View style={[styles.yLabels, yLabels.length === 1 && styles.centered]}>
          {yLabels.map((label) => (
            <PixelText key={label} variant="label" color="muted" align="right">
              {label}
            </PixelText>
          ))}
        </View>
      )}
      <View style={styles.body}>
        <View testID="chart-plot" onLayout={handleLayout} style={[styles.plot, styles.centered]}>
          {size && renderPlot?.(size)}
          {!renderPlot && (
            <PixelText variant="label" color="muted" align="center">
              {t('common.chart.empty')}
            </PixelText>
          )}
        </View>
        <View style={styles.xAxis} />
        {xLabels.length === 1 ? (
          <PixelText variant="label" color="muted" align="center">
            {xLabels[0]}
          </PixelText>
        ) : (
          <LabelRow labels={xLabels} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACING.sm },
  yLabels: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  body: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  centered: { justifyContent: 'center' },
  xAxis: { height: BORDER_WIDTH, marginBottom: SPACING.xs, backgroundColor: COLORS.border },
});
