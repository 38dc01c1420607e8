import { applyEvent, type RunEvent } from '../../engine/replayEvents';
import { RunEngine } from '../../engine/RunEngine';
import type { RunPlan } from '../../types/liveRun';
import type { Run } from '../../types/run';
import type { Activity } from './prepareActivity';

const EVENTS_PER_YIELD = 1000;

/** Orders simultaneous events so that a fix at either end of a pause is recorded. */
function getRank(event: RunEvent): number {
  if (!('command' in event)) return 0;
  return event.command === 'resume' ? -1 : 1;
}

function listEvents({ fixes, pauses }: Activity): RunEvent[] {
  const startMs = fixes[0].t;
  const endMs = fixes[fixes.length - 1].t;
  const commands = pauses
    .flatMap(({ start, end }): RunEvent[] => [
      { t: start, command: 'pause' },
      { t: end, command: 'resume' },
    ])
    .filter(({ t }) => t >= startMs && t <= endMs);
  const events: RunEvent[] = [...fixes, ...commands, { t: endMs, command: 'finish' }];
  return events.sort((left, right) => left.t - right.t || getRank(left) - getRank(right));
}

/** Records activity with the engine of live runs. plan must start at its first fix. */
export async function replayActivity(
  plan: RunPlan,
  activity: Activity,
  yieldControl: () => Promise<void>,
): Promise<Run> {
  const engine = new RunEngine(plan);
  const events = listEvents(activity);
  for (let index = 0; index < events.length; index += 1) {
    if (index % EVENTS_PER_YIELD === 0) await yieldControl();
    applyEvent(engine, events[index]);
  }
  await yieldControl();
  return engine.buildRun('import');
}
