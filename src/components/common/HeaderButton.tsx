import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import FittedText from './FittedText';
import PressableBase, { type PressAction } from './PressableBase';

export interface HeaderButtonProps extends PressAction {
  /** One short word. */
  label: string;
}

/** The action at the right end of a screen's header. */
export default function HeaderButton({ label, ...action }: HeaderButtonProps): ReactElement {
  return (
    <PressableBase {...action} style={styles.button}>
      <FittedText variant="label" color="inverse" align="center" style={styles.label}>
        {label}
      </FittedText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
  label: { ...BORDER, borderColor: COLORS.inverseText, paddingVertical: SPACING.xs },
});
