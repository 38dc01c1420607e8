import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { getPaceUnitLabel } from '../../utils/format';
import StatGrid from '../common/StatGrid';

/** The values are formatted, so that a fix that changes no digit renders nothing. */
interface LiveStatGridProps {
  pace: string;
  averagePace: string;
  heartRate: string;
  cadence: string;
}

export default memo(function LiveStatGrid({
  pace,
  averagePace,
  heartRate,
  cadence,
}: LiveStatGridProps): ReactElement {
  const { t } = useTranslation();
  const paceUnit = getPaceUnitLabel(useUnits());
  return (
    <StatGrid
      stats={[
        { label: t('run.live.pace'), value: pace, unit: paceUnit },
        { label: t('history.stats.averagePace'), value: averagePace, unit: paceUnit },
        {
          label: t('run.live.heartRate'),
          value: heartRate,
          unit: t('history.stats.heartRateUnit'),
        },
        { label: t('history.stats.cadence'), value: cadence, unit: t('history.stats.cadenceUnit') },
      ]}
    />
  );
});
