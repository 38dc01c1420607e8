import type {
  BluetoothAccess,
  HeartRateMonitor,
} from '../../src/services/heartRate/HeartRateMonitor';
import { waitForAbort } from '../../src/services/heartRate/waitForAbort';
import type { BluetoothDevice } from '../../src/types/profile';

const STANDING_HR = 80;
const HR_INCREASE_PER_MPS = 20;

/** The share of the difference from the target heart rate that one measurement closes. */
const HR_RESPONSE_RATIO = 0.1;

export const SIMULATED_STRAP: BluetoothDevice = {
  id: 'C4:7F:51:0A:2B:9E',
  name: 'Simulated strap',
};

interface Connection {
  onHeartRate: (hr: number) => void;
  close: () => void;
}

export class FakeHeartRateMonitor implements HeartRateMonitor {
  access: BluetoothAccess = 'granted';
  nearbyDevices = [SIMULATED_STRAP];
  isBluetoothStarted = false;
  isScanning = false;
  openSettingsCount = 0;
  connection: Connection | null = null;

  private hr = STANDING_HR;

  async getAccess(): Promise<BluetoothAccess> {
    this.isBluetoothStarted = true;
    return this.access;
  }

  requestAccess(): Promise<BluetoothAccess> {
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async scanForDevices(
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    this.isScanning = true;
    for (const device of this.nearbyDevices) onDevice(device);
    await waitForAbort(signal);
    this.isScanning = false;
  }

  async streamHeartRate(
    deviceId: string,
    onHeartRate: (hr: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    if (!this.nearbyDevices.some(({ id }) => id === deviceId)) {
      throw new Error(`deviceId "${deviceId}" is out of range`);
    }
    const connectionEnd = new Promise<void>((resolve) => {
      this.connection = { onHeartRate, close: resolve };
    });
    await Promise.race([connectionEnd, waitForAbort(signal)]);
    this.connection = null;
  }

  /** Sends a heart rate that follows speedMps with a lag. A real strap sends one per second. */
  simulateMeasurement(speedMps: number): void {
    const targetHr = STANDING_HR + HR_INCREASE_PER_MPS * speedMps;
    this.hr += (targetHr - this.hr) * HR_RESPONSE_RATIO;
    this.connection?.onHeartRate(Math.round(this.hr));
  }
}
