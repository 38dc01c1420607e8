import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import type { Clock } from '../services/clock/Clock';
import type { BluetoothAccess, HeartRateMonitor } from '../services/heartRate/HeartRateMonitor';
import type { BluetoothDevice } from '../types/profile';
import type { ProfileStore } from './profileStore';
import type { ToastStore } from './toastStore';

const SCAN_DURATION_MS = 15_000;

/** The search for a strap. The chosen strap is the profile's heartRateDevice. No action rejects. */
interface HeartRateState {
  /** Null until the runner has scanned or has a strap. */
  access: BluetoothAccess | null;
  scanStatus: 'idle' | 'scanning' | 'finished';
  foundDevices: readonly BluetoothDevice[];
  /** Does not start Bluetooth for a runner who has no strap and has not scanned. */
  refreshAccess: () => Promise<void>;
  /** Prompts for access, and resolves once the scan has started or access is refused. */
  startScan: () => Promise<void>;
  /** Stops the scan, if one is running, and clears its results. */
  closeScan: () => void;
}

export type HeartRateStore = StoreApi<HeartRateState>;

interface HeartRateDependencies {
  heartRateMonitor: HeartRateMonitor;
  profileStore: ProfileStore;
  toastStore: ToastStore;
  clock: Clock;
  logError: (error: unknown) => void;
}

export function createHeartRateStore(dependencies: HeartRateDependencies): HeartRateStore {
  const { heartRateMonitor, profileStore, toastStore, clock, logError } = dependencies;
  let stopScan: (() => void) | undefined;

  return createStore((set, get) => {
    function addDevice(device: BluetoothDevice): void {
      const { scanStatus, foundDevices } = get();
      if (scanStatus !== 'scanning' || foundDevices.some(({ id }) => id === device.id)) return;
      set({ foundDevices: [...foundDevices, device] });
    }

    function closeScan(): void {
      stopScan?.();
      set({ scanStatus: 'idle', foundDevices: [] });
    }

    function handleScanError(error: unknown): void {
      closeScan();
      toastStore.getState().showError(t('sensors.strap.scanFailed'), error);
    }

    function scanForDevices(): void {
      const controller = new AbortController();
      const cancelTimer = clock.setTimer(() => {
        controller.abort();
        set({ scanStatus: 'finished' });
      }, SCAN_DURATION_MS);
      stopScan = () => {
        controller.abort();
        cancelTimer();
      };
      set({ scanStatus: 'scanning' });
      heartRateMonitor.scanForDevices(addDevice, controller.signal).catch(handleScanError);
    }

    return {
      access: null,
      scanStatus: 'idle',
      foundDevices: [],

      refreshAccess: async () => {
        if (get().access === null && !profileStore.getState().profile.heartRateDevice) return;
        await heartRateMonitor.getAccess().then((access) => set({ access }), logError);
      },

      startScan: async () => {
        try {
          const access = await heartRateMonitor.requestAccess();
          closeScan();
          set({ access });
          if (access === 'granted') scanForDevices();
        } catch (error) {
          handleScanError(error);
        }
      },

      closeScan,
    };
  });
}
