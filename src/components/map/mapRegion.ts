import { wrapLongitude } from '../../engine/geo/projection';
import type { MapRegion } from '../../services/map/TileMap';
import type { Viewport } from '../../utils/pixelTrail';

/** Returns the ground that viewport covers, so that the street map and the pixel trail align. */
export function computeMapRegion(viewport: Viewport): MapRegion {
  const { projection, westM, northM, metersPerCell, columnCount, rowCount } = viewport;
  const northWest = projection.toCoordinate({ x: westM, y: northM });
  const center = projection.toCoordinate({
    x: westM + ((columnCount - 1) * metersPerCell) / 2,
    y: northM - ((rowCount - 1) * metersPerCell) / 2,
  });
  return {
    center,
    latSpanDeg: 2 * (northWest.lat - center.lat),
    lonSpanDeg: 2 * wrapLongitude(center.lon - northWest.lon),
  };
}
