import { createGhostTimeline } from '../../src/engine/race/ghostTimeline';
import { applyEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import type { RunMetrics } from '../../src/types/liveRun';
import type { GhostTimeline } from '../../src/types/race';
import { NEW_RUN_DEFAULTS, type Run } from '../../src/types/run';
import { createCheckpoint } from '../synthetic/plans';
import type { EngineScenario } from './EngineScenario';
import { createIntervalScenarios } from './intervalScenarios';
import { createRaceScenarios } from './raceScenarios';
import { createRecordingScenarios } from './recordingScenarios';

/** Metrics are recorded after every change of state, and at least at this interval of events. */
const METRICS_EVENT_INTERVAL = 8;
/** Reading the metrics after the event's time shows which values advance between fixes. */
const METRICS_DELAY_MS = 400;
/** The watch does not compute these, so a change to one of them leaves the vectors as they are. */
const PHONE_ONLY_FIELDS = new Set([
  ...Object.keys(NEW_RUN_DEFAULTS).filter((field) => field !== 'name'),
  'outline',
  'trail',
  'isRiding',
  'pathGhost',
]);

interface ExpectedMetrics {
  /** The metrics are getMetrics(nowMs) after the event with this index. */
  eventIndex: number;
  nowMs: number;
  metrics: RunMetrics;
}

interface EngineOutput {
  expectedMetrics: ExpectedMetrics[];
  /** buildRun('watch') after the last event. */
  expectedRun: Run;
  /** The run as a ghost. Null unless it completed a race. */
  expectedTimeline: GhostTimeline | null;
}

/** The inputs of the cross-language vectors, by file name. */
export function createEngineScenarios(): Record<string, EngineScenario> {
  return { ...createRecordingScenarios(), ...createIntervalScenarios(), ...createRaceScenarios() };
}

function describeState({ status, gpsState, race }: RunMetrics): string {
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
    const metrics = engine.getMetrics(nowMs);
    const state = describeState(metrics);
    if (state !== previousState || eventIndex % METRICS_EVENT_INTERVAL === 0) {
      expectedMetrics.push({ eventIndex, nowMs, metrics });
    }
    previousState = state;
  });
  const expectedRun = engine.buildRun('watch');
  const { raceMs } = expectedRun;
  const expectedTimeline =
    plan.race?.kind === 'route' && raceMs !== null
      ? createGhostTimeline(plan.race.route, engine.keptSamples, raceMs)
      : null;
  return { expectedMetrics, expectedRun, expectedTimeline };
}

/** Writes coordinates with seven decimal places and other numbers with four. */
export function serializeVector(vector: object): string {
  return JSON.stringify(vector, (key, value: unknown) => {
    if (PHONE_ONLY_FIELDS.has(key)) return undefined;
    if (typeof value !== 'number') return value;
    return Number(value.toFixed(key === 'lat' || key === 'lon' ? 7 : 4));
  });
}
