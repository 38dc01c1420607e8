import { useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import type { ImportResult } from '../../importExport/ImportResult';
import { LIST_PROPS } from '../common/listProps';
import { groupResults } from './groupResults';
import ImportGroupHeader from './ImportGroupHeader';
import ImportResultRow from './ImportResultRow';
import ImportSummary from './ImportSummary';

/** With more results, every group starts collapsed, so that all causes fit on about one screen. */
const MAX_EXPANDED_RESULT_COUNT = 10;

interface ImportResultListProps {
  results: readonly ImportResult[];
  isCancelled: boolean;
}

export default function ImportResultList({
  results,
  isCancelled,
}: ImportResultListProps): ReactElement {
  const groups = useMemo(() => groupResults(results), [results]);
  const [expandedByTitle, setExpandedByTitle] = useState<Partial<Record<string, boolean>>>({});
  const sections = groups.map((group) => {
    const isExpanded = expandedByTitle[group.title] ?? results.length <= MAX_EXPANDED_RESULT_COUNT;
    return { key: group.title, group, isExpanded, data: isExpanded ? group.results : [] };
  });

  return (
    <SectionList
      {...LIST_PROPS}
      sections={sections}
      keyExtractor={({ index }) => String(index)}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<ImportSummary results={results} isCancelled={isCancelled} />}
      renderSectionHeader={({ section: { group, isExpanded } }) => (
        <ImportGroupHeader
          group={group}
          isExpanded={isExpanded}
          onPress={() => setExpandedByTitle({ ...expandedByTitle, [group.title]: !isExpanded })}
        />
      )}
      renderItem={({ item }) => <ImportResultRow result={item} />}
    />
  );
}
