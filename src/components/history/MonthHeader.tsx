import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthGroup } from '../../engine/history/monthGroups';
import { useUnits } from '../../hooks/useProfile';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import { formatRunDate } from '../../utils/formatDate';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';

interface MonthHeaderProps {
  month: MonthGroup;
}

export default function MonthHeader({ month }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const title = formatRunDate(month.runs[0], 'monthYear');
  const totals = [
    t('history.runCount', { count: month.runs.length }),
    formatDistanceWithUnit(month.distanceM, units, 1),
    formatDuration(month.movingMs),
  ];
  return (
    <View
      accessible
      role="heading"
      accessibilityLabel={[title, ...totals].join(', ')}
      style={styles.header}
    >
      <PixelText variant="title">{title}</PixelText>
      <LabelRow labels={totals} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, backgroundColor: COLORS.background },
});
