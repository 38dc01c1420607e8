import type { PathGhost, TrackPoint } from '../../types/anyPath';
import { interpolatePoint } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { clamp } from '../interpolation';
import type { TrackMatch } from './followTrack';

/** Returns where the track was at movingMs, or the nearer end when that is outside its time. */
function interpolatePosition(points: readonly TrackPoint[], movingMs: number): PlanarPoint {
  let low = 1;
  let high = points.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle].movingMs < movingMs) low = middle + 1;
    else high = middle;
  }
  const from = points[low - 1];
  const to = points[low];
  const fraction = (movingMs - from.movingMs) / Math.max(1, to.movingMs - from.movingMs);
  return interpolatePoint(from, to, clamp(fraction, 0, 1));
}

/** Places the ghost gapMs behind the runner. */
export function locateGhost(match: TrackMatch, gapMs: number): PathGhost {
  const { run, projection, points } = match.track;
  const end = points[points.length - 1];
  return {
    runId: run.runId,
    startedAt: run.startedAt,
    utcOffsetMinutes: run.utcOffsetMinutes,
    gapM: (gapMs * end.offsetM) / end.movingMs,
    position: projection.toCoordinate(interpolatePosition(points, match.movingMs - gapMs)),
  };
}
