import type { GeoPoint } from '../types/geo';
import type { RunCommand } from '../types/liveRun';
import type { SensorReadings } from '../types/sample';
import type { RunEngine } from './RunEngine';

export type RunEvent = (GeoPoint & Partial<SensorReadings>) | { t: number; command: RunCommand };

export function applyEvent(engine: RunEngine, event: RunEvent): void {
  if ('command' in event) engine.applyCommand(event.command, event.t);
  else engine.addFix(event, { hr: event.hr ?? null, cadence: event.cadence ?? null });
}
