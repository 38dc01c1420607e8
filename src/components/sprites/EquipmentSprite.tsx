import type { ReactElement } from 'react';
import { COLORS } from '../../theme/colors';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import type { EquipmentId } from '../../types/profile';
import { EQUIPMENT_GRIDS } from '../../sprites/equipment';
import Sprite from './Sprite';

interface EquipmentSpriteProps {
  equipmentId: EquipmentId;
  size: SpriteSize;
  /** Draws the item as a silhouette. */
  locked?: boolean;
}

export default function EquipmentSprite({
  equipmentId,
  size,
  locked = false,
}: EquipmentSpriteProps): ReactElement {
  return (
    <Sprite
      grid={EQUIPMENT_GRIDS[equipmentId]}
      size={SPRITE_SIZES[size]}
      color={locked ? COLORS.secondaryFill : undefined}
    />
  );
}
