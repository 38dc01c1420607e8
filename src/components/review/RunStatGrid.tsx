import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import type { RunSummary } from '../../types/run';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatPace,
  formatPercent,
  formatShortDistance,
  getDistanceUnitLabel,
  getPaceUnitLabel,
  getShortDistanceUnitLabel,
} from '../../utils/format';
import StatGrid, { type Stat } from '../common/StatGrid';

interface RunStatGridProps {
  run: RunSummary;
  /** False on a screen that shows the distance elsewhere. */
  hasDistance?: boolean;
}

export default function RunStatGrid({ run, hasDistance = true }: RunStatGridProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'history.stats' });
  const units = useUnits();
  const stats: (Stat | false)[] = [
    hasDistance && {
      label: t('distance'),
      value: formatDistance(run.distanceM, units),
      unit: getDistanceUnitLabel(units),
    },
    { label: t('time'), value: formatDuration(run.movingMs) },
    {
      label: t('averagePace'),
      value: formatPace(computePaceSPerKm(run.movingMs, run.distanceM), units),
      unit: getPaceUnitLabel(units),
    },
    run.result !== null && { label: t('course'), value: formatPercent(run.courseProgress) },
    {
      label: t('climb'),
      value: formatShortDistance(run.elevGainM, units),
      unit: getShortDistanceUnitLabel(units),
    },
    { label: t('averageHeartRate'), value: formatInteger(run.avgHr), unit: t('heartRateUnit') },
    { label: t('maxHeartRate'), value: formatInteger(run.maxHr), unit: t('heartRateUnit') },
    { label: t('cadence'), value: formatInteger(run.avgCadence), unit: t('cadenceUnit') },
  ];
  return <StatGrid stats={stats.filter((stat) => stat !== false)} />;
}
