import type { Coordinate } from '../../types/geo';
import { computeCumulativeDistancesM } from '../geo/distance';
import {
  computeDirection,
  computeLineFraction,
  computePlanarDistanceM,
  interpolatePoint,
} from '../geo/planar';
import { createProjection, type PlanarPoint, type Projection } from '../geo/projection';
import { SegmentTree, type SegmentQuery } from '../geo/SegmentTree';
import { clamp, findLowerBound, interpolateLinear } from '../interpolation';
import type { RouteGeometry } from './routeGeometry';

/** A runner further than this from the route is off course. */
export const MAX_LATERAL_M = 50;
/** A race that skips more of its route is incomplete. */
export const MAX_SKIPPED_FRACTION = 0.1;

/** The point at which one pass of the route comes closest to the runner. */
export interface CourseMatch {
  /** The distance along the route. */
  offsetM: number;
  /** The distance from the runner. */
  lateralM: number;
  /** The route's unit direction. */
  direction: PlanarPoint;
}

/** A route of at least two points in planar coordinates, indexed for matching. */
export class Course {
  readonly lengthM: number;
  /** Rounded up, so that a start at exactly MAX_SKIPPED_FRACTION counts. */
  readonly maxSkippedM: number;
  readonly projection: Projection;
  readonly startPoint: PlanarPoint;
  readonly endPoint: PlanarPoint;
  private readonly path: PlanarPoint[];
  private readonly directions: PlanarPoint[];
  private readonly offsetsM: number[];
  private readonly tree: SegmentTree;

  constructor({ points, lengthM }: RouteGeometry) {
    this.lengthM = lengthM;
    this.maxSkippedM = Math.round(MAX_SKIPPED_FRACTION * lengthM) + 1;
    this.projection = createProjection(points[0]);
    this.path = points.map((point) => this.projection.toPlanar(point));
    this.startPoint = this.path[0];
    this.endPoint = this.path[points.length - 1];
    this.directions = this.path.slice(1).map((to, index) => computeDirection(this.path[index], to));
    // The stored lengthM is rounded. Scaling makes the last offset equal to it.
    const distancesM = computeCumulativeDistancesM(points);
    const totalM = distancesM[points.length - 1];
    this.offsetsM = distancesM.map((distanceM) =>
      totalM > 0 ? (distanceM / totalM) * lengthM : 0,
    );
    this.tree = new SegmentTree(this.path, this.offsetsM, MAX_LATERAL_M);
  }

  getCoordinate(offsetM: number): Coordinate {
    const nextIndex = findLowerBound(this.offsetsM, offsetM);
    const index = clamp(nextIndex - 1, 0, this.path.length - 2);
    const fraction = this.getSegmentFraction(index, offsetM);
    return this.projection.toCoordinate(
      interpolatePoint(this.path[index], this.path[index + 1], fraction),
    );
  }

  /** Returns the pass within MAX_LATERAL_M that has the lowest cost. A tie gives the earlier one. */
  findBestMatch(
    query: SegmentQuery,
    computeCost: (match: CourseMatch) => number,
  ): CourseMatch | null {
    let bestMatch: CourseMatch | null = null;
    let bestCost = Infinity;
    for (const index of this.tree.findSegments(query)) {
      const match = this.matchSegment(index, query);
      if (match === null) continue;
      const cost = computeCost(match);
      if (cost < bestCost) {
        bestMatch = match;
        bestCost = cost;
      }
    }
    return bestMatch;
  }

  private getSegmentFraction(index: number, offsetM: number): number {
    const lengthM = this.offsetsM[index + 1] - this.offsetsM[index];
    return lengthM > 0 ? clamp((offsetM - this.offsetsM[index]) / lengthM, 0, 1) : 0;
  }

  /** Returns null when an adjacent segment is closer, so that each pass has one match. */
  private matchSegment(index: number, { point, fromM, toM }: SegmentQuery): CourseMatch | null {
    const from = this.path[index];
    const to = this.path[index + 1];
    const lineFraction = computeLineFraction(point, from, to);
    const isNextCloser = lineFraction > 1 && index + 2 < this.path.length;
    const isPreviousCloser =
      lineFraction < 0 &&
      index > 0 &&
      this.offsetsM[index] > fromM &&
      computeLineFraction(point, from, this.path[index - 1]) > 0;
    if (isNextCloser || isPreviousCloser) return null;

    const minFraction = this.offsetsM[index] < fromM ? this.getSegmentFraction(index, fromM) : 0;
    const fraction = clamp(lineFraction, minFraction, 1);
    const offsetM = interpolateLinear(this.offsetsM[index], this.offsetsM[index + 1], fraction);
    const lateralM = computePlanarDistanceM(point, interpolatePoint(from, to, fraction));
    if (offsetM > toM || lateralM > MAX_LATERAL_M) return null;
    return {
      offsetM: Math.min(offsetM, this.lengthM),
      lateralM,
      direction: this.directions[index],
    };
  }
}
