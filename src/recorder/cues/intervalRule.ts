import { millisecondsInMinute } from 'date-fns/constants';
import { computeSplitDurationMs } from '../../engine/stats/splits';
import type { RunMetrics } from '../../types/liveRun';
import type { CueInterval } from '../../types/profile';
import { getUnitLengthM } from '../../utils/units';
import {
  type CueContext,
  type CueRuleFactory,
  getRacingGapMs,
  getSampledDistanceM,
} from './CueRule';

const INTERVALS: Record<CueInterval, { isDistance: boolean; unitCount: number }> = {
  halfUnit: { isDistance: true, unitCount: 0.5 },
  oneUnit: { isDistance: true, unitCount: 1 },
  twoUnits: { isDistance: true, unitCount: 2 },
  oneMinute: { isDistance: false, unitCount: 1 },
  twoMinutes: { isDistance: false, unitCount: 2 },
  fiveMinutes: { isDistance: false, unitCount: 5 },
};

/** The next report. intervalLength is in metres when isDistance, and otherwise in moving milliseconds. */
interface ReportSchedule {
  profile: ReturnType<CueContext['getProfile']>;
  isDistance: boolean;
  intervalLength: number;
  completedCount: number;
}

function scheduleReport(
  context: CueContext,
  { distanceM, movingMs }: Pick<RunMetrics, 'distanceM' | 'movingMs'>,
): ReportSchedule {
  const profile = context.getProfile();
  const { isDistance, unitCount } = INTERVALS[profile.cueInterval];
  const intervalLength =
    unitCount * (isDistance ? getUnitLengthM(profile.units) : millisecondsInMinute);
  const completedCount = Math.floor((isDistance ? distanceM : movingMs) / intervalLength);
  return { profile, isDistance, intervalLength, completedCount };
}

/** When a signal gap spans several intervals, only the last one is announced. */
export const createIntervalRule: CueRuleFactory = (firstRun, context) => {
  let schedule = scheduleReport(context, firstRun.metrics);
  return ({ metrics }) => {
    if (context.getProfile() !== schedule.profile) schedule = scheduleReport(context, metrics);
    const { movingMs } = metrics;
    const total = schedule.isDistance ? getSampledDistanceM(context) : movingMs;
    if (total / schedule.intervalLength < schedule.completedCount + 1) return null;

    const totals = { distanceM: getSampledDistanceM(context), movingMs };
    schedule = scheduleReport(context, totals);
    const gapMs = getRacingGapMs(metrics);
    if (schedule.profile.cueInterval !== 'oneUnit') {
      return { kind: 'progress', distanceM: metrics.distanceM, movingMs, gapMs };
    }
    const run = { ...totals, samples: context.getSamples() };
    const splitNumber = schedule.completedCount;
    const durationMs = computeSplitDurationMs(run, splitNumber - 1, schedule.intervalLength);
    return { kind: 'split', splitNumber, durationMs, gapMs };
  };
};
