import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';

const SEGMENT_HEIGHT = 10;
const DEFAULT_SEGMENT_COUNT = 14;

interface ProgressBarProps {
  /** From 0 to 1. It is rounded down, so that only 1 fills the bar. */
  progress: number;
  accessibilityLabel: string;
  segmentCount?: number;
}

export default function ProgressBar({
  progress,
  accessibilityLabel,
  segmentCount = DEFAULT_SEGMENT_COUNT,
}: ProgressBarProps): ReactElement {
  const filledCount = Math.floor(progress * segmentCount);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...BORDER,
    alignSelf: 'stretch',
    flexDirection: 'row',
    padding: SPACING.xxs,
    gap: SPACING.xxs,
    backgroundColor: COLORS.background,
  },
  segment: { flex: 1, height: SEGMENT_HEIGHT, backgroundColor: COLORS.tertiaryFill },
  filled: { backgroundColor: COLORS.primaryFill },
});
