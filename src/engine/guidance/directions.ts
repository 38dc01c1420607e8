import type { Direction } from '../../types/guidance';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import type { PlanarPoint } from '../geo/projection';

const NORTH = { x: 0, y: 1 };
/** Clockwise, in quarter turns. */
const RELATIVE_DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;
const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

/** The clockwise angle between two vectors, from -180 to 180. */
export function computeAngleDeg(from: PlanarPoint, to: PlanarPoint): number {
  const radians = Math.atan2(from.y * to.x - from.x * to.y, from.x * to.x + from.y * to.y);
  return radians / RADIANS_PER_DEGREE;
}

/** Names the direction of vector relative to heading, or by the compass when heading is null. */
export function classifyDirection(vector: PlanarPoint, heading: PlanarPoint | null): Direction {
  const directions = heading ? RELATIVE_DIRECTIONS : COMPASS_DIRECTIONS;
  const quarterCount = Math.round(computeAngleDeg(heading ?? NORTH, vector) / 90);
  return directions[(quarterCount + directions.length) % directions.length];
}
