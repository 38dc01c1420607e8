import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfileStore } from '../../hooks/useStores';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import type { LiveRun } from '../../types/liveRun';
import ChaseInset from '../chase/ChaseInset';
import ChaseScene from '../chase/ChaseScene';
import LiveMap from './LiveMap';
import OverviewSwitches from './OverviewSwitches';
import RunBanners from './RunBanners';

/** In sprite heights: the road, the ghost and its label. */
const MIN_HEIGHT_RATIO = 2;

interface LiveOverviewProps {
  run: LiveRun;
  spriteSize: SpriteSize;
  isStale: boolean;
}

/** The chase view or the map, in the height that the metrics leave. */
export default function LiveOverview({
  run,
  spriteSize,
  isStale,
}: LiveOverviewProps): ReactElement {
  const raceView = useProfileStore((state) => state.profile.raceView);
  const mapFollowsRunner = useProfileStore((state) => state.profile.mapFollowsRunner);
  const { plan, metrics } = run;

  return (
    <View style={[styles.container, { minHeight: MIN_HEIGHT_RATIO * SPRITE_SIZES[spriteSize] }]}>
      {plan.race && metrics.race && raceView === 'chase' ? (
        <>
          <ChaseScene
            race={metrics.race}
            plan={plan.race}
            spriteSize={spriteSize}
            isMoving={metrics.status === 'recording' && !isStale}
          />
          <ChaseInset spriteSize={spriteSize}>
            <LiveMap run={run} variant="inset" />
          </ChaseInset>
        </>
      ) : (
        <LiveMap run={run} variant="live" isFollowingRunner={mapFollowsRunner} />
      )}
      <OverviewSwitches isRace={metrics.race !== null} />
      {!isStale && <RunBanners run={run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
