import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';

interface StatusBadgeProps {
  message: string;
  /** `title` is for a word to read at arm's length, and `label` for a sentence. */
  variant: 'title' | 'label';
}

/** A banner without icon or margins, so that several fit over the map of a small phone. */
export default memo(function StatusBadge({ message, variant }: StatusBadgeProps): ReactElement {
  useAnnouncement(message);
  return (
    <PixelText role="alert" variant={variant} color="inverse" align="center" style={styles.badge}>
      {message}
    </PixelText>
  );
});

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xxs,
    backgroundColor: COLORS.inverseBackground,
  },
});
