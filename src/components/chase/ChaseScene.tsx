import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { classifyFinish } from '../../engine/race/liveRace';
import { useOvertakeCount } from '../../hooks/useOvertakeCount';
import { useUnits } from '../../hooks/useProfile';
import type { SpriteSize } from '../../theme/spacing';
import type { RaceMetrics, RacePlan } from '../../types/race';
import { formatAdaptiveDistance } from '../../utils/formatRace';
import type { HarePose } from '../sprites/HareSprite';
import { getPixelSize } from '../sprites/pixelSize';
import ChaseFlag from './ChaseFlag';
import ChaseGhost from './ChaseGhost';
import ChaseHare from './ChaseHare';
import { computeChaseLayout } from './chaseLayout';
import Scenery from './Scenery';

interface ChaseSceneProps {
  race: RaceMetrics;
  plan: RacePlan;
  spriteSize: SpriteSize;
  isMoving: boolean;
}

function selectHarePose({ race, plan, isMoving }: ChaseSceneProps): HarePose {
  const hasWon =
    race.phase === 'complete' &&
    ((race.gapMs ?? 0) > 0 || classifyFinish(race.raceMs, plan) !== 'finished');
  if (hasWon) return 'victory';
  return isMoving ? 'run' : 'idle';
}

/** A side view of the race that fills its parent. Screen readers get the gap and the strip instead. */
export default function ChaseScene(props: ChaseSceneProps): ReactElement {
  const { race, plan, spriteSize, isMoving } = props;
  const units = useUnits();
  const overtakeCount = useOvertakeCount(race.gapMs);
  const pixelSize = getPixelSize(spriteSize);
  const columnCount = Math.ceil(useWindowDimensions().width / pixelSize);
  const centerColumn = Math.floor(columnCount / 2);
  const { ghostOffset, ghostDistanceM, flagOffset } = computeChaseLayout(race, plan, columnCount);

  return (
    <View aria-hidden style={styles.scene}>
      <Scenery columnCount={columnCount} pixelSize={pixelSize} isMoving={isMoving} />
      {flagOffset !== null && (
        <ChaseFlag column={centerColumn + flagOffset} pixelSize={pixelSize} />
      )}
      {ghostOffset !== null && (
        <ChaseGhost
          centerColumn={centerColumn + ghostOffset}
          label={ghostDistanceM === null ? null : formatAdaptiveDistance(ghostDistanceM, units)}
          size={spriteSize}
          isMoving={isMoving}
        />
      )}
      <ChaseHare
        centerColumn={centerColumn}
        size={spriteSize}
        pose={selectHarePose(props)}
        overtakeCount={overtakeCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
