import type { ReactElement } from 'react';
import { COLORS } from '../../theme/colors';
import { ICON_SIZE } from '../../theme/spacing';
import { ICON_GRIDS, type IconName } from '../../sprites/icons';
import Sprite from './Sprite';

interface PixelIconProps {
  name: IconName;
  color?: string;
}

export default function PixelIcon({ name, color = COLORS.text }: PixelIconProps): ReactElement {
  return <Sprite grid={ICON_GRIDS[name]} size={ICON_SIZE} color={color} />;
}
