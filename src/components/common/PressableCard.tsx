import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PressableBase, { type PressAction } from './PressableBase';

interface PressableCardProps extends PressAction {
  /** A map or a sprite, shown on green to the left of children. */
  thumbnail?: ReactNode;
  children: ReactNode;
}

/** A card that opens a route, a run or the level. */
export default function PressableCard({
  thumbnail,
  children,
  ...action
}: PressableCardProps): ReactElement {
  return (
    <PressableBase {...action} style={styles.card} pressedStyle={styles.accent}>
      {thumbnail ? <View style={styles.accent}>{thumbnail}</View> : null}
      <View style={styles.content}>{children}</View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  card: {
    ...BORDER,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    gap: SPACING.md,
  },
  accent: { backgroundColor: COLORS.accentBackground },
  content: { flex: 1, gap: SPACING.xs },
});
