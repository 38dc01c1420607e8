import { computeDirection } from '../geo/planar';
import { computeAlignment, type Course, type CourseMatch } from './Course';
import type { RaceStep } from './raceStep';

const MIN_LAP_M = 200;
/** A runner who runs on keeps their average speed to within this fraction. */
const SPEED_TOLERANCE = 0.2;
/** Two laps follow the same line to within this distance. */
const MAX_LAP_LATERAL_M = 15;

/**
 * An unobserved step that ends where it began is a stop, unless the runner entered it on the run
 * and its duration fits whole laps. Returns the length of those laps, or 0.
 */
export function findHiddenLapsM(
  course: Course,
  progressM: number,
  lastStep: RaceStep,
  { from, to, durationMs, straightM, pathM }: RaceStep,
): number {
  const wasRunning =
    lastStep.to === from && lastStep.straightM / lastStep.durationMs >= pathM / durationMs / 2;
  if (!wasRunning || pathM < MIN_LAP_M) return 0;

  const heading = computeDirection(lastStep.from.point, from.point);
  const isLap = (pass: CourseMatch): boolean =>
    pass.lateralM <= MAX_LAP_LATERAL_M && computeAlignment(pass, heading) > 0;
  const expectedM = progressM + pathM;
  const toleranceM = pathM * SPEED_TOLERANCE;
  const match = course.findBestMatch(
    { point: to.point, fromM: expectedM - toleranceM, toM: expectedM + toleranceM },
    (pass) => (isLap(pass) ? Math.abs(pass.offsetM - expectedM) : Infinity),
  );
  return match === null ? 0 : match.offsetM - progressM - straightM;
}
