import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';

interface HeaderBarProps {
  children: ReactNode;
}

/** The dark row at the top of every screen, extended behind the status bar. */
export default function HeaderBar({ children }: HeaderBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: top + MIN_TOUCH_SIZE }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: COLORS.inverseBackground },
});
