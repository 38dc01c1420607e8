import type { GeoPoint } from './geo';

/** Null means that no sensor supplied a recent value. */
export interface SensorReadings {
  /** Beats per minute. */
  hr: number | null;
  /** Steps per minute, both legs. */
  cadence: number | null;
}

/** An accepted fix with the run's cumulative totals at that fix. Stored totals include rides. */
export interface Sample extends GeoPoint, SensorReadings {
  distM: number;
  movingMs: number;
  /** Increases after each manual pause or crash. */
  segmentIndex: number;
  /** Distance moved during manual pauses. A crash adds none, which is how a race tells them apart. */
  pausedDistM: number;
}

/**
 * The steps per unit of each Sample field. The engine rounds every sample to these steps and
 * storage keeps them as integers, so a stored run reproduces its live result exactly.
 */
export const SAMPLE_SCALES: Readonly<Record<keyof Sample, number>> = {
  t: 1,
  lat: 1e7,
  lon: 1e7,
  altM: 10,
  accuracyM: 1,
  hr: 1,
  cadence: 1,
  distM: 100,
  movingMs: 1,
  segmentIndex: 1,
  pausedDistM: 1,
};
