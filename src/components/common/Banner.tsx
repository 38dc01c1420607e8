import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import TextRow, { type TextRowProps } from './TextRow';

interface BannerProps extends Pick<TextRowProps, 'icon' | 'onPress'> {
  /** Announced to screen readers at each change, so a changing figure belongs in detail. */
  message: string;
  detail?: string;
  variant?: 'inverse' | 'accent';
}

export default function Banner({
  message,
  detail,
  variant = 'inverse',
  ...rowProps
}: BannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles[variant]}>
      <TextRow
        {...rowProps}
        label={message}
        subtitle={detail}
        color={variant === 'inverse' ? 'inverse' : 'default'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inverse: { ...BORDER, backgroundColor: COLORS.inverseBackground },
  accent: { ...BORDER, backgroundColor: COLORS.accentBackground },
});
