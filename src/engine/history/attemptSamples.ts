import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';
import { selectKeptSamples, trimSamples } from '../samples/keptSamples';

/** Returns the samples on which a run is timed on its route, and which its ghost replays. */
export function selectAttemptSamples(run: Run): readonly Sample[] {
  const keptSamples = selectKeptSamples(run);
  return run.attemptRange === null ? keptSamples : trimSamples(keptSamples, run.attemptRange);
}
