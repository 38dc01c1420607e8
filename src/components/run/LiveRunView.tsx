import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useUnits } from '../../hooks/useProfile';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { LiveRun, RunCommand } from '../../types/liveRun';
import { formatRaceStatus, formatRunTitle } from '../../utils/formatRaceStatus';
import GapBar from './GapBar';
import { selectLiveLayout, SIDE_MARGIN } from './liveLayout';
import LiveMetrics from './LiveMetrics';
import LiveOverview from './LiveOverview';
import RunControls from './RunControls';
import RunStatusBar from './RunStatusBar';
import StatusBadge from './StatusBadge';

interface LiveRunViewProps {
  run: LiveRun;
  /** Keep its identity stable, or each fix renders the controls again. */
  onCommand: (command: RunCommand) => unknown;
  /** A sentence below the header. It takes its room from the map, so no figure moves. */
  notice?: string;
  /** True when run is the last known state of a watch that is out of reach. */
  isStale?: boolean;
}

/** A whole screen for a run in progress, whichever device records it. */
export default function LiveRunView({
  run,
  onCommand,
  notice,
  isStale = false,
}: LiveRunViewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isLocked, setIsLocked] = useState(false);
  useBackGuard(isLocked, t('run.live.holdToUnlock'));

  const { metrics } = run;
  const layout = selectLiveLayout(width, height - insets.top - insets.bottom);
  const raceStatus = formatRaceStatus(run, units);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <RunStatusBar
        title={formatRunTitle(run.plan, units)}
        gpsState={isStale ? 'stale' : metrics.gpsState}
        isLocked={isLocked}
        onLockChange={setIsLocked}
      />
      {notice !== undefined && <StatusBadge variant="caption" message={notice} />}
      {/* Scrolls only when large system fonts make the metrics overflow. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={isLocked && styles.locked}
        contentContainerStyle={styles.content}
      >
        <LiveOverview run={run} spriteSize={layout.chaseSpriteSize} isStale={isStale} />
        {raceStatus && <GapBar {...raceStatus} layout={layout} isStale={isStale} />}
        <LiveMetrics run={run} layout={layout} isStale={isStale} />
      </ScrollView>
      <View style={[styles.controls, layout.isCompact && styles.compactControls]}>
        <RunControls
          size={layout.buttonSize}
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
  controls: { paddingHorizontal: SIDE_MARGIN, paddingVertical: SPACING.md },
  compactControls: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
