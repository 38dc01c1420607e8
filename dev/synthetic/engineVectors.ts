import { createGhostTimeline } from '../../src/engine/race/ghostTimeline';
import { applyEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import type { RunMetrics } from '../../src/types/liveRun';
import type { GhostTimeline } from '../../src/types/race';
import type { Run } from '../../src/types/run';
import type { EngineScenario } from './engineScenarios';
import { createCheckpoint } from './plans';

/** Metrics are recorded after every change of state, and at least at this interval of events. */
const METRICS_EVENT_INTERVAL = 8;
/** Reading the metrics after the event's time shows which values advance between fixes. */
const METRICS_DELAY_MS = 400;

interface ExpectedMetrics {
  /** The metrics are getMetrics(nowMs) after the event with this index. */
  eventIndex: number;
  nowMs: number;
  metrics: Omit<RunMetrics, 'trail'>;
  /** The number of points in each segment of the trail. */
  trailPointCounts: number[];
}

interface EngineOutput {
  expectedMetrics: ExpectedMetrics[];
  /** buildRun('watch') after the last event. */
  expectedRun: Run;
  /** The run as a ghost. Null unless it completed a race. */
  expectedTimeline: GhostTimeline | null;
}

function describeState({ status, gpsState, race }: Omit<RunMetrics, 'trail'>): string {
  return [status, gpsState, race?.phase, race?.isOffCourse, race?.isRaceTimeFinal].join();
}

/** A restore uses the samples and the moving time at the time of the preceding event. */
export function computeEngineOutput({ plan, events, restoreIndex }: EngineScenario): EngineOutput {
  let engine = new RunEngine(plan);
  let previousState = '';
  const expectedMetrics: ExpectedMetrics[] = [];
  events.forEach((event, eventIndex) => {
    if (eventIndex === restoreIndex) {
      engine = new RunEngine(plan, createCheckpoint(engine, events[eventIndex - 1].t));
    }
    applyEvent(engine, event);
    const nowMs = event.t + METRICS_DELAY_MS;
    const { trail, ...metrics } = engine.getMetrics(nowMs);
    const state = describeState(metrics);
    if (state !== previousState || eventIndex % METRICS_EVENT_INTERVAL === 0) {
      const trailPointCounts = trail.map((segment) => segment.length);
      expectedMetrics.push({ eventIndex, nowMs, metrics, trailPointCounts });
    }
    previousState = state;
  });
  const expectedRun = engine.buildRun('watch');
  const { samples, raceMs } = expectedRun;
  const expectedTimeline =
    plan.race?.kind === 'route' && raceMs !== null
      ? createGhostTimeline(plan.race.route, samples, raceMs)
      : null;
  return { expectedMetrics, expectedRun, expectedTimeline };
}

/** Writes coordinates with seven decimal places and other numbers with four. */
export function serializeVector(vector: object): string {
  return JSON.stringify(vector, (key, value: unknown) =>
    typeof value === 'number'
      ? Number(value.toFixed(key === 'lat' || key === 'lon' ? 7 : 4))
      : value,
  );
}
