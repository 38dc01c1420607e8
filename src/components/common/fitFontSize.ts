export const MIN_FONT_SIZE = 9;

/** Android rounds a font size up to a whole device pixel, which widens every glyph. */
const GLYPH_ROUNDING_MARGIN = 0.5;

/** Returns the largest whole font size at which glyphCount glyphs of 1 em fit in width. */
export function fitFontSize(glyphCount: number, width: number, maxFontSize: number): number {
  const fittedFontSize = width / Math.max(glyphCount, 1) - GLYPH_ROUNDING_MARGIN;
  return Math.max(MIN_FONT_SIZE, Math.floor(Math.min(maxFontSize, fittedFontSize)));
}
