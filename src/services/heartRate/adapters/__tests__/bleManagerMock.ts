import { EventEmitter } from 'node:events';

export const { BleScanMode, BleState } = jest.requireActual(
  'react-native-ble-manager/dist/cjs/types',
);

export const nativeEvents = new EventEmitter();

function createEventMethod(eventName) {
  return (listener) => {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  };
}

export default {
  start: jest.fn(async () => undefined),
  checkState: jest.fn(),
  scan: jest.fn(),
  stopScan: jest.fn(),
  connect: jest.fn(),
  disconnect: jest.fn(),
  retrieveServices: jest.fn(),
  startNotification: jest.fn(),
  onDidUpdateState: createEventMethod('state'),
  onDiscoverPeripheral: createEventMethod('discover'),
  onDisconnectPeripheral: createEventMethod('disconnect'),
  onDidUpdateValueForCharacteristic: createEventMethod('value'),
};
