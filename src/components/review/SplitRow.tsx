import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import FittedText from '../common/FittedText';

/** Fits `0.20` at the full label size. */
const LABEL_WIDTH = 44;
/** Fits `+0:12` at the full label size. */
const VALUE_WIDTH = 54;

interface SplitRowProps {
  label: string;
  /** One column each, to the right of children. */
  values: readonly string[];
  /** The spoken summary. A row without one is the table's header. */
  accessibilityLabel?: string;
  /** Fills the width between label and values. */
  children?: ReactNode;
}

export default function SplitRow({
  label,
  values,
  accessibilityLabel,
  children,
}: SplitRowProps): ReactElement {
  const color = accessibilityLabel === undefined ? 'muted' : 'default';
  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
      <FittedText variant="label" color={color} style={styles.label}>
        {label}
      </FittedText>
      <View style={styles.content}>{children}</View>
      {values.map((value, index) => (
        <FittedText key={index} variant="label" color={color} align="right" style={styles.value}>
          {value}
        </FittedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  label: { width: LABEL_WIDTH },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  value: { width: VALUE_WIDTH },
});
