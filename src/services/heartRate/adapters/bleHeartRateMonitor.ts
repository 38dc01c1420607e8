import { type EventSubscription, Linking } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';
import type { HeartRateMonitor } from '../HeartRateMonitor';
import { parseHeartRate } from '../parseHeartRate';
import { waitForAbort } from '../waitForAbort';
import { getAccess, requestAccess } from './bluetoothAccess';

const HEART_RATE_SERVICE = '180d';
const MEASUREMENT_CHARACTERISTIC = '2a37';

/** For a strap out of range, iOS waits indefinitely and Android rejects after about 30 s. */
async function subscribeToMeasurements(deviceId: string): Promise<void> {
  await BleManager.connect(deviceId);
  await BleManager.retrieveServices(deviceId, [HEART_RATE_SERVICE]);
  await BleManager.startNotification(deviceId, HEART_RATE_SERVICE, MEASUREMENT_CHARACTERISTIC);
}

export const bleHeartRateMonitor: HeartRateMonitor = {
  getAccess,
  requestAccess,
  openSettings: () => Linking.openSettings(),

  async scanForDevices(onDevice, signal) {
    const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
      onDevice({ id, name: name || advertising.localName || null });
    });
    try {
      await BleManager.scan({
        serviceUUIDs: [HEART_RATE_SERVICE],
        scanMode: BleScanMode.LowLatency,
      });
      await waitForAbort(signal);
      await BleManager.stopScan();
    } finally {
      subscription.remove();
    }
  },

  async streamHeartRate(deviceId, onHeartRate, signal) {
    const subscriptions: EventSubscription[] = [];
    const connectionEnd = new Promise<void>((resolve, reject) => {
      subscriptions.push(
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
          if (peripheral === deviceId) onHeartRate(parseHeartRate(value));
        }),
        BleManager.onDisconnectPeripheral(({ peripheral }) => {
          if (peripheral === deviceId) resolve();
        }),
        // When Bluetooth goes off, iOS drops a pending connection with no other event.
        BleManager.onDidUpdateState(({ state }) => {
          if (state !== BleState.On) resolve();
        }),
      );
      subscribeToMeasurements(deviceId).catch(reject);
    });
    try {
      await Promise.race([connectionEnd, waitForAbort(signal)]);
    } finally {
      for (const subscription of subscriptions) subscription.remove();
      // With Bluetooth off, the library forgets the strap on Android, and disconnect rejects.
      if ((await BleManager.checkState()) === BleState.On) await BleManager.disconnect(deviceId);
    }
  },
};
