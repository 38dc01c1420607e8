import type { HeartRateMonitor } from '../../services/heartRate/HeartRateMonitor';
import type { Profile } from '../../types/profile';
import type { RecorderListener } from '../RunRecorder';
import type { SensorCache } from '../SensorCache';
import { createSensorPoller, type PollingDependencies } from './sensorPolling';

interface HeartRateReaderDependencies extends PollingDependencies {
  heartRateMonitor: HeartRateMonitor;
  getProfile: () => Profile;
  sensorCache: SensorCache;
}

/** Keeps the remembered strap connected during a run, and reports its heart rate. */
export function createHeartRateReader(dependencies: HeartRateReaderDependencies): RecorderListener {
  const { heartRateMonitor, getProfile, sensorCache } = dependencies;
  let connection: AbortController | undefined;
  let connectedDeviceId: string | undefined;

  /** Stays pending while the strap is connected, so the next poll is a reconnection. */
  async function streamHeartRate(): Promise<void> {
    const { heartRateDevice } = getProfile();
    if (!heartRateDevice) return;
    connection = new AbortController();
    connectedDeviceId = heartRateDevice.id;
    const { signal } = connection;
    if ((await heartRateMonitor.getAccess()) !== 'granted' || signal.aborted) return;
    await heartRateMonitor.streamHeartRate(
      heartRateDevice.id,
      (hr) => sensorCache.setReading('hr', 'phone', hr),
      signal,
    );
  }

  const pollSensor = createSensorPoller(dependencies, () => ({
    poll: streamHeartRate,
    stop: () => Promise.resolve(connection?.abort()),
  }));
  return (run, previousRun) => {
    if (getProfile().heartRateDevice?.id !== connectedDeviceId) connection?.abort();
    return pollSensor(run, previousRun);
  };
}
