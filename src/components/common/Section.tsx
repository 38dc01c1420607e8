import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import PixelText from './PixelText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A heading above content that has its own border. */
export default function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <PixelText role="heading" variant="label" color="muted">
        {title}
      </PixelText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
