import { PixelRatio } from 'react-native';
import { SPRITE_SIZES, type SpriteSize } from '../../theme/spacing';

/** The width and height of the hare, the ghost and the equipment, in sprite pixels. */
export const SPRITE_CELL_COUNT = 16;

/** Returns the size of one sprite pixel in points, snapped to a whole number of device pixels. */
export function getPixelSize(size: SpriteSize): number {
  return PixelRatio.roundToNearestPixel(SPRITE_SIZES[size] / SPRITE_CELL_COUNT);
}
