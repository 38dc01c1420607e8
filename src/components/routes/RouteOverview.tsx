import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { BORDER } from '../../theme/borders';
import { SPACING } from '../../theme/spacing';
import type { Route } from '../../types/route';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatPaceWithUnit,
  getDistanceUnitLabel,
} from '../../utils/format';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import StatGrid from '../common/StatGrid';
import RunMap from '../map/RunMap';
import GhostSprite from '../sprites/GhostSprite';

interface RouteOverviewProps {
  route: Route;
}

/** A route's map, best time, length and attempt count. */
export default function RouteOverview({ route }: RouteOverviewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { name, points, lengthM, bestMs, attemptCount } = route;
  const stats = [
    {
      label: t('routes.detail.length'),
      value: formatDistance(lengthM, units),
      unit: getDistanceUnitLabel(units),
    },
    { label: t('routes.attempts.title'), value: formatInteger(attemptCount) },
  ];

  return (
    <>
      <View style={BORDER}>
        <RunMap course={points} accessibilityLabel={t('routes.map', { name })} />
      </View>
      {bestMs === null ? (
        <Card title={t('routes.detail.bestTime')}>
          <FittedText>{t('routes.noGhost')}</FittedText>
        </Card>
      ) : (
        <Card
          title={t('routes.detail.bestTime')}
          detail={formatPaceWithUnit(computePaceSPerKm(bestMs, lengthM), units)}
        >
          <View style={styles.best}>
            <FittedText variant="display" style={styles.bestTime}>
              {formatDuration(bestMs)}
            </FittedText>
            <GhostSprite size="md" />
          </View>
        </Card>
      )}
      <StatGrid stats={stats} />
    </>
  );
}

const styles = StyleSheet.create({
  best: { flexDirection: 'row', gap: SPACING.sm },
  bestTime: { flex: 1 },
});
