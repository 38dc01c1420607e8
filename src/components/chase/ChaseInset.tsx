import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { SPACING, type SpriteSize } from '../../theme/spacing';
import { getPixelSize } from '../sprites/pixelSize';

// In sprite pixels.
const WIDTH = 24;
const MIN_HEIGHT = 8;
const MAX_HEIGHT = 19;
/** The road, the ghost and its label. */
const CLEARANCE = 28;

interface ChaseInsetProps {
  spriteSize: SpriteSize;
  children: ReactNode;
}

/** A frame in the sky of the chase view. In a low scene it shrinks, to stay above the ghost. */
export default function ChaseInset({ spriteSize, children }: ChaseInsetProps): ReactElement {
  const pixelSize = getPixelSize(spriteSize);
  const bounds = {
    bottom: CLEARANCE * pixelSize + SPACING.xxs,
    width: WIDTH * pixelSize,
    minHeight: MIN_HEIGHT * pixelSize,
    maxHeight: MAX_HEIGHT * pixelSize,
  };
  return <View style={[styles.frame, bounds]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { ...BORDER, position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
