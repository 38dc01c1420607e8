import { computeReachM, MAX_SPEED_MPS } from '../../engine/samples/speed';
import { MIN_RUN_DISTANCE_M } from '../limits';
import type { TimedPoint } from '../Track';

/** Values that restart more often are the lengths of single steps, and no cumulative distance. */
const MAX_RESTART_FRACTION = 0.1;

/** A device's cumulative distance over time. Neither list decreases. */
export interface Odometer {
  timesMs: number[];
  distancesM: number[];
}

interface Reading extends TimedPoint {
  distanceM: number;
}

/** After the start, 0 stands for a missing value. So does one value below both its neighbors. */
function listReadings(points: readonly TimedPoint[]): Reading[] {
  const startIndex = points.findIndex(({ distanceM }) => distanceM);
  const readings = points.filter(
    (point, index): point is Reading =>
      point.distanceM !== null && (point.distanceM > 0 || index < startIndex),
  );
  return readings.filter(({ distanceM }, index) => {
    if (index === 0 || index === readings.length - 1) return true;
    const previousM = readings[index - 1].distanceM;
    return distanceM >= previousM || readings[index + 1].distanceM < previousM;
  });
}

/** A lower value takes back the higher ones before it, unless the device has restarted from 0. */
function removeSpikes(readings: readonly Reading[]): Reading[] {
  const keptReadings: Reading[] = [];
  for (const reading of readings) {
    const durationMs = reading.t - (keptReadings.at(-1)?.t ?? 0);
    if (reading.distanceM > computeReachM(MAX_SPEED_MPS, durationMs)) {
      while ((keptReadings.at(-1)?.distanceM ?? 0) > reading.distanceM) keptReadings.pop();
    }
    keptReadings.push(reading);
  }
  return keptReadings;
}

/** Returns null when the points have no usable distance. It counts on across a restart from 0. */
export function readOdometer(points: readonly TimedPoint[]): Odometer | null {
  const readings = removeSpikes(listReadings(points));
  const distancesM = [0];
  let restartCount = 0;
  for (let index = 1; index < readings.length; index += 1) {
    const stepM = readings[index].distanceM - readings[index - 1].distanceM;
    if (stepM < 0) restartCount += 1;
    distancesM.push(distancesM[index - 1] + (stepM < 0 ? readings[index].distanceM : stepM));
  }
  const isCumulative = restartCount <= readings.length * MAX_RESTART_FRACTION;
  if (!isCumulative || distancesM[distancesM.length - 1] < MIN_RUN_DISTANCE_M) return null;
  return { timesMs: readings.map(({ t }) => t), distancesM };
}
