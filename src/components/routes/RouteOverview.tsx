import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { BORDER } from '../../theme/borders';
import type { Route } from '../../types/route';
import { formatDistance, formatInteger, getDistanceUnitLabel } from '../../utils/format';
import StatGrid from '../common/StatGrid';
import RunMap from '../map/RunMap';
import BestTimeCard from './BestTimeCard';

interface RouteOverviewProps {
  route: Route;
}

/** A route's map, best time, length and attempt count. */
export default function RouteOverview({ route }: RouteOverviewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { name, points, lengthM, attemptCount } = route;
  const stats = [
    {
      label: t('routes.detail.length'),
      value: formatDistance(lengthM, units),
      unit: getDistanceUnitLabel(units),
    },
    { label: t('routes.attempts.title'), value: formatInteger(attemptCount) },
  ];

  return (
    <>
      <View style={BORDER}>
        <RunMap course={points} accessibilityLabel={t('routes.map', { name })} />
      </View>
      <BestTimeCard route={route} />
      <StatGrid stats={stats} />
    </>
  );
}
