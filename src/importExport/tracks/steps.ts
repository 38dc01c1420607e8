import { computeDistanceM } from '../../engine/geo/distance';
import { findLowerBound, interpolateTable } from '../../engine/interpolation';
import { SIGNAL_GAP_MS } from '../../engine/recording/gpsState';
import { hasPosition } from '../../engine/samples/intervals';
import type { Interval } from '../IntervalIndex';
import type { Odometer } from './readOdometer';
import type { TrackFix } from './trackFixes';

/** The way from one fix to the next. */
export interface Step {
  from: TrackFix;
  to: TrackFix;
  /** 0 for a step that touches a pause, which has no length either. */
  durationMs: number;
  lengthM: number;
  /** False when lengthM is only a minimum. */
  isMeasured: boolean;
}

export function sumSteps(steps: readonly Step[], getValue: (step: Step) => number): number {
  return steps.reduce((total, step) => total + getValue(step), 0);
}

export function sumLengthsM(steps: readonly Step[]): number {
  return sumSteps(steps, (step) => step.lengthM);
}

export function measureStraightLineM({ from, to, durationMs }: Step): number {
  return durationMs > 0 ? computeDistanceM(from, to) : 0;
}

function listOdometerSteps(fixes: readonly TrackFix[], { timesMs, distancesM }: Odometer): Step[] {
  const readingsM = fixes.map(({ t }) => interpolateTable(timesMs, distancesM, t));
  return fixes.slice(1).map((to, index) => {
    const from = fixes[index];
    const isMeasured = from.t >= timesMs[0] && to.t <= timesMs[timesMs.length - 1];
    const lengthM = readingsM[index + 1] - readingsM[index];
    return { from, to, durationMs: to.t - from.t, lengthM, isMeasured };
  });
}

function listGpsSteps(fixes: readonly TrackFix[]): Step[] {
  return fixes.slice(1).map((to, index) => {
    const from = fixes[index];
    const durationMs = to.t - from.t;
    const isMeasured = hasPosition(from) && hasPosition(to) && durationMs < SIGNAL_GAP_MS;
    return { from, to, durationMs, lengthM: computeDistanceM(from, to), isMeasured };
  });
}

/** Takes the lengths from odometer, or without one from the positions. */
export function listSteps(
  fixes: readonly TrackFix[],
  odometer: Odometer | null,
  pauses: readonly Interval[],
): Step[] {
  const steps = odometer ? listOdometerSteps(fixes, odometer) : listGpsSteps(fixes);
  const timesMs = fixes.map(({ t }) => t);
  for (const { start, end } of pauses) {
    const firstIndex = Math.max(0, findLowerBound(timesMs, start + 1) - 1);
    for (const step of steps.slice(firstIndex, findLowerBound(timesMs, end))) {
      step.durationMs = 0;
      step.lengthM = 0;
    }
  }
  return steps;
}
