import { flushPromises } from '../../../../../test/support/launchPhone';
import { bleHeartRateMonitor } from '../bleHeartRateMonitor';
import BleManager, { BleScanMode, nativeEvents } from './bleManagerMock';

jest.mock('react-native-ble-manager', () => jest.requireActual('./bleManagerMock'));

const DEVICE_ID = 'strap-1';

const listener = jest.fn();
let controller;

function scanForDevices() {
  return bleHeartRateMonitor.scanForDevices(listener, controller.signal);
}

function streamHeartRate() {
  return bleHeartRateMonitor.streamHeartRate(DEVICE_ID, listener, controller.signal);
}

beforeEach(() => {
  jest.resetAllMocks();
  BleManager.checkState.mockResolvedValue('on');
  controller = new AbortController();
});

afterEach(() => {
  expect(nativeEvents.eventNames()).toEqual([]);
});

describe('scanForDevices', () => {
  test('scans for the Heart Rate service until signal aborts', async () => {
    const scan = scanForDevices();
    await flushPromises();
    expect(BleManager.scan).toHaveBeenCalledWith({
      serviceUUIDs: ['180d'],
      scanMode: BleScanMode.LowLatency,
    });
    expect(BleManager.stopScan).not.toHaveBeenCalled();

    controller.abort();
    await scan;

    expect(BleManager.stopScan).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ name: 'H10', advertising: {} }, 'H10'],
    [{ name: null, advertising: { localName: 'TICKR' } }, 'TICKR'],
    [{ advertising: {} }, null],
  ])('names %j as %s', async (peripheral, expected) => {
    const scan = scanForDevices();

    nativeEvents.emit('discover', { id: DEVICE_ID, rssi: -60, ...peripheral });
    controller.abort();
    await scan;

    expect(listener.mock.calls).toEqual([[{ id: DEVICE_ID, name: expected }]]);
  });
});

describe('streamHeartRate', () => {
  test('subscribes to the measurements of deviceId', async () => {
    const stream = streamHeartRate();
    await flushPromises();
    controller.abort();
    await stream;

    expect(BleManager.connect).toHaveBeenCalledWith(DEVICE_ID);
    expect(BleManager.retrieveServices).toHaveBeenCalledWith(DEVICE_ID, ['180d']);
    expect(BleManager.startNotification).toHaveBeenCalledWith(DEVICE_ID, '180d', '2a37');
  });

  test('disconnects only when signal aborts', async () => {
    const stream = streamHeartRate();
    await flushPromises();
    expect(BleManager.disconnect).not.toHaveBeenCalled();

    controller.abort();
    await stream;

    expect(BleManager.disconnect).toHaveBeenCalledWith(DEVICE_ID);
  });

  test('reports the measurements of deviceId until that device disconnects', async () => {
    const stream = streamHeartRate();

    nativeEvents.emit('value', { peripheral: 'strap-2', value: [0, 99] });
    nativeEvents.emit('disconnect', { peripheral: 'strap-2' });
    await flushPromises();
    nativeEvents.emit('value', { peripheral: DEVICE_ID, value: [0, 152] });
    nativeEvents.emit('disconnect', { peripheral: DEVICE_ID });
    await stream;

    expect(listener.mock.calls).toEqual([[152]]);
  });

  test('cancels a pending connection when signal aborts', async () => {
    BleManager.connect.mockReturnValue(new Promise(() => undefined));
    const stream = streamHeartRate();

    controller.abort();
    await stream;

    expect(BleManager.disconnect).toHaveBeenCalledWith(DEVICE_ID);
  });

  test('ends without a disconnect call when Bluetooth goes off', async () => {
    const stream = streamHeartRate();

    BleManager.checkState.mockResolvedValue('off');
    nativeEvents.emit('state', { state: 'off' });
    await stream;

    expect(BleManager.disconnect).not.toHaveBeenCalled();
  });

  test('disconnects and rejects when the subscription fails', async () => {
    BleManager.startNotification.mockRejectedValue('Characteristic 2a37 not found');

    await expect(streamHeartRate()).rejects.toBe('Characteristic 2a37 not found');
    expect(BleManager.disconnect).toHaveBeenCalledWith(DEVICE_ID);
  });
});
