import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const HEALTH_CONNECT_LINK = 'pacegeist://privacy';
const POLICY_URL = 'https://example.com/privacy';
const POLICY_LABEL = 'Open the full privacy policy in your browser';

async function openStatement() {
  await renderApp(await launchPhone());
  await pressControl('SETTINGS', 'tab');
  await pressControl('PRIVACY STATEMENT');
}

function receiveUrl(url) {
  return performAction(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
}

beforeEach(() => {
  Constants.expoConfig = { extra: { privacyPolicyUrl: POLICY_URL } };
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue(true);
});

test('Settings opens the privacy statement', async () => {
  await openStatement();

  expect(screen.getByText('WHAT WE COLLECT')).toBeVisible();
});

test('the statement links to PRIVACY_POLICY_URL', async () => {
  await openStatement();

  await pressControl(POLICY_LABEL);

  expect(Linking.openURL).toHaveBeenCalledWith(POLICY_URL);
});

test('the statement has no link without PRIVACY_POLICY_URL', async () => {
  Constants.expoConfig = { extra: {} };

  await openStatement();

  expect(screen.queryByRole('button', { name: POLICY_LABEL })).toBeNull();
});

test('a policy that cannot be opened says so', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await openStatement();

  await pressControl(POLICY_LABEL);

  expect(screen.getByText('THE POLICY COULD NOT BE OPENED')).toBeOnTheScreen();
});

test("Health Connect's link launches the app at the statement", async () => {
  Linking.getInitialURL.mockResolvedValue(HEALTH_CONNECT_LINK);

  await renderApp(await launchPhone());

  expect(screen.getByText('WHAT WE COLLECT')).toBeVisible();
});

test("Health Connect's link opens the statement in a running app", async () => {
  await renderApp(await launchPhone());

  await receiveUrl(HEALTH_CONNECT_LINK);

  expect(screen.getByText('WHAT WE COLLECT')).toBeVisible();
});

test('another link does not open the statement', async () => {
  await renderApp(await launchPhone());

  await receiveUrl('content://downloads/1');

  expect(screen.queryByText('WHAT WE COLLECT')).toBeNull();
});
