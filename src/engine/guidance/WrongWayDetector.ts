import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { SegmentQuery } from '../geo/SegmentTree';
import { computeAlignment, type Course, type CourseMatch, MIN_ALIGNMENT } from '../race/Course';
import { MIN_ROUTE_LENGTH_M } from '../race/routeGeometry';
import { findOpposingPass, findParallelPass } from './coursePoints';

const WRONG_WAY_DISTANCE_M = 50;
/** GPS cannot distinguish two passes whose distances from the runner differ by less. */
const LATERAL_TOLERANCE_M = 20;
/** A pass within this many step lengths of the last one, along the route, continues it. */
const CONTINUATION_STEP_COUNT = 4;
/** The assumed ratio of a path along streets to the straight line between its ends. */
const STREET_DETOUR_FACTOR = 2;
/** A bend on the way to the start can begin the race. More progress than this ends the approach. */
const MAX_FALSE_START_M = 200;

/** The distance after which a runner who follows the route is first back at its start. */
function measureRoundTripM(course: Course): number {
  const { startPoint, endPoint, lengthM } = course;
  const query = { point: startPoint, fromM: MIN_ROUTE_LENGTH_M, toM: lengthM };
  return (
    course.findBestMatch(query, ({ offsetM }) => offsetM)?.offsetM ??
    lengthM + STREET_DETOUR_FACTOR * computePlanarDistanceM(endPoint, startPoint)
  );
}

function isClearlyNearer(pass: CourseMatch, otherPass: CourseMatch | null): boolean {
  return pass.lateralM + LATERAL_TOLERANCE_M < (otherPass?.lateralM ?? Infinity);
}

/** Returns a pass at the runner's position that opposes heading, or crosses it as at a corner. */
function findNonParallelPass(
  course: Course,
  query: SegmentQuery,
  heading: PlanarPoint,
): CourseMatch | null {
  return course.findBestMatch(query, (pass) => {
    const alignment = computeAlignment(pass, heading);
    return alignment < MIN_ALIGNMENT && pass.lateralM <= LATERAL_TOLERANCE_M ? alignment : Infinity;
  });
}

/** Detects movement against the route, other than an approach to its start. */
export class WrongWayDetector {
  isWrongWay = false;
  /** The distance moved against the route since the last step along it or away from it. */
  private opposingM = 0;
  /** The offset of the pass that the last step followed, in either direction. */
  private offsetM = 0;
  /** Movement against the route to an offset below this one is an approach to the start. */
  private approachLimitM: number;

  constructor(private readonly course: Course) {
    this.approachLimitM = measureRoundTripM(course) / 2;
  }

  /** Records a step to offsetM that advanced the race or approached its start. */
  acceptStep(offsetM: number): void {
    this.clearWarning(offsetM);
    const hasDeparted = offsetM > this.approachLimitM + MAX_FALSE_START_M;
    this.approachLimitM = hasDeparted ? 0 : Math.min(this.approachLimitM, offsetM);
  }

  /** Classifies any other step. It ends at reachQuery.point, and may join the route in that range. */
  classifyStep(reachQuery: SegmentQuery, heading: PlanarPoint, stepM: number): void {
    const { course, offsetM } = this;
    const { point } = reachQuery;
    const marginM = CONTINUATION_STEP_COUNT * stepM;
    const continuationQuery = { point, fromM: offsetM - marginM, toM: offsetM + marginM };
    // Where the route runs in both directions, a warning continues but does not begin.
    const continuedPass =
      this.isWrongWay && findNonParallelPass(course, continuationQuery, heading);
    if (continuedPass) {
      this.offsetM = continuedPass.offsetM;
      return;
    }

    const routeQuery = { point, fromM: 0, toM: course.lengthM };
    const opposingPass = findOpposingPass(course, routeQuery, heading);
    const forwardPass =
      findParallelPass(course, reachQuery, heading) ??
      findParallelPass(course, continuationQuery, heading);
    // A step across the route, as at a sharp corner, matches no branch and changes nothing.
    if (opposingPass && isClearlyNearer(opposingPass, forwardPass)) {
      const approachPass = this.findApproachPass(point, heading);
      if (approachPass) this.acceptStep(approachPass.offsetM);
      else this.addOpposingStep(opposingPass.offsetM, stepM);
    } else if (forwardPass) this.clearWarning(forwardPass.offsetM);
    else if (!course.findBestMatch(routeQuery, () => 0)) this.clearWarning(offsetM);
  }

  private findApproachPass(point: PlanarPoint, heading: PlanarPoint): CourseMatch | null {
    const toM = this.approachLimitM;
    return toM > 0 ? findOpposingPass(this.course, { point, fromM: 0, toM }, heading) : null;
  }

  private addOpposingStep(offsetM: number, stepM: number): void {
    this.opposingM += stepM;
    this.offsetM = offsetM;
    this.isWrongWay = this.opposingM >= WRONG_WAY_DISTANCE_M;
    // The second half of a loop run backwards is not an approach.
    if (this.isWrongWay) this.approachLimitM = 0;
  }

  private clearWarning(offsetM: number): void {
    this.opposingM = 0;
    this.offsetM = offsetM;
    this.isWrongWay = false;
  }
}
