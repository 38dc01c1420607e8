import type { Clock } from '../../services/clock/Clock';
import type { LiveRun, RunMetrics } from '../../types/liveRun';
import type { Profile } from '../../types/profile';
import type { Sample } from '../../types/sample';
import type { Cue } from './Cue';

export interface CueContext {
  clock: Pick<Clock, 'now'>;
  getSamples: () => readonly Sample[];
  getProfile: () => Pick<Profile, 'units' | 'cueInterval'>;
}

/** Called with each pair of consecutive snapshots. It remembers what it has announced. */
export type CueRule = (run: LiveRun, previousRun: LiveRun) => Cue | null;

/** Everything in firstRun counts as announced, so that a resumed Draft repeats nothing. */
export type CueRuleFactory = (firstRun: LiveRun, context: CueContext) => CueRule;

export function getRacingGapMs({ race }: RunMetrics): number | null {
  return race?.phase === 'racing' && !race.isOffCourse ? race.gapMs : null;
}

/** Unlike metrics.distanceM, it is final: no stop or ride takes it back. */
export function getSampledDistanceM({ getSamples }: CueContext): number {
  const samples = getSamples();
  return samples[samples.length - 1]?.distM ?? 0;
}
