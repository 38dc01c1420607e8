import { createProjection, type Projection, wrapLongitude } from '../engine/geo/projection';
import { clamp } from '../engine/interpolation';
import type { Cell } from '../types/cell';
import type { Coordinate, Trail } from '../types/geo';
import { rasterizePolylines, type GridSize } from './pixelLine';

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

/** Returns the south-west and north-east corners of trail, or none when it is empty. */
export function findCorners(trail: Trail): Coordinate[] {
  const origin = trail.find((segment) => segment.length > 0)?.[0];
  if (!origin) return [];
  const southWest = { lat: origin.lat, lon: origin.lon };
  const northEast = { ...southWest };
  for (const segment of trail) {
    for (const { lat, lon: wrappedLon } of segment) {
      // Continuous across the antimeridian.
      const lon = origin.lon + wrapLongitude(wrappedLon - origin.lon);
      if (lat < southWest.lat) southWest.lat = lat;
      if (lat > northEast.lat) northEast.lat = lat;
      if (lon < southWest.lon) southWest.lon = lon;
      if (lon > northEast.lon) northEast.lon = lon;
    }
  }
  return [southWest, northEast];
}

/** Centres trail in a grid with marginCellCount free cells on each side. Null for an empty trail. */
export function fitViewport(
  trail: Trail,
  { columnCount, rowCount }: GridSize,
  marginCellCount: number,
): Viewport | null {
  const corners = findCorners(trail);
  if (corners.length === 0) return null;

  const projection = createProjection(corners[0]);
  const { x: widthM, y: heightM } = projection.toPlanar(corners[1]);
  const fitAxis = (extentM: number, cellCount: number): number =>
    Math.max(extentM, MIN_EXTENT_M) / Math.max(cellCount - 1 - 2 * marginCellCount, 1);
  const metersPerCell = Math.max(fitAxis(widthM, columnCount), fitAxis(heightM, rowCount));

  return {
    columnCount,
    rowCount,
    projection,
    metersPerCell,
    westM: (widthM - (columnCount - 1) * metersPerCell) / 2,
    northM: (heightM + (rowCount - 1) * metersPerCell) / 2,
  };
}

/** Returns the cell that contains coordinate, which can be outside viewport. */
export function locateCell(coordinate: Coordinate, viewport: Viewport): Cell {
  const { x, y } = viewport.projection.toPlanar(coordinate);
  return {
    x: Math.round((x - viewport.westM) / viewport.metersPerCell),
    y: Math.round((viewport.northM - y) / viewport.metersPerCell),
  };
}

/** Returns the nearest cell that has marginCellCount cells between it and each edge of grid. */
export function clampCell({ x, y }: Cell, grid: GridSize, marginCellCount: number): Cell {
  return {
    x: clamp(x, marginCellCount, grid.columnCount - 1 - marginCellCount),
    y: clamp(y, marginCellCount, grid.rowCount - 1 - marginCellCount),
  };
}

/** Returns each cell of viewport that trail crosses once, in the order of its first crossing. */
export function rasterizeTrail(trail: Trail, viewport: Viewport): Cell[] {
  return rasterizePolylines(
    trail.map((segment) => segment.map((coordinate) => locateCell(coordinate, viewport))),
    viewport,
  );
}
