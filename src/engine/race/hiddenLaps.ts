import type { PlanarPoint } from '../geo/projection';
import { computeAlignment, MIN_ALIGNMENT, type Course, type CourseMatch } from './Course';
import type { RacePosition, RaceStep } from './raceStep';

const MIN_HIDDEN_LAP_M = 200;
/** A runner who runs on keeps their average speed to within this fraction. */
const SPEED_TOLERANCE = 0.2;
/** Two laps follow the same line to within this distance. */
const MAX_LAP_LATERAL_M = 15;
/** A recorder that writes by distance has longer intervals, and writes nothing during a rest. */
const MAX_DENSE_INTERVAL_MS = 1500;
/** A runner's heading is measured anew within this time. */
const MAX_HEADING_AGE_MS = 4000;

/** The runner just before an unobserved step. */
interface MatchedRunner {
  progressM: number;
  heading: PlanarPoint;
  /** Where the heading was last measured. */
  headingOrigin: RacePosition;
  /** The last step that was not stopped. */
  lastStep: RaceStep;
}

function wasRunningAtCrash({ headingOrigin }: MatchedRunner, { from }: RaceStep): boolean {
  return from.sample.t - headingOrigin.sample.t <= MAX_HEADING_AGE_MS;
}

/** Unlike a crash, a gap can be caused by a rest, so the very last step must be at speed. */
function hasRunIntoGap(
  { lastStep }: MatchedRunner,
  { from, pathM, durationMs }: RaceStep,
): boolean {
  if (lastStep.to !== from || lastStep.durationMs > MAX_DENSE_INTERVAL_MS) return false;
  return lastStep.straightM / lastStep.durationMs >= pathM / durationMs / 2;
}

/**
 * Returns how much further than its straight line an unobserved step is expected to lead. It is a
 * rest, unless the runner entered it on the run and it leads elsewhere or fits whole laps.
 */
export function estimateHiddenDistanceM(
  course: Course,
  runner: MatchedRunner,
  step: RaceStep,
): number {
  const { from, to, straightM, pathM, expectedExtraM } = step;
  const isCrash = to.sample.segmentIndex !== from.sample.segmentIndex;
  if (isCrash && expectedExtraM > 0) return expectedExtraM;
  if (!(isCrash ? wasRunningAtCrash(runner, step) : hasRunIntoGap(runner, step))) return 0;
  if (expectedExtraM > 0 || pathM < MIN_HIDDEN_LAP_M) return expectedExtraM;

  const { progressM, heading } = runner;
  // The runner can have gone round a bend, but an opposite pass is a return leg.
  const isLap = (pass: CourseMatch): boolean =>
    pass.lateralM <= MAX_LAP_LATERAL_M && computeAlignment(pass, heading) > -MIN_ALIGNMENT;
  const expectedM = progressM + pathM;
  const toleranceM = pathM * SPEED_TOLERANCE;
  const match = course.findBestMatch(
    { point: to.point, fromM: expectedM - toleranceM, toM: expectedM + toleranceM },
    (pass) => (isLap(pass) ? Math.abs(pass.offsetM - expectedM) : Infinity),
  );
  return match === null ? 0 : match.offsetM - progressM - straightM;
}
