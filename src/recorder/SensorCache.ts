import type { Clock } from '../services/clock/Clock';
import type { Device, SensorReadings } from '../types/run';

const MAX_READING_AGE_MS = 10_000;

type SensorKind = keyof SensorReadings;

/** A chest strap on the phone has the better heart rate, and the wrist has the better cadence. */
const DEVICE_PRIORITIES: Record<SensorKind, readonly Device[]> = {
  hr: ['phone', 'watch'],
  cadence: ['watch', 'phone'],
};

interface Reading {
  value: number | null;
  receivedAtMs: number;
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

  getReadings(): SensorReadings {
    return { hr: this.getValue('hr'), cadence: this.getValue('cadence') };
  }

  private getValue(kind: SensorKind): number | null {
    for (const device of DEVICE_PRIORITIES[kind]) {
      const reading = this.readings[kind][device];
      if (
        reading?.value &&
        Math.abs(this.clock.now() - reading.receivedAtMs) <= MAX_READING_AGE_MS
      ) {
        return reading.value;
      }
    }
    return null;
  }
}
