import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunSeries } from '../../engine/stats/series';
import { useUnits } from '../../hooks/useProfile';
import {
  formatInteger,
  formatPace,
  formatShortDistance,
  getPaceUnitLabel,
  getShortDistanceUnitLabel,
} from '../../utils/format';
import SeriesCard from './SeriesCard';

interface RunChartsProps {
  series: RunSeries;
  distanceM: number;
}

export default memo(function RunCharts({ series, distanceM }: RunChartsProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <>
      <SeriesCard
        title={t('history.charts.pace')}
        unit={getPaceUnitLabel(units)}
        series={series.pace}
        distanceM={distanceM}
        axisKind="inverted"
        formatValue={(paceSPerKm) => formatPace(paceSPerKm, units)}
      />
      <SeriesCard
        title={t('history.charts.heartRate')}
        unit={t('history.stats.heartRateUnit')}
        series={series.heartRate}
        distanceM={distanceM}
        formatValue={formatInteger}
      />
      <SeriesCard
        title={t('history.charts.elevation')}
        unit={getShortDistanceUnitLabel(units)}
        series={series.elevation}
        distanceM={distanceM}
        formatValue={(altitudeM) => formatShortDistance(altitudeM, units)}
      />
    </>
  );
});
