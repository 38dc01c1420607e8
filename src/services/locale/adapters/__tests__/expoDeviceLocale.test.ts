import { getCalendars, getLocales } from 'expo-localization';
import { expoDeviceLocale } from '../expoDeviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test.each([
  ['metric', 'km'],
  ['us', 'mi'],
  ['uk', 'mi'],
  [null, 'km'],
])('the measurement system %p gives %s', (measurementSystem, expectedUnits) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(expoDeviceLocale.getUnits()).toBe(expectedUnits);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('the one-based firstWeekday %p gives %i', (firstWeekday, expectedDay) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(expoDeviceLocale.getFirstWeekday()).toBe(expectedDay);
});
