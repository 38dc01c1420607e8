import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import FittedText from './FittedText';
import PressableBase from './PressableBase';
import RuledGrid from './RuledGrid';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onValueChange: (value: Value) => unknown;
  accessibilityLabel: string;
  /** Wraps options with long labels onto several rows. The default is a single row. */
  columnCount?: number;
}

/** A single choice, for settings and list filters. */
export default function SegmentedControl<Value extends string>({
  options,
  value,
  onValueChange,
  accessibilityLabel,
  columnCount = options.length,
}: SegmentedControlProps<Value>): ReactElement {
  const maxLabelLength = Math.max(...options.map(({ label }) => label.length));
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel}>
      <RuledGrid columnCount={columnCount}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableBase
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.accessibilityLabel ?? option.label}
              onPress={() => onValueChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
              pressedStyle={!isSelected && styles.pressed}
            >
              <FittedText
                variant="body"
                align="center"
                color={isSelected ? 'inverse' : 'default'}
                minGlyphCount={maxLabelLength}
              >
                {option.label}
              </FittedText>
              {isSelected && <View style={styles.indicator} />}
            </PressableBase>
          );
        })}
      </RuledGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  selected: { backgroundColor: COLORS.inverseBackground },
  pressed: { backgroundColor: COLORS.accentBackground },
  indicator: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    height: SPACING.xxs,
    backgroundColor: COLORS.tertiaryFill,
  },
});
