import { createProjection, type Projection } from '../engine/geo/projection';
import { clamp } from '../engine/interpolation';
import type { Cell } from '../types/cell';
import type { Coordinate, Trail } from '../types/geo';
import { computeRange, rasterizePolylines, type GridSize } from './pixelLine';

/** Keeps GPS jitter at the start of a run from filling the grid. */
const MIN_EXTENT_M = 100;

/** A north-up grid of square cells on the ground. */
export interface Viewport extends GridSize {
  projection: Projection;
  metersPerCell: number;
  /** The planar position of the centre of the top left cell. */
  westM: number;
  northM: number;
}

/** Centres trail in grid with marginCellCount free cells on each side. Null for an empty trail. */
export function fitViewport(
  trail: Trail,
  grid: GridSize,
  marginCellCount: number,
): Viewport | null {
  const coordinates = trail.flat();
  if (coordinates.length === 0) return null;

  const projection = createProjection(coordinates[0]);
  const points = coordinates.map((coordinate) => projection.toPlanar(coordinate));
  const xRange = computeRange(points.map(({ x }) => x));
  const yRange = computeRange(points.map(({ y }) => y));
  const fitAxis = (extentM: number, cellCount: number): number =>
    Math.max(extentM, MIN_EXTENT_M) / Math.max(cellCount - 1 - 2 * marginCellCount, 1);
  const metersPerCell = Math.max(
    fitAxis(xRange.max - xRange.min, grid.columnCount),
    fitAxis(yRange.max - yRange.min, grid.rowCount),
  );

  return {
    ...grid,
    projection,
    metersPerCell,
    westM: (xRange.min + xRange.max - (grid.columnCount - 1) * metersPerCell) / 2,
    northM: (yRange.min + yRange.max + (grid.rowCount - 1) * metersPerCell) / 2,
  };
}

function roundToIndex(position: number, cellCount: number): number {
  return clamp(Math.round(position), 0, cellCount - 1);
}

/** Returns the cell that contains coordinate, or the nearest cell when it is outside viewport. */
export function locateCell(coordinate: Coordinate, viewport: Viewport): Cell {
  const { x, y } = viewport.projection.toPlanar(coordinate);
  return {
    x: roundToIndex((x - viewport.westM) / viewport.metersPerCell, viewport.columnCount),
    y: roundToIndex((viewport.northM - y) / viewport.metersPerCell, viewport.rowCount),
  };
}

/** Returns each cell that trail crosses once, in the order of its first crossing. */
export function rasterizeTrail(trail: Trail, viewport: Viewport): Cell[] {
  return rasterizePolylines(
    trail.map((segment) => segment.map((coordinate) => locateCell(coordinate, viewport))),
    viewport,
  );
}
