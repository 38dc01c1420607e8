import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRouteRace } from '../../engine/getRouteRace';
import { Course } from '../../engine/race/Course';
import { SPACING } from '../../theme/spacing';
import type { LiveRun } from '../../types/liveRun';
import RunMap from '../map/RunMap';
import StatusBadge from './StatusBadge';

const MIN_HEIGHT = 80;

interface LiveMapProps {
  run: LiveRun;
  notice?: string;
}

/** Takes the height that the metrics leave. Banners overlay it, so that nothing shifts. */
export default function LiveMap({ run: { plan, metrics }, notice }: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { status, race } = metrics;
  const isGpsLost = metrics.gpsState === 'lost';
  const route = getRouteRace(plan)?.route;
  const course = useMemo(() => route && new Course(route), [route]);
  const ghostProgress = race?.ghostProgress ?? null;

  return (
    <View style={styles.container}>
      <RunMap
        trail={metrics.trail}
        course={route?.points}
        runner={metrics.position}
        ghost={
          ghostProgress === null ? null : course?.getCoordinate(ghostProgress * course.lengthM)
        }
        accessibilityLabel={t(plan.race ? 'run.live.raceMap' : 'run.live.map')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.banners}>
        {(status === 'paused' || status === 'autoPaused') && (
          <StatusBadge variant="title" message={t(`run.live.${status}`)} />
        )}
        {isGpsLost && <StatusBadge variant="title" message={t('run.live.gpsLost')} />}
        {!isGpsLost && race?.isOffCourse && (
          <StatusBadge variant="title" message={t('run.live.offCourse')} />
        )}
        {notice !== undefined && <StatusBadge variant="label" message={notice} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT },
  banners: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: SPACING.xs,
    gap: SPACING.xxs,
    pointerEvents: 'none',
  },
});
