import { millisecondsInSecond } from 'date-fns/constants';
import { computeDistanceM } from '../../engine/geo/distance';
import { SIGNAL_GAP_MS } from '../../engine/recording/gpsState';
import { hasTime, type Track } from '../Track';
import { isLocated, type LocatedPoint } from './trackFixes';

/** Allows for times that are rounded to whole seconds. */
const SAME_SPEED_TOLERANCE = 0.03;
const SAME_DURATION_TOLERANCE = 0.1;

/** A planner divides each step's length by one speed. A device samples on a clock instead. */
function isComputedStep(first: LocatedPoint, second: LocatedPoint, third: LocatedPoint): boolean {
  const durationMs = third.t - second.t;
  const durationRatio = durationMs / (second.t - first.t);
  const mayBeSmartRecording = durationMs % millisecondsInSecond === 0 && durationMs < SIGNAL_GAP_MS;
  if (mayBeSmartRecording) return false;
  if (Math.abs(durationRatio - 1) <= SAME_DURATION_TOLERANCE) return false;
  const lengthRatio =
    computeDistanceM(second.position, third.position) /
    computeDistanceM(first.position, second.position);
  return Math.abs(lengthRatio / durationRatio - 1) <= SAME_SPEED_TOLERANCE;
}

function hasComputedTimes(points: readonly LocatedPoint[]): boolean {
  const computedSteps = points
    .slice(2)
    .filter((point, index) => isComputedStep(points[index], points[index + 1], point));
  return computedSteps.length > points.length / 2;
}

/** Whether track was planned: it is declared a course, or its times are missing or generated. */
export function isCourse({ kind, points }: Track): boolean {
  if (kind === 'course') return true;
  const locatedCount = points.filter(({ position }) => position !== null).length;
  const timedPoints = points.filter(hasTime).filter(isLocated);
  if (timedPoints.length < locatedCount / 2) return true;
  if (timedPoints.length > 1 && timedPoints.every(({ t }) => t === timedPoints[0].t)) return true;
  const isMeasured = points.some(
    ({ hr, cadence, movingMs }) => (hr ?? cadence ?? movingMs) !== null,
  );
  return kind === 'undeclared' && !isMeasured && hasComputedTimes(timedPoints);
}
