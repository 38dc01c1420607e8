import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { SegmentQuery } from '../geo/SegmentTree';
import { computeAlignment, type Course, type CourseMatch, MIN_ALIGNMENT } from '../race/Course';

const SEARCH_INTERVAL_COUNT = 16;
const SEARCH_RESOLUTION_M = 10;

/** Returns the point of the query's range that is nearest, by a coarse-to-fine search. */
export function findNearestPoint(course: Course, { point, fromM, toM }: SegmentQuery): PlanarPoint {
  const intervalM = (toM - fromM) / SEARCH_INTERVAL_COUNT;
  const distancesM = Array.from({ length: SEARCH_INTERVAL_COUNT + 1 }, (_, index) =>
    computePlanarDistanceM(point, course.getPoint(fromM + index * intervalM)),
  );
  const offsetM = fromM + distancesM.indexOf(Math.min(...distancesM)) * intervalM;
  if (intervalM <= SEARCH_RESOLUTION_M) return course.getPoint(offsetM);
  return findNearestPoint(course, {
    point,
    fromM: Math.max(fromM, offsetM - intervalM),
    toM: Math.min(toM, offsetM + intervalM),
  });
}

/** Returns the nearest pass that runs along heading, or null when none is near. */
export function findParallelPass(
  course: Course,
  query: SegmentQuery,
  heading: PlanarPoint,
): CourseMatch | null {
  return course.findBestMatch(query, (pass) =>
    computeAlignment(pass, heading) >= MIN_ALIGNMENT ? pass.lateralM : Infinity,
  );
}

/** Returns the nearest pass that runs against heading, or null when none is near. */
export function findOpposingPass(
  course: Course,
  query: SegmentQuery,
  heading: PlanarPoint,
): CourseMatch | null {
  return findParallelPass(course, query, { x: -heading.x, y: -heading.y });
}
