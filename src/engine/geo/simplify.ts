import { computeDirection, computePlanarDistanceM } from './planar';
import type { PlanarPoint } from './projection';

/** Douglas-Peucker is quadratic on repeated laps, so it runs on blocks of this many points. */
const BLOCK_POINT_COUNT = 1024;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** A range of a path, with the error of replacing it by the line between its ends. */
export interface PathRange {
  firstIndex: number;
  lastIndex: number;
  errorM: number;
  /** The vertex that causes errorM. */
  splitIndex: number;
}

/**
 * The error is the larger of the distance from the line and the distance travelled backwards
 * along it. Without the second, repeats of one street would collapse into a single pass.
 */
export function measureRange(
  path: readonly PlanarPoint[],
  firstIndex: number,
  lastIndex: number,
): PathRange {
  const first = path[firstIndex];
  const lengthM = computePlanarDistanceM(first, path[lastIndex]);
  const axis = lengthM > 0 ? computeDirection(first, path[lastIndex]) : { x: 1, y: 0 };
  let maxSquaredError = 0;
  let splitIndex = firstIndex;
  let peakM = 0;
  let peakIndex = firstIndex;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const deltaX = path[index].x - first.x;
    const deltaY = path[index].y - first.y;
    const alongM = deltaX * axis.x + deltaY * axis.y;
    const acrossM = deltaX * axis.y - deltaY * axis.x;
    let squaredError = acrossM * acrossM;
    if (alongM < 0) squaredError += alongM * alongM;
    if (alongM > lengthM) squaredError += (alongM - lengthM) * (alongM - lengthM);
    if (squaredError > maxSquaredError) {
      maxSquaredError = squaredError;
      splitIndex = index;
    }
    const backwardM = peakM - alongM;
    if (backwardM < 0) {
      peakM = alongM;
      peakIndex = index;
    } else if (backwardM * backwardM > maxSquaredError) {
      maxSquaredError = backwardM * backwardM;
      splitIndex = peakIndex;
    }
  }
  return { firstIndex, lastIndex, errorM: Math.sqrt(maxSquaredError), splitIndex };
}

/** A larger tolerance visits a subset of the same ranges, so measuredRanges keeps them. */
function selectVertices(
  path: readonly PlanarPoint[],
  toleranceM: number,
  measuredRanges: Map<number, PathRange>,
): number[] {
  const indices = [0];
  const pendingEnds: number[] = [];
  let firstIndex = 0;
  while (firstIndex < path.length - 1) {
    const lastIndex =
      pendingEnds.pop() ?? Math.min(firstIndex + BLOCK_POINT_COUNT, path.length - 1);
    const rangeKey = firstIndex * path.length + lastIndex;
    const range = measuredRanges.get(rangeKey) ?? measureRange(path, firstIndex, lastIndex);
    measuredRanges.set(rangeKey, range);
    if (range.errorM > toleranceM) {
      pendingEnds.push(lastIndex, range.splitIndex);
    } else {
      indices.push(lastIndex);
      firstIndex = lastIndex;
    }
  }
  return indices;
}

/**
 * Returns the ascending indices of the vertices to keep from a non-empty path.
 * The tolerance is raised until at most maxPointCount remain, or only the blocks' ends.
 */
export function simplifyPath(
  path: readonly PlanarPoint[],
  toleranceM: number,
  maxPointCount: number,
): number[] {
  const pointLimit = Math.max(maxPointCount, Math.ceil(path.length / BLOCK_POINT_COUNT) + 1);
  const measuredRanges = new Map<number, PathRange>();
  let currentToleranceM = toleranceM;
  let indices = selectVertices(path, currentToleranceM, measuredRanges);
  while (indices.length > pointLimit) {
    currentToleranceM *= TOLERANCE_GROWTH_FACTOR;
    indices = selectVertices(path, currentToleranceM, measuredRanges);
  }
  return indices;
}
