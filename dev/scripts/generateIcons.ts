import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { GHOST_GRID } from '../../src/sprites/ghost';
import { HARE_GRIDS } from '../../src/sprites/hare';
import { applyPatch, getSpriteLayers } from '../../src/sprites/spriteGrid';
import type { SpriteGrid, SpritePatch } from '../../src/sprites/spriteGrid';
import { COLORS } from '../../src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const BYTES_PER_PIXEL = 4;
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 } as const;

const LOGO_CELL_COUNT = 28;
const LOGO_PATCHES: SpritePatch[] = [
  { x: -1, y: 0, rows: GHOST_GRID },
  { x: 12, y: 11, rows: HARE_GRIDS.run1 },
  { x: 2, y: 21, rows: ['..+.+++++', '', '+.++++++', '', '...+.++++'] },
];
const LOGO_GRID = LOGO_PATCHES.reduce<SpriteGrid>(
  applyPatch,
  Array<string>(LOGO_CELL_COUNT).fill('.'.repeat(LOGO_CELL_COUNT)),
);

interface IconSpec {
  grid: SpriteGrid;
  sizePx: number;
  cellSizePx: number;
  /** Also removes the alpha channel, with which the App Store rejects an icon. */
  backgroundColor?: string;
  /** Replaces every tone. */
  foregroundColor?: string;
}

const ICON_SPECS: Record<string, IconSpec> = {
  'icon.png': {
    grid: LOGO_GRID,
    sizePx: 1024,
    cellSizePx: 30,
    backgroundColor: COLORS.accentBackground,
  },
  // Android's safe zone is a centred circle whose diameter is 66/108 of the image.
  'adaptive-icon.png': { grid: LOGO_GRID, sizePx: 1024, cellSizePx: 16 },
  // At 192 dp, Android masks the splash icon to the image's inscribed circle.
  'splash-icon.png': { grid: LOGO_GRID, sizePx: 1024, cellSizePx: 26 },
  // Android's status bar uses only the alpha channel, so the eyes are transparent.
  'notification-icon.png': {
    grid: GHOST_GRID.map((row) => row.replaceAll('#', '.')),
    sizePx: 96,
    cellSizePx: 6,
    foregroundColor: '#FFFFFF',
  },
};

function fillSquare(image: PNG, left: number, top: number, sizePx: number, color: string): void {
  const rgba = Buffer.from(`${color.slice(1)}ff`, 'hex');
  for (let y = top; y < top + sizePx; y += 1) {
    const offset = (y * image.width + left) * BYTES_PER_PIXEL;
    image.data.fill(rgba, offset, offset + sizePx * BYTES_PER_PIXEL);
  }
}

function renderIcon(spec: IconSpec): Buffer {
  const { grid, sizePx, cellSizePx, backgroundColor, foregroundColor } = spec;
  const image = new PNG({ width: sizePx, height: sizePx });
  if (backgroundColor) fillSquare(image, 0, 0, sizePx, backgroundColor);

  const marginPx = (sizePx - grid.length * cellSizePx) / 2;
  for (const layer of getSpriteLayers(grid)) {
    const color = foregroundColor ?? layer.color;
    for (const { x, y } of layer.cells) {
      fillSquare(image, marginPx + x * cellSizePx, marginPx + y * cellSizePx, cellSizePx, color);
    }
  }
  return PNG.sync.write(image, { colorType: PNG_COLOR_TYPES[backgroundColor ? 'rgb' : 'rgba'] });
}

for (const [fileName, spec] of Object.entries(ICON_SPECS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderIcon(spec));
}
