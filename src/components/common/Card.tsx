import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import LabelRow from './LabelRow';

interface CardProps {
  title?: string;
  /** Shown opposite the title. */
  detail?: string;
  /** Muted text has too little contrast on an `accent` card. */
  variant?: 'plain' | 'accent';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Card({
  title,
  detail,
  variant = 'plain',
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, styles[variant], style]}>
      {title !== undefined && (
        <LabelRow
          labels={detail === undefined ? [title] : [title, detail]}
          color={variant === 'accent' ? 'default' : 'muted'}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...BORDER, padding: SPACING.md, gap: SPACING.sm },
  plain: { backgroundColor: COLORS.background },
  accent: { backgroundColor: COLORS.accentBackground },
});
