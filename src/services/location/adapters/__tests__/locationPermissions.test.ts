import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import {
  getPermissions,
  openSettings,
  requestBackgroundPermission,
  requestPermissions,
} from '../locationPermissions';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const PRECISE = { ...GRANTED, [Platform.OS]: { accuracy: IS_ANDROID ? 'fine' : 'full' } };
const APPROXIMATE = { ...GRANTED, [Platform.OS]: { accuracy: IS_ANDROID ? 'coarse' : 'reduced' } };

const library = jest.mocked(Location);
const platformVersion = jest.spyOn(Platform, 'Version', 'get');
const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request');

function answerForegroundPrompt(response) {
  library.requestForegroundPermissionsAsync.mockImplementation(async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    return response;
  });
}

function answerBackgroundPrompt(response) {
  library.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    onAppStateChange(IS_ANDROID ? 'background' : 'inactive');
    library.getBackgroundPermissionsAsync.mockResolvedValue(response);
    return response;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  platformVersion.mockReturnValue(IS_ANDROID ? 33 : '26.0');
  requestAndroidPermission.mockResolvedValue('granted');
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
  library.getBackgroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
});

describe('getPermissions', () => {
  test.each([
    ['undetermined', UNDETERMINED],
    ['denied', DENIED],
    ['approximate', APPROXIMATE],
    ['granted', PRECISE],
  ])('reports %s without a prompt', async (foreground, response) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await getPermissions()).toEqual({ foreground, isBackgroundGranted: false });
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([PRECISE, DENIED])('reports disabled services before $status', async (response) => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect((await getPermissions()).foreground).toBe('disabled');
  });
});

describe('requestPermissions', () => {
  test('prompts for foreground location and not for background location', async () => {
    answerForegroundPrompt(PRECISE);
    expect(await requestPermissions()).toEqual({
      foreground: 'granted',
      isBackgroundGranted: false,
    });
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('prompts again when access is approximate', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE);
    answerForegroundPrompt(PRECISE);
    expect((await requestPermissions()).foreground).toBe('granted');
  });

  test('does not prompt for location that is already granted', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
    await requestPermissions();
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('prompts for notifications on Android only', async () => {
    answerForegroundPrompt(PRECISE);
    await requestPermissions();
    expect(requestAndroidPermission.mock.calls).toEqual(
      IS_ANDROID ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
  });

  test('does not prompt for notifications before API level 33', async () => {
    platformVersion.mockReturnValue(32);
    answerForegroundPrompt(PRECISE);
    await requestPermissions();
    expect(requestAndroidPermission).not.toHaveBeenCalled();
  });

  test('does not prompt for notifications after location is denied', async () => {
    answerForegroundPrompt(DENIED);
    expect((await requestPermissions()).foreground).toBe('denied');
    expect(requestAndroidPermission).not.toHaveBeenCalled();
  });

  test('allows a run when notifications are denied', async () => {
    answerForegroundPrompt(PRECISE);
    requestAndroidPermission.mockResolvedValue('denied');
    expect((await requestPermissions()).foreground).toBe('granted');
  });
});

describe('requestBackgroundPermission', () => {
  test.each([GRANTED, DENIED])('accepts the answer $status', async (response) => {
    answerBackgroundPrompt(response);
    expect((await requestBackgroundPermission()).isBackgroundGranted).toBe(response.granted);
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('opens settings when canAskAgain is false', async () => {
    library.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);
    await requestBackgroundPermission();
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens settings when the system refuses without a prompt', async () => {
    library.requestBackgroundPermissionsAsync.mockResolvedValue(DENIED);
    await requestBackgroundPermission();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings', () => {
  test.each(['denied', 'approximate'])("opens the app's page for %s", async (access) => {
    await openSettings(access);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens Android's location page, or the app's page on iOS, for disabled", async () => {
    await openSettings('disabled');
    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      IS_ANDROID ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
    );
    expect(Linking.openSettings).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);
  });
});
