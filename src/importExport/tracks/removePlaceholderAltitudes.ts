import { millisecondsInSecond } from 'date-fns/constants';
import type { TrackPoint } from '../Track';

/** Below the Dead Sea and above Everest. FIT's empty value is -500 m, and 65,535 is common too. */
const ALTITUDE_RANGE_M = { min: -450, max: 9000 };
/** Real ground at sea level is reached in smaller steps. */
const MAX_STEP_FROM_ZERO_M = 3;
/** A larger step is a jump, when it is also faster than MAX_VERTICAL_SPEED_MPS. */
const MAX_STEP_M = 20;
const MAX_VERTICAL_SPEED_MPS = 3;

interface AltitudePoint extends TrackPoint {
  altM: number;
}

type JumpTest = (point: AltitudePoint, neighbor: AltitudePoint) => boolean;

function hasPossibleAltitude(point: TrackPoint): point is AltitudePoint {
  const { altM } = point;
  return altM !== null && altM >= ALTITUDE_RANGE_M.min && altM <= ALTITUDE_RANGE_M.max;
}

function isJumpFromZero(point: AltitudePoint, neighbor: AltitudePoint): boolean {
  return point.altM === 0 && Math.abs(neighbor.altM) > MAX_STEP_FROM_ZERO_M;
}

function isImpossibleJump(point: AltitudePoint, neighbor: AltitudePoint): boolean {
  const stepM = Math.abs(neighbor.altM - point.altM);
  if (stepM <= MAX_STEP_M || point.t === null || neighbor.t === null) return false;
  return stepM > (MAX_VERTICAL_SPEED_MPS * Math.abs(neighbor.t - point.t)) / millisecondsInSecond;
}

/** Removes each stretch of one altitude that meets the rest of the track only at jumps. */
function removeIsolatedStretches(
  points: readonly AltitudePoint[],
  isJump: JumpTest,
): AltitudePoint[] {
  const keptPoints: AltitudePoint[] = [];
  for (let start = 0, end = 0; start < points.length; start = end) {
    while (end < points.length && points[end].altM === points[start].altM) end += 1;
    const isFirst = keptPoints.length === 0;
    const isLast = end === points.length;
    const isIsolated =
      (isFirst ? !isLast : isJump(points[start], keptPoints[keptPoints.length - 1])) &&
      (isLast || isJump(points[end - 1], points[end]));
    if (isIsolated) continue;
    for (let index = start; index < end; index += 1) keptPoints.push(points[index]);
  }
  return keptPoints;
}

/** Devices write 0, a constant or an extreme value while they have no altitude. */
export function removePlaceholderAltitudes(points: readonly TrackPoint[]): TrackPoint[] {
  const validPoints = [isJumpFromZero, isImpossibleJump].reduce(
    removeIsolatedStretches,
    points.filter(hasPossibleAltitude),
  );
  if (validPoints.length === points.length) return validPoints;
  const validSet = new Set<TrackPoint>(validPoints);
  return points.map((point) => (validSet.has(point) ? point : { ...point, altM: null }));
}
