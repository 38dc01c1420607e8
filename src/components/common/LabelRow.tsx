import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextColor } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from './PixelText';

interface LabelRowProps {
  labels: readonly string[];
  color?: TextColor;
}

/** Small labels spread across the width. They wrap onto further lines when they do not fit. */
export default function LabelRow({ labels, color = 'muted' }: LabelRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <PixelText key={index} variant="label" color={color}>
          {label}
        </PixelText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
