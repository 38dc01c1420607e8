import { PermissionsAndroid, Platform } from 'react-native';
import { getAccess, requestAccess } from '../bluetoothAccess';
import BleManager from './bleManagerMock';

jest.mock('react-native-ble-manager', () => jest.requireActual('./bleManagerMock'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  BleManager.checkState.mockResolvedValue('on');
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('at API level %i requests %j', async (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(await requestAccess()).toBe('granted');
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
});

test('without permission, getAccess neither prompts nor calls the library', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);

  expect(await getAccess()).toBe('denied');
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  expect(BleManager.checkState).not.toHaveBeenCalled();
});
