import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import type { Route } from '../../types/route';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';
import PressableCard from '../common/PressableCard';
import RunMap from '../map/RunMap';

/** A longer name would take more than two lines at the title size on a narrow screen. */
const MAX_TITLE_LENGTH = 18;

/** In screen heights. Each mounted card can hold a native map. */
export const ROUTE_LIST_WINDOW_SIZE = 3;

interface RouteCardProps {
  route: Route;
  /** An extra line, such as the distance to the route's start. */
  detail?: string;
  onPress: () => unknown;
}

export default function RouteCard({ route, detail, onPress }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const length = formatDistanceWithUnit(route.lengthM, useUnits());
  const attempts = t('routes.attemptCount', { count: route.attemptCount });
  const best =
    route.bestMs === null
      ? t('routes.noGhost')
      : t('routes.bestTime', { time: formatDuration(route.bestMs) });

  return (
    <PressableCard
      accessibilityLabel={[route.name, length, attempts, best, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      thumbnail={
        <RunMap
          variant="thumbnail"
          course={route.points}
          accessibilityLabel={t('routes.map', { name: route.name })}
        />
      }
    >
      <PixelText variant={route.name.length > MAX_TITLE_LENGTH ? 'body' : 'title'}>
        {route.name}
      </PixelText>
      <LabelRow labels={[length, attempts]} />
      <PixelText>{best}</PixelText>
      {detail !== undefined && (
        <PixelText variant="label" color="muted">
          {detail}
        </PixelText>
      )}
    </PressableCard>
  );
}
