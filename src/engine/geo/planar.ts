import { clamp, interpolateLinear } from '../interpolation';
import type { PlanarPoint } from './projection';

export function computePlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoint(
  from: PlanarPoint,
  to: PlanarPoint,
  fraction: number,
): PlanarPoint {
  return {
    x: interpolateLinear(from.x, to.x, fraction),
    y: interpolateLinear(from.y, to.y, fraction),
  };
}

/** The unit vector from `from` to `to`, or the zero vector when they coincide. */
export function computeDirection(from: PlanarPoint, to: PlanarPoint): PlanarPoint {
  const lengthM = computePlanarDistanceM(from, to);
  if (lengthM === 0) return { x: 0, y: 0 };
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

/** Where `point` projects onto the line through `from` (0) and `to` (1). It is not clamped. */
export function computeLineFraction(
  point: PlanarPoint,
  from: PlanarPoint,
  to: PlanarPoint,
): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / squaredLength;
}

export function computeSegmentDistanceM(
  point: PlanarPoint,
  from: PlanarPoint,
  to: PlanarPoint,
): number {
  const fraction = clamp(computeLineFraction(point, from, to), 0, 1);
  return computePlanarDistanceM(point, interpolatePoint(from, to, fraction));
}
