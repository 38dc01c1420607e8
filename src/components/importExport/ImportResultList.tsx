import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { ImportResult } from '../../importExport/FileImporter';
import { SPACING } from '../../theme/spacing';
import Banner from '../common/Banner';
import { LIST_PROPS } from '../common/listProps';
import PixelText from '../common/PixelText';
import StatGrid from '../common/StatGrid';
import ImportOffers from './ImportOffers';
import ImportResultRow from './ImportResultRow';

/** Skipped files come first, so that hundreds of imported runs cannot hide them. */
const STATUSES = ['skipped', 'imported', 'duplicate'] as const;

interface ImportResultListProps {
  results: readonly ImportResult[];
  fileCount: number;
  /** Above 0 when the import was cancelled. */
  remainingFileCount: number;
}

export default function ImportResultList({
  results,
  fileCount,
  remainingFileCount,
}: ImportResultListProps): ReactElement {
  const { t } = useTranslation();
  const sections = useMemo(
    () =>
      STATUSES.map((status) => ({
        key: status,
        title: t(`importExport.import.statuses.${status}`),
        data: results.filter((result) => result.status === status),
      })),
    [results, t],
  );
  const stats = [
    { label: t('importExport.import.files'), value: String(fileCount) },
    ...sections.map(({ title, data }) => ({ label: title, value: String(data.length) })),
  ];

  const header = (
    <View style={styles.header}>
      {remainingFileCount > 0 && (
        <Banner
          icon="warning"
          message={t('importExport.import.cancelled')}
          detail={t('importExport.import.remainingFiles', { count: remainingFileCount })}
        />
      )}
      <StatGrid stats={stats} />
      <ImportOffers results={results} />
    </View>
  );

  return (
    <SectionList
      {...LIST_PROPS}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(_, index) => String(index)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <PixelText role="heading" style={styles.sectionTitle}>
          {section.title}
        </PixelText>
      )}
      renderItem={({ item }) => <ImportResultRow result={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  sectionTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
