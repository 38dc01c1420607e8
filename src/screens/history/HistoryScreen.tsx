import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import EmptyListState from '../../components/common/EmptyListState';
import { LIST_PROPS } from '../../components/common/listProps';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import MonthHeader from '../../components/history/MonthHeader';
import RunRow from '../../components/history/RunRow';
import YearDialog from '../../components/history/YearDialog';
import { computeYearTotals, groupRunsByMonth } from '../../engine/history/monthGroups';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useLibraryStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import { RUN_MODES } from '../../types/run';

const FILTERS = ['all', ...RUN_MODES] as const;

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const openPreRun = useOpenPreRun();
  const runs = useLibraryStore((state) => state.runs);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [startYear, setStartYear] = useState<number | null>(null);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const months = useMemo(
    () => groupRunsByMonth(runs.filter(({ mode }) => filter === 'all' || mode === filter)),
    [runs, filter],
  );
  const years = computeYearTotals(months);
  // Rows vary in height, so the list cannot scroll to one that it has not rendered: it starts there.
  const startIndex = Math.max(
    0,
    months.findIndex(({ year }) => year === startYear),
  );
  const sections = months
    .slice(startIndex)
    .map((month) => ({ key: String(month.monthIndex), data: month.runs, month }));

  const startLabel = t(`history.start.${filter}`);
  const startAction = {
    label: startLabel,
    accessibilityLabel: startLabel,
    onPress: () => openPreRun(filter === 'all' ? 'free' : filter),
  };
  const yearAction = {
    label: t('history.years.open'),
    accessibilityLabel: t('history.years.title'),
    onPress: () => setIsChoosingYear(true),
  };
  const latestButton = (
    <Button
      variant="secondary"
      label={t('history.years.latest')}
      accessibilityLabel={t('history.years.latest')}
      onPress={() => setStartYear(null)}
      style={styles.latestButton}
    />
  );

  return (
    <Screen
      title={t('app.tabs.history')}
      headerAction={years.length > 1 ? yearAction : undefined}
      scrollable={false}
    >
      <View style={styles.filters}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
          value={filter}
          onValueChange={setFilter}
          accessibilityLabel={t('history.filter')}
        />
      </View>
      <SectionList
        // A new filter or year starts at the top of its list.
        key={`${filter}/${startYear}`}
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.listContent]}
        sections={sections}
        renderSectionHeader={({ section }) => <MonthHeader month={section.month} />}
        renderItem={({ item }) => <RunRow run={item} />}
        ListHeaderComponent={startIndex > 0 ? latestButton : null}
        ListEmptyComponent={
          <EmptyListState message={t(`history.empty.${filter}`)} action={startAction} />
        }
      />
      {isChoosingYear && (
        <YearDialog
          years={years}
          onSelect={setStartYear}
          onClose={() => setIsChoosingYear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  listContent: { paddingTop: 0 },
  latestButton: { marginTop: SPACING.sm },
});
