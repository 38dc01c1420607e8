import type { RunPlan } from '../types/liveRun';
import { NEW_RUN_DEFAULTS, type Run } from '../types/run';
import type { Sample } from '../types/sample';
import { NO_ROUTE_RACE } from './history/attemptOffers';
import { hasPosition } from './samples/intervals';
import { computeRunTotals } from './samples/runTotals';

interface RecordedData extends Pick<Run, 'samples' | 'sampleSource' | 'commands'> {
  keptSamples: readonly Sample[];
  /** It includes the moving time between the last sample and endedAtMs. */
  movingMs: number;
  endedAtMs: number;
}

/** Returns the run without the result of its race. */
export function createRun(
  plan: RunPlan,
  { keptSamples, endedAtMs, ...recordedFields }: RecordedData,
): Run {
  const endedAt = new Date(endedAtMs).toISOString();
  return {
    ...NEW_RUN_DEFAULTS,
    ...NO_ROUTE_RACE,
    ...computeRunTotals(keptSamples),
    ...recordedFields,
    id: plan.runId,
    mode: plan.mode,
    startedAt: plan.startedAt,
    endedAt,
    utcOffsetMinutes: plan.utcOffsetMinutes,
    isIndoor: keptSamples.length > 0 && !keptSamples.some(hasPosition),
    routeId: null,
    originDevice: plan.originDevice,
    updatedAt: endedAt,
  };
}
