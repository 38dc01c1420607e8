import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { BluetoothAccess } from '../HeartRateMonitor';

const BLUETOOTH_PERMISSIONS_MIN_API_LEVEL = 31;

const ACCESS_BY_STATE: Partial<Record<BleState, BluetoothAccess>> = {
  [BleState.On]: 'granted',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unavailable',
};

/** On iOS, a second start would replace the central manager and drop its connection. */
let startResult: Promise<void> | undefined;

/** Before Android 12, scanning requires the location permission instead of Bluetooth's own. */
function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= BLUETOOTH_PERMISSIONS_MIN_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** iOS reports `unknown` until Bluetooth has started and the runner has answered its prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve, reject) => {
    function handleState(state: BleState): void {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve(state);
    }
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    BleManager.checkState().then(handleState, reject);
  });
}

export async function getAccess(): Promise<BluetoothAccess> {
  // The library checks no permission, and Android throws a SecurityException without one.
  for (const permission of listAndroidPermissions()) {
    if (!(await PermissionsAndroid.check(permission))) return 'denied';
  }
  startResult ??= BleManager.start({ showAlert: false });
  await startResult;
  return ACCESS_BY_STATE[await waitForKnownState()] ?? 'off';
}

export async function requestAccess(): Promise<BluetoothAccess> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  return getAccess();
}
