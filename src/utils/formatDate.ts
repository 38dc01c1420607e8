import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { getWallTime, type RunStart } from '../engine/history/wallTime';

const DATE_PATTERNS = {
  /** `31 MAY` */
  dayMonth: 'd MMM',
  /** `31 MAY 2026` */
  full: 'd MMM yyyy',
  /** `APRIL 2026` */
  monthYear: 'MMMM yyyy',
  /** `APR 2026` */
  shortMonthYear: 'MMM yyyy',
  /** `APR` */
  shortMonth: 'MMM',
  /** `2026` */
  year: 'yyyy',
  /** `31 MAY 2026 23:30` */
  dateTime: 'd MMM yyyy HH:mm',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

/** Two full dates do not fit below a chart on a narrow screen, so an axis omits the day first. */
const COMPACT_STYLES = {
  day: { thisYear: 'dayMonth', otherYear: 'full' },
  dayAxis: { thisYear: 'dayMonth', otherYear: 'shortMonthYear' },
  monthAxis: { thisYear: 'shortMonth', otherYear: 'shortMonthYear' },
  yearAxis: { thisYear: 'year', otherYear: 'year' },
} as const;

/** Daylight-saving changes happen at night, so this hour exists on every day. */
const NOON_HOUR = 12;

/** Returns a Date that, in the phone's time zone, is on the run's own local date. */
export function getRunDate(run: RunStart): Date {
  const wallTime = getWallTime(run);
  const year = wallTime.getUTCFullYear();
  return new Date(year, wallTime.getUTCMonth(), wallTime.getUTCDate(), NOON_HOUR);
}

/** Formats date in the phone's time zone. */
export function formatDate(date: Date | number, style: DateStyle = 'full'): string {
  return format(date, DATE_PATTERNS[style]).toUpperCase();
}

/** Like formatDate, but omits the year when it is that of nowMs. */
export function formatCompactDate(
  date: Date,
  nowMs: number,
  style: keyof typeof COMPACT_STYLES = 'day',
): string {
  const { thisYear, otherYear } = COMPACT_STYLES[style];
  return formatDate(date, isSameYear(date, nowMs) ? thisYear : otherYear);
}

/** Formats the date on which the run started, in the run's own UTC offset. */
export function formatRunDate(run: RunStart, style?: DateStyle): string {
  return formatDate(getRunDate(run), style);
}

/** Formats the time at which the run started as `23:30`, in the run's own UTC offset. */
export function formatRunTime(run: RunStart): string {
  const [, time] = getWallTime(run).toISOString().split('T');
  return time.slice(0, 'HH:mm'.length);
}
