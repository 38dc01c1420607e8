import { daysInWeek, millisecondsInDay, monthsInYear } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';
import { getDayIndex, listRunsUntilToday, type CalendarContext } from './calendar';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** Day 0, 1 January 1970, was a Thursday. */
const EPOCH_WEEKDAY = 4;

interface PeriodRule {
  /** The periods reach back to the first run, but number at least minCount and at most maxCount. */
  minCount: number;
  maxCount: number;
  /** Numbers the periods consecutively, and returns the one that contains dayIndex. */
  getPeriodIndex: (dayIndex: number, firstWeekday: number) => number;
  getStartDate: (periodIndex: number, firstWeekday: number) => Date;
}

const PERIOD_RULES: Record<Period, PeriodRule> = {
  week: {
    minCount: 8,
    maxCount: 8,
    getPeriodIndex: (dayIndex, firstWeekday) =>
      Math.floor((dayIndex + EPOCH_WEEKDAY - firstWeekday) / daysInWeek),
    getStartDate: (weekIndex, firstWeekday) =>
      new Date(1970, 0, 1 + weekIndex * daysInWeek - EPOCH_WEEKDAY + firstWeekday),
  },
  month: {
    minCount: monthsInYear,
    maxCount: monthsInYear,
    getPeriodIndex: (dayIndex) => {
      const date = new Date(dayIndex * millisecondsInDay);
      return date.getUTCFullYear() * monthsInYear + date.getUTCMonth();
    },
    getStartDate: (monthIndex) =>
      new Date(Math.floor(monthIndex / monthsInYear), monthIndex % monthsInYear),
  },
  year: {
    minCount: 5,
    maxCount: 20,
    getPeriodIndex: (dayIndex) => new Date(dayIndex * millisecondsInDay).getUTCFullYear(),
    getStartDate: (year) => new Date(year, 0),
  },
};

interface PeriodTotal {
  /** The first day of the period, in the phone's time zone. */
  startDate: Date;
  distanceM: number;
  runCount: number;
}

/** Returns consecutive periods, ending with the current one. A run counts on its own local date. */
export function computePeriodTotals(
  runs: readonly RunSummary[],
  period: Period,
  calendar: CalendarContext,
): PeriodTotal[] {
  const { minCount, maxCount, getPeriodIndex, getStartDate } = PERIOD_RULES[period];
  const { nowMs, utcOffsetMinutes, firstWeekday } = calendar;
  const todayIndex = getDayIndex(nowMs, utcOffsetMinutes);
  const firstPeriodIndex = getPeriodIndex(todayIndex, firstWeekday) - maxCount + 1;
  const totals = Array.from({ length: maxCount }, (_, offset) => ({
    startDate: getStartDate(firstPeriodIndex + offset, firstWeekday),
    distanceM: 0,
    runCount: 0,
  }));

  let firstOffset = maxCount - minCount;
  for (const run of listRunsUntilToday(runs, calendar)) {
    const runDayIndex = getDayIndex(Date.parse(run.startedAt), run.utcOffsetMinutes);
    // After a flight west, a run's local date can be the phone's tomorrow.
    const dayIndex = Math.min(runDayIndex, todayIndex);
    const offset = getPeriodIndex(dayIndex, firstWeekday) - firstPeriodIndex;
    if (offset < 0) continue;
    totals[offset].distanceM += run.distanceM;
    totals[offset].runCount += 1;
    firstOffset = Math.min(firstOffset, offset);
  }
  return totals.slice(firstOffset);
}
