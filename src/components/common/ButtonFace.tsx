import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { IconName } from '../../sprites/icons';
import FittedText from './FittedText';

const MIN_HEIGHTS = { regular: 54, large: 68 } as const;
const LABEL_COLORS = { primary: 'inverse', secondary: 'default', disabled: 'muted' } as const;

export interface ButtonFaceProps {
  label: string;
  variant?: 'primary' | 'secondary';
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconName;
  disabled?: boolean;
  pressed: boolean;
  /** Drawn behind the label, such as the fill of a button that is held. */
  children?: ReactNode;
}

/** The appearance of a button, without its press handling. */
export default function ButtonFace({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  pressed,
  children,
}: ButtonFaceProps): ReactElement {
  const appearance = disabled ? 'disabled' : variant;
  return (
    <View
      style={[
        styles.face,
        { minHeight: MIN_HEIGHTS[size] },
        styles[appearance],
        pressed && styles[`${variant}Pressed`],
      ]}
    >
      {children}
      {!disabled && !pressed && <View style={[styles.edge, styles[`${variant}Edge`]]} />}
      <FittedText
        variant="title"
        align="center"
        color={LABEL_COLORS[appearance]}
        icon={icon}
        style={styles.label}
      >
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...BORDER, flexGrow: 1, justifyContent: 'center' },
  primary: { backgroundColor: COLORS.inverseBackground },
  secondary: { backgroundColor: COLORS.background },
  disabled: { borderStyle: 'dashed', borderColor: COLORS.mutedText },
  primaryPressed: { backgroundColor: COLORS.secondaryFill },
  secondaryPressed: { backgroundColor: COLORS.accentBackground },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACING.xs },
  primaryEdge: { backgroundColor: COLORS.secondaryFill },
  secondaryEdge: { backgroundColor: COLORS.border },
  label: { margin: SPACING.sm },
});
