import { Pedometer } from 'expo-sensors';
import { getPermission, requestPermission } from '../motionPermission';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  Pedometer.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
});

test('getPermission shows no prompt', async () => {
  expect(await getPermission()).toBe('undetermined');
  expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission returns the answer to the prompt', async () => {
  Pedometer.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await requestPermission()).toBe('granted');
});

test('requestPermission does not prompt again after a refusal', async () => {
  Pedometer.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await requestPermission()).toBe('denied');
  expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission does not prompt on a phone with no step counter', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await requestPermission()).toBe('unavailable');
  expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
});
