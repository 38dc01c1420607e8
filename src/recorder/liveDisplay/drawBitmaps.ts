import { GHOST_GRID } from '../../components/sprites/ghost';
import { getHareGrid } from '../../components/sprites/hareEquipment';
import { getSpriteLayers, type SpriteGrid } from '../../components/sprites/spriteGrid';
import { clamp } from '../../engine/interpolation';
import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import { TONES } from '../../theme/colors';
import type { Coordinate, Trail } from '../../types/geo';
import type { EquipmentId } from '../../types/profile';
import type { Cell } from '../../utils/pixelPath';
import { fitViewport, locateCell, rasterizeTrail } from '../../utils/pixelTrail';
import { Bitmap } from './Bitmap';

// All lengths are in bitmap pixels.
const SPRITE_SIZE = GHOST_GRID.length;
const ICON_SIZE = { columnCount: SPRITE_SIZE, rowCount: SPRITE_SIZE };
const TRAIL_SIZE = { columnCount: 48, rowCount: 48 };
const TRAIL_MARGIN = 2;
/** The hare runs above the track and the ghost below it, so neither hides the other. */
const TRACK_HEIGHT = 5;
const TRACK_LENGTH = 176;
const STRIP_SIZE = {
  columnCount: TRACK_LENGTH + SPRITE_SIZE,
  rowCount: 2 * SPRITE_SIZE + TRACK_HEIGHT,
};
const SEGMENT_SPACING = 8;

function listRectCells(left: number, top: number, width: number, height: number): Cell[] {
  return Array.from({ length: width * height }, (_, index) => ({
    x: left + (index % width),
    y: top + Math.floor(index / width),
  }));
}

const POSITION_MARKER = listRectCells(-1, -1, 3, 3);
const PASSED_SEGMENT = listRectCells(1, 1, 6, 3);
const REMAINING_SEGMENT = listRectCells(2, 2, 4, 1);

const darkCellCache = new WeakMap<SpriteGrid, Cell[]>();

/** Reduces a sprite to one bit by keeping its two dark tones. */
function getDarkCells(grid: SpriteGrid): Cell[] {
  const cells =
    darkCellCache.get(grid) ??
    getSpriteLayers(grid)
      .filter(({ color }) => color === TONES.dark || color === TONES.darkest)
      .flatMap((layer) => layer.cells);
  darkCellCache.set(grid, cells);
  return cells;
}

function getHareCells(equipmentId: EquipmentId | null): Cell[] {
  return getDarkCells(getHareGrid('run1', equipmentId));
}

function getTrackOffset(progress: number): number {
  return Math.round(clamp(progress, 0, 1) * TRACK_LENGTH);
}

export function drawIcon(equipmentId: EquipmentId | null): EncodedBitmap {
  return new Bitmap(ICON_SIZE).drawCells(getHareCells(equipmentId)).encode();
}

/** The bitmap is blank before the first fix. */
export function drawTrail(trail: Trail, position: Coordinate | null): EncodedBitmap {
  const bitmap = new Bitmap(TRAIL_SIZE);
  // During a manual pause, position moves away from trail.
  const viewport = position && fitViewport([...trail, [position]], TRAIL_SIZE, TRAIL_MARGIN);
  if (viewport) {
    const { x, y } = locateCell(position, viewport);
    bitmap.drawCells(rasterizeTrail(trail, viewport)).drawCells(POSITION_MARKER, x, y);
  }
  return bitmap.encode();
}

/** Both progress values are from 0 to 1. */
export function drawStrip(
  courseProgress: number,
  ghostProgress: number,
  equipmentId: EquipmentId | null,
): EncodedBitmap {
  const bitmap = new Bitmap(STRIP_SIZE);
  const hareOffset = getTrackOffset(courseProgress);
  for (let offset = 0; offset < TRACK_LENGTH; offset += SEGMENT_SPACING) {
    const segment = offset + SEGMENT_SPACING <= hareOffset ? PASSED_SEGMENT : REMAINING_SEGMENT;
    bitmap.drawCells(segment, SPRITE_SIZE / 2 + offset, SPRITE_SIZE);
  }
  return bitmap
    .drawCells(getHareCells(equipmentId), hareOffset)
    .drawCells(getDarkCells(GHOST_GRID), getTrackOffset(ghostProgress), SPRITE_SIZE + TRACK_HEIGHT)
    .encode();
}
