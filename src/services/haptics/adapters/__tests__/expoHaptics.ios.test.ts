import { impactAsync, notificationAsync } from 'expo-haptics';
import { AppState, Vibration } from 'react-native';
import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
});

test.each([
  ['holdProgress', [['light']], []],
  ['confirm', [['heavy']], []],
  ['success', [], [['success']]],
  ['warning', [], [['warning']]],
])('%s plays exactly one effect', async (intent, expectedImpacts, expectedNotifications) => {
  await expoHaptics.playEffect(intent);

  expect(impactAsync.mock.calls).toEqual(expectedImpacts);
  expect(notificationAsync.mock.calls).toEqual(expectedNotifications);
});

test("plays a cue in the background as the system's vibration", async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  AppState.currentState = 'background';

  await expoHaptics.playEffect('warning');

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('rejects when the library does', async () => {
  impactAsync.mockRejectedValue(new Error('Haptics are unavailable'));

  await expect(expoHaptics.playEffect('confirm')).rejects.toThrow('Haptics are unavailable');
});
