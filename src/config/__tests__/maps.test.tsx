import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { hasGoogleMapsKey } from '../maps';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test.each(['ios', 'android'])('a key for %s applies to that platform only', (platform) => {
  Constants.expoConfig = {
    extra: { hasGoogleMapsKey: { ios: false, android: false, [platform]: true } },
  };
  expect(hasGoogleMapsKey()).toBe(Platform.OS === platform);
});

test.each([null, {}, { extra: {} }])('reports no key for the config %j', (expoConfig) => {
  Constants.expoConfig = expoConfig;
  expect(hasGoogleMapsKey()).toBe(false);
});
