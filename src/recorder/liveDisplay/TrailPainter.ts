import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import type { Cell } from '../../types/cell';
import type { Coordinate, Trail } from '../../types/geo';
import type { RunMetrics } from '../../types/liveRun';
import { rasterizePolylines } from '../../utils/pixelLine';
import {
  clampCell,
  fitViewport,
  locateCell,
  rasterizeTrail,
  type Viewport,
} from '../../utils/pixelTrail';
import { Bitmap, listRectCells } from './Bitmap';

// All lengths are in bitmap pixels.
const SIZE = { columnCount: 48, rowCount: 48 };
const MARKER_RADIUS = 2;
const MARKER = listRectCells(-MARKER_RADIUS, -MARKER_RADIUS, 5, 5);
/** The trail can grow by the difference to MARKER_RADIUS before it is fitted again. */
const MARGIN = 5;
/** About one point per two pixels of a loop that fills the bitmap. */
const MAX_POINT_COUNT = 80;

interface Drawing {
  viewport: Viewport;
  /** Without the marker. */
  bitmap: Bitmap;
  segmentCount: number;
  markerCell: Cell;
}

function isSameCell(left: Cell, right: Cell): boolean {
  return left.x === right.x && left.y === right.y;
}

/** Keeps every nth point, and the ends of each segment. */
function downsampleTrail(trail: Trail): Trail {
  const pointCount = trail.reduce((count, segment) => count + segment.length, 0);
  const stride = Math.ceil(pointCount / MAX_POINT_COUNT);
  return trail.map((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1),
  );
}

function createDrawing(trail: Trail, position: Coordinate): Drawing | null {
  const segments = downsampleTrail(trail);
  const viewport = fitViewport([...segments, [position]], SIZE, MARGIN);
  return (
    viewport && {
      viewport,
      bitmap: new Bitmap(SIZE).drawCells(rasterizeTrail(segments, viewport)),
      segmentCount: trail.length,
      markerCell: locateCell(position, viewport),
    }
  );
}

/** Draws one run's trail and position. It extends its last drawing for as long as that fits. */
export class TrailPainter {
  private drawing: Drawing | null = null;
  private encodedBitmap: EncodedBitmap | null = null;

  /** Returns null before the first fix. */
  drawTrail(
    metrics: Pick<RunMetrics, 'trail' | 'position' | 'status' | 'isRiding'>,
  ): EncodedBitmap | null {
    const { trail, position } = metrics;
    if (!position) return null;
    const { drawing } = this;
    if (drawing?.segmentCount !== trail.length)
      return this.setDrawing(createDrawing(trail, position));

    const markerCell = locateCell(position, drawing.viewport);
    if (isSameCell(markerCell, drawing.markerCell)) return this.encodedBitmap;
    const isInView = isSameCell(markerCell, clampCell(markerCell, SIZE, MARKER_RADIUS));
    // During a manual pause or a ride, the position moves away from the trail.
    if (!isInView || metrics.status === 'paused' || metrics.isRiding) {
      return this.setDrawing(createDrawing(trail, position));
    }
    drawing.bitmap.drawCells(rasterizePolylines([[drawing.markerCell, markerCell]], SIZE));
    return this.setDrawing({ ...drawing, markerCell });
  }

  private setDrawing(drawing: Drawing | null): EncodedBitmap | null {
    this.drawing = drawing;
    this.encodedBitmap =
      drawing &&
      drawing.bitmap.clone().drawCells(MARKER, drawing.markerCell.x, drawing.markerCell.y).encode();
    return this.encodedBitmap;
  }
}
