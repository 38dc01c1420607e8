import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme/colors';
import PixelText from '../common/PixelText';
import PressableCard from '../common/PressableCard';
import GhostSprite from '../sprites/GhostSprite';

interface AnyPathCardProps {
  onPress: () => void;
}

export default function AnyPathCard({ onPress }: AnyPathCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.background}>
      <PressableCard
        accessibilityLabel={t('raceChoice.anyPath.title')}
        onPress={onPress}
        thumbnail={<GhostSprite size="lg" />}
      >
        <PixelText variant="title">{t('raceChoice.anyPath.title')}</PixelText>
        <PixelText>{t('raceChoice.anyPath.hint')}</PixelText>
      </PressableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: COLORS.accentBackground },
});
