import { applyEvent, type RunEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import type { RunMetrics, RunPlan } from '../../src/types/liveRun';
import type { Run } from '../../src/types/run';
import { createRunPlan } from '../synthetic/plans';
import type { RecordingEvent } from './readRecording';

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

/** Without a `start` or a `finish` command, the run begins at the first event or ends at the last. */
export function replayRecording(
  events: readonly RecordingEvent[],
  planOverrides: Partial<RunPlan>,
): Replay {
  const startIndex = Math.max(
    0,
    events.findIndex((event) => !isRunEvent(event)),
  );
  const startedAt = new Date(getArrivalMs(events[startIndex])).toISOString();
  const engine = new RunEngine(createRunPlan({ ...planOverrides, startedAt }));
  const ticks = events.map((event, index) => {
    if (index >= startIndex && isRunEvent(event)) applyEvent(engine, event);
    const { status, race } = engine.getMetrics(getArrivalMs(event));
    return { t: event.t, status, race };
  });
  engine.applyCommand('finish', getArrivalMs(events[events.length - 1]));
  return { run: engine.buildRun('phone'), ticks };
}
