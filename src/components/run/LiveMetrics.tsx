import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import type { LiveRun } from '../../types/liveRun';
import { formatDistance, formatDuration, formatInteger, formatPace } from '../../utils/format';
import { type LiveLayout, SIDE_MARGIN } from './liveLayout';
import LiveStatGrid from './LiveStatGrid';
import MainMetrics from './MainMetrics';
import RaceStrip from './RaceStrip';

interface LiveMetricsProps {
  run: LiveRun;
  layout: LiveLayout;
  /** Totals are muted, and readings of the moment become dashes. */
  isStale: boolean;
}

export default function LiveMetrics({ run, layout, isStale }: LiveMetricsProps): ReactElement {
  const units = useUnits();
  const { metrics, sensors } = run;
  const color = isStale ? 'muted' : 'default';

  return (
    <View style={[styles.container, { paddingTop: layout.spacing, gap: layout.spacing }]}>
      {metrics.race && (
        <RaceStrip
          race={metrics.race}
          distanceM={metrics.distanceM}
          hasRoute={run.plan.race?.kind === 'route'}
          layout={layout}
        />
      )}
      <MainMetrics
        time={formatDuration(metrics.movingMs)}
        distance={formatDistance(metrics.distanceM, units)}
        variant={layout.mainVariant}
        color={color}
      />
      <LiveStatGrid
        pace={formatPace(isStale ? null : metrics.currentPaceSPerKm, units)}
        averagePace={formatPace(metrics.averagePaceSPerKm, units)}
        heartRate={formatInteger(isStale ? null : sensors.hr)}
        cadence={formatInteger(isStale ? null : sensors.cadence)}
        layout={layout}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SIDE_MARGIN },
});
