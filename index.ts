import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import App from './App';
import { hasGoogleMapsKey } from './src/config/maps';
import { createRuntime } from './src/runtime/createRuntime';
import { systemAppLifecycle } from './src/services/appLifecycle/adapters/systemAppLifecycle';
import { expoBattery } from './src/services/battery/adapters/expoBattery';
import { systemClock } from './src/services/clock/adapters/systemClock';
import { yieldToEventLoop } from './src/services/clock/adapters/yieldToEventLoop';
import { expoFileService } from './src/services/files/adapters/expoFileService';
import { expoHaptics } from './src/services/haptics/adapters/expoHaptics';
import { deviceHealthExporter } from './src/services/health/adapters/deviceHealthExporter';
import { bleHeartRateMonitor } from './src/services/heartRate/adapters/bleHeartRateMonitor';
import { expoKeepAwake } from './src/services/keepAwake/adapters/expoKeepAwake';
import { asyncKeyValueStore } from './src/services/keyValueStore/adapters/asyncKeyValueStore';
import { systemLinks } from './src/services/links/adapters/systemLinks';
import { nativeLiveDisplay } from './src/services/liveDisplay/adapters/nativeLiveDisplay';
import { expoDeviceLocale } from './src/services/locale/adapters/expoDeviceLocale';
import { createExpoLocationSource } from './src/services/location/adapters/expoLocationSource';
import GoogleTileMap from './src/services/map/adapters/GoogleTileMap';
import { expoSpeech } from './src/services/speech/adapters/expoSpeech';
import { deviceStepCounter } from './src/services/stepCounter/adapters/deviceStepCounter';
import { nativeWatchLink } from './src/services/watchLink/adapters/nativeWatchLink';

// Created at module scope, because the system can run the location task with no component mounted.
const runtime = createRuntime({
  clock: systemClock,
  createId: randomUUID,
  logError: (error) => console.error(error),
  yieldToEventLoop,
  appLifecycle: systemAppLifecycle,
  battery: expoBattery,
  keyValueStore: asyncKeyValueStore,
  links: systemLinks,
  locale: expoDeviceLocale,
  location: createExpoLocationSource(),
  keepAwake: expoKeepAwake,
  haptics: expoHaptics,
  speech: expoSpeech,
  liveDisplay: nativeLiveDisplay,
  healthExporter: deviceHealthExporter,
  heartRateMonitor: bleHeartRateMonitor,
  stepCounter: deviceStepCounter,
  watchLink: nativeWatchLink,
  files: expoFileService,
});
const tileMap = hasGoogleMapsKey() ? GoogleTileMap : null;

preventAutoHideAsync().catch(runtime.logError);
void runtime.appStore.getState().launchApp();
registerRootComponent(() => createElement(App, { runtime, tileMap }));
