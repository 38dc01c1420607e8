import type { Sample } from '../../types/sample';
import { computeDirection, computePlanarDistanceM } from '../geo/planar';
import { createProjection, type PlanarPoint, type Projection } from '../geo/projection';
import { hasPosition } from '../samples/intervals';

/** Runs are matched in steps of at least this length, which is enough to give a direction. */
export const STEP_LENGTH_M = 10;

/** A sample that is at least STEP_LENGTH_M from the previous step's. */
export interface RunnerStep {
  sample: Sample;
  /** Its origin is the first step. */
  projection: Projection;
  point: PlanarPoint;
  /** The sum of the connected steps. Unlike distM, it does not grow with GPS jitter. */
  offsetM: number;
  /** The moving time since the first step. */
  movingMs: number;
  /** A unit vector, or the zero vector for the first step. */
  heading: PlanarPoint;
  /** False across a pause, and across a ride or a position error, which move without distance. */
  isConnected: boolean;
}

function createFirstStep(sample: Sample): RunnerStep {
  const zero = { x: 0, y: 0 };
  const projection = createProjection({ lat: sample.lat, lon: sample.lon });
  return {
    sample,
    projection,
    point: zero,
    offsetM: 0,
    movingMs: 0,
    heading: zero,
    isConnected: false,
  };
}

/** Returns the step that follows previous, or null while sample is too close to it. */
export function createStep(previous: RunnerStep | undefined, sample: Sample): RunnerStep | null {
  // The wait before setting off is no part of a race, even with auto-pause off.
  if (!hasPosition(sample) || sample.distM === 0) return null;
  if (!previous) return createFirstStep(sample);
  const distanceM = sample.distM - previous.sample.distM;
  if (distanceM < STEP_LENGTH_M) return null;
  const point = previous.projection.toPlanar(sample);
  const lengthM = computePlanarDistanceM(previous.point, point);
  if (lengthM < STEP_LENGTH_M) return null;
  const isConnected =
    sample.segmentIndex === previous.sample.segmentIndex && lengthM <= 2 * distanceM;
  return {
    sample,
    projection: previous.projection,
    point,
    offsetM: previous.offsetM + (isConnected ? lengthM : 0),
    movingMs: previous.movingMs + sample.movingMs - previous.sample.movingMs,
    heading: computeDirection(previous.point, point),
    isConnected,
  };
}

export function appendStep(steps: RunnerStep[], sample: Sample): void {
  const step = createStep(steps.at(-1), sample);
  if (step) steps.push(step);
}

export function createSteps(samples: readonly Sample[]): RunnerStep[] {
  const steps: RunnerStep[] = [];
  for (const sample of samples) appendStep(steps, sample);
  return steps;
}
