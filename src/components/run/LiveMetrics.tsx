import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { SPACING } from '../../theme/spacing';
import type { LiveRun } from '../../types/liveRun';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatPace,
  getDistanceUnitLabel,
} from '../../utils/format';
import LargeMetric from './LargeMetric';
import LiveStatGrid from './LiveStatGrid';
import RaceStrip from './RaceStrip';

interface LiveMetricsProps {
  run: LiveRun;
  isCompact: boolean;
}

export default function LiveMetrics({ run, isCompact }: LiveMetricsProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { metrics, sensors } = run;
  const variant = isCompact ? 'headline' : 'display';

  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      {metrics.race && (
        <RaceStrip
          courseProgress={metrics.race.courseProgress}
          ghostProgress={metrics.race.ghostProgress}
          remainingM={metrics.race.remainingM}
          isMoving={metrics.status === 'recording'}
        />
      )}
      <View style={styles.row}>
        <LargeMetric
          variant={variant}
          align="left"
          label={t('history.stats.time')}
          value={formatDuration(metrics.movingMs)}
        />
        <LargeMetric
          variant={variant}
          align="right"
          label={t('run.live.distance', { unit: getDistanceUnitLabel(units) })}
          value={formatDistance(metrics.distanceM, units)}
        />
      </View>
      <LiveStatGrid
        pace={formatPace(metrics.currentPaceSPerKm, units)}
        averagePace={formatPace(metrics.averagePaceSPerKm, units)}
        heartRate={formatInteger(sensors.hr)}
        cadence={formatInteger(sensors.cadence)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
  spacious: { paddingTop: SPACING.md, gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.lg },
});
