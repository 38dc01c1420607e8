import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getRouteRace } from '../../engine/getRouteRace';
import { Course } from '../../engine/race/Course';
import type { Coordinate } from '../../types/geo';
import type { LiveRun } from '../../types/liveRun';
import type { RaceMetrics } from '../../types/race';
import RunMap from '../map/RunMap';

interface LiveMapProps {
  run: LiveRun;
  variant: 'live' | 'inset';
  isFollowingRunner?: boolean;
}

/** The ghost of a distance race has no position. */
function locateGhost(race: RaceMetrics, course: Course | undefined): Coordinate | undefined {
  if (race.ghostProgress === null) return race.pathGhost?.position;
  return course?.getCoordinate(race.ghostProgress * course.lengthM);
}

export default function LiveMap({
  run: { plan, metrics },
  variant,
  isFollowingRunner,
}: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const route = getRouteRace(plan)?.route;
  const course = useMemo(() => route && new Course(route), [route]);

  return (
    <RunMap
      variant={variant}
      // An inset is too small to tell the trail from the course.
      trail={route && variant === 'inset' ? undefined : metrics.trail}
      course={route?.points}
      runner={metrics.position}
      ghost={metrics.race && locateGhost(metrics.race, course)}
      isFollowingRunner={isFollowingRunner}
      progressM={metrics.race?.progressM}
      accessibilityLabel={t(route ? 'run.live.raceMap' : 'run.live.map')}
    />
  );
}
