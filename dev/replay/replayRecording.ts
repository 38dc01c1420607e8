import { applyEvent, type RunEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import type { RunMetrics, RunPlan } from '../../src/types/liveRun';
import type { Run } from '../../src/types/run';
import { createRunPlan } from '../synthetic/plans';
import type { RecordingEvent } from './readRecording';

/** Location services deliver their cached fixes within this time of START. */
const MAX_CACHE_DELAY_MS = 10_000;

export interface Replay {
  run: Run;
  /** The state after each event. */
  ticks: (Pick<RunMetrics, 'status' | 'race'> & { t: number })[];
}

function isRunEvent(event: RecordingEvent): event is RunEvent {
  return !('command' in event) || event.command !== 'start';
}

function getArrivalMs(event: RecordingEvent): number {
  return 'command' in event ? event.t : (event.receivedAtMs ?? event.t);
}

/** A fix that repeats an earlier one, or is cached from before START, arrives later than its `t`. */
function addLateArrivalTimes(events: readonly RecordingEvent[], startMs: number): RecordingEvent[] {
  const fixKeys = new Set<string>();
  let lastArrivalMs = startMs;
  let isStarting = true;
  return events.map((event) => {
    if (!('command' in event) && event.receivedAtMs === undefined) {
      const fixKey = [event.t, event.lat, event.lon].join();
      const isCached = isStarting && event.t < startMs;
      if (isCached || fixKeys.has(fixKey)) return { ...event, receivedAtMs: lastArrivalMs };
      fixKeys.add(fixKey);
    }
    lastArrivalMs = getArrivalMs(event);
    isStarting &&= lastArrivalMs - startMs <= MAX_CACHE_DELAY_MS;
    return event;
  });
}

/** Without a `start` or a `finish` command, the run begins at the first event or ends at the last. */
export function replayRecording(
  events: readonly RecordingEvent[],
  planOverrides: Partial<RunPlan>,
): Replay {
  const startIndex = Math.max(
    0,
    events.findIndex((event) => !isRunEvent(event)),
  );
  const startMs = getArrivalMs(events[startIndex]);
  const startedAt = new Date(startMs).toISOString();
  const engine = new RunEngine(createRunPlan({ ...planOverrides, startedAt }));
  const ticks = addLateArrivalTimes(events, startMs).map((event, index) => {
    if (index >= startIndex && isRunEvent(event)) applyEvent(engine, event);
    const { status, race } = engine.getMetrics(getArrivalMs(event));
    return { t: event.t, status, race };
  });
  engine.applyCommand('finish', getArrivalMs(events[events.length - 1]));
  return { run: engine.buildRun('phone'), ticks };
}
