import { flushPromises } from '../../../../../test/support/launchPhone';
import { getAccess, requestAccess } from '../bluetoothAccess';
import BleManager, { nativeEvents } from './bleManagerMock';

jest.mock('react-native-ble-manager', () => jest.requireActual('./bleManagerMock'));

test.each([
  ['on', 'granted'],
  ['off', 'off'],
  ['resetting', 'off'],
  ['unauthorized', 'denied'],
  ['unsupported', 'unavailable'],
])('reports the state %s as %s', async (state, expected) => {
  BleManager.checkState.mockResolvedValue(state);

  expect(await getAccess()).toBe(expected);
});

test('starts Bluetooth once, without the system power alert', async () => {
  BleManager.checkState.mockResolvedValue('on');

  await Promise.all([getAccess(), requestAccess()]);

  expect(BleManager.start.mock.calls).toEqual([[{ showAlert: false }]]);
});

test('waits for the answer to the prompt', async () => {
  BleManager.checkState.mockResolvedValue('unknown');
  const access = requestAccess();
  await flushPromises();

  nativeEvents.emit('state', { state: 'unauthorized' });

  expect(await access).toBe('denied');
  expect(nativeEvents.eventNames()).toEqual([]);
});
