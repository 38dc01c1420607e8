import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { MISSING_VALUE } from '../../utils/format';
import FittedText from './FittedText';
import RuledGrid from './RuledGrid';

const COLUMN_COUNT = 2;

export interface Stat {
  label: string;
  value: string;
  /** Hidden while value is MISSING_VALUE. */
  unit?: string;
}

interface StatGridProps {
  stats: readonly Stat[];
}

export default function StatGrid({ stats }: StatGridProps): ReactElement {
  return (
    <RuledGrid columnCount={COLUMN_COUNT}>
      {stats.map(({ label, value, unit }) => {
        const visibleUnit = value === MISSING_VALUE ? undefined : unit;
        return (
          <View
            key={label}
            accessible
            accessibilityLabel={[label, value, visibleUnit].filter(Boolean).join(' ')}
            style={styles.cell}
          >
            <FittedText variant="label" color="muted">
              {label}
            </FittedText>
            <FittedText unit={visibleUnit}>{value}</FittedText>
          </View>
        );
      })}
    </RuledGrid>
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.sm, paddingLeft: SPACING.md, gap: SPACING.xxs },
});
