import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import Button, { type ButtonProps } from './Button';
import PixelText from './PixelText';

export interface EmptyStateProps {
  /** Selects the sprite: the hare stands for `empty`, runs for `loading`; `error` is the ghost. */
  variant?: 'empty' | 'loading' | 'error';
  message: string;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

export default function EmptyState({
  variant = 'empty',
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {variant === 'error' ? (
          <GhostSprite size="xl" />
        ) : (
          <HareSprite size="xl" pose={variant === 'loading' ? 'run' : 'idle'} />
        )}
      </View>
      <PixelText align="center" role={variant === 'error' ? 'alert' : undefined}>
        {message}
      </PixelText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    gap: SPACING.xl,
  },
  frame: { ...BORDER, padding: SPACING.lg, backgroundColor: COLORS.accentBackground },
  action: { alignSelf: 'stretch' },
});
