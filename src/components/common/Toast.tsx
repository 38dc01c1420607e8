import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import Banner from './Banner';

interface ToastProps {
  message: string;
}

/** Floats below the header and passes touches through. Its parent must fill the window. */
export default function Toast({ message }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.toast, { top: insets.top + MIN_TOUCH_SIZE + SPACING.sm }]}>
      <Banner message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...BORDER,
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xxs,
    backgroundColor: COLORS.background,
    pointerEvents: 'none',
  },
});
