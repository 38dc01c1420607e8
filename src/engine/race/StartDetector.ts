import type { Sample } from '../../types/sample';
import { computeDirection, computeLineFraction, computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { clamp, interpolateLinear } from '../interpolation';
import { SIGNAL_GAP_MS } from '../recording/gpsState';
import { MIN_STOP_MS } from '../samples/intervals';
import { computeReachM, MAX_SUSTAINED_SPEED_MPS } from '../samples/speed';
import type { Course, CourseMatch } from './Course';
import { MIN_ALIGNMENT, OFFSET_COST_PER_M, WINDOW_GROWTH_FACTOR } from './CourseMatcher';
import { createRaceStep, type RacePosition, type RaceStep } from './raceStep';

const MIN_START_STEP_M = 5;
/** The time before the first fix explains a late start that comes this soon after that fix. */
const MAX_FIRST_FIX_DISTANCE_M = 50;
/** However long the first fix takes, this much of the route must remain to be timed. */
const MIN_TIMED_FRACTION = 0.5;

export interface RaceStart {
  /** The runner's first movement along the route. It begins at offsetM, or before the route. */
  step: RaceStep;
  offsetM: number;
  /** The run's moving time at offsetM. */
  movingMs: number;
  /** The time for which the runner can have been on the route before the first fix. */
  leadInMs: number;
}

/** Waits for the first step along the beginning of the route, in its direction. */
export class StartDetector {
  /** The beginning of a movement that is still shorter than MIN_START_STEP_M. */
  private origin: RacePosition | null = null;
  /** The moving time at the end of the last step that was not stopped. */
  private lastMovedMs = 0;

  constructor(private readonly course: Course) {}

  /** Returns the start once `step` completes MIN_START_STEP_M of movement with no wait in it. */
  detectStart({ kind, from, to }: RaceStep, firstSample: Sample): RaceStart | null {
    if (kind === 'stopped') return null;
    const hasWaited = from.sample.movingMs - this.lastMovedMs >= MIN_STOP_MS;
    const origin = hasWaited ? from : (this.origin ?? from);
    const isShort = computePlanarDistanceM(origin.point, to.point) < MIN_START_STEP_M;
    this.origin = kind === 'moving' && isShort ? origin : null;
    this.lastMovedMs = to.sample.movingMs;
    if (kind !== 'moving' || isShort) return null;

    const isFirstStep = origin.sample.distM - firstSample.distM <= MAX_FIRST_FIX_DISTANCE_M;
    const leadInMs = isFirstStep ? firstSample.movingMs : 0;
    const step = createRaceStep(origin, to, firstSample);
    const offsetM = this.findStartOffsetM(step, leadInMs);
    if (offsetM === null) return null;
    // The part of the step that lies before the start line is not race time.
    const lineFraction =
      offsetM > 0 ? 0 : computeLineFraction(this.course.startPoint, origin.point, to.point);
    const fraction = clamp(lineFraction, 0, 1);
    const movingMs = interpolateLinear(origin.sample.movingMs, to.sample.movingMs, fraction);
    return { step, offsetM, movingMs, leadInMs };
  }

  /** The offset at which `step` begins, if a race can start there and the step leads along the route. */
  private findStartOffsetM(step: RaceStep, leadInMs: number): number | null {
    const { course } = this;
    const { from, to, movingMs, pathM } = step;
    const maxOffsetM = Math.min(
      course.maxSkippedM + computeReachM(MAX_SUSTAINED_SPEED_MPS, leadInMs),
      course.lengthM * (1 - MIN_TIMED_FRACTION),
    );
    // The straight line through a signal gap says nothing about the runner's heading.
    const heading = movingMs < SIGNAL_GAP_MS ? computeDirection(from.point, to.point) : null;
    const isAligned = ({ direction }: CourseMatch): boolean =>
      heading === null || heading.x * direction.x + heading.y * direction.y >= MIN_ALIGNMENT;
    const end = course.findBestMatch(
      { point: to.point, fromM: 0, toM: maxOffsetM + WINDOW_GROWTH_FACTOR * pathM },
      (match) => (isAligned(match) ? match.lateralM + OFFSET_COST_PER_M * match.offsetM : Infinity),
    );
    if (end === null) return null;
    const beginning = course.findBestMatch(
      { point: from.point, fromM: 0, toM: Math.min(maxOffsetM, end.offsetM) },
      (match) => match.lateralM + OFFSET_COST_PER_M * Math.abs(end.offsetM - pathM - match.offsetM),
    );
    // With sparse fixes, the step over the start line can begin too far from it for a match.
    const offsetM = beginning?.offsetM ?? Math.max(0, end.offsetM - pathM);
    return offsetM < end.offsetM && offsetM <= maxOffsetM ? offsetM : null;
  }
}
