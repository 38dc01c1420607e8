/** All lengths are in points. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const BORDER_WIDTH = 2;
export const MIN_TOUCH_SIZE = 48;
export const ICON_SIZE = 24;

/** Multiples of the 16-pixel grid, so that all pixels of a sprite have the same size. */
export const SPRITE_SIZES = { xs: 16, sm: 32, md: 48, ml: 64, lg: 80, xl: 96, xxl: 160 } as const;

export type SpriteSize = keyof typeof SPRITE_SIZES;
