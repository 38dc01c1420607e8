import type { Sample, SensorReadings } from '../../types/sample';

/** One reading after a long signal gap does not represent the whole gap. */
const MAX_READING_WEIGHT_MS = 30_000;

/**
 * Weights each reading by the moving time since the previous sample, so that neither the fix
 * rate nor a pause shifts the average. Null when the sensor gave no reading in moving time.
 */
export function computeSensorAverage(
  samples: readonly Sample[],
  sensor: keyof SensorReadings,
): number | null {
  let weightedSum = 0;
  let totalMs = 0;
  for (let index = 1; index < samples.length; index += 1) {
    const value = samples[index][sensor];
    if (value === null || value === 0) continue;
    const intervalMs = samples[index].movingMs - samples[index - 1].movingMs;
    const durationMs = Math.min(intervalMs, MAX_READING_WEIGHT_MS);
    weightedSum += value * durationMs;
    totalMs += durationMs;
  }
  return totalMs > 0 ? Math.round(weightedSum / totalMs) : null;
}

export function findMaxHeartRate(samples: readonly Sample[]): number | null {
  let maxHr: number | null = null;
  for (const { hr } of samples) {
    if (hr !== null && (maxHr === null || hr > maxHr)) maxHr = hr;
  }
  return maxHr;
}
