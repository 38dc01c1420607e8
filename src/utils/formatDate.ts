import { format } from 'date-fns/format';
import { getWallTime, type RunStart } from '../engine/history/wallTime';

const DATE_PATTERNS = {
  /** `31 MAY` */
  dayMonth: 'd MMM',
  /** `31 MAY 2026` */
  full: 'd MMM yyyy',
  /** `MAY 2026` */
  monthYear: 'MMMM yyyy',
  /** `31 MAY 2026 23:30` */
  dateTime: 'd MMM yyyy HH:mm',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

/** Daylight-saving changes happen at night, so this hour exists on every day. */
const NOON_HOUR = 12;

/** Formats date in the phone's time zone. */
export function formatDate(date: Date | number, style: DateStyle = 'full'): string {
  return format(date, DATE_PATTERNS[style]).toUpperCase();
}

/** Formats the date on which the run started, in the run's own UTC offset. */
export function formatRunDate(run: RunStart, style?: DateStyle): string {
  const wallTime = getWallTime(run);
  return formatDate(
    new Date(wallTime.getUTCFullYear(), wallTime.getUTCMonth(), wallTime.getUTCDate(), NOON_HOUR),
    style,
  );
}

/** Formats the time at which the run started as `23:30`, in the run's own UTC offset. */
export function formatRunTime(run: RunStart): string {
  const [, time] = getWallTime(run).toISOString().split('T');
  return time.slice(0, 'HH:mm'.length);
}
