import type { Clock } from '../services/clock/Clock';
import type { Device } from '../types/run';
import type { SensorReadings } from '../types/sample';

const MAX_READING_AGE_MS = 10_000;

type SensorKind = keyof SensorReadings;

interface Reading {
  value: number | null;
  receivedAtMs: number;
}

function getFreshValue(reading: Reading | undefined, nowMs: number): number | null {
  return reading && Math.abs(nowMs - reading.receivedAtMs) <= MAX_READING_AGE_MS
    ? reading.value
    : null;
}

/** Holds the latest heart rate and cadence from each device, until they become stale. */
export class SensorCache {
  private readonly readings: Record<SensorKind, Partial<Record<Device, Reading>>> = {
    hr: {},
    cadence: {},
  };

  constructor(private readonly clock: Clock) {}

  /** Sensors report both null and 0 for "no reading". */
  setReading(kind: SensorKind, device: Device, value: number | null): void {
    this.readings[kind][device] = {
      value: value !== null && value >= 1 ? Math.round(value) : null,
      receivedAtMs: this.clock.now(),
    };
  }

  /** A chest strap on the phone has the better heart rate, and the wrist has the better cadence. */
  getReadings(): SensorReadings {
    const { hr, cadence } = this.readings;
    const nowMs = this.clock.now();
    return {
      hr: getFreshValue(hr.phone, nowMs) ?? getFreshValue(hr.watch, nowMs),
      cadence: getFreshValue(cadence.watch, nowMs) ?? getFreshValue(cadence.phone, nowMs),
    };
  }
}
