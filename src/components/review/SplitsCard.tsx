import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { COLORS } from '../../theme/colors';
import type { Split } from '../../types/run';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatInteger,
  formatPace,
  formatPaceWithUnit,
  getDistanceUnitLabel,
  getPaceUnitLabel,
} from '../../utils/format';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import { formatSplitLabel } from './splitLabel';
import SplitRow from './SplitRow';
import SplitTable from './SplitTable';

interface SplitsCardProps {
  splits: readonly Split[];
  fastestSplitIndex: number | null;
}

function computeSpeedMPerMs({ distM, durationMs }: Split): number {
  return durationMs > 0 ? distM / durationMs : 0;
}

/** A bar's length is proportional to the split's speed. */
export default memo(function SplitsCard({
  splits,
  fastestSplitIndex,
}: SplitsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  if (splits.length === 0) return null;
  const maxSpeedMPerMs = Math.max(Number.EPSILON, ...splits.map(computeSpeedMPerMs));
  const hasHeartRate = splits.some(({ avgHr }) => avgHr !== null);
  const heartRateUnit = t('history.stats.heartRateUnit');

  function renderSplit(split: Split): ReactElement {
    const paceSPerKm = computePaceSPerKm(split.durationMs, split.distM);
    const isFastest = split.index === fastestSplitIndex;
    const width = `${(100 * computeSpeedMPerMs(split)) / maxSpeedMPerMs}%` as const;
    const summaryParts = [
      t('history.splits.summary', {
        number: split.index + 1,
        distance: formatDistanceWithUnit(split.distM, units),
        time: formatDuration(split.durationMs),
        pace: formatPaceWithUnit(paceSPerKm, units),
      }),
      split.avgHr !== null && `${split.avgHr} ${heartRateUnit}`,
      isFastest && t('history.splits.fastest'),
    ];
    const pace = formatPace(paceSPerKm, units);
    return (
      <SplitRow
        key={split.index}
        label={formatSplitLabel(split.index, split.distM, units)}
        values={hasHeartRate ? [pace, formatInteger(split.avgHr)] : [pace]}
        accessibilityLabel={summaryParts.filter(Boolean).join(', ')}
      >
        <View style={[styles.bar, isFastest && styles.fastestBar, { width }]}>
          {isFastest && (
            <FittedText variant="label" color="inverse" align="center">
              {t('history.splits.fastest')}
            </FittedText>
          )}
        </View>
      </SplitRow>
    );
  }

  const paceUnit = getPaceUnitLabel(units);
  const columnLabels = hasHeartRate ? [paceUnit, heartRateUnit] : [paceUnit];
  const header = <SplitRow label={getDistanceUnitLabel(units)} values={columnLabels} />;
  return (
    <Card title={t('history.splits.title')}>
      <SplitTable header={header} rows={splits} renderRow={renderSplit} />
    </Card>
  );
});

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', backgroundColor: COLORS.tertiaryFill },
  fastestBar: { backgroundColor: COLORS.primaryFill },
});
