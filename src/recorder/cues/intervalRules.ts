import { millisecondsInMinute } from 'date-fns/constants';
import { computeSplitDurationMs } from '../../engine/stats/splits';
import type { CueInterval } from '../../types/profile';
import { getUnitLengthM } from '../../utils/units';
import { type CueRuleFactory, getRacingGapMs, getSampledDistanceM } from './CueRule';

const INTERVAL_UNIT_COUNTS: Partial<Record<CueInterval, number>> = {
  halfUnit: 0.5,
  oneUnit: 1,
  twoUnits: 2,
};
const INTERVAL_DURATIONS_MS: Partial<Record<CueInterval, number>> = {
  oneMinute: millisecondsInMinute,
  twoMinutes: 2 * millisecondsInMinute,
  fiveMinutes: 5 * millisecondsInMinute,
};

/** When a signal gap spans several intervals, only the last one is announced. */
const createDistanceIntervalRule: CueRuleFactory = (firstRun, context) => {
  let previousDistanceM = firstRun.metrics.distanceM;
  return ({ metrics }) => {
    const distanceM = getSampledDistanceM(context);
    if (distanceM <= previousDistanceM) return null;
    const { units, cueInterval } = context.getProfile();
    const intervalM = (INTERVAL_UNIT_COUNTS[cueInterval] ?? Infinity) * getUnitLengthM(units);
    const count = Math.floor(distanceM / intervalM);
    const isDue = count > Math.floor(previousDistanceM / intervalM);
    previousDistanceM = distanceM;
    if (!isDue) return null;

    const { movingMs } = metrics;
    const gapMs = getRacingGapMs(metrics);
    if (cueInterval !== 'oneUnit') {
      return { kind: 'progress', distanceM: metrics.distanceM, movingMs, gapMs };
    }
    const run = { distanceM, movingMs, samples: context.getSamples() };
    const durationMs = computeSplitDurationMs(run, count - 1, intervalM);
    return { kind: 'split', splitNumber: count, durationMs, gapMs };
  };
};

const createTimeIntervalRule: CueRuleFactory = (firstRun, { getProfile }) => {
  // movingMs falls when a stop is backdated.
  let maxMovingMs = firstRun.metrics.movingMs;
  return ({ metrics }) => {
    const { movingMs, distanceM } = metrics;
    if (movingMs <= maxMovingMs) return null;
    const intervalMs = INTERVAL_DURATIONS_MS[getProfile().cueInterval] ?? Infinity;
    const isDue = Math.floor(movingMs / intervalMs) > Math.floor(maxMovingMs / intervalMs);
    maxMovingMs = movingMs;
    return isDue ? { kind: 'progress', distanceM, movingMs, gapMs: getRacingGapMs(metrics) } : null;
  };
};

export const INTERVAL_RULES = [createDistanceIntervalRule, createTimeIntervalRule];
