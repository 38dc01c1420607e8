import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import { fitFontSize } from './fitFontSize';

/**
 * Returns the font size that fits a view's width less reservedWidth, and its onLayout handler.
 * The width is not React state, so that a layout renders only the texts that it shrinks.
 */
export function useFittedFontSize(
  glyphCount: number,
  reservedWidth: number,
  maxFontSize: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [widthStore] = useState(() => createStore(() => Infinity));
  const fontSize = useStore(widthStore, (width) =>
    fitFontSize(glyphCount, width - reservedWidth, maxFontSize),
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) widthStore.setState(layout.width);
  }

  return [fontSize, handleLayout];
}
