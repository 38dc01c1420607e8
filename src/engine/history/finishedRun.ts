import type { Run, RunSummary } from '../../types/run';
import { evaluateAttempt } from '../race/evaluateAttempt';
import { createRouteGeometry } from '../race/routeGeometry';
import { selectKeptSamples } from '../samples/keptSamples';
import { computeRunTotals } from '../samples/runTotals';
import { computeReachM, MAX_SUSTAINED_SPEED_MPS } from '../samples/speed';
import { computeSensorAverage } from '../stats/sensorStats';
import { NO_ROUTE_RACE } from './attemptOffers';

const MIN_INTENDED_DISTANCE_M = 50;
const MIN_INDOOR_ELAPSED_MS = 60_000;
/** GPS indoors adds distance by drift, but more slowly than this on average. */
const MAX_DRIFT_SPEED_MPS = 0.3;

export function computeElapsedMs({ startedAt, endedAt }: RunSummary): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

/** Such a run was probably started by mistake. */
export function isNearlyEmpty({ distanceM }: RunSummary): boolean {
  return distanceM < MIN_INTENDED_DISTANCE_M;
}

export function isLikelyIndoor(run: RunSummary): boolean {
  const elapsedMs = computeElapsedMs(run);
  const maxDriftM = computeReachM(MAX_DRIFT_SPEED_MPS, elapsedMs);
  return elapsedMs >= MIN_INDOOR_ELAPSED_MS && run.distanceM < maxDriftM;
}

/** A typed distance outside these limits is a typing error. */
export function computeIndoorDistanceLimits(elapsedMs: number): { minM: number; maxM: number } {
  return { minM: MIN_INTENDED_DISTANCE_M, maxM: computeReachM(MAX_SUSTAINED_SPEED_MPS, elapsedMs) };
}

/** Returns a free run of distanceM in run's elapsed time, with its sensor figures and no samples. */
export function createIndoorRun(run: Run, distanceM: number): Run {
  // Auto-pause stopped the moving time, which weights the readings.
  const unpausedSamples = run.samples.map((sample) => ({ ...sample, movingMs: sample.t }));
  return {
    ...run,
    ...computeRunTotals([]),
    ...NO_ROUTE_RACE,
    mode: 'free',
    isIndoor: true,
    routeId: null,
    distanceRace: null,
    anyPathRace: null,
    distanceM,
    movingMs: computeElapsedMs(run),
    avgHr: computeSensorAverage(unpausedSamples, 'hr'),
    maxHr: run.maxHr,
    avgCadence: computeSensorAverage(unpausedSamples, 'cadence'),
    samples: [],
  };
}

/** Returns an unsaved build with the time that its route will get, or null if it is too short. */
export function previewBuild(run: Run): Run | null {
  const keptSamples = selectKeptSamples(run);
  const geometry = createRouteGeometry(keptSamples);
  return geometry && { ...run, ...evaluateAttempt(geometry, keptSamples) };
}
