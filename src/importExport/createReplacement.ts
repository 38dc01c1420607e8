import { evaluateAttempt } from '../engine/race/evaluateAttempt';
import { determineRaceResult } from '../engine/race/raceResult';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import { computeRunTotals } from '../engine/samples/runTotals';
import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';

/** Returns stored with the samples of fuller. It keeps its identity, and its attempt is timed again. */
export function createReplacement(
  stored: RunSummary,
  fuller: Run,
  route: RouteRecord | undefined,
): Run {
  const { samples, sampleSource, startedAt, endedAt, isIndoor, areRidesKept, altitudeDatum } =
    fuller;
  const keptSamples = selectKeptSamples(fuller);
  const attempt = route && evaluateAttempt(route, keptSamples);
  return {
    ...stored,
    ...{ samples, sampleSource, startedAt, endedAt, isIndoor, areRidesKept, altitudeDatum },
    ...computeRunTotals(keptSamples),
    ...attempt,
    name: stored.name ?? fuller.name,
    original: null,
    result:
      attempt && stored.result
        ? determineRaceResult(attempt.raceMs, stored.previousBestMs)
        : stored.result,
  };
}
