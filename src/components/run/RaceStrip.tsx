import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { SPACING } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';
import type { RaceMetrics } from '../../types/race';
import { formatDistanceWithUnit, formatPercent } from '../../utils/format';
import { formatDistanceAhead } from '../../utils/formatRace';
import PixelText from '../common/PixelText';
import type { LiveLayout } from './liveLayout';
import StripTrack from './StripTrack';

/** The sprites move in steps of about two points, so that most fixes do not render the track. */
const TRACK_STEP_COUNT = 200;

interface RaceStripProps {
  race: RaceMetrics;
  /** The distance of the whole run. */
  distanceM: number;
  hasRoute: boolean;
  layout: LiveLayout;
}

interface StripLabelsProps {
  secondary: string;
  primary: string;
  variant: TextVariant;
}

const StripLabels = memo(function StripLabels({ secondary, primary, variant }: StripLabelsProps) {
  return (
    <View style={styles.labels}>
      <PixelText variant="caption" color="muted">
        {secondary}
      </PixelText>
      <PixelText variant={variant}>{primary}</PixelText>
    </View>
  );
});

function floorToTrackStep(progress: number): number {
  return Math.floor(progress * TRACK_STEP_COUNT) / TRACK_STEP_COUNT;
}

/** The whole race at a glance. ANY PATH has no end, so it shows how much of the run was raced. */
export default function RaceStrip({
  race,
  distanceM,
  hasRoute,
  layout,
}: RaceStripProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { progressM, courseProgress, ghostProgress, remainingM } = race;

  if (courseProgress === null || remainingM === null) {
    const newM = Math.max(0, distanceM - progressM);
    return (
      <StripLabels
        secondary={t('run.race.newDistance', { distance: formatDistanceWithUnit(newM, units, 1) })}
        primary={t('run.race.raced', { distance: formatDistanceWithUnit(progressM, units, 1) })}
        variant={layout.detailVariant}
      />
    );
  }

  const percent = formatPercent(courseProgress);
  const distance = formatDistanceAhead(remainingM, units);
  const progressLabel = t(hasRoute ? 'run.race.courseProgress' : 'run.race.progress', { percent });
  const summaries: string[] = [t('run.race.stripSummary', { percent, distance })];
  if (ghostProgress !== null) {
    summaries.push(t('run.race.ghostSummary', { percent: formatPercent(ghostProgress) }));
  }

  return (
    <View accessible accessibilityLabel={summaries.join(' ')}>
      <StripTrack
        progress={floorToTrackStep(courseProgress)}
        ghostProgress={ghostProgress === null ? null : floorToTrackStep(ghostProgress)}
        spriteSize={layout.stripSpriteSize}
        accessibilityLabel={progressLabel}
      />
      <StripLabels
        secondary={progressLabel}
        primary={t('run.race.toGo', { distance })}
        variant={layout.detailVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
});
