import Constants from 'expo-constants';
import { Platform, type PlatformOSType } from 'react-native';

/** The part of `extra` in app.config.ts that describes the Google Maps keys. */
export interface MapsExtra {
  hasGoogleMapsKey?: Partial<Record<PlatformOSType, boolean>>;
}

/** Mounting a Google map without a key for this platform crashes Android and is blank on iOS. */
export function hasGoogleMapsKey(): boolean {
  const extra: MapsExtra | undefined = Constants.expoConfig?.extra;
  return extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
