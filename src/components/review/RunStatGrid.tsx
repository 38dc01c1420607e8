import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Interruptions } from '../../engine/history/interruptions';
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

/** A shorter wait at either end of a run is not worth a figure. */
const MIN_SHOWN_IDLE_MS = 30_000;

interface RunStatGridProps {
  run: RunSummary;
  /** Null until the run's samples are loaded. */
  interruptions: Interruptions | null;
  /** False on a screen that shows the distance elsewhere. */
  hasDistance?: boolean;
}

export default function RunStatGrid({
  run,
  interruptions,
  hasDistance = true,
}: RunStatGridProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'history.stats' });
  const units = useUnits();
  // A build of a deleted route can have been counted on another route, with another time.
  const buildMs = run.mode === 'build' ? (run.unlinkedRace ?? run).raceMs : null;
  const stats: (Stat | false)[] = [
    hasDistance && {
      label: t('distance'),
      value: formatDistance(run.distanceM, units),
      unit: getDistanceUnitLabel(units),
    },
    { label: t('time'), value: formatDuration(run.movingMs) },
    buildMs !== null && { label: t('buildTime'), value: formatDuration(buildMs) },
    {
      label: t('averagePace'),
      value: formatPace(computePaceSPerKm(run.movingMs, run.distanceM), units),
      unit: getPaceUnitLabel(units),
    },
    run.result !== null && { label: t('course'), value: formatPercent(run.courseProgress) },
    !run.isIndoor && {
      label: t('climb'),
      value: formatShortDistance(run.elevGainM, units),
      unit: getShortDistanceUnitLabel(units),
    },
    { label: t('averageHeartRate'), value: formatInteger(run.avgHr), unit: t('heartRateUnit') },
    { label: t('maxHeartRate'), value: formatInteger(run.maxHr), unit: t('heartRateUnit') },
    { label: t('cadence'), value: formatInteger(run.avgCadence), unit: t('cadenceUnit') },
  ];
  if (interruptions) {
    const { elapsedMs, stopCount } = interruptions;
    const hasIdleTime = stopCount > 0 || elapsedMs - run.movingMs >= MIN_SHOWN_IDLE_MS;
    stats.push(
      hasIdleTime && { label: t('elapsed'), value: formatDuration(elapsedMs) },
      stopCount > 0 && { label: t('stops'), value: formatInteger(stopCount) },
    );
  }
  return <StatGrid stats={stats.filter((stat) => stat !== false)} />;
}
