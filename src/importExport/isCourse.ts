import { millisecondsInSecond } from 'date-fns/constants';
import { computeSpeedMps } from '../engine/samples/speed';
import { SIGNAL_GAP_MS } from '../engine/recording/gpsState';
import { hasTime, type Track } from './Track';
import { listFixes, type TrackFix } from './trackFixes';

/** Allows for times that are rounded to whole seconds. */
const SAME_SPEED_TOLERANCE = 0.03;
const SAME_DURATION_TOLERANCE = 0.1;

/** A planner divides each step's length by one speed. A device samples on a clock instead. */
function isComputedStep(first: TrackFix, second: TrackFix, third: TrackFix): boolean {
  const durationMs = third.t - second.t;
  const durationRatio = durationMs / (second.t - first.t);
  const mayBeSmartRecording = durationMs % millisecondsInSecond === 0 && durationMs < SIGNAL_GAP_MS;
  if (mayBeSmartRecording) return false;
  if (Math.abs(durationRatio - 1) <= SAME_DURATION_TOLERANCE) return false;
  const speedRatio = computeSpeedMps(second, third) / computeSpeedMps(first, second);
  return Math.abs(speedRatio - 1) <= SAME_SPEED_TOLERANCE;
}

function hasComputedTimes(fixes: readonly TrackFix[]): boolean {
  if (fixes.some(({ hr, cadence }) => hr !== null || cadence !== null)) return false;
  const computedSteps = fixes
    .slice(2)
    .filter((fix, index) => isComputedStep(fixes[index], fixes[index + 1], fix));
  return computedSteps.length > fixes.length / 2;
}

/** Whether track was planned: it is declared a course, or its times are missing or generated. */
export function isCourse({ kind, points }: Track): boolean {
  if (kind === 'course') return true;
  const locatedPoints = points.filter(({ position }) => position !== null);
  const timedPoints = locatedPoints.filter(hasTime);
  if (timedPoints.length < locatedPoints.length / 2) return true;
  const fixes = listFixes(timedPoints);
  const hasConstantTime = fixes.length === 1 && timedPoints.length > 1;
  return hasConstantTime || (kind === 'undeclared' && hasComputedTimes(fixes));
}
