import type { Coordinate } from '../../types/geo';
import { computeCumulativeDistancesM } from '../geo/distance';
import { computeDirection, computePlanarDistanceM, interpolatePoint } from '../geo/planar';
import { createProjection, type PlanarPoint, type Projection } from '../geo/projection';
import { SegmentTree, type SegmentQuery } from '../geo/SegmentTree';
import { clamp, findLowerBound } from '../interpolation';
import type { RouteGeometry } from './routeGeometry';

/** A runner further than this from the route is off course. */
export const MAX_LATERAL_M = 50;
/** A race that skips more of its route is incomplete. */
export const MAX_SKIPPED_FRACTION = 0.1;
/** The cosine of the largest angle, 60°, at which a runner is moving along the route. */
export const MIN_ALIGNMENT = 0.5;
/** One search of the tree serves the queries within this distance, across and along the route. */
const SEARCH_MARGIN_M = 40;

/** The point at which one pass of the route comes closest to the runner. */
export interface CourseMatch {
  /** The distance along the route. */
  offsetM: number;
  /** The distance from the runner. */
  lateralM: number;
  /** The route's unit direction. */
  direction: PlanarPoint;
}

/** The cosine of the angle between a unit heading and the route. */
export function computeAlignment({ direction }: CourseMatch, heading: PlanarPoint): number {
  return heading.x * direction.x + heading.y * direction.y;
}

interface Segment {
  from: PlanarPoint;
  to: PlanarPoint;
  direction: PlanarPoint;
  planarLengthM: number;
  /** The offsets of its ends. */
  fromM: number;
  toM: number;
  /** Null for the first segment. */
  previousDirection: PlanarPoint | null;
  isLast: boolean;
}

function createSegments(path: readonly PlanarPoint[], offsetsM: readonly number[]): Segment[] {
  return path.slice(1).map((to, index) => ({
    from: path[index],
    to,
    direction: computeDirection(path[index], to),
    planarLengthM: computePlanarDistanceM(path[index], to),
    fromM: offsetsM[index],
    toM: offsetsM[index + 1],
    previousDirection: index === 0 ? null : computeDirection(path[index - 1], path[index]),
    isLast: index === path.length - 2,
  }));
}

function computeSegmentFraction({ fromM, toM }: Segment, offsetM: number): number {
  return toM > fromM ? clamp((offsetM - fromM) / (toM - fromM), 0, 1) : 0;
}

/** Returns null when an adjacent segment is closer, so that each pass has one match. */
function matchSegment(segment: Segment, query: SegmentQuery): CourseMatch | null {
  const { from, direction, planarLengthM } = segment;
  const x = query.point.x - from.x;
  const y = query.point.y - from.y;
  const alongM = x * direction.x + y * direction.y;
  if (alongM > planarLengthM && !segment.isLast) return null;
  const { previousDirection, fromM, toM } = segment;
  if (toM < query.fromM || fromM > query.toM) return null;
  const isBeforeSegment = alongM < 0 && previousDirection !== null && fromM > query.fromM;
  if (isBeforeSegment && x * previousDirection.x + y * previousDirection.y < 0) return null;

  const minFraction = fromM < query.fromM ? computeSegmentFraction(segment, query.fromM) : 0;
  const fraction = clamp(planarLengthM > 0 ? alongM / planarLengthM : 0, minFraction, 1);
  const offsetM = fraction === 1 ? toM : fromM + (toM - fromM) * fraction;
  const lateralX = x - direction.x * planarLengthM * fraction;
  const lateralY = y - direction.y * planarLengthM * fraction;
  const lateralM = Math.sqrt(lateralX * lateralX + lateralY * lateralY);
  return offsetM > query.toM || lateralM > MAX_LATERAL_M ? null : { offsetM, lateralM, direction };
}

/** A route of at least two points in planar coordinates, indexed for matching. */
export class Course {
  readonly lengthM: number;
  /** Rounded up, so that a start at exactly MAX_SKIPPED_FRACTION counts. */
  readonly maxSkippedM: number;
  readonly projection: Projection;
  readonly startPoint: PlanarPoint;
  readonly endPoint: PlanarPoint;
  private readonly offsetsM: number[];
  private readonly segments: Segment[];
  private readonly tree: SegmentTree;
  private lastSearch: (SegmentQuery & { segments: Segment[] }) | null = null;

  constructor({ points, lengthM }: RouteGeometry) {
    this.lengthM = lengthM;
    this.maxSkippedM = Math.round(MAX_SKIPPED_FRACTION * lengthM) + 1;
    this.projection = createProjection(points[0]);
    const path = points.map((point) => this.projection.toPlanar(point));
    this.startPoint = path[0];
    this.endPoint = path[points.length - 1];
    // The stored lengthM is rounded. Scaling makes the last offset equal to it.
    const distancesM = computeCumulativeDistancesM(points);
    const totalM = distancesM[points.length - 1];
    this.offsetsM = distancesM.map((distanceM) =>
      totalM > 0 ? (distanceM / totalM) * lengthM : 0,
    );
    this.segments = createSegments(path, this.offsetsM);
    this.tree = new SegmentTree(path, this.offsetsM, MAX_LATERAL_M + SEARCH_MARGIN_M);
  }

  getCoordinate(offsetM: number): Coordinate {
    return this.projection.toCoordinate(this.getPoint(offsetM));
  }

  getPoint(offsetM: number): PlanarPoint {
    const nextIndex = findLowerBound(this.offsetsM, offsetM);
    const segment = this.segments[clamp(nextIndex - 1, 0, this.segments.length - 1)];
    const fraction = computeSegmentFraction(segment, offsetM);
    return interpolatePoint(segment.from, segment.to, fraction);
  }

  /** Returns the pass within MAX_LATERAL_M that has the lowest cost. A tie gives the earlier one. */
  findBestMatch(
    query: SegmentQuery,
    computeCost: (match: CourseMatch) => number,
  ): CourseMatch | null {
    const segments = this.findNearbySegments(query);
    let bestMatch: CourseMatch | null = null;
    let bestCost = Infinity;
    for (let index = 0; index < segments.length; index += 1) {
      const match = matchSegment(segments[index], query);
      if (match === null) continue;
      const cost = computeCost(match);
      if (cost < bestCost) {
        bestMatch = match;
        bestCost = cost;
      }
    }
    return bestMatch;
  }

  /** Includes every segment that can match the query, in route order. */
  private findNearbySegments({ point, fromM, toM }: SegmentQuery): Segment[] {
    const last = this.lastSearch;
    const isInRange = last !== null && fromM >= last.fromM && toM <= last.toM;
    if (isInRange && computePlanarDistanceM(last.point, point) <= SEARCH_MARGIN_M) {
      return last.segments;
    }
    const query = { point, fromM, toM: toM + SEARCH_MARGIN_M };
    const segments = this.tree.findSegments(query).map((index) => this.segments[index]);
    this.lastSearch = { point, fromM, toM: query.toM, segments };
    return segments;
  }
}
