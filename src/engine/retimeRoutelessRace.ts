import type { AnyPathResult } from '../types/anyPath';
import type { DistanceRaceResult } from '../types/race';
import type { RunSummary } from '../types/run';
import type { Sample } from '../types/sample';
import { GapHistory } from './anyPath/GapHistory';
import { DistanceTimer } from './distanceRace/DistanceTimer';

type RoutelessResults = Pick<RunSummary, 'distanceRace' | 'anyPathRace'>;

function retimeDistanceRace(
  result: DistanceRaceResult,
  samples: readonly Sample[],
): DistanceRaceResult {
  const timer = new DistanceTimer(result.distanceM);
  for (const sample of samples) timer.addSample(sample);
  return { ...result, raceMs: timer.finishMs };
}

function retimeAnyPathRace({ gapLog }: AnyPathResult, samples: readonly Sample[]): AnyPathResult {
  const history = GapHistory.decode(gapLog);
  return { ...history.interpolateTotals(samples.at(0)?.t ?? 0, samples.at(-1)?.t ?? 0), gapLog };
}

/** Returns a run's distance or ANY PATH result over keptSamples, after a trim or its undo. */
export function retimeRoutelessRace(
  { distanceRace, anyPathRace }: RoutelessResults,
  keptSamples: readonly Sample[],
): RoutelessResults {
  return {
    distanceRace: distanceRace && retimeDistanceRace(distanceRace, keptSamples),
    anyPathRace: anyPathRace && retimeAnyPathRace(anyPathRace, keptSamples),
  };
}
