import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from './PixelText';

interface SettingsGroupProps {
  title: string;
  /** SettingsRow elements. */
  children: ReactNode;
}

export default function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={BORDER}>
      <PixelText role="heading" variant="label" style={styles.title}>
        {title}
      </PixelText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.accentBackground,
  },
});
