import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';

const WEEK_COUNT = 8;
const TREND_RUN_COUNT = 20;
/** The pace of a shorter run says little, and would stretch the chart's axis. */
const MIN_TREND_DISTANCE_M = 200;
/** Day 0, 1 January 1970, was a Thursday. */
const EPOCH_WEEKDAY = 4;

export interface CalendarContext {
  nowMs: number;
  utcOffsetMinutes: number;
  /** 0 is Sunday. */
  firstWeekday: number;
}

interface WeekTotal {
  /** The first day of the week, in the phone's time zone. */
  startDate: Date;
  distanceM: number;
  runCount: number;
}

interface PaceTrendPoint {
  run: RunSummary;
  paceSPerKm: number;
}

/** Counts calendar days, which a daylight-saving change does not shift. */
function getDayIndex(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor((timeMs + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

/** Returns the last eight weeks, ending with this one. A run counts on its own local date. */
export function computeWeekTotals(
  runs: readonly RunSummary[],
  calendar: CalendarContext,
): WeekTotal[] {
  const todayIndex = getDayIndex(calendar.nowMs, calendar.utcOffsetMinutes);
  const elapsedDayCount = (todayIndex + EPOCH_WEEKDAY - calendar.firstWeekday) % daysInWeek;
  const firstDayIndex = todayIndex - elapsedDayCount - (WEEK_COUNT - 1) * daysInWeek;
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => ({
    startDate: new Date(1970, 0, 1 + firstDayIndex + weekIndex * daysInWeek),
    distanceM: 0,
    runCount: 0,
  }));

  for (const run of runs) {
    const runDayIndex = getDayIndex(Date.parse(run.startedAt), run.utcOffsetMinutes);
    // After a flight west, a run's local date can be the phone's tomorrow.
    const dayIndex = Math.min(runDayIndex, todayIndex);
    if (dayIndex < firstDayIndex) continue;
    const week = weeks[Math.floor((dayIndex - firstDayIndex) / daysInWeek)];
    week.distanceM += run.distanceM;
    week.runCount += 1;
  }
  return weeks;
}

/** Expects runs newest first, and returns the average paces of the latest ones, oldest first. */
export function computePaceTrend(runs: readonly RunSummary[]): PaceTrendPoint[] {
  return runs
    .filter((run) => run.distanceM >= MIN_TREND_DISTANCE_M)
    .slice(0, TREND_RUN_COUNT)
    .map((run) => ({ run, paceSPerKm: run.movingMs / run.distanceM }))
    .reverse();
}
