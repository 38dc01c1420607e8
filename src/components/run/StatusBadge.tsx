import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText, { type PixelTextProps } from '../common/PixelText';

interface StatusBadgeProps extends Pick<PixelTextProps, 'variant' | 'allowFontScaling'> {
  message: string;
}

/** A banner without icon or margins, so that several fit on a small phone. */
export default memo(function StatusBadge({
  message,
  ...textProps
}: StatusBadgeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.badge}>
      <PixelText role="alert" color="inverse" align="center" {...textProps}>
        {message}
      </PixelText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, backgroundColor: COLORS.inverseBackground },
});
