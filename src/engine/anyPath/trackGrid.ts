import type { GhostTrack } from '../../types/anyPath';
import type { Coordinate } from '../../types/geo';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/distance';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { RunnerStep } from './runnerSteps';

// All tracks share one grid over the globe, so a search computes its cell keys once.

const PASS_RADIUS_M = 40;
/** The 2 × 2 cells around a position contain everything within PASS_RADIUS_M of it. */
const ROWS_PER_DEGREE = (EARTH_RADIUS_M * RADIANS_PER_DEGREE) / (2 * PASS_RADIUS_M);
/** Keys repeat after this many cells, which keeps them small integers. A repeat costs a comparison. */
const KEY_PERIOD = 4096;
const [EAST, WEST, NORTH, SOUTH, DIRECTION_COUNT] = [0, 1, 2, 3, 4];

/** The fractional column of position in row. */
function computeColumn(position: Coordinate, row: number): number {
  return position.lon * ROWS_PER_DEGREE * Math.cos((row / ROWS_PER_DEGREE) * RADIANS_PER_DEGREE);
}

function getCellKey(column: number, row: number, direction: number): number {
  return ((row % KEY_PERIOD) * KEY_PERIOD + (column % KEY_PERIOD)) * DIRECTION_COUNT + direction;
}

/** Lists each point under its east-west and its north-south direction. */
export function createGrid({
  points,
  projection,
}: Pick<GhostTrack, 'points' | 'projection'>): GhostTrack['grid'] {
  const grid = new Map<number, number[]>();
  function addIndex(key: number, index: number): void {
    const indices = grid.get(key);
    if (indices) indices.push(index);
    else grid.set(key, [index]);
  }
  points.forEach((point, index) => {
    if (!point.isConnected) return;
    const position = projection.toCoordinate(point);
    const row = Math.floor(position.lat * ROWS_PER_DEGREE);
    const column = Math.floor(computeColumn(position, row));
    addIndex(getCellKey(column, row, point.x > points[index - 1].x ? EAST : WEST), index);
    addIndex(getCellKey(column, row, point.y > points[index - 1].y ? NORTH : SOUTH), index);
  });
  return grid;
}

function getMainDirection({ x, y }: PlanarPoint): number {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? EAST : WEST;
  return y > 0 ? NORTH : SOUTH;
}

/** Returns the keys of the 2 × 2 cells around step, for its direction. */
export function listCellKeys({ sample, heading }: RunnerStep): number[] {
  const direction = getMainDirection(heading);
  const lastRow = Math.round(sample.lat * ROWS_PER_DEGREE);
  const keys: number[] = [];
  for (let row = lastRow - 1; row <= lastRow; row += 1) {
    const lastColumn = Math.round(computeColumn(sample, row));
    keys.push(getCellKey(lastColumn - 1, row, direction), getCellKey(lastColumn, row, direction));
  }
  return keys;
}

export function hasAnyCell({ grid }: GhostTrack, keys: readonly number[]): boolean {
  for (let index = 0; index < keys.length; index += 1) if (grid.has(keys[index])) return true;
  return false;
}

/** By list of tracks. A runner stays in the same cells for several searches. */
const lastSearches = new WeakMap<object, { keys: readonly number[]; result: GhostTrack[] }>();

/** Returns the tracks that have a point in any of the cells, in their order. */
export function findTracksInCells(
  tracks: readonly GhostTrack[],
  keys: readonly number[],
): readonly GhostTrack[] {
  const last = lastSearches.get(tracks);
  if (last?.keys.every((key, index) => key === keys[index])) return last.result;
  const result = tracks.filter((track) => hasAnyCell(track, keys));
  lastSearches.set(tracks, { keys, result });
  return result;
}

/** Returns the unordered indices of the points near step that lead roughly in its direction. */
export function findNearbyIndices(
  { points, grid, projection }: GhostTrack,
  step: RunnerStep,
  keys: readonly number[],
): number[] {
  const point = projection.toPlanar(step.sample);
  const indices: number[] = [];
  for (const key of keys) {
    grid.get(key)?.forEach((index) => {
      if (computePlanarDistanceM(points[index], point) <= PASS_RADIUS_M) indices.push(index);
    });
  }
  return indices;
}
