import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH, SPACING } from '../../theme/spacing';
import type { RaceStatus } from '../../utils/formatRaceStatus';
import FittedText from '../common/FittedText';
import type { LiveLayout } from './liveLayout';

/** The length of `-0:12 BEHIND`, so that the text keeps its size when the lead changes. */
const MIN_GLYPH_COUNT = 12;

interface GapBarProps extends RaceStatus {
  layout: LiveLayout;
  isStale: boolean;
}

/** Light on dark when the runner is ahead, dark on light when behind, and green otherwise. */
export default memo(function GapBar({
  headline,
  detail,
  standing,
  layout,
  isStale,
}: GapBarProps): ReactElement {
  const { t } = useTranslation();
  const appearance = (!isStale && standing) || 'even';
  const color = appearance === 'ahead' ? 'inverse' : 'default';
  return (
    <View accessible style={[styles.bar, styles[appearance], { paddingVertical: layout.spacing }]}>
      <FittedText
        variant={layout.isCompact ? 'metric' : 'headline'}
        color={color}
        align="center"
        minGlyphCount={MIN_GLYPH_COUNT}
      >
        {headline}
      </FittedText>
      <FittedText variant={layout.detailVariant} color={color} align="center">
        {isStale ? t('run.live.lastKnown') : detail}
      </FittedText>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { ...TOP_BORDER, borderBottomWidth: BORDER_WIDTH, paddingHorizontal: SPACING.sm },
  ahead: { backgroundColor: COLORS.inverseBackground },
  behind: { backgroundColor: COLORS.background },
  even: { backgroundColor: COLORS.accentBackground },
});
