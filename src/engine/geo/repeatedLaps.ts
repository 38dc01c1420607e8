import type { PlanarPoint } from './projection';

const CELL_SIZE_M = 12;
/** Cell keys are unique within this many rows, which is more than the Earth has. */
const ROW_COUNT = 2 ** 22;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((column) =>
  [-1, 0, 1].map((row) => column * ROW_COUNT + row),
);

/** Every removed point is at most this far from a remaining one. */
export const LAP_TOLERANCE_M = 2 * Math.SQRT2 * CELL_SIZE_M;

/**
 * Returns the indices that remain without the closed loops that cover no new ground, so that
 * twenty laps of a track reduce to about one.
 */
export function removeRepeatedLaps(path: readonly PlanarPoint[]): number[] {
  const coveredCells = new Set<number>();
  const indices: number[] = [];
  /** The cells of the last `indices`, back to the last point on new ground. */
  let revisitedCells: number[] = [];
  path.forEach(({ x, y }, index) => {
    const cell = Math.floor(x / CELL_SIZE_M) * ROW_COUNT + Math.floor(y / CELL_SIZE_M);
    if (!coveredCells.has(cell)) {
      for (const offset of NEIGHBOR_OFFSETS) coveredCells.add(cell + offset);
      revisitedCells = [];
    }
    const loopStartIndex = revisitedCells.lastIndexOf(cell);
    if (loopStartIndex >= 0) {
      indices.length -= revisitedCells.splice(loopStartIndex + 1).length;
    } else {
      revisitedCells.push(cell);
      indices.push(index);
    }
  });
  return indices;
}
