import type { RunPlan } from '../types/liveRun';
import { NEW_RUN_DEFAULTS, type Run, type SampleSource } from '../types/run';
import { SAMPLE_SCALES, type Sample } from '../types/sample';
import { createOutline } from './geo/outline';
import { getRouteRace } from './getRouteRace';
import { determineRaceResult } from './race/raceResult';
import type { AttemptResult } from './race/RaceTracker';
import { roundToScale } from './recording/rounding';
import { computeElevationGainM } from './stats/elevation';
import { computeSensorAverage, findMaxHeartRate } from './stats/sensorStats';

interface RecordedData {
  samples: readonly Sample[];
  sampleSource: SampleSource;
  movingMs: number;
  endedAtMs: number;
  /** Null unless the plan has a race. */
  attempt: AttemptResult | null;
}

export function createRun(
  plan: RunPlan,
  { samples, sampleSource, movingMs, endedAtMs, attempt }: RecordedData,
): Run {
  const endedAt = new Date(endedAtMs).toISOString();
  const race = getRouteRace(plan);
  const previousBestMs = race?.bestMs ?? null;
  const ghost = race?.ghost;
  return {
    ...NEW_RUN_DEFAULTS,
    id: plan.runId,
    mode: plan.mode,
    routeId: race?.route.id ?? null,
    startedAt: plan.startedAt,
    endedAt,
    utcOffsetMinutes: plan.utcOffsetMinutes,
    movingMs,
    distanceM: samples.length > 0 ? samples[samples.length - 1].distM : 0,
    elevGainM: roundToScale(computeElevationGainM(samples), SAMPLE_SCALES.altM),
    avgHr: computeSensorAverage(samples, 'hr'),
    maxHr: findMaxHeartRate(samples),
    avgCadence: computeSensorAverage(samples, 'cadence'),
    outline: createOutline(samples),
    courseProgress: attempt?.courseProgress ?? null,
    raceMs: attempt?.raceMs ?? null,
    result: attempt === null ? null : determineRaceResult(attempt.raceMs, previousBestMs),
    incompleteReason: attempt?.incompleteReason ?? null,
    previousBestMs,
    ghostKind: ghost?.kind ?? null,
    ghostRunId: ghost?.runId ?? null,
    ghostMs: ghost?.raceMs ?? null,
    originDevice: plan.originDevice,
    sampleSource,
    updatedAt: endedAt,
    samples,
  };
}
