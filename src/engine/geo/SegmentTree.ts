import type { PlanarPoint } from './projection';

export interface SegmentQuery {
  point: PlanarPoint;
  /** The range of distances along the path to search. */
  fromM: number;
  toM: number;
}

/** The smallest subtree that covers the query's range. */
function findCoveringNode(root: SegmentTree, { fromM, toM }: SegmentQuery): SegmentTree {
  let node = root;
  while (node.children !== null) {
    const middleM = node.children[0].toM;
    if (fromM <= middleM && middleM <= toM) break;
    node = node.children[toM < middleM ? 0 : 1];
  }
  return node;
}

/**
 * A binary tree of bounding boxes over the consecutive segments of a path. It keeps the cost of
 * a search logarithmic, however long the searched range is.
 */
export class SegmentTree {
  readonly children: readonly [SegmentTree, SegmentTree] | null = null;
  private readonly fromM: number;
  readonly toM: number;
  private readonly minX: number;
  private readonly maxX: number;
  private readonly minY: number;
  private readonly maxY: number;

  /** Covers the vertices from firstIndex to lastIndex, with boxes that are radiusM larger. */
  constructor(
    path: readonly PlanarPoint[],
    offsetsM: readonly number[],
    radiusM: number,
    private readonly firstIndex = 0,
    lastIndex = path.length - 1,
  ) {
    this.fromM = offsetsM[firstIndex];
    this.toM = offsetsM[lastIndex];
    if (lastIndex - firstIndex <= 1) {
      this.minX = Math.min(path[firstIndex].x, path[lastIndex].x) - radiusM;
      this.maxX = Math.max(path[firstIndex].x, path[lastIndex].x) + radiusM;
      this.minY = Math.min(path[firstIndex].y, path[lastIndex].y) - radiusM;
      this.maxY = Math.max(path[firstIndex].y, path[lastIndex].y) + radiusM;
      return;
    }
    const middleIndex = (firstIndex + lastIndex) >> 1;
    const left = new SegmentTree(path, offsetsM, radiusM, firstIndex, middleIndex);
    const right = new SegmentTree(path, offsetsM, radiusM, middleIndex, lastIndex);
    this.children = [left, right];
    this.minX = Math.min(left.minX, right.minX);
    this.maxX = Math.max(left.maxX, right.maxX);
    this.minY = Math.min(left.minY, right.minY);
    this.maxY = Math.max(left.maxY, right.maxY);
  }

  /** Returns, in path order, the index of each segment in range whose box contains the point. */
  findSegments(query: SegmentQuery): number[] {
    const indices: number[] = [];
    findCoveringNode(this, query).collectSegments(query, indices);
    return indices;
  }

  private collectSegments(query: SegmentQuery, indices: number[]): void {
    if (this.toM < query.fromM || this.fromM > query.toM) return;
    const { x, y } = query.point;
    if (x < this.minX || x > this.maxX || y < this.minY || y > this.maxY) return;
    if (this.children === null) {
      indices.push(this.firstIndex);
      return;
    }
    this.children[0].collectSegments(query, indices);
    this.children[1].collectSegments(query, indices);
  }
}
