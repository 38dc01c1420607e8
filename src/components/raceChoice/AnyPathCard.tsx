import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';
import GhostSprite from '../sprites/GhostSprite';

interface AnyPathCardProps {
  onPress: () => void;
}

export default function AnyPathCard({ onPress }: AnyPathCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase
      accessibilityLabel={t('raceChoice.anyPath.title')}
      accessibilityHint={t('raceChoice.anyPath.hint')}
      onPress={onPress}
      style={styles.card}
      pressedStyle={styles.pressed}
    >
      <GhostSprite size="lg" />
      <View style={styles.text}>
        <PixelText variant="title">{t('raceChoice.anyPath.title')}</PixelText>
        <PixelText>{t('raceChoice.anyPath.hint')}</PixelText>
      </View>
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
    backgroundColor: COLORS.accentBackground,
  },
  pressed: { backgroundColor: COLORS.background },
  text: { flex: 1, gap: SPACING.xs },
});
