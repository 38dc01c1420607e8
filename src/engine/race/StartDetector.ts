import type { Sample } from '../../types/sample';
import { computeDirection, computeLineFraction, computePlanarDistanceM } from '../geo/planar';
import { clamp, interpolateLinear } from '../interpolation';
import { SIGNAL_GAP_MS } from '../recording/gpsState';
import { MIN_STOP_MS } from '../samples/intervals';
import { computeReachM, MAX_SUSTAINED_SPEED_MPS } from '../samples/speed';
import {
  computeAlignment,
  MAX_LATERAL_M,
  MIN_ALIGNMENT,
  type Course,
  type CourseMatch,
} from './Course';
import { OFFSET_COST_PER_M } from './CourseMatcher';
import { mayApproachLine, START_LINE_RADIUS_M } from './mayApproachLine';
import { createRaceStep, type RacePosition, type RaceStep } from './raceStep';

const MIN_START_STEP_M = 5;
/** The time before the first fix explains a late start that comes this soon after that fix. */
const MAX_FIRST_FIX_DISTANCE_M = 50;
/** A start is searched for in this fraction of the route, plus MIN_JOIN_M to confirm a detour. */
const MAX_JOIN_FRACTION = 0.5;
/** Two passes of a route that are this close to each other can be the same path. */
const SAME_PATH_M = 20;
/** A detour has joined the route after this far along it. A corner taken backwards gives less. */
const MIN_JOIN_M = 50;
/** A runner who follows the route this far beyond the start zone has missed the start. */
const MISSED_START_M = 100;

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
  /** The runner's last closest approach to the start line. */
  private linePosition: RacePosition | null = null;
  private missedM = 0;

  constructor(private readonly course: Course) {}

  get hasMissedStart(): boolean {
    return this.missedM >= MISSED_START_M;
  }

  /** Returns the start once `step` completes MIN_START_STEP_M of movement with no wait in it. */
  detectStart({ kind, from, to }: RaceStep, firstSample: Sample): RaceStart | null {
    this.updateLinePosition(from, to);
    if (kind === 'stopped') return null;
    const hasWaited = from.sample.movingMs - this.lastMovedMs >= MIN_STOP_MS;
    const origin = hasWaited ? from : (this.origin ?? from);
    const isShort = computePlanarDistanceM(origin.point, to.point) < MIN_START_STEP_M;
    this.origin = kind === 'moving' && isShort ? origin : null;
    this.lastMovedMs = to.sample.movingMs;
    if (kind !== 'moving' || isShort) return null;

    const step = createRaceStep(origin, to, firstSample);
    const endM = this.findEndOffsetM(step);
    if (endM === null) return null;
    const isFirstStep = origin.sample.distM - firstSample.distM <= MAX_FIRST_FIX_DISTANCE_M;
    const leadInMs = isFirstStep ? firstSample.movingMs : 0;
    const offsetM = this.findOriginOffsetM(step, endM);
    if (offsetM >= endM) return null;
    const leadInM = computeReachM(MAX_SUSTAINED_SPEED_MPS, leadInMs);
    const zoneM = this.course.maxSkippedM + leadInM;
    if (offsetM > leadInM && this.isApproach(origin, offsetM, zoneM)) return null;
    if (offsetM <= zoneM) return this.createStart(step, offsetM, leadInMs);

    this.missedM += step.straightM;
    return this.missedM >= MIN_JOIN_M ? this.detectDetour(to, endM, firstSample) : null;
  }

  /** Near the end of lap 1, a runner close to the line or beyond zoneM is approaching the start. */
  private isApproach({ point }: RacePosition, offsetM: number, zoneM: number): boolean {
    const isNearLine = computePlanarDistanceM(point, this.course.startPoint) <= MAX_LATERAL_M;
    return (isNearLine || offsetM > zoneM) && mayApproachLine(this.course, offsetM);
  }

  /** A runner who left from the start line, and has run about offsetM since, started there. */
  private detectDetour(to: RacePosition, offsetM: number, firstSample: Sample): RaceStart | null {
    if (this.linePosition === null) return null;
    const step = createRaceStep(this.linePosition, to, firstSample);
    const pathM = to.sample.distM - step.from.sample.distM;
    if (step.kind !== 'moving' || pathM < offsetM - this.course.maxSkippedM) return null;
    return this.createStart({ ...step, pathM, timedM: pathM, gapM: 0, expectedExtraM: 0 }, 0, 0);
  }

  private updateLinePosition(from: RacePosition, to: RacePosition): void {
    const fromM = computePlanarDistanceM(from.point, this.course.startPoint);
    const toM = computePlanarDistanceM(to.point, this.course.startPoint);
    if (toM <= Math.min(fromM, START_LINE_RADIUS_M)) this.linePosition = to;
    else if (fromM <= START_LINE_RADIUS_M) this.linePosition ??= from;
  }

  private createStart(step: RaceStep, offsetM: number, leadInMs: number): RaceStart {
    const { from, to } = step;
    // The part of the step that lies before the start line is not race time.
    const lineFraction = computeLineFraction(this.course.startPoint, from.point, to.point);
    const fraction = offsetM > 0 ? 0 : clamp(lineFraction, 0, 1);
    const movingMs = interpolateLinear(from.sample.movingMs, to.sample.movingMs, fraction);
    this.missedM = 0;
    return { step, offsetM, movingMs, leadInMs };
  }

  /** The earliest offset at which `step` ends on the route, heading along it. */
  private findEndOffsetM({ from, to, movingMs, pathM }: RaceStep): number | null {
    // The straight line through a signal gap says nothing about the runner's heading.
    const heading = movingMs < SIGNAL_GAP_MS ? computeDirection(from.point, to.point) : null;
    const isAligned = (pass: CourseMatch): boolean =>
      heading === null || computeAlignment(pass, heading) >= MIN_ALIGNMENT;
    const toM = this.course.lengthM * MAX_JOIN_FRACTION + MIN_JOIN_M + pathM;
    const match = this.course.findBestMatch({ point: to.point, fromM: 0, toM }, (pass) =>
      isAligned(pass) ? pass.lateralM + OFFSET_COST_PER_M * pass.offsetM : Infinity,
    );
    return match === null || this.isNearerToOtherPass(to, match) ? null : match.offsetM;
  }

  /** A runner who goes round a small loop backwards heads along its far side. */
  private isNearerToOtherPass({ point }: RacePosition, { lateralM }: CourseMatch): boolean {
    const query = { point, fromM: 0, toM: this.course.lengthM };
    const nearest = this.course.findBestMatch(query, (pass) => pass.lateralM);
    return nearest !== null && lateralM - nearest.lateralM > SAME_PATH_M;
  }

  private findOriginOffsetM({ from, pathM }: RaceStep, endM: number): number {
    const match = this.course.findBestMatch(
      { point: from.point, fromM: 0, toM: endM },
      (pass) => pass.lateralM + OFFSET_COST_PER_M * Math.abs(endM - pathM - pass.offsetM),
    );
    // With sparse fixes, the step over the start line can begin too far from it for a match.
    return match?.offsetM ?? Math.max(0, endM - pathM);
  }
}
