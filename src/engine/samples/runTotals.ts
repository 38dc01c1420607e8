import type { RunTotals } from '../../types/run';
import { SAMPLE_SCALES, type Sample } from '../../types/sample';
import { createOutline } from '../geo/outline';
import { roundToScale } from '../recording/rounding';
import { computeElevationGainM } from '../stats/elevation';
import { computeSensorAverage, findMaxHeartRate } from '../stats/sensorStats';
import { selectPathSamples } from './pathSamples';

export function computeRunTotals(keptSamples: readonly Sample[]): RunTotals {
  const lastSample = keptSamples.at(-1);
  return {
    movingMs: lastSample?.movingMs ?? 0,
    distanceM: lastSample?.distM ?? 0,
    elevGainM: roundToScale(computeElevationGainM(keptSamples), SAMPLE_SCALES.altM),
    avgHr: computeSensorAverage(keptSamples, 'hr'),
    maxHr: findMaxHeartRate(keptSamples),
    avgCadence: computeSensorAverage(keptSamples, 'cadence'),
    outline: createOutline(selectPathSamples(keptSamples)),
  };
}
