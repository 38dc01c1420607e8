import type { BluetoothDevice } from '../../types/profile';

export type BluetoothAccess = 'granted' | 'denied' | 'off' | 'unavailable';

/** Bluetooth starts at the first call. Scans and streams require `granted` access. */
export interface HeartRateMonitor {
  /** Shows no prompt on Android. iOS prompts at the app's first use of Bluetooth. */
  getAccess(): Promise<BluetoothAccess>;
  requestAccess(): Promise<BluetoothAccess>;
  openSettings(): Promise<void>;
  /** Reports nearby straps, each possibly more than once, and resolves after signal aborts. */
  scanForDevices(onDevice: (device: BluetoothDevice) => void, signal: AbortSignal): Promise<void>;
  /**
   * Connects and reports heart rates, also while the screen is locked. Resolves when signal aborts
   * or the connection ends, and rejects when it fails. Null means that the strap has no reading.
   */
  streamHeartRate(
    deviceId: string,
    onHeartRate: (hr: number | null) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
