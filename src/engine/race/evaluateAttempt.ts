import type { Sample } from '../../types/sample';
import { RaceTracker, type AttemptResult } from './RaceTracker';
import type { RouteGeometry } from './routeGeometry';

/** Gives the result that the samples would have had in a live race on the route. */
export function evaluateAttempt(route: RouteGeometry, samples: readonly Sample[]): AttemptResult {
  const tracker = new RaceTracker(route);
  for (const sample of samples) tracker.addSample(sample);
  return tracker.getResult();
}
