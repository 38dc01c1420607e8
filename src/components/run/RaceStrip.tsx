import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import type { RaceMetrics } from '../../types/race';
import { formatDistanceWithUnit, formatPercent } from '../../utils/format';
import ProgressBar from '../common/ProgressBar';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import StripLane from './StripLane';

const SEGMENT_COUNT = 24;

/** React skips an element whose identity is unchanged, so a fix moves a sprite without drawing it. */
const SPRITES = {
  runningHare: <HareSprite size="sm" pose="run" />,
  idleHare: <HareSprite size="sm" />,
  ghost: <GhostSprite size="sm" />,
};

interface RaceStripProps extends Pick<
  RaceMetrics,
  'courseProgress' | 'ghostProgress' | 'remainingM'
> {
  isMoving: boolean;
}

export default memo(function RaceStrip({
  courseProgress,
  ghostProgress,
  remainingM,
  isMoving,
}: RaceStripProps): ReactElement {
  const { t } = useTranslation();
  const percent = formatPercent(courseProgress);
  const distance = formatDistanceWithUnit(remainingM, useUnits());
  const progressLabel = t('run.race.courseProgress', { percent });
  const summaries: string[] = [t('run.race.stripSummary', { percent, distance })];
  if (ghostProgress !== null) {
    summaries.push(t('run.race.ghostSummary', { percent: formatPercent(ghostProgress) }));
  }

  return (
    <View accessible accessibilityLabel={summaries.join(' ')}>
      <StripLane progress={courseProgress ?? 0} label={progressLabel}>
        {isMoving ? SPRITES.runningHare : SPRITES.idleHare}
      </StripLane>
      <ProgressBar
        progress={courseProgress ?? 0}
        segmentCount={SEGMENT_COUNT}
        accessibilityLabel={progressLabel}
      />
      <StripLane progress={ghostProgress ?? 0} label={t('run.race.toGo', { distance })}>
        {ghostProgress !== null && SPRITES.ghost}
      </StripLane>
    </View>
  );
});
