import type { Clock } from './clock/Clock';
import type { Haptics } from './haptics/Haptics';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { KeyValueStore } from './keyValueStore/KeyValueStore';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { LocationSource } from './location/LocationSource';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  clock: Clock;
  createId: () => string;
  /** Writes to the device log. Nothing leaves the phone. */
  logError: (error: unknown) => void;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  location: LocationSource;
  keepAwake: KeepAwake;
  haptics: Haptics;
}
