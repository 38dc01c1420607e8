import type { LiveRun } from '../../types/liveRun';
import type { RacePlan } from '../../types/race';
import type { Cue } from './Cue';
import type { CueContext, CueRuleFactory } from './CueRule';
import { createIntervalRule } from './intervalRule';
import { createLeadRule, createPathGhostRule, createToGoRule, selectResultCue } from './raceRules';
import { ROUTE_RULES } from './routeRules';
import { STATUS_RULES } from './statusRules';

/** Returns the cues for the change between two consecutive snapshots, in speaking order. */
export type CueSelector = (run: LiveRun, previousRun: LiveRun) => Cue[];

const RACE_RULES: Record<RacePlan['kind'], readonly CueRuleFactory[]> = {
  route: [...ROUTE_RULES, createLeadRule, createToGoRule],
  distance: [createLeadRule, createToGoRule],
  anyPath: [createPathGhostRule, createLeadRule],
};

/** A fix that arrives after FINISH publishes another snapshot, which has no cue. */
function selectFinishCues(run: LiveRun, previousRun: LiveRun): Cue[] {
  if (previousRun.metrics.status === 'finishing') return [];
  const { distanceM, movingMs } = run.metrics;
  const finishCue: Cue = { kind: 'runFinish', distanceM, movingMs, gapMs: null };
  return [selectResultCue(run, previousRun), finishCue].filter((cue) => cue !== null);
}

/** Creates the selector for the run whose first snapshot is firstRun. */
export function createCueSelector(firstRun: LiveRun, context: CueContext): CueSelector {
  const raceRules = firstRun.plan.race ? RACE_RULES[firstRun.plan.race.kind] : [];
  const rules = [...STATUS_RULES, ...raceRules, createIntervalRule]
    .map((createRule) => createRule(firstRun, context))
    .concat(selectResultCue);

  return (run, previousRun) => {
    if (run.metrics.status === 'finishing') return selectFinishCues(run, previousRun);
    const cues: Cue[] = [];
    for (let index = 0; index < rules.length; index += 1) {
      const cue = rules[index](run, previousRun);
      if (cue) cues.push(cue);
    }
    return cues;
  };
}
