import type { Day } from 'date-fns';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../DeviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getUnits() {
    const { measurementSystem } = getLocales()[0];
    return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
  },
  getFirstWeekday() {
    const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
    return (firstWeekday - Weekday.SUNDAY) as Day;
  },
};
