import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import FittedText from '../../components/common/FittedText';
import PixelText from '../../components/common/PixelText';
import ProgressBar from '../../components/common/ProgressBar';
import RuledGrid from '../../components/common/RuledGrid';
import Screen from '../../components/common/Screen';
import StatGrid from '../../components/common/StatGrid';
import EquipmentCell from '../../components/level/EquipmentCell';
import { formatLevelDistances } from '../../components/level/levelDistances';
import HareSprite from '../../components/sprites/HareSprite';
import { computeLevelProgress, EQUIPMENT_ITEMS } from '../../engine/history/levels';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';
import { getDistanceUnitLabel } from '../../utils/format';

export default function LevelScreen({ navigation }: RootScreenProps<'Level'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const lifetimeM = useLibraryStore((state) => state.lifetimeM);
  const { level, fraction } = computeLevelProgress(lifetimeM);
  const { lifetime, nextThreshold, remaining } = formatLevelDistances(lifetimeM, units);
  const unit = getDistanceUnitLabel(units);

  return (
    <Screen title={t('level.title')} onBack={() => navigation.goBack()}>
      <Card variant="accent">
        <View style={styles.sprite}>
          <HareSprite size="xxl" />
        </View>
        <FittedText variant="headline" align="center">
          {t('level.level', { level })}
        </FittedText>
        <ProgressBar
          progress={fraction}
          accessibilityLabel={t('level.progress', { level: level + 1 })}
        />
        <PixelText align="center">{t('level.remaining', { remaining, unit })}</PixelText>
      </Card>
      <StatGrid
        stats={[
          { label: t('level.lifetime'), value: lifetime, unit },
          { label: t('level.nextThreshold', { level: level + 1 }), value: nextThreshold, unit },
        ]}
      />
      <PixelText role="heading" variant="label" color="muted">
        {t('level.equipment')}
      </PixelText>
      <RuledGrid columnCount={2}>
        {EQUIPMENT_ITEMS.map((item) => (
          <EquipmentCell key={item.id} item={item} />
        ))}
      </RuledGrid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sprite: { alignItems: 'center' },
});
