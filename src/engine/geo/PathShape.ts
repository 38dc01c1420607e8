import type { Coordinate, Outline, Trail } from '../../types/geo';
import { decodeOutline } from './outline';
import { computeSegmentDistanceM } from './planar';
import { createProjection, type PlanarPoint, type Projection } from './projection';

/** A coarse path that answers whether it passes near a position, without any sample. */
export class PathShape {
  readonly projection: Projection;
  readonly paths: readonly (readonly PlanarPoint[])[];
  readonly bounds = { minX: 0, maxX: 0, minY: 0, maxY: 0 };

  /** The true path is within toleranceM of trail, which must have a point. */
  constructor(
    trail: Trail,
    readonly toleranceM: number,
  ) {
    const { bounds } = this;
    this.projection = createProjection(trail[0][0]);
    this.paths = trail.map((path) =>
      path.map((coordinate) => this.projection.toPlanar(coordinate)),
    );
    for (const path of this.paths) {
      for (const { x, y } of path) {
        if (x < bounds.minX) bounds.minX = x;
        if (x > bounds.maxX) bounds.maxX = x;
        if (y < bounds.minY) bounds.minY = y;
        if (y > bounds.maxY) bounds.maxY = y;
      }
    }
  }

  /** With a heading, only the parts of the path that lead less than 90° from it count. */
  isNear(coordinate: Coordinate, radiusM: number, heading?: PlanarPoint): boolean {
    const point = this.projection.toPlanar(coordinate);
    const maxDistanceM = radiusM + this.toleranceM;
    const minX = point.x - maxDistanceM;
    const maxX = point.x + maxDistanceM;
    const minY = point.y - maxDistanceM;
    const maxY = point.y + maxDistanceM;
    const { bounds } = this;
    if (bounds.maxX < minX || bounds.minX > maxX || bounds.maxY < minY || bounds.minY > maxY)
      return false;
    for (const path of this.paths) {
      for (let index = 1; index < path.length; index += 1) {
        const from = path[index - 1];
        const to = path[index];
        if ((from.x < minX && to.x < minX) || (from.x > maxX && to.x > maxX)) continue;
        if ((from.y < minY && to.y < minY) || (from.y > maxY && to.y > maxY)) continue;
        if (heading && (to.x - from.x) * heading.x + (to.y - from.y) * heading.y <= 0) continue;
        if (computeSegmentDistanceM(point, from, to) <= maxDistanceM) return true;
      }
    }
    return false;
  }
}

/** Each path is compared with many positions and other paths, so its shape is created once. */
const shapeCache = new WeakMap<object, PathShape>();

function cacheShape(key: object, shape: PathShape): PathShape {
  shapeCache.set(key, shape);
  return shape;
}

/** Returns null for a run without positions. */
export function getOutlineShape(outline: Outline): PathShape | null {
  if (outline.polylines.length === 0) return null;
  return (
    shapeCache.get(outline) ??
    cacheShape(outline, new PathShape(decodeOutline(outline), outline.toleranceM))
  );
}

export function isOutlineDecoded(outline: Outline): boolean {
  return outline.polylines.length === 0 || shapeCache.has(outline);
}

export function getRouteShape(points: readonly Coordinate[]): PathShape {
  return shapeCache.get(points) ?? cacheShape(points, new PathShape([points], 0));
}
