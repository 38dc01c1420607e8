import { memo, type ReactElement } from 'react';
import type { SpriteSize } from '../../theme/spacing';
import Celebration from '../animation/Celebration';
import HareSprite, { type HarePose } from '../sprites/HareSprite';
import { getPixelSize, SPRITE_CELL_COUNT } from '../sprites/pixelSize';
import RoadPosition from './RoadPosition';

interface ChaseHareProps {
  centerColumn: number;
  size: SpriteSize;
  pose: HarePose;
  overtakeCount: number;
}

/** Celebrates each overtake, and a victory. */
export default memo(function ChaseHare({
  centerColumn,
  size,
  pose,
  overtakeCount,
}: ChaseHareProps): ReactElement {
  return (
    <RoadPosition column={centerColumn - SPRITE_CELL_COUNT / 2} pixelSize={getPixelSize(size)}>
      <Celebration size={size} playCount={overtakeCount + (pose === 'victory' ? 1 : 0)}>
        <HareSprite size={size} pose={pose} />
      </Celebration>
    </RoadPosition>
  );
});
