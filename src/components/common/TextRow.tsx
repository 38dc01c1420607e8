import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_COLORS, type TextColor } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { IconName } from '../../sprites/icons';
import PixelIcon from '../sprites/PixelIcon';
import PixelText from './PixelText';
import PressableBase from './PressableBase';

export interface TextRowProps {
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the colours of both label and subtitle. */
  color?: TextColor;
  /** A compact control to the right of the label, such as a switch. */
  control?: ReactNode;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => unknown;
}

/** The layout that settings rows and banners share. */
export default function TextRow({
  label,
  subtitle,
  icon,
  color,
  control,
  onPress,
}: TextRowProps): ReactElement {
  const iconColor = TEXT_COLORS[color ?? 'default'];
  const content = (
    <View style={styles.row}>
      {icon && <PixelIcon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <PixelText color={color}>{label}</PixelText>
        {subtitle !== undefined && (
          <PixelText variant="label" color={color ?? 'muted'}>
            {subtitle}
          </PixelText>
        )}
      </View>
      {control}
      {onPress && <PixelIcon name="forward" color={iconColor} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <PressableBase accessibilityLabel={label} accessibilityHint={subtitle} onPress={onPress}>
      {content}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
