import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { Linking, Platform } from 'react-native';
import type { Battery } from '../Battery';

const BATTERY_SAVER_SETTINGS_ACTION = 'android.settings.BATTERY_SAVER_SETTINGS';

export const expoBattery: Battery = {
  async getRestriction() {
    // The Low Power Mode of iOS does not stop location updates.
    if (Platform.OS !== 'android') return null;
    if (await isLowPowerModeEnabledAsync()) return 'batterySaver';
    // True for the app's battery settings Optimized and Restricted.
    return (await isBatteryOptimizationEnabledAsync()) ? 'optimization' : null;
  },

  openSettings: (restriction) =>
    restriction === 'batterySaver'
      ? Linking.sendIntent(BATTERY_SAVER_SETTINGS_ACTION)
      : Linking.openSettings(),
};
