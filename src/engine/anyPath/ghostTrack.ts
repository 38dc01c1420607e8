import type { GhostTrack, TrackPoint } from '../../types/anyPath';
import type { RunSummary } from '../../types/run';
import { computePlanarDistanceM } from '../geo/planar';
import { createProjection, type PlanarPoint } from '../geo/projection';
import { interpolateLinear } from '../interpolation';
import { STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** A search reads the 2 × 2 cells around a point, so its radius can be up to half of this. */
const CELL_SIZE_M = 80;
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
  const origin = { lat: steps[0].sample.lat, lon: steps[0].sample.lon };
  const projection = createProjection(origin);
  const points: TrackPoint[] = [];
  for (const { sample, offsetM, isConnected } of steps) {
    const { x, y } = projection.toPlanar(sample);
    const point = { x, y, offsetM, movingMs: sample.movingMs, isConnected };
    if (isConnected) fillLongStep(points, point);
    points.push(point);
  }
  return { run, origin, points, grid: createGrid(points) };
}

function getMainDirection({ x, y }: PlanarPoint): number {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? EAST : WEST;
  return y > 0 ? NORTH : SOUTH;
}

/**
 * Returns one point index for each time that the track passes within radiusM of point, roughly
 * along heading. radiusM must be at most half of CELL_SIZE_M.
 */
export function findPassIndices(
  { points, grid }: GhostTrack,
  point: PlanarPoint,
  heading: PlanarPoint,
  radiusM: number,
): number[] {
  const direction = getMainDirection(heading);
  const lastColumn = Math.round(point.x / CELL_SIZE_M);
  const lastRow = Math.round(point.y / CELL_SIZE_M);
  const indices: number[] = [];
  for (let row = lastRow - 1; row <= lastRow; row += 1) {
    for (let column = lastColumn - 1; column <= lastColumn; column += 1) {
      grid.get(getCellKey(column, row, direction))?.forEach((index) => {
        if (computePlanarDistanceM(points[index], point) <= radiusM) indices.push(index);
      });
    }
  }
  return indices
    .sort((left, right) => left - right)
    .filter((index, rank) => rank === 0 || index > indices[rank - 1] + 1);
}
