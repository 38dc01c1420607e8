import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import EmptyListState from '../../components/common/EmptyListState';
import { LIST_PROPS } from '../../components/common/listProps';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import MonthHeader from '../../components/history/MonthHeader';
import RunRow from '../../components/history/RunRow';
import { groupRunsByMonth } from '../../engine/history/monthGroups';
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
  const sections = useMemo(() => {
    const months = groupRunsByMonth(runs.filter(({ mode }) => filter === 'all' || mode === filter));
    return months.map((month) => ({ key: String(month.monthIndex), data: month.runs, month }));
  }, [runs, filter]);

  const startLabel = t(`history.start.${filter}`);
  const startAction = {
    label: startLabel,
    accessibilityLabel: startLabel,
    onPress: () => openPreRun(filter === 'all' ? 'free' : filter),
  };

  return (
    <Screen title={t('app.tabs.history')} scrollable={false}>
      <View style={styles.filters}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
          value={filter}
          onValueChange={setFilter}
          accessibilityLabel={t('history.filter')}
        />
      </View>
      <SectionList
        // A new filter starts at the top of its list.
        key={filter}
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.listContent]}
        sections={sections}
        renderSectionHeader={({ section }) => <MonthHeader month={section.month} />}
        renderItem={({ item }) => <RunRow run={item} />}
        ListEmptyComponent={
          <EmptyListState message={t(`history.empty.${filter}`)} action={startAction} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  listContent: { paddingTop: 0 },
});
