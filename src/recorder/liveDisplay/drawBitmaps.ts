import { GHOST_GRID } from '../../sprites/ghost';
import { getHareGrid } from '../../sprites/hareEquipment';
import { getSpriteLayers, type SpriteGrid } from '../../sprites/spriteGrid';
import { clamp } from '../../engine/interpolation';
import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import { TONES } from '../../theme/colors';
import type { EquipmentId } from '../../types/profile';
import { memoizeLast } from '../../utils/memoizeLast';
import { Bitmap } from './Bitmap';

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

const SEGMENT_SIZE = { columnCount: SEGMENT_SPACING, rowCount: TRACK_HEIGHT };
const PASSED_SEGMENT = new Bitmap(SEGMENT_SIZE).drawRect(1, 1, 6, 3);
const REMAINING_SEGMENT = new Bitmap(SEGMENT_SIZE).drawRect(2, 2, 4, 1);

/** Reduces a sprite to one bit by keeping its two dark tones. */
function drawSprite(grid: SpriteGrid): Bitmap {
  const bitmap = new Bitmap(ICON_SIZE);
  const darkCells = getSpriteLayers(grid)
    .filter(({ color }) => color === TONES.dark || color === TONES.darkest)
    .flatMap((layer) => layer.cells);
  for (const { x, y } of darkCells) bitmap.drawPixel(x, y);
  return bitmap;
}

const GHOST = drawSprite(GHOST_GRID);

const drawHare = memoizeLast((equipmentId: EquipmentId | null): Bitmap =>
  drawSprite(getHareGrid('run1', equipmentId)),
);

function getTrackOffset(progress: number): number {
  return Math.round(clamp(progress, 0, 1) * TRACK_LENGTH);
}

const drawTrack = memoizeLast((passedSegmentCount: number): Bitmap => {
  const bitmap = new Bitmap(STRIP_SIZE);
  for (let index = 0; index < TRACK_LENGTH / SEGMENT_SPACING; index += 1) {
    const segment = index < passedSegmentCount ? PASSED_SEGMENT : REMAINING_SEGMENT;
    bitmap.drawBitmap(segment, SPRITE_SIZE / 2 + index * SEGMENT_SPACING, SPRITE_SIZE);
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
    const bitmap = track.clone().drawBitmap(drawHare(equipmentId), hareOffset, 0);
    if (ghostOffset !== null) bitmap.drawBitmap(GHOST, ghostOffset, SPRITE_SIZE + TRACK_HEIGHT);
    return bitmap.encode();
  },
);

export const drawIcon = memoizeLast((equipmentId: EquipmentId | null): EncodedBitmap =>
  drawHare(equipmentId).encode(),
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
