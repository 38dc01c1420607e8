import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';

export interface CalendarContext {
  nowMs: number;
  utcOffsetMinutes: number;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** Counts calendar days since 1 January 1970, which a daylight-saving change does not shift. */
export function getDayIndex(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor((timeMs + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

export function getNextMidnightMs({ nowMs, utcOffsetMinutes }: CalendarContext): number {
  const tomorrowIndex = getDayIndex(nowMs, utcOffsetMinutes) + 1;
  return tomorrowIndex * millisecondsInDay - utcOffsetMinutes * millisecondsInMinute;
}

/** Whether the two contexts differ at most in their time of day. */
export function isSameCalendarDay(left: CalendarContext, right: CalendarContext): boolean {
  return (
    left.utcOffsetMinutes === right.utcOffsetMinutes &&
    left.firstWeekday === right.firstWeekday &&
    getNextMidnightMs(left) === getNextMidnightMs(right)
  );
}

/** Omits the runs that a wrong clock dated after today. */
export function listRunsUntilToday(
  runs: readonly RunSummary[],
  calendar: CalendarContext,
): RunSummary[] {
  const nextMidnightMs = getNextMidnightMs(calendar);
  return runs.filter(({ startedAt }) => Date.parse(startedAt) < nextMidnightMs);
}
