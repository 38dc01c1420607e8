import { createGhostTimeline } from '../../src/engine/race/ghostTimeline';
import { createRouteGeometry } from '../../src/engine/race/routeGeometry';
import { applyEvent, type RunEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import type { RunPlan } from '../../src/types/liveRun';
import type { RacePlan } from '../../src/types/race';
import type { RouteRecord } from '../../src/types/route';
import type { Run } from '../../src/types/run';
import { DEFAULT_START_MS } from './generateEvents';

const RUN_ID = '00000000-0000-4000-8000-000000000001';
const ROUTE_ID = '00000000-0000-4000-8000-000000000002';

/** A free run from DEFAULT_START_MS, or a ghost race when `race` is given. */
export function createRunPlan(overrides: Partial<RunPlan> = {}): RunPlan {
  return {
    runId: RUN_ID,
    mode: overrides.race ? 'ghost' : 'free',
    startedAt: new Date(DEFAULT_START_MS).toISOString(),
    utcOffsetMinutes: 0,
    originDevice: 'phone',
    autoPause: true,
    race: null,
    ...overrides,
  };
}

export function recordRun(plan: RunPlan, events: readonly RunEvent[]): Run {
  const engine = new RunEngine(plan);
  for (const event of events) applyEvent(engine, event);
  return engine.buildRun('phone');
}

/** Makes a route from sourceRun, with that run as its best and its ghost. */
export function createRacePlan(sourceRun: Run): RacePlan {
  const { id, samples, movingMs, endedAt } = sourceRun;
  const geometry = createRouteGeometry(samples);
  if (geometry === null) {
    throw new RangeError(
      `sourceRun is too short for a route: ${sourceRun.distanceM} m, ${samples.length} samples`,
    );
  }
  const route: RouteRecord = {
    id: ROUTE_ID,
    name: 'Route',
    ...geometry,
    createdAt: endedAt,
    sourceRunId: id,
    updatedAt: endedAt,
  };
  const timeline = createGhostTimeline(route, samples, movingMs);
  return {
    route,
    ghost: { kind: 'best', runId: id, raceMs: movingMs, timeline },
    bestMs: movingMs,
  };
}
