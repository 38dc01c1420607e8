import { TONES } from '../theme/colors';
import type { Cell } from '../types/cell';

/** A square of pixels, one string per row. `.` is transparent; see SYMBOL_COLORS for the rest. */
export type SpriteGrid = readonly string[];

/** Pixels to draw over a grid, with their top left corner at x and y. `_` erases a pixel. */
export interface SpritePatch extends Cell {
  rows: readonly string[];
}

interface SpriteLayer {
  color: string;
  cells: Cell[];
}

const TRANSPARENT_SYMBOL = '.';
const ERASE_SYMBOL = '_';
const SYMBOL_COLORS = { o: TONES.lightest, '-': TONES.light, '+': TONES.dark, '#': TONES.darkest };

function findCells(grid: SpriteGrid, isMatch: (symbol: string) => boolean): Cell[] {
  return grid.flatMap((row, y) =>
    [...row].flatMap((symbol, x) => (isMatch(symbol) ? { x, y } : [])),
  );
}

/** Returns the cells of each tone that occurs in grid. */
export function getSpriteLayers(grid: SpriteGrid): SpriteLayer[] {
  return Object.entries(SYMBOL_COLORS)
    .map(([layerSymbol, color]) => ({
      color,
      cells: findCells(grid, (symbol) => symbol === layerSymbol),
    }))
    .filter(({ cells }) => cells.length > 0);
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
