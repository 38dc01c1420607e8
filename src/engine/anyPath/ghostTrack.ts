import type { GhostTrack, TrackPoint } from '../../types/anyPath';
import type { RunSummary } from '../../types/run';
import { interpolateLinear } from '../interpolation';
import { STEP_LENGTH_M, type RunnerStep } from './runnerSteps';
import { createGrid } from './trackGrid';

/** The straight line across a longer signal gap is not where the run went. */
const MAX_STEP_LENGTH_M = 160;

/** Appends evenly spaced points before `to`, so that a search by points also finds a long step. */
function fillLongStep(points: TrackPoint[], to: TrackPoint): void {
  const from = points[points.length - 1];
  const intervalCount = Math.floor((to.offsetM - from.offsetM) / STEP_LENGTH_M);
  for (let index = 1; index < intervalCount; index += 1) {
    points.push(interpolateTrackPoint(from, to, index / intervalCount));
  }
}

function interpolateTrackPoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  return {
    x: interpolateLinear(from.x, to.x, fraction),
    y: interpolateLinear(from.y, to.y, fraction),
    offsetM: interpolateLinear(from.offsetM, to.offsetM, fraction),
    movingMs: interpolateLinear(from.movingMs, to.movingMs, fraction),
    isConnected: true,
  };
}

/** Returns null when the run did not move. */
export function createGhostTrack(
  { id, startedAt, utcOffsetMinutes }: RunSummary,
  steps: readonly RunnerStep[],
): GhostTrack | null {
  if (!steps.some((step) => step.isConnected)) return null;
  const run = { runId: id, startedAt, utcOffsetMinutes };
  const points: TrackPoint[] = [];
  for (const {
    point: { x, y },
    offsetM,
    movingMs,
    isConnected,
  } of steps) {
    const isShort = offsetM - (points.at(-1)?.offsetM ?? 0) <= MAX_STEP_LENGTH_M;
    const point = { x, y, offsetM, movingMs, isConnected: isConnected && isShort };
    if (point.isConnected) fillLongStep(points, point);
    points.push(point);
  }
  const { projection } = steps[0];
  return { run, projection, points, grid: createGrid({ points, projection }) };
}
