import { GHOST_GRID } from '../../sprites/ghost';
import { getHareGrid } from '../../sprites/hareEquipment';
import { getSpriteLayers, type SpriteGrid } from '../../sprites/spriteGrid';
import { clamp } from '../../engine/interpolation';
import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import { TONES } from '../../theme/colors';
import type { Cell } from '../../types/cell';
import type { EquipmentId } from '../../types/profile';
import { memoizeLast } from '../../utils/memoizeLast';
import { Bitmap, listRectCells } from './Bitmap';

// All lengths are in bitmap pixels.
const SPRITE_SIZE = GHOST_GRID.length;
const ICON_SIZE = { columnCount: SPRITE_SIZE, rowCount: SPRITE_SIZE };
/** The hare runs above the track and the ghost below it, so neither hides the other. */
const TRACK_HEIGHT = 5;
const TRACK_LENGTH = 176;
const STRIP_SIZE = {
  columnCount: TRACK_LENGTH + SPRITE_SIZE,
  rowCount: 2 * SPRITE_SIZE + TRACK_HEIGHT,
};
const SEGMENT_SPACING = 8;
/** The ground that the track covers in a race with no end. */
const CHASE_LENGTH_M = 500;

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

const drawTrack = memoizeLast((passedSegmentCount: number): Bitmap => {
  const bitmap = new Bitmap(STRIP_SIZE);
  for (let index = 0; index < TRACK_LENGTH / SEGMENT_SPACING; index += 1) {
    const segment = index < passedSegmentCount ? PASSED_SEGMENT : REMAINING_SEGMENT;
    bitmap.drawCells(segment, SPRITE_SIZE / 2 + index * SEGMENT_SPACING, SPRITE_SIZE);
  }
  return bitmap;
});

const drawStrip = memoizeLast(
  (
    track: Bitmap,
    hareOffset: number,
    ghostOffset: number | null,
    equipmentId: EquipmentId | null,
  ): EncodedBitmap => {
    const bitmap = track.clone().drawCells(getHareCells(equipmentId), hareOffset);
    if (ghostOffset !== null) {
      bitmap.drawCells(getDarkCells(GHOST_GRID), ghostOffset, SPRITE_SIZE + TRACK_HEIGHT);
    }
    return bitmap.encode();
  },
);

export const drawIcon = memoizeLast((equipmentId: EquipmentId | null): EncodedBitmap =>
  new Bitmap(ICON_SIZE).drawCells(getHareCells(equipmentId)).encode(),
);

/** A race from its start to its finish. Both progress values are from 0 to 1. */
export function drawCourseStrip(
  courseProgress: number,
  ghostProgress: number | null,
  equipmentId: EquipmentId | null,
): EncodedBitmap {
  const hareOffset = getTrackOffset(courseProgress);
  const ghostOffset = ghostProgress === null ? null : getTrackOffset(ghostProgress);
  const track = drawTrack(Math.floor(hareOffset / SEGMENT_SPACING));
  return drawStrip(track, hareOffset, ghostOffset, equipmentId);
}

/** A race with no end: the hare is in the centre, and gapM ahead of the ghost. */
export function drawChaseStrip(gapM: number, equipmentId: EquipmentId | null): EncodedBitmap {
  const ghostOffset = getTrackOffset(0.5 - gapM / CHASE_LENGTH_M);
  return drawStrip(drawTrack(0), getTrackOffset(0.5), ghostOffset, equipmentId);
}
