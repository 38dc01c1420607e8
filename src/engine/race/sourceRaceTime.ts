import type { Run } from '../../types/run';
import { RaceTracker } from './RaceTracker';
import { createRouteGeometry } from './routeGeometry';

/**
 * The raceMs of the run that a route was made from: its whole moving time, plus the charge that a
 * race pays for distance covered in auto-pauses. Without it, a repeat of the run would lose.
 */
export function computeSourceRaceMs({ samples, movingMs }: Run): number {
  const route = createRouteGeometry(samples);
  if (route === null) return movingMs;
  const tracker = new RaceTracker(route);
  for (const sample of samples) tracker.addSample(sample);
  if (tracker.attempt === null) return movingMs;
  const { timer } = tracker.attempt;
  return Math.round(movingMs + (timer.chargedM - timer.skippedM) * timer.getPaceMsPerM());
}
