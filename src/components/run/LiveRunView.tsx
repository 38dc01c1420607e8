import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getRouteRace } from '../../engine/getRouteRace';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useUnits } from '../../hooks/useProfile';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { LiveRun, RunCommand } from '../../types/liveRun';
import { formatRaceStatus } from '../../utils/formatRace';
import GapBar from './GapBar';
import LiveMap from './LiveMap';
import LiveMetrics from './LiveMetrics';
import RunControls from './RunControls';
import RunStatusBar from './RunStatusBar';

/** In a shorter window, a race needs the compact layout to leave room for its map. */
const MIN_SPACIOUS_HEIGHT = 660;

interface LiveRunViewProps {
  run: LiveRun;
  /** Keep its identity stable, or each fix renders the controls again. */
  onCommand: (command: RunCommand) => unknown;
  /** A sentence shown over the map, below the run's own banners. */
  notice?: string;
}

/** A whole screen for a run in progress, whichever device records it. */
export default function LiveRunView({ run, onCommand, notice }: LiveRunViewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isLocked, setIsLocked] = useState(false);
  useBackGuard(isLocked, t('run.live.holdToUnlock'));

  const { plan, metrics } = run;
  const isCompact = plan.race !== null && height < MIN_SPACIOUS_HEIGHT;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <RunStatusBar
        title={getRouteRace(plan)?.route.name ?? t(`run.modes.${plan.mode}`)}
        gpsState={metrics.gpsState}
        isLocked={isLocked}
        onLockChange={setIsLocked}
      />
      {/* Scrolls only when large system fonts make the metrics overflow. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={isLocked && styles.locked}
        contentContainerStyle={styles.content}
      >
        <LiveMap run={run} notice={notice} />
        {plan.race && metrics.race && (
          <GapBar {...formatRaceStatus(metrics.race, plan.race, units)} />
        )}
        <LiveMetrics run={run} isCompact={isCompact} />
      </ScrollView>
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        <RunControls
          size={isCompact ? 'regular' : 'large'}
          isManuallyPaused={metrics.status === 'paused'}
          isLocked={isLocked}
          onLockChange={setIsLocked}
          onCommand={onCommand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flexGrow: 1 },
  locked: { pointerEvents: 'none' },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactControls: { paddingVertical: SPACING.sm },
});
