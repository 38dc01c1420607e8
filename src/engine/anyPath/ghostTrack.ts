import type { GhostTrack, TrackPoint } from '../../types/anyPath';
import type { RunSummary } from '../../types/run';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { interpolateLinear } from '../interpolation';
import { STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** The straight line across a longer signal gap is not where the run went. */
const MAX_STEP_LENGTH_M = 160;
const PASS_RADIUS_M = 40;
/** The 2 × 2 cells around a point contain everything within PASS_RADIUS_M of it. */
const CELL_SIZE_M = 2 * PASS_RADIUS_M;
/** Cell keys are unique within 160 km of the origin. A collision costs only a comparison. */
const CELL_COLUMN_COUNT = 4096;
const [EAST, WEST, NORTH, SOUTH, DIRECTION_COUNT] = [0, 1, 2, 3, 4];

function getCellKey(column: number, row: number, direction: number): number {
  return (row * CELL_COLUMN_COUNT + column) * DIRECTION_COUNT + direction;
}

/** Lists each point under its east-west and its north-south direction. */
function createGrid(points: readonly TrackPoint[]): GhostTrack['grid'] {
  const grid = new Map<number, number[]>();
  function addIndex(key: number, index: number): void {
    const indices = grid.get(key);
    if (indices) indices.push(index);
    else grid.set(key, [index]);
  }
  points.forEach(({ x, y, isConnected }, index) => {
    if (!isConnected) return;
    const column = Math.floor(x / CELL_SIZE_M);
    const row = Math.floor(y / CELL_SIZE_M);
    addIndex(getCellKey(column, row, x > points[index - 1].x ? EAST : WEST), index);
    addIndex(getCellKey(column, row, y > points[index - 1].y ? NORTH : SOUTH), index);
  });
  return grid;
}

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
  return { run, projection: steps[0].projection, points, grid: createGrid(points) };
}

function getMainDirection({ x, y }: PlanarPoint): number {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? EAST : WEST;
  return y > 0 ? NORTH : SOUTH;
}

/** Returns the first point index of each pass of the track by step, roughly in its direction. */
export function findPassIndices(
  { points, grid, projection }: GhostTrack,
  step: RunnerStep,
): number[] {
  const point = projection.toPlanar(step.sample);
  const direction = getMainDirection(step.heading);
  const lastColumn = Math.round(point.x / CELL_SIZE_M);
  const lastRow = Math.round(point.y / CELL_SIZE_M);
  const indices: number[] = [];
  for (let row = lastRow - 1; row <= lastRow; row += 1) {
    for (let column = lastColumn - 1; column <= lastColumn; column += 1) {
      const cellIndices = grid.get(getCellKey(column, row, direction));
      if (cellIndices) indices.push(...cellIndices);
    }
  }
  if (indices.length === 0) return indices;
  return indices
    .filter((index) => computePlanarDistanceM(points[index], point) <= PASS_RADIUS_M)
    .sort((left, right) => left - right)
    .filter((index, rank, sortedIndices) => rank === 0 || index > sortedIndices[rank - 1] + 1);
}
