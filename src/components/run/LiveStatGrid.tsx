import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import type { TextColor } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { getPaceUnitLabel } from '../../utils/format';
import FittedText from '../common/FittedText';
import RuledGrid from '../common/RuledGrid';
import type { LiveLayout } from './liveLayout';

const COLUMN_COUNT = 2;

interface AppearanceProps {
  layout: LiveLayout;
  color: TextColor;
}

/** The values are formatted, so that a fix that changes no digit renders nothing. */
interface LiveStatGridProps extends AppearanceProps {
  pace: string;
  averagePace: string;
  heartRate: string;
  cadence: string;
}

interface LiveStatProps extends AppearanceProps {
  label: string;
  value: string;
}

const LiveStat = memo(function LiveStat({ label, value, layout, color }: LiveStatProps) {
  return (
    <View
      accessible
      accessibilityLabel={`${label} ${value}`}
      style={layout.isCompact ? styles.compactCell : styles.cell}
    >
      <FittedText variant="caption" color="muted">
        {label}
      </FittedText>
      <FittedText variant={layout.gridVariant} color={color}>
        {value}
      </FittedText>
    </View>
  );
});

export default memo(function LiveStatGrid({
  pace,
  averagePace,
  heartRate,
  cadence,
  ...appearance
}: LiveStatGridProps): ReactElement {
  const { t } = useTranslation();
  const unit = getPaceUnitLabel(useUnits());
  const averageKey = appearance.layout.isCompact ? 'shortAveragePace' : 'averagePace';
  return (
    <RuledGrid columnCount={COLUMN_COUNT}>
      {[
        [t('run.live.pace', { unit }), pace],
        [t(`run.live.${averageKey}`, { unit }), averagePace],
        [t('run.live.heartRate'), heartRate],
        [t('run.live.cadence'), cadence],
      ].map(([label, value]) => (
        <LiveStat key={label} label={label} value={value} {...appearance} />
      ))}
    </RuledGrid>
  );
});

const styles = StyleSheet.create({
  cell: {
    paddingLeft: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.xs,
  },
  compactCell: { paddingLeft: SPACING.sm, paddingTop: SPACING.xs },
});
