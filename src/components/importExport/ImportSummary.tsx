import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import type { ImportResult } from '../../importExport/ImportResult';
import { SPACING } from '../../theme/spacing';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  getDistanceUnitLabel,
} from '../../utils/format';
import Banner from '../common/Banner';
import StatGrid from '../common/StatGrid';
import FoundRoutes from '../raceChoice/FoundRoutes';
import AttemptOffers from '../routes/AttemptOffers';

interface ImportSummaryProps {
  results: readonly ImportResult[];
  isCancelled: boolean;
}

/** The totals of an import, and the matches between its runs and routes and the stored ones. */
export default function ImportSummary({ results, isCancelled }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const runs = useLibraryStore((state) => state.runs);
  const routes = useLibraryStore((state) => state.routes);
  const { importedRuns, earlierRuns, importedRoutes } = useMemo(() => {
    const ids = new Set(
      results.flatMap((result) => (result.status === 'imported' ? result.id : [])),
    );
    return {
      importedRuns: runs.filter(({ id }) => ids.has(id)),
      earlierRuns: runs.filter(({ id }) => !ids.has(id)),
      importedRoutes: routes.filter(({ id }) => ids.has(id)),
    };
  }, [results, runs, routes]);

  function sumRuns(field: 'distanceM' | 'movingMs'): number {
    return importedRuns.reduce((total, run) => total + run[field], 0);
  }

  function formatCount(...statuses: ImportResult['status'][]): string {
    return formatInteger(results.filter(({ status }) => statuses.includes(status)).length);
  }

  const stats = [
    { label: t('importExport.import.totals.runs'), value: formatInteger(importedRuns.length) },
    { label: t('importExport.import.totals.routes'), value: formatInteger(importedRoutes.length) },
    {
      label: t('importExport.import.totals.distance'),
      value: formatDistance(sumRuns('distanceM'), units, 1),
      unit: getDistanceUnitLabel(units),
    },
    { label: t('importExport.import.totals.time'), value: formatDuration(sumRuns('movingMs')) },
    { label: t('importExport.import.groups.duplicate'), value: formatCount('duplicate', 'fuller') },
    { label: t('importExport.import.groups.skipped'), value: formatCount('skipped') },
  ];

  return (
    <View style={styles.summary}>
      {isCancelled && (
        <Banner
          icon="warning"
          message={t('importExport.import.cancelled')}
          detail={t('importExport.import.cancelledHelp')}
        />
      )}
      <StatGrid stats={stats} />
      <AttemptOffers runs={importedRuns} routes={routes} />
      <AttemptOffers runs={earlierRuns} routes={importedRoutes} isInitiallyCollapsed />
      {importedRuns.length > 0 && <FoundRoutes />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
