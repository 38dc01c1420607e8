import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_ROUTE_LENGTH_M } from '../../engine/race/routeGeometry';
import { useUnits } from '../../hooks/useProfile';
import { formatShortDistanceWithUnit } from '../../utils/format';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import HareSprite from '../sprites/HareSprite';

interface ModeCardProps {
  mode: 'free' | 'build';
}

export default function ModeCard({ mode }: ModeCardProps): ReactElement {
  const { t } = useTranslation();
  const distance = formatShortDistanceWithUnit(MIN_ROUTE_LENGTH_M, useUnits());
  return (
    <Card variant="accent" style={styles.card}>
      <HareSprite size="xl" />
      <PixelText align="center">{t(`preRun.modeHints.${mode}`, { distance })}</PixelText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
