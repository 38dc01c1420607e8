import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';

interface OverlaySwitchProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => unknown;
  accessibilityLabel: string;
}

/** A single choice over a map. Each option is drawn lower than its touch target. */
export default function OverlaySwitch<Value>({
  options,
  value: selectedValue,
  onValueChange,
  accessibilityLabel,
}: OverlaySwitchProps<Value>): ReactElement {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.row}>
      {options.map(({ value, label }) => (
        <PressableBase
          key={label}
          role="radio"
          aria-checked={value === selectedValue}
          accessibilityLabel={label}
          onPress={() => onValueChange(value)}
        >
          <View style={[styles.face, value === selectedValue && styles.selectedFace]}>
            <PixelText
              color={value === selectedValue ? 'inverse' : 'default'}
              allowFontScaling={false}
            >
              {label}
            </PixelText>
          </View>
        </PressableBase>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  face: {
    ...BORDER,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.background,
  },
  selectedFace: { backgroundColor: COLORS.inverseBackground },
});
