import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { interpolateLinear } from '../interpolation';
import type { Course } from './Course';
import { MIN_ALIGNMENT, OFFSET_COST_PER_M, WINDOW_GROWTH_FACTOR } from './CourseMatcher';

/** A race can start anywhere on this first part of the route. */
export const START_ZONE_M = 100;
const MIN_START_STEP_M = 5;

/** Where on the route, and at which moving time of the run, a race started. */
export interface RaceStart {
  offsetM: number;
  movingMs: number;
  point: PlanarPoint;
}

/** Waits for the first step along the start zone in the route's direction. */
export class StartDetector {
  private candidate: RaceStart | null = null;

  constructor(private readonly course: Course) {}

  /** Returns the beginning of that step once `point` completes it. */
  detectStart(point: PlanarPoint, movingMs: number): RaceStart | null {
    const { candidate } = this;
    const stepM = candidate === null ? 0 : computePlanarDistanceM(candidate.point, point);
    const match = this.course.findBestMatch(
      { point, fromM: 0, toM: START_ZONE_M + WINDOW_GROWTH_FACTOR * stepM },
      ({ lateralM, offsetM }) => lateralM + OFFSET_COST_PER_M * offsetM,
    );
    const advanceM = match === null || candidate === null ? 0 : match.offsetM - candidate.offsetM;
    if (candidate === null || advanceM <= MIN_ALIGNMENT * stepM) {
      const isInZone = match !== null && match.offsetM <= START_ZONE_M;
      this.candidate = isInZone ? { offsetM: match.offsetM, movingMs, point } : null;
      return null;
    }
    if (advanceM < MIN_START_STEP_M) return null;
    // The part of the step that lies before the start line is not race time.
    const courseFraction = Math.min(1, advanceM / stepM);
    return {
      ...candidate,
      movingMs: interpolateLinear(movingMs, candidate.movingMs, courseFraction),
    };
  }
}
