import { GHOST_GRID } from '../../sprites/ghost';
import { getHareGrid } from '../../sprites/hareEquipment';
import { getSpriteLayers, type SpriteGrid } from '../../sprites/spriteGrid';
import { clamp } from '../../engine/interpolation';
import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import { TONES } from '../../theme/colors';
import type { Cell } from '../../types/cell';
import type { Coordinate, Trail } from '../../types/geo';
import type { EquipmentId } from '../../types/profile';
import { fitViewport, locateCell, rasterizeTrail } from '../../utils/pixelTrail';
import { Bitmap } from './Bitmap';
import { memoizeLast } from './memoizeLast';

// All lengths are in bitmap pixels.
const SPRITE_SIZE = GHOST_GRID.length;
const ICON_SIZE = { columnCount: SPRITE_SIZE, rowCount: SPRITE_SIZE };
const TRAIL_SIZE = { columnCount: 48, rowCount: 48 };
const TRAIL_MARGIN = 2;
/** About one point per pixel of a loop that fills the bitmap. */
const TRAIL_POINT_COUNT = 160;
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

const POSITION_MARKER = listRectCells(-2, -2, 5, 5);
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

/** Keeps every nth point, and the ends of each segment. */
function downsampleTrail(trail: Trail): Trail {
  const pointCount = trail.reduce((count, segment) => count + segment.length, 0);
  const stride = Math.ceil(pointCount / TRAIL_POINT_COUNT);
  return trail.map((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1),
  );
}

const drawStripAtOffsets = memoizeLast(
  (hareOffset: number, ghostOffset: number, equipmentId: EquipmentId | null): EncodedBitmap => {
    const bitmap = new Bitmap(STRIP_SIZE);
    for (let offset = 0; offset < TRACK_LENGTH; offset += SEGMENT_SPACING) {
      const segment = offset + SEGMENT_SPACING <= hareOffset ? PASSED_SEGMENT : REMAINING_SEGMENT;
      bitmap.drawCells(segment, SPRITE_SIZE / 2 + offset, SPRITE_SIZE);
    }
    return bitmap
      .drawCells(getHareCells(equipmentId), hareOffset)
      .drawCells(getDarkCells(GHOST_GRID), ghostOffset, SPRITE_SIZE + TRACK_HEIGHT)
      .encode();
  },
);

export const drawIcon = memoizeLast((equipmentId: EquipmentId | null): EncodedBitmap =>
  new Bitmap(ICON_SIZE).drawCells(getHareCells(equipmentId)).encode(),
);

/** Returns null before the first fix. */
export function drawTrail(trail: Trail, position: Coordinate | null): EncodedBitmap | null {
  const segments = downsampleTrail(trail);
  // During a manual pause, position moves away from trail.
  const viewport = position && fitViewport([...segments, [position]], TRAIL_SIZE, TRAIL_MARGIN);
  if (!viewport) return null;
  const { x, y } = locateCell(position, viewport);
  return new Bitmap(TRAIL_SIZE)
    .drawCells(rasterizeTrail(segments, viewport))
    .drawCells(POSITION_MARKER, x, y)
    .encode();
}

/** Both progress values are from 0 to 1. */
export function drawStrip(
  courseProgress: number,
  ghostProgress: number,
  equipmentId: EquipmentId | null,
): EncodedBitmap {
  return drawStripAtOffsets(
    getTrackOffset(courseProgress),
    getTrackOffset(ghostProgress),
    equipmentId,
  );
}
