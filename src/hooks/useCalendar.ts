import { useCallback, useState } from 'react';
import type { CalendarContext } from '../engine/history/dashboard';
import { getUtcOffsetMinutes } from '../utils/timestamps';
import { useRefreshOnReturn } from './useRefreshOnReturn';
import { useRuntime } from './useRuntime';

/** Reads the date again whenever the screen is shown, because the app can stay open for days. */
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

  useRefreshOnReturn(useCallback(() => setCalendar(readCalendar()), [readCalendar]));
  return calendar;
}
