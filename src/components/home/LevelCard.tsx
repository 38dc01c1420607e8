import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeLevelProgress } from '../../engine/history/levels';
import { useUnits } from '../../hooks/useProfile';
import { SPACING } from '../../theme/spacing';
import { getDistanceUnitLabel } from '../../utils/format';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';
import PressableCard from '../common/PressableCard';
import ProgressBar from '../common/ProgressBar';
import { formatLevelDistances } from '../level/levelDistances';
import HareSprite from '../sprites/HareSprite';

interface LevelCardProps {
  lifetimeM: number;
  onPress: () => void;
}

export default function LevelCard({ lifetimeM, onPress }: LevelCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { level, fraction } = computeLevelProgress(lifetimeM);
  return (
    <PressableCard
      accessibilityLabel={t('level.open', { level })}
      onPress={onPress}
      thumbnail={
        <View style={styles.sprite}>
          <HareSprite size="lg" />
        </View>
      }
    >
      <FittedText variant="title">{t('level.level', { level })}</FittedText>
      <ProgressBar
        progress={fraction}
        accessibilityLabel={t('level.progress', { level: level + 1 })}
      />
      <PixelText variant="label" color="muted">
        {t('level.distanceOfThreshold', {
          ...formatLevelDistances(lifetimeM, units),
          unit: getDistanceUnitLabel(units),
        })}
      </PixelText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  sprite: { padding: SPACING.xs },
});
