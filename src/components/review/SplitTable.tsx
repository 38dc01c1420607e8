import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import Button from '../common/Button';

/** A half marathon in kilometres. */
const MAX_UNCOLLAPSED_ROW_COUNT = 22;
const COLLAPSED_ROW_COUNT = 10;

interface SplitTableProps<Row> {
  header: ReactElement;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

/** A long table starts collapsed, so that it renders quickly and the cards below stay in reach. */
export default function SplitTable<Row>({
  header,
  rows,
  renderRow,
}: SplitTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows = isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  const expandLabel = t('history.splits.showAll', { splitCount: rows.length });

  return (
    <>
      <View style={styles.table}>
        {header}
        {visibleRows.map(renderRow)}
      </View>
      {isCollapsed && (
        <Button
          variant="secondary"
          label={expandLabel}
          accessibilityLabel={expandLabel}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs },
});
