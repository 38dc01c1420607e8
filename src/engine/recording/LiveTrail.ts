import type { Coordinate, Trail } from '../../types/geo';
import type { Sample } from '../../types/sample';

const MAX_POINT_COUNT = 1000;
const INITIAL_SPACING_M = 5;

type TrailSample = Pick<Sample, 'lat' | 'lon' | 'distM' | 'segmentIndex'>;

/** An immutable trail of bounded size. When it is full, its resolution halves. */
export class LiveTrail {
  segments: Trail = [];
  private pointCount = 0;
  private spacingM = INITIAL_SPACING_M;
  private lastSample: TrailSample | null = null;

  addSample(sample: TrailSample): void {
    const last = this.lastSample;
    const isSameSegment = last !== null && last.segmentIndex === sample.segmentIndex;
    if (isSameSegment && sample.distM - last.distM < this.spacingM) return;

    const point: Coordinate = { lat: sample.lat, lon: sample.lon };
    const segments = this.segments.slice();
    if (isSameSegment)
      segments[segments.length - 1] = segments[segments.length - 1].concat([point]);
    else segments.push([point]);
    this.segments = segments;
    this.lastSample = sample;
    this.pointCount += 1;
    if (this.pointCount > MAX_POINT_COUNT) this.halveResolution();
  }

  /** pointCount is odd here, so the first and the last point remain. */
  private halveResolution(): void {
    const segments: Coordinate[][] = [];
    let firstIndex = 0;
    for (const segment of this.segments) {
      const points = segment.filter((_, index) => (firstIndex + index) % 2 === 0);
      if (points.length > 0) segments.push(points);
      firstIndex += segment.length;
    }
    this.segments = segments;
    this.pointCount = Math.ceil(this.pointCount / 2);
    this.spacingM *= 2;
  }
}
