import { createProjection, type PlanarPoint } from '../../src/engine/geo/projection';
import type { RunEvent } from '../../src/engine/replayEvents';
import type { Coordinate, GeoPoint } from '../../src/types/geo';
import type { SensorReadings } from '../../src/types/sample';
import { createGpsError, createRandom } from './noise';
import type { RunScript } from './RunScript';

export const DEFAULT_ORIGIN: Coordinate = { lat: 52.5145, lon: 13.3501 };
export const DEFAULT_START_MS = Date.UTC(2026, 5, 1, 7);
const DEFAULT_ALTITUDE_M = 35;
const DEFAULT_ACCURACY_M = 5;
const NO_ERROR: PlanarPoint = { x: 0, y: 0 };

export type SyntheticFix = GeoPoint & Partial<SensorReadings>;

export interface SignalOptions {
  origin?: Coordinate;
  startMs?: number;
  intervalMs?: number;
  /** The standard deviation of the position error on each axis. */
  noiseM?: number;
  seed?: number;
  /** Returns fields to override, such as altM or hr, or null to drop the fix. */
  overrideFix?: (elapsedS: number, distanceM: number) => Partial<SyntheticFix> | null;
  /** Returns a position error, in addition to the noise. */
  getErrorM?: (elapsedS: number) => PlanarPoint;
}

/** Overrides fields of the fixes strictly between two times, or drops them for null. */
export function overrideFixes(
  fromS: number,
  toS: number,
  overrides: Partial<SyntheticFix> | null,
): SignalOptions {
  return { overrideFix: (elapsedS) => (elapsedS > fromS && elapsedS < toS ? overrides : {}) };
}

/** Moves the fixes strictly between two times by x metres east and y metres north. */
export function displaceFixes(fromS: number, toS: number, x: number, y: number): SignalOptions {
  return { getErrorM: (elapsedS) => (elapsedS > fromS && elapsedS < toS ? { x, y } : NO_ERROR) };
}

/** One fix per interval from the start of the script, and one at its end. */
export function generateFixes(script: RunScript, options: SignalOptions = {}): SyntheticFix[] {
  const {
    origin = DEFAULT_ORIGIN,
    startMs = DEFAULT_START_MS,
    intervalMs = 1000,
    noiseM = 0,
    seed = 1,
  } = options;
  const projection = createProjection(origin);
  const random = createRandom(seed);
  const getEastErrorM = createGpsError(random, noiseM, intervalMs);
  const getNorthErrorM = createGpsError(random, noiseM, intervalMs);
  const durationMs = script.getDurationMs();
  const fixes: SyntheticFix[] = [];
  for (let index = 0; index <= Math.ceil(durationMs / intervalMs); index += 1) {
    const elapsedMs = Math.min(durationMs, index * intervalMs);
    const { x, y, distanceM } = script.getPosition(elapsedMs);
    const errorM = options.getErrorM?.(elapsedMs / 1000) ?? NO_ERROR;
    const coordinate = projection.toCoordinate({
      x: x + errorM.x + getEastErrorM(),
      y: y + errorM.y + getNorthErrorM(),
    });
    const overrides = options.overrideFix?.(elapsedMs / 1000, distanceM);
    if (overrides === null) continue;
    fixes.push({
      t: startMs + elapsedMs,
      ...coordinate,
      altM: DEFAULT_ALTITUDE_M,
      accuracyM: DEFAULT_ACCURACY_M,
      ...overrides,
    });
  }
  return fixes;
}

/** The script's fixes and commands in time order, then FINISH. A fix precedes a simultaneous command. */
export function generateEvents(script: RunScript, options: SignalOptions = {}): RunEvent[] {
  const { startMs = DEFAULT_START_MS } = options;
  const events: RunEvent[] = [
    ...generateFixes(script, options),
    ...script.commands.map(({ elapsedMs, command }) => ({ t: startMs + elapsedMs, command })),
  ];
  events.sort((left, right) => left.t - right.t);
  return [...events, { t: startMs + script.getDurationMs(), command: 'finish' }];
}

/** The events as a clock that is shiftMs ahead would stamp them. */
export function shiftEvents(events: readonly RunEvent[], shiftMs: number): RunEvent[] {
  return events.map((event) => ({ ...event, t: event.t + shiftMs }));
}

/** The events as a receiver whose clock is shiftMs ahead of the phone's would deliver them. */
export function shiftFixTimes(events: readonly RunEvent[], shiftMs: number): RunEvent[] {
  return events.map((event) =>
    'command' in event ? event : { ...event, t: event.t + shiftMs, receivedAtMs: event.t },
  );
}

/** The events with all their fixes delivered at receivedAtMs. */
export function delayFixes(events: readonly RunEvent[], receivedAtMs: number): RunEvent[] {
  return events.map((event) => ('command' in event ? event : { ...event, receivedAtMs }));
}
