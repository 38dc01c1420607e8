import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { Linking, Platform } from 'react-native';
import { expoBattery } from '../expoBattery';

jest.mock('expo-battery', () => ({
  isBatteryOptimizationEnabledAsync: jest.fn(),
  isLowPowerModeEnabledAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  { isSaverOn: false, isOptimized: false, restriction: null },
  { isSaverOn: false, isOptimized: true, restriction: 'optimization' },
  { isSaverOn: true, isOptimized: false, restriction: 'batterySaver' },
  { isSaverOn: true, isOptimized: true, restriction: 'batterySaver' },
])(
  'reports $restriction on Android only, for isSaverOn $isSaverOn and isOptimized $isOptimized',
  async ({ isSaverOn, isOptimized, restriction }) => {
    isLowPowerModeEnabledAsync.mockResolvedValue(isSaverOn);
    isBatteryOptimizationEnabledAsync.mockResolvedValue(isOptimized);

    expect(await expoBattery.getRestriction()).toBe(Platform.OS === 'android' ? restriction : null);
  },
);

test('opens the Battery Saver page for batterySaver', async () => {
  await expoBattery.openSettings('batterySaver');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BATTERY_SAVER_SETTINGS');
});

test("opens the app's page for optimization", async () => {
  await expoBattery.openSettings('optimization');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
