import { MIN_RUN_DISTANCE_M } from '../limits';
import type { TimedPoint } from '../Track';

/** Values that fall more often are the lengths of single steps, and no cumulative distance. */
const MAX_DECREASE_FRACTION = 0.1;

/** A device's cumulative distance over time. Neither list decreases. */
export interface Odometer {
  timesMs: number[];
  distancesM: number[];
}

interface MeasuredPoint extends TimedPoint {
  distanceM: number;
}

/** After the start, 0 stands for a missing value. So does one value below both its neighbors. */
function listReadings(points: readonly TimedPoint[]): MeasuredPoint[] {
  const startIndex = points.findIndex(({ distanceM }) => distanceM);
  const readings = points.filter(
    (point, index): point is MeasuredPoint =>
      point.distanceM !== null && (point.distanceM > 0 || index < startIndex),
  );
  return readings.filter(({ distanceM }, index) => {
    if (index === 0 || index === readings.length - 1) return true;
    const previousM = readings[index - 1].distanceM;
    return distanceM >= previousM || readings[index + 1].distanceM < previousM;
  });
}

/**
 * A device that stalls, as in a tunnel, adds the whole distance afterwards. This spreads each such
 * jump back over the stall, at no less than the average speed, so that a real stop remains one.
 */
function spreadJumps({ timesMs, distancesM }: Odometer): void {
  const lastIndex = timesMs.length - 1;
  const averageMPerMs = distancesM[lastIndex] / (timesMs[lastIndex] - timesMs[0]);
  for (let start = 0, end = 1; end <= lastIndex; end += 1) {
    const jumpM = distancesM[end] - distancesM[start];
    if (jumpM === 0) continue;
    const speedMPerMs = Math.max(averageMPerMs, jumpM / (timesMs[end] - timesMs[start]));
    for (let index = start + 1; index < end; index += 1) {
      distancesM[index] += Math.max(0, jumpM - speedMPerMs * (timesMs[end] - timesMs[index]));
    }
    start = end;
  }
}

/** Returns null when the points have no usable distance. A restart from 0, as at a lap, is undone. */
export function readOdometer(points: readonly TimedPoint[]): Odometer | null {
  const readings = listReadings(points);
  const distancesM = [0];
  let decreaseCount = 0;
  for (let index = 1; index < readings.length; index += 1) {
    const stepM = readings[index].distanceM - readings[index - 1].distanceM;
    if (stepM < 0) decreaseCount += 1;
    distancesM.push(distancesM[index - 1] + Math.max(0, stepM));
  }
  const isCumulative = decreaseCount <= readings.length * MAX_DECREASE_FRACTION;
  if (!isCumulative || distancesM[distancesM.length - 1] < MIN_RUN_DISTANCE_M) return null;
  const odometer = { timesMs: readings.map(({ t }) => t), distancesM };
  spreadJumps(odometer);
  return odometer;
}
