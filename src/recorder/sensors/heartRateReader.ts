import type { HeartRateMonitor } from '../../services/heartRate/HeartRateMonitor';
import type { ProfileStore } from '../../stores/profileStore';
import type { SensorCache } from '../SensorCache';
import { attachSensorPolling, type PollingDependencies } from './sensorPolling';

interface HeartRateReaderDependencies extends PollingDependencies {
  heartRateMonitor: HeartRateMonitor;
  profileStore: ProfileStore;
  sensorCache: SensorCache;
}

/** Keeps the remembered strap connected during a run, and reports its heart rate. */
export function attachHeartRateReader(dependencies: HeartRateReaderDependencies): void {
  const { heartRateMonitor, profileStore, sensorCache } = dependencies;
  let connection: AbortController | undefined;

  /** Stays pending while the strap is connected, so the next poll is a reconnection. */
  async function streamHeartRate(): Promise<void> {
    const { heartRateDevice } = profileStore.getState().profile;
    if (!heartRateDevice) return;
    connection = new AbortController();
    const { signal } = connection;
    if ((await heartRateMonitor.getAccess()) !== 'granted' || signal.aborted) return;
    await heartRateMonitor.streamHeartRate(
      heartRateDevice.id,
      (hr) => sensorCache.setReading('hr', 'phone', hr),
      signal,
    );
  }

  profileStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (profile.heartRateDevice?.id !== previousProfile.heartRateDevice?.id) connection?.abort();
  });
  attachSensorPolling(dependencies, () => ({
    poll: streamHeartRate,
    stop: () => Promise.resolve(connection?.abort()),
  }));
}
