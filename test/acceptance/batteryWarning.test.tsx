import { screen } from '@testing-library/react-native';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { captureSystemEvents } from '../support/systemEvents';

const { returnToForeground } = captureSystemEvents();

let phone;

async function openPreRun(restriction) {
  phone.services.battery.restriction = restriction;
  await renderApp(phone);
  await pressControl('FREE RUN');
}

beforeEach(async () => {
  phone = await launchPhone();
});

test.each([
  ['batterySaver', 'BATTERY SAVER CAN STOP GPS WHILE LOCKED'],
  ['optimization', 'BATTERY LIMITS CAN STOP THE RECORDING'],
])('the warning for %s opens its setting', async (restriction, warning) => {
  await openPreRun(restriction);

  await pressControl(warning);

  expect(phone.services.battery.openedSettings).toEqual([restriction]);
});

test('the warning disappears on return from a changed setting', async () => {
  await openPreRun('optimization');

  phone.services.battery.restriction = null;
  await returnToForeground();

  expect(screen.queryByText(/BATTERY/)).toBeNull();
});

test('the warning does not block a run', async () => {
  await openPreRun('optimization');

  expect(screen.getByRole('button', { name: 'START ANYWAY' })).toBeEnabled();
});

test('the warning on background location is shown as well', async () => {
  phone.services.location.setPermissions({ foreground: 'granted', isBackgroundGranted: false });

  await openPreRun('optimization');

  expect(screen.getByText(/TRACKING MAY STOP/)).toBeVisible();
});
