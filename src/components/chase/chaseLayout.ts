import { clamp } from '../../engine/interpolation';
import { computeGapM } from '../../engine/race/liveRace';
import { SCENERY_TILES } from '../../sprites/scenery';
import type { RaceMetrics, RacePlan } from '../../types/race';

// Lengths without a unit are in sprite pixels.
export const ROAD_HEIGHT = SCENERY_TILES.road.length;
/** From the edge of the scene to the centre of a distant ghost. */
const GHOST_MARGIN = 12;
/** After the race, the ghost waits this far to the side on which it finished. */
const RESULT_OFFSET = 20;
const PASSED_FLAG_OFFSET = -10;
/** Keeps a distant flag out of view. */
const FLAG_MARGIN = 2;

/** The scale is logarithmic: 7 m, or two seconds, are half a sprite, and 200 m are half a scene. */
const LOG_SCALE = 11;
const LOG_UNIT_M = 6;

/** Horizontal positions relative to the hare, which is in the centre. */
interface ChaseLayout {
  ghostOffset: number | null;
  /** Null when no label is shown. */
  ghostDistanceM: number | null;
  flagOffset: number | null;
}

/** aheadM is negative behind the runner. */
function scaleDistance(aheadM: number, maxOffset: number): number {
  const offset = Math.sign(aheadM) * LOG_SCALE * Math.log1p(Math.abs(aheadM) / LOG_UNIT_M);
  return Math.round(clamp(offset, -maxOffset, maxOffset));
}

export function computeChaseLayout(
  race: RaceMetrics,
  plan: RacePlan,
  columnCount: number,
): ChaseLayout {
  const { phase, remainingM, gapMs } = race;
  if (phase === 'complete') {
    const ghostOffset = (gapMs ?? 0) > 0 ? -RESULT_OFFSET : RESULT_OFFSET;
    return {
      ghostOffset: gapMs === null ? null : ghostOffset,
      ghostDistanceM: null,
      flagOffset: PASSED_FLAG_OFFSET,
    };
  }
  const gapM = computeGapM(race, plan);
  const edgeOffset = columnCount / 2;
  return {
    ghostOffset: gapM === null ? null : scaleDistance(-gapM, edgeOffset - GHOST_MARGIN),
    ghostDistanceM: gapM === null ? null : Math.abs(gapM),
    flagOffset: remainingM === null ? null : scaleDistance(remainingM, edgeOffset + FLAG_MARGIN),
  };
}
