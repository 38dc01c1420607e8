import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalysis } from '../../hooks/useAnalysis';
import { formatPercent } from '../../utils/format';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

/** Shown while the saved runs are being searched for records and repeated paths. */
export default function AnalysisProgress(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useAnalysis((state) => state.progress);
  if (progress === null) return null;
  return (
    <Card title={t('records.searching')} detail={formatPercent(progress)}>
      <ProgressBar progress={progress} accessibilityLabel={t('records.searching')} />
    </Card>
  );
}
