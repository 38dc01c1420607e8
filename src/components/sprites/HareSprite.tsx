import { useContext, useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import type { EquipmentId } from '../../types/profile';
import { getHareGrid } from '../../sprites/hareEquipment';
import { EquipmentContext } from './EquipmentContext';
import Sprite from './Sprite';

const FRAME_DURATION_MS = 250;

interface HareSpriteProps {
  size: SpriteSize;
  pose?: 'idle' | 'run' | 'victory';
  /** Replaces the equipped item from EquipmentContext, to preview another one. */
  equipmentId?: EquipmentId | null;
}

export default function HareSprite({
  size,
  pose = 'idle',
  equipmentId,
}: HareSpriteProps): ReactElement {
  const equippedItemId = useContext(EquipmentContext);
  const isAnimated = !useReducedMotion() && pose === 'run';
  const [runFrame, setRunFrame] = useState<'run1' | 'run2'>('run1');

  useEffect(() => {
    if (!isAnimated) return undefined;
    const timer = setInterval(
      () => setRunFrame((frame) => (frame === 'run1' ? 'run2' : 'run1')),
      FRAME_DURATION_MS,
    );
    return () => clearInterval(timer);
  }, [isAnimated]);

  const grid = getHareGrid(pose === 'run' ? runFrame : pose, equipmentId ?? equippedItemId);
  return <Sprite grid={grid} size={SPRITE_SIZES[size]} />;
}
