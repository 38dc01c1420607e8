import { SPACING, type SpriteSize } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';
import type { ButtonProps } from '../common/Button';

/** In a smaller safe area, the regular layout would leave no room for the chase view. */
const MIN_REGULAR_SIZE = { width: 360, height: 740 };

export const SIDE_MARGIN = SPACING.lg;

/** The sizes on Live run. No text is smaller than `caption`. */
export interface LiveLayout {
  isCompact: boolean;
  spacing: number;
  chaseSpriteSize: SpriteSize;
  stripSpriteSize: SpriteSize;
  /** The line below the gap, and the distance to go. */
  detailVariant: TextVariant;
  /** Time and distance. */
  mainVariant: TextVariant;
  gridVariant: TextVariant;
  buttonSize: ButtonProps['size'];
}

const REGULAR_LAYOUT: LiveLayout = {
  isCompact: false,
  spacing: SPACING.sm,
  chaseSpriteSize: 'lg',
  stripSpriteSize: 'sm',
  detailVariant: 'emphasis',
  mainVariant: 'display',
  gridVariant: 'metric',
  buttonSize: 'large',
};

const COMPACT_LAYOUT: LiveLayout = {
  isCompact: true,
  spacing: SPACING.xs,
  chaseSpriteSize: 'ml',
  stripSpriteSize: 'xs',
  detailVariant: 'caption',
  mainVariant: 'metric',
  gridVariant: 'value',
  buttonSize: 'regular',
};

export function selectLiveLayout(width: number, height: number): LiveLayout {
  const isRegular = width >= MIN_REGULAR_SIZE.width && height >= MIN_REGULAR_SIZE.height;
  return isRegular ? REGULAR_LAYOUT : COMPACT_LAYOUT;
}
