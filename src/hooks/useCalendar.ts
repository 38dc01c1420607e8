import { useCallback, useEffect, useState } from 'react';
import {
  getNextMidnightMs,
  isSameCalendarDay,
  type CalendarContext,
} from '../engine/history/calendar';
import { getUtcOffsetMinutes } from '../utils/timestamps';
import { runInForeground } from './runInForeground';
import { useRefreshOnReturn } from './useRefreshOnReturn';
import { useRuntime } from './useRuntime';

/** Reads the date again at midnight, and whenever the screen is shown. */
export function useCalendar(): CalendarContext {
  const { clock, locale } = useRuntime();
  const readCalendar = useCallback((): CalendarContext => {
    const nowMs = clock.now();
    return {
      nowMs,
      utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
      firstWeekday: locale.getFirstWeekday(),
    };
  }, [clock, locale]);
  const [calendar, setCalendar] = useState(readCalendar);

  useRefreshOnReturn(
    useCallback(() => {
      const currentCalendar = readCalendar();
      // A new object would render the whole screen again.
      if (!isSameCalendarDay(calendar, currentCalendar)) setCalendar(currentCalendar);
    }, [calendar, readCalendar]),
  );
  useEffect(() => {
    const getDelayMs = (): number => Math.max(0, getNextMidnightMs(calendar) - clock.now());
    return runInForeground(() => clock.setTimer(() => setCalendar(readCalendar()), getDelayMs()));
  }, [calendar, clock, readCalendar]);
  return calendar;
}
