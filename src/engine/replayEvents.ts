import type { CommandEvent } from '../types/liveRun';
import type { SensorReadings } from '../types/sample';
import type { InputFix } from './recording/RunFix';
import type { RunEngine } from './RunEngine';

interface FixEvent extends InputFix, Partial<SensorReadings> {
  /** The system's time at delivery. It defaults to `t`. */
  receivedAtMs?: number;
}

export type RunEvent = FixEvent | CommandEvent;

export function applyEvent(engine: RunEngine, event: RunEvent): void {
  if ('command' in event) return engine.applyCommand(event.command, event.t);
  const sensors = { hr: event.hr ?? null, cadence: event.cadence ?? null };
  engine.addFix(event, sensors, event.receivedAtMs);
}
