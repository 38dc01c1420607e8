import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/spacing';
import type { Route } from '../../types/route';
import { formatDuration, formatPaceWithUnit } from '../../utils/format';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PressableBase from '../common/PressableBase';
import GhostSprite from '../sprites/GhostSprite';
import PixelIcon from '../sprites/PixelIcon';

interface BestTimeCardProps {
  route: Route;
}

/** Opens the run that set the route's best. */
export default function BestTimeCard({ route }: BestTimeCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useRootNavigation();
  const { bestRunId, bestMs, lengthM } = route;
  const title = t('routes.detail.bestTime');

  if (bestRunId === null || bestMs === null) {
    return (
      <Card title={title}>
        <FittedText>{t('routes.noGhost')}</FittedText>
      </Card>
    );
  }

  const time = formatDuration(bestMs);
  return (
    <PressableBase
      accessibilityLabel={t('routes.detail.openBest', { time })}
      onPress={() => navigation.navigate('RunDetail', { runId: bestRunId })}
    >
      <Card title={title} detail={formatPaceWithUnit(computePaceSPerKm(bestMs, lengthM), units)}>
        <View style={styles.row}>
          <FittedText variant="display" style={styles.time}>
            {time}
          </FittedText>
          <GhostSprite size="md" />
          <PixelIcon name="forward" />
        </View>
      </Card>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { flex: 1 },
});
