import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { Battery } from './battery/Battery';
import type { Clock } from './clock/Clock';
import type { FileService } from './files/FileService';
import type { Haptics } from './haptics/Haptics';
import type { HealthExporter } from './health/HealthExporter';
import type { HeartRateMonitor } from './heartRate/HeartRateMonitor';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { KeyValueStore } from './keyValueStore/KeyValueStore';
import type { Links } from './links/Links';
import type { LiveDisplay } from './liveDisplay/LiveDisplay';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { LocationSource } from './location/LocationSource';
import type { Speech } from './speech/Speech';
import type { StepCounter } from './stepCounter/StepCounter';
import type { WatchLink } from './watchLink/WatchLink';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  clock: Clock;
  createId: () => string;
  /** Writes to the device log. Nothing leaves the phone. */
  logError: (error: unknown) => void;
  /** Resolves in a later task, so that long work lets the screens draw and take input. */
  yieldToEventLoop: () => Promise<void>;
  appLifecycle: AppLifecycle;
  battery: Battery;
  keyValueStore: KeyValueStore;
  links: Links;
  locale: DeviceLocale;
  location: LocationSource;
  keepAwake: KeepAwake;
  haptics: Haptics;
  speech: Speech;
  liveDisplay: LiveDisplay;
  healthExporter: HealthExporter;
  heartRateMonitor: HeartRateMonitor;
  stepCounter: StepCounter;
  watchLink: WatchLink;
  files: FileService;
}
