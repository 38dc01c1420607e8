import { TONES } from '../theme/colors';
import type { Cell } from '../types/cell';

/** A rectangle of pixels, one string per row. `.` is transparent; see SYMBOL_COLORS for the rest. */
export type SpriteGrid = readonly string[];

/** Pixels to draw over a grid, with their top left corner at x and y. `_` erases a pixel. */
export interface SpritePatch extends Cell {
  rows: readonly string[];
}

/** Adjacent pixels of one row, starting at x. */
interface Span extends Cell {
  width: number;
}

interface SpriteLayer {
  color: string;
  cells: Cell[];
}

const TRANSPARENT_SYMBOL = '.';
const ERASE_SYMBOL = '_';
const SYMBOL_COLORS = { o: TONES.lightest, '-': TONES.light, '+': TONES.dark, '#': TONES.darkest };

function findSpans(grid: SpriteGrid, symbol: string): Span[] {
  const pattern = new RegExp(`[${symbol}]+`, 'g');
  return grid.flatMap((row, y) =>
    [...row.matchAll(pattern)].map((match) => ({ x: match.index, y, width: match[0].length })),
  );
}

/** Returns the spans of each tone that occurs in grid. */
export function getSpanLayers(grid: SpriteGrid): { color: string; spans: Span[] }[] {
  return Object.entries(SYMBOL_COLORS)
    .map(([symbol, color]) => ({ color, spans: findSpans(grid, symbol) }))
    .filter(({ spans }) => spans.length > 0);
}

/** Returns the cells of each tone that occurs in grid. */
export function getSpriteLayers(grid: SpriteGrid): SpriteLayer[] {
  return getSpanLayers(grid).map(({ color, spans }) => ({
    color,
    cells: spans.flatMap(({ x, y, width }) =>
      Array.from({ length: width }, (_, index) => ({ x: x + index, y })),
    ),
  }));
}

export function applyPatch(grid: SpriteGrid, patch: SpritePatch): SpriteGrid {
  return grid.map((row, y) =>
    [...row]
      .map((symbol, x) => {
        const patchSymbol = patch.rows[y - patch.y]?.[x - patch.x] ?? TRANSPARENT_SYMBOL;
        if (patchSymbol === ERASE_SYMBOL) return TRANSPARENT_SYMBOL;
        return patchSymbol === TRANSPARENT_SYMBOL ? symbol : patchSymbol;
      })
      .join(''),
  );
}
