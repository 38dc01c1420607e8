import { forEachInSlices, type YieldControl } from '../engine/forEachInSlices';
import { RaceTracker } from '../engine/race/RaceTracker';
import type { RouteGeometry } from '../engine/race/routeGeometry';
import type { CompletedAttempt } from '../types/runAnalysis';
import type { Sample } from '../types/sample';

/** Like evaluateAttempt, in time slices. Resolves to null unless the samples complete the route. */
export async function timeAttempt(
  route: RouteGeometry,
  samples: readonly Sample[],
  yieldControl: YieldControl,
): Promise<CompletedAttempt | null> {
  const tracker = new RaceTracker(route);
  await forEachInSlices(samples, (sample) => tracker.addSample(sample), yieldControl);
  const { raceMs, courseProgress } = tracker.getResult();
  return raceMs === null ? null : { raceMs, courseProgress };
}
