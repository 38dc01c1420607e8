import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SplitGain } from '../../engine/race/gapSeries';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH, SPACING } from '../../theme/spacing';
import type { Units } from '../../types/profile';
import { formatDuration, formatGap, getDistanceUnitLabel } from '../../utils/format';
import FittedText from '../common/FittedText';
import { formatSplitLabel } from './splitLabel';
import SplitRow from './SplitRow';
import SplitTable from './SplitTable';

/** Keeps the bars of an even race short. */
const MIN_FULL_SCALE_MS = 5 * millisecondsInSecond;

interface SplitGainTableProps {
  gains: readonly SplitGain[];
  units: Units;
}

/** One bar per split: to the right of the axis for time gained, to the left for time lost. */
export default function SplitGainTable({ gains, units }: SplitGainTableProps): ReactElement {
  const { t } = useTranslation();
  const fullScaleMs = Math.max(MIN_FULL_SCALE_MS, ...gains.map(({ gainMs }) => Math.abs(gainMs)));
  const getBarWidth = (timeMs: number): `${number}%` =>
    `${(100 * Math.max(0, timeMs)) / fullScaleMs}%`;

  const header = (
    <SplitRow label={getDistanceUnitLabel(units)} values={[t('history.stats.time')]}>
      {[t('history.gap.lost'), t('history.gap.gained')].map((label) => (
        <FittedText key={label} variant="label" color="muted" align="center" style={styles.side}>
          {label}
        </FittedText>
      ))}
    </SplitRow>
  );
  const renderGain = (gain: SplitGain): ReactElement => (
    <SplitRow
      key={gain.index}
      label={formatSplitLabel(gain.index, gain.distanceM, units)}
      values={[formatGap(gain.gainMs)]}
      accessibilityLabel={t(`history.gap.${gain.gainMs < 0 ? 'splitLost' : 'splitGained'}`, {
        number: gain.index + 1,
        time: formatDuration(gain.gainMs),
      })}
    >
      <View style={styles.side}>
        <View style={[styles.lossBar, { width: getBarWidth(-gain.gainMs) }]} />
      </View>
      <View style={styles.axis} />
      <View style={styles.side}>
        <View style={[styles.gainBar, { width: getBarWidth(gain.gainMs) }]} />
      </View>
    </SplitRow>
  );

  return <SplitTable header={header} rows={gains} renderRow={renderGain} />;
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  axis: { alignSelf: 'stretch', width: BORDER_WIDTH, backgroundColor: COLORS.border },
  lossBar: { alignSelf: 'flex-end', height: SPACING.md, backgroundColor: COLORS.secondaryFill },
  gainBar: { height: SPACING.md, backgroundColor: COLORS.tertiaryFill },
});
