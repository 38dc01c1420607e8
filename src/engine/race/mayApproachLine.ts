import { computePlanarDistanceM } from '../geo/planar';
import { MAX_LATERAL_M, type Course } from './Course';

export const START_LINE_RADIUS_M = 25;
/** An indoor track is a little longer. */
const MIN_LAP_M = 100;

/**
 * Whether the route has laps, and offsetM is within half a lap of the end of the first one. A runner
 * there has started most of a lap late, or is on the way to the start line.
 */
export function mayApproachLine(course: Course, offsetM: number): boolean {
  const lapEnd = course.findBestMatch(
    { point: course.startPoint, fromM: Math.max(MIN_LAP_M, offsetM / 1.5), toM: 2 * offsetM },
    ({ lateralM }) => (lateralM <= START_LINE_RADIUS_M ? lateralM : Infinity),
  );
  if (lapEnd === null) return false;
  const firstMidpoint = course.getPoint(0.5 * lapEnd.offsetM);
  const secondMidpoint = course.getPoint(1.5 * lapEnd.offsetM);
  return computePlanarDistanceM(firstMidpoint, secondMidpoint) <= MAX_LATERAL_M;
}
