import type { Sample } from '../../types/sample';
import { RaceTracker, type AttemptResult } from './RaceTracker';
import type { RouteGeometry } from './routeGeometry';

/** Times every attempt: a build, a route's source run and a counted run, exactly as a live race. */
export function evaluateAttempt(
  route: RouteGeometry,
  keptSamples: readonly Sample[],
): AttemptResult {
  const tracker = new RaceTracker(route);
  for (const sample of keptSamples) tracker.addSample(sample);
  return tracker.getResult();
}
