import type { GhostTrack } from '../../types/anyPath';
import type { Coordinate } from '../../types/geo';
import { computeLineFraction, computePlanarDistanceM } from '../geo/planar';
import { clamp, interpolateLinear } from '../interpolation';
import { STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** The runner advances along a track within this distance of it, as on a route. */
const MAX_ADVANCE_LATERAL_M = 50;
/** A ghost leaves when its track is this far away, or after RELEASE_DISTANCE_M with no advance. */
const MAX_LATERAL_M = 65;
const RELEASE_DISTANCE_M = 60;
/** The cosine of 32°. At a wider angle the runner is turning off, which must not cost time. */
const MIN_ALIGNMENT = 0.85;
/** The search ends this far beyond the expected offset. */
const SEARCH_AHEAD_M = 25;
/** How far along the track a position is looked for when no step has reached it. */
const MAX_UNMATCHED_POINT_COUNT = 40;
const OFFSET_COST_PER_M = 0.3;
const HEADING_COST = 15;

/** The position on a track that corresponds to one step of the runner. */
export interface TrackMatch {
  track: GhostTrack;
  step: RunnerStep;
  /** The index of the point at which the matched segment ends. */
  index: number;
  offsetM: number;
  /** The ghost's moving time at offsetM. */
  movingMs: number;
  lateralM: number;
  /** True when the runner is beside the track, not beyond an end of it, and heads along it. */
  isAligned: boolean;
}

/** Returns the best match on the segments from firstIndex on, or null when there are none. */
export function matchStep(
  track: GhostTrack,
  step: RunnerStep,
  firstIndex: number,
  expectedOffsetM: number,
): TrackMatch | null {
  const { points } = track;
  const point = track.projection.toPlanar(step.sample);
  let best: TrackMatch | null = null;
  let minCost = Infinity;
  for (let index = firstIndex; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (from.offsetM > expectedOffsetM + SEARCH_AHEAD_M) break;
    if (!to.isConnected) continue;
    const deltaX = to.x - from.x;
    const deltaY = to.y - from.y;
    const lengthM = to.offsetM - from.offsetM;
    const lineFraction = computeLineFraction(point, from, to);
    const fraction = clamp(lineFraction, 0, 1);
    const offsetM = from.offsetM + fraction * lengthM;
    const lateralM = Math.hypot(
      from.x + fraction * deltaX - point.x,
      from.y + fraction * deltaY - point.y,
    );
    const alignment = (deltaX * step.heading.x + deltaY * step.heading.y) / lengthM;
    const cost =
      lateralM +
      OFFSET_COST_PER_M * Math.abs(offsetM - expectedOffsetM) +
      HEADING_COST * (1 - alignment);
    if (cost >= minCost) continue;
    const isBeyondEnd =
      (lineFraction < 0 && !from.isConnected) ||
      (lineFraction > 1 && !points.at(index + 1)?.isConnected);
    const movingMs = interpolateLinear(from.movingMs, to.movingMs, fraction);
    const isAligned = alignment >= MIN_ALIGNMENT && !isBeyondEnd;
    best = { track, step, index, offsetM, movingMs, lateralM, isAligned };
    minCost = cost;
  }
  return best;
}

/** Returns the next match when step advances, previous when it does not, and null once it is lost. */
export function followTrack(previous: TrackMatch, step: RunnerStep): TrackMatch | null {
  const movedM = step.offsetM - previous.step.offsetM;
  const match = matchStep(previous.track, step, previous.index, previous.offsetM + movedM);
  if (!match || match.lateralM > MAX_LATERAL_M) return null;
  const hasAdvanced =
    match.isAligned && match.offsetM > previous.offsetM && match.lateralM <= MAX_ADVANCE_LATERAL_M;
  if (hasAdvanced) return match;
  return movedM <= RELEASE_DISTANCE_M ? previous : null;
}

/**
 * Tells whether position is still beside the track after match. The position is ahead of the steps
 * during a pause or a ride, and while the recorder withholds a sample.
 */
export function isNearMatch(match: TrackMatch, position: Coordinate): boolean {
  const { track } = match;
  const point = track.projection.toPlanar(position);
  const endIndex = Math.min(track.points.length, match.index + MAX_UNMATCHED_POINT_COUNT);
  for (let index = match.index; index < endIndex; index += 1) {
    const distanceM = computePlanarDistanceM(track.points[index], point);
    if (distanceM <= MAX_LATERAL_M + STEP_LENGTH_M) return true;
  }
  return false;
}
