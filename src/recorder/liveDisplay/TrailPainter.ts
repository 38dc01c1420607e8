import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import type { Cell } from '../../types/cell';
import type { Coordinate, Trail } from '../../types/geo';
import type { RunMetrics } from '../../types/liveRun';
import { clampCell, fitViewport, locateCell, type Viewport } from '../../utils/pixelTrail';
import { Bitmap } from './Bitmap';

// All lengths are in bitmap pixels.
const SIZE = { columnCount: 48, rowCount: 48 };
const MARKER_RADIUS = 2;
const MARKER = new Bitmap({ columnCount: 8, rowCount: 5 }).drawRect(0, 0, 5, 5);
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
  if (!viewport) return null;
  const bitmap = new Bitmap(SIZE);
  for (const segment of segments) {
    bitmap.drawPolyline(segment.map((point) => locateCell(point, viewport)));
  }
  const markerCell = locateCell(position, viewport);
  return { viewport, bitmap, segmentCount: trail.length, markerCell };
}

function encodeDrawing({ bitmap, markerCell: { x, y } }: Drawing): EncodedBitmap {
  return bitmap
    .clone()
    .drawBitmap(MARKER, x - MARKER_RADIUS, y - MARKER_RADIUS)
    .encode();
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
    drawing.bitmap.drawPolyline([drawing.markerCell, markerCell]);
    drawing.markerCell = markerCell;
    return this.setDrawing(drawing);
  }

  private setDrawing(drawing: Drawing | null): EncodedBitmap | null {
    this.drawing = drawing;
    this.encodedBitmap = drawing && encodeDrawing(drawing);
    return this.encodedBitmap;
  }
}
