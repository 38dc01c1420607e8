import { useCallback, useEffect, useState } from 'react';
import { getNextMidnightMs, type CalendarContext } from '../engine/history/calendar';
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
  const refreshCalendar = useCallback(() => setCalendar(readCalendar()), [readCalendar]);

  useRefreshOnReturn(refreshCalendar);
  useEffect(() => {
    const getDelayMs = (): number => Math.max(0, getNextMidnightMs(calendar) - clock.now());
    return runInForeground(() => clock.setTimer(refreshCalendar, getDelayMs()));
  }, [calendar, clock, refreshCalendar]);
  return calendar;
}
