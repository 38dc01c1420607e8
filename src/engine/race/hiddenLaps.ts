import { computeDirection } from '../geo/planar';
import { computeAlignment, type Course, type CourseMatch } from './Course';
import type { RaceStep } from './raceStep';

const MIN_LAP_M = 200;
/** A runner who runs on keeps their average speed to within this fraction. */
const SPEED_TOLERANCE = 0.2;
/** Two laps follow the same line to within this distance. */
const MAX_LAP_LATERAL_M = 15;
/** A recorder that writes by distance has longer intervals, and writes nothing during a rest. */
const MAX_DENSE_INTERVAL_MS = 1500;

/**
 * Returns how much further than its straight line an unobserved step is expected to lead. It is a
 * rest, unless the runner entered it on the run and it leads elsewhere or fits whole laps.
 */
export function estimateHiddenM(
  course: Course,
  progressM: number,
  lastStep: RaceStep,
  { from, to, durationMs, straightM, pathM, expectedExtraM }: RaceStep,
): number {
  const isCrash = to.sample.segmentIndex !== from.sample.segmentIndex;
  if (isCrash && expectedExtraM > 0) return expectedExtraM;
  const wasRunning =
    lastStep.to === from && lastStep.straightM / lastStep.durationMs >= pathM / durationMs / 2;
  if (!wasRunning || (!isCrash && lastStep.durationMs > MAX_DENSE_INTERVAL_MS)) return 0;
  if (expectedExtraM > 0 || pathM < MIN_LAP_M) return expectedExtraM;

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
