import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BORDER } from '../../theme/borders';
import { COLORS, TEXT_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { IconName } from '../../sprites/icons';
import PixelIcon from '../sprites/PixelIcon';
import FittedText from './FittedText';
import PressableBase from './PressableBase';

/** iOS ignores `tablist` and `tab`: VoiceOver announces tabs only inside a `tabbar`. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface TabBarProps {
  tabs: readonly { label: string; icon: IconName }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export default function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const maxLabelLength = Math.max(...tabs.map(({ label }) => label.length));
  return (
    <View accessibilityRole={BAR_ROLE} style={styles.bar}>
      {tabs.map(({ label, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'inverse' : 'default';
        return (
          <PressableBase
            key={label}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(index)}
            style={[styles.tab, { paddingBottom }, isSelected && styles.selected]}
          >
            <PixelIcon name={icon} color={TEXT_COLORS[color]} />
            <FittedText variant="label" align="center" color={color} minGlyphCount={maxLabelLength}>
              {label}
            </FittedText>
          </PressableBase>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...TOP_BORDER, flexDirection: 'row', backgroundColor: COLORS.accentBackground },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, gap: SPACING.xxs },
  selected: { backgroundColor: COLORS.inverseBackground },
});
