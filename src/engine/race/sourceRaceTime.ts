import type { Run } from '../../types/run';
import { roundToSecond } from '../recording/rounding';
import { RaceTracker } from './RaceTracker';
import type { RouteGeometry } from './routeGeometry';

/**
 * The raceMs of the run that a route was made from: its whole moving time, plus the charge that a
 * race pays for distance covered in auto-pauses. Without it, a repeat of the run would lose.
 */
export function computeSourceRaceMs({ samples, movingMs }: Run, route: RouteGeometry): number {
  const tracker = new RaceTracker(route);
  for (const sample of samples) tracker.addSample(sample);
  return roundToSecond(movingMs + (tracker.attempt?.timer.getAutoPauseChargeMs() ?? 0));
}
