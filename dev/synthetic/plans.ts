import { evaluateAttempt } from '../../src/engine/race/evaluateAttempt';
import { createGhostTimeline } from '../../src/engine/race/ghostTimeline';
import { createRouteGeometry } from '../../src/engine/race/routeGeometry';
import { applyEvent, type RunEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import { selectKeptSamples } from '../../src/engine/samples/keptSamples';
import type { RunCheckpoint, RunPlan } from '../../src/types/liveRun';
import type { RouteRacePlan } from '../../src/types/race';
import type { RouteRecord } from '../../src/types/route';
import type { Run } from '../../src/types/run';
import type { CoursePath } from './courses';
import { DEFAULT_START_MS, generateEvents } from './generateEvents';
import { RunScript } from './RunScript';

const RUN_ID = '00000000-0000-4000-8000-000000000001';
const ROUTE_ID = '00000000-0000-4000-8000-000000000002';
/** 5:00 per kilometre. */
const GHOST_SPEED_MPS = 10 / 3;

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
export function createRacePlan(sourceRun: Run): RouteRacePlan {
  const { id, endedAt } = sourceRun;
  const samples = selectKeptSamples(sourceRun);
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
  const { raceMs } = evaluateAttempt(route, samples);
  if (raceMs === null) return { kind: 'route', route, ghost: null, bestMs: null };
  const timeline = createGhostTimeline(route, samples, raceMs);
  return {
    kind: 'route',
    route,
    ghost: { kind: 'best', runId: id, raceMs, timeline },
    bestMs: raceMs,
  };
}

/** A race on `course` against a ghost at an even 5:00 per kilometre. */
export function createCourseRacePlan(course: CoursePath): RouteRacePlan {
  const events = generateEvents(new RunScript(...course[0]).followPath(course, GHOST_SPEED_MPS));
  return createRacePlan(recordRun(createRunPlan({ mode: 'build' }), events));
}

/** What a draft flush at timeMs would store. */
export function createCheckpoint(engine: RunEngine, timeMs: number): RunCheckpoint {
  const { movingMs } = engine.getMetrics(timeMs);
  return {
    commands: engine.commands,
    samples: [...engine.samples, ...engine.getProvisionalSamples()],
    movingMs,
    lastFlushAt: new Date(timeMs).toISOString(),
  };
}
