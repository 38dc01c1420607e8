import { useContext, type ReactElement } from 'react';
import { getHareGrid } from '../../sprites/hareEquipment';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import type { EquipmentId } from '../../types/profile';
import { EquipmentContext } from './EquipmentContext';
import Sprite from './Sprite';
import SpriteLoop from './SpriteLoop';

const RUN_FRAMES = ['run1', 'run2'] as const;

export type HarePose = 'idle' | 'run' | 'victory';

interface HareSpriteProps {
  size: SpriteSize;
  pose?: HarePose;
  /** Replaces the equipped item from EquipmentContext, to preview another one. */
  equipmentId?: EquipmentId | null;
}

export default function HareSprite({
  size,
  pose = 'idle',
  equipmentId,
}: HareSpriteProps): ReactElement {
  const equippedItemId = useContext(EquipmentContext);
  const itemId = equipmentId ?? equippedItemId;
  if (pose !== 'run') return <Sprite grid={getHareGrid(pose, itemId)} size={SPRITE_SIZES[size]} />;
  return <SpriteLoop frames={RUN_FRAMES.map((frame) => getHareGrid(frame, itemId))} size={size} />;
}
