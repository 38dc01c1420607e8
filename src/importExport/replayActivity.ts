import { applyEvent, type RunEvent } from '../engine/replayEvents';
import { RunEngine } from '../engine/RunEngine';
import type { RunPlan } from '../types/liveRun';
import type { Run } from '../types/run';
import { createTimestamp, getUtcOffsetMinutes } from '../utils/timestamps';
import type { TimerEvent } from './Track';
import type { TrackFix } from './trackFixes';

const EVENTS_PER_YIELD = 2000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

interface Activity extends Pick<RunPlan, 'runId' | 'autoPause'> {
  /** At least one, in time order. */
  fixes: readonly TrackFix[];
  timerEvents: readonly TimerEvent[];
  fileOffsetMinutes: number | null;
}

/** Many files state UTC wherever they were recorded, so an offset of 0 says nothing. */
function resolveUtcOffsetMinutes({ fixes, fileOffsetMinutes }: Activity): number {
  return fileOffsetMinutes && Math.abs(fileOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES
    ? fileOffsetMinutes
    : getUtcOffsetMinutes(fixes[0].t);
}

/** Orders simultaneous events so that a fix at either end of a pause is recorded. */
function getRank(event: RunEvent): number {
  if (!('command' in event)) return 0;
  return event.command === 'resume' ? -1 : 1;
}

function listEvents({ fixes, timerEvents }: Activity): RunEvent[] {
  const startMs = fixes[0].t;
  const endMs = fixes[fixes.length - 1].t;
  // Of simultaneous timer events, the last one states whether the timer runs.
  const commands = timerEvents.filter(
    ({ t }, index) => t >= startMs && t <= endMs && t !== timerEvents.at(index + 1)?.t,
  );
  const events: RunEvent[] = [...fixes, ...commands, { t: endMs, command: 'finish' }];
  return events.sort((left, right) => left.t - right.t || getRank(left) - getRank(right));
}

/** Records activity with the engine of live runs, from its first fix to its last. */
export async function replayActivity(
  activity: Activity,
  yieldControl: () => Promise<void>,
): Promise<Run> {
  const engine = new RunEngine({
    runId: activity.runId,
    mode: 'free',
    startedAt: createTimestamp(activity.fixes[0].t),
    utcOffsetMinutes: resolveUtcOffsetMinutes(activity),
    originDevice: 'phone',
    autoPause: activity.autoPause,
    race: null,
  });
  const events = listEvents(activity);
  for (let index = 0; index < events.length; index += 1) {
    if (index % EVENTS_PER_YIELD === 0) await yieldControl();
    applyEvent(engine, events[index]);
  }
  return engine.buildRun('import');
}
