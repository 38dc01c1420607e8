import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord, RECORD_DISTANCES } from '../../engine/records/records';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import Section from '../common/Section';
import AnalysisProgress from './AnalysisProgress';
import DistanceGrid, { type DistanceCell } from './DistanceGrid';
import { formatRecord } from './formatRecord';

const COLUMN_COUNT = 3;

/** Each record opens its run. */
export default function RecordsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const records = useAnalysis((state) => state.records);

  const cells = RECORD_DISTANCES.map((distance): DistanceCell => {
    const record = findRecord(records, distance.distanceM);
    return {
      ...formatRecord(records, distance),
      disabled: !record,
      onPress: () => record && navigation.navigate('RunDetail', { runId: record.runId }),
    };
  });

  return (
    <Section title={t('records.title')}>
      <DistanceGrid cells={cells} columnCount={COLUMN_COUNT} emphasis="time" />
      <AnalysisProgress />
    </Section>
  );
}
