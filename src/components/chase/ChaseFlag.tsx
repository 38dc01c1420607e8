import { memo, type ReactElement } from 'react';
import { FLAG_GRID } from '../../sprites/scenery';
import Sprite from '../sprites/Sprite';
import RoadPosition from './RoadPosition';

interface ChaseFlagProps {
  /** The position of the pole, in sprite pixels. */
  column: number;
  pixelSize: number;
}

export default memo(function ChaseFlag({ column, pixelSize }: ChaseFlagProps): ReactElement {
  return (
    <RoadPosition column={column} pixelSize={pixelSize}>
      <Sprite grid={FLAG_GRID} size={FLAG_GRID.length * pixelSize} />
    </RoadPosition>
  );
});
