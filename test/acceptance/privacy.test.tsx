import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const HEALTH_CONNECT_LINK = 'pacegeist://privacy';
const POLICY_URL = 'https://example.com/privacy';
const POLICY_LABEL = 'Open the full privacy policy in your browser';

let phone;

async function openStatement() {
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
  await pressControl('PRIVACY STATEMENT');
}

function receiveUrl(url) {
  return performAction(() => phone.services.links.receiveUrl(url));
}

beforeEach(async () => {
  phone = await launchPhone();
  Constants.expoConfig = { extra: { privacyPolicyUrl: POLICY_URL } };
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
  phone.services.links.receiveUrl(HEALTH_CONNECT_LINK);

  await renderApp(phone);

  expect(screen.getByText('WHAT WE COLLECT')).toBeVisible();
});

test("Health Connect's link opens the statement in a running app", async () => {
  await renderApp(phone);

  await receiveUrl(HEALTH_CONNECT_LINK);

  expect(screen.getByText('WHAT WE COLLECT')).toBeVisible();
});

test('the link does not open the statement again when the screens are remounted', async () => {
  phone.services.links.receiveUrl(HEALTH_CONNECT_LINK);
  await renderApp(phone);

  screen.unmount();
  await renderApp(phone);

  expect(screen.queryByText('WHAT WE COLLECT')).toBeNull();
});
