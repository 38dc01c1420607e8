import type { ReactElement } from 'react';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';
import { GHOST_GRID } from '../../sprites/ghost';
import Sprite from './Sprite';

interface GhostSpriteProps {
  size: SpriteSize;
}

export default function GhostSprite({ size }: GhostSpriteProps): ReactElement {
  return <Sprite grid={GHOST_GRID} size={SPRITE_SIZES[size]} />;
}
