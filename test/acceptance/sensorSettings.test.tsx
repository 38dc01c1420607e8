import { screen } from '@testing-library/react-native';
import { SIMULATED_STRAP } from '../../dev/fakes/FakeHeartRateMonitor';
import { launchPhone, restartPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

const SCAN_LABEL = 'Scan for a heart-rate strap';

let phone;
let monitor;

async function openSettings() {
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
}

async function startScan() {
  await openSettings();
  await pressControl(SCAN_LABEL);
}

beforeEach(async () => {
  phone = await launchPhone();
  monitor = phone.services.heartRateMonitor;
});

test('opening Settings neither starts Bluetooth nor prompts for step counting', async () => {
  await openSettings();

  expect(screen.getByText('NO STRAP')).toBeVisible();
  expect(monitor.isBluetoothStarted).toBe(false);
  expect(phone.services.stepCounter.promptCount).toBe(0);
});

describe('choosing a strap', () => {
  beforeEach(async () => {
    await startScan();
    await pressControl('Simulated strap');
  });

  test('shows its name', () => {
    expect(screen.getByText('Simulated strap CONNECTS WHEN A RUN STARTS')).toBeVisible();
  });

  test('stops the scan', () => {
    expect(monitor.isScanning).toBe(false);
  });

  test('persists across a restart', async () => {
    const { runtime } = await restartPhone(phone);

    expect(runtime.getProfile().heartRateDevice).toEqual(SIMULATED_STRAP);
  });
});

test('forgets a strap', async () => {
  await phone.runtime.profileStore.getState().updateProfile({ heartRateDevice: SIMULATED_STRAP });
  await openSettings();

  await pressControl('Forget the heart-rate strap');

  expect(screen.getByText('NO STRAP')).toBeVisible();
});

test('lists a strap with no name once, by the end of its id', async () => {
  const device = { id: 'D0:11:22:33:AB:CD', name: null };
  monitor.nearbyDevices = [device, device];

  await startScan();

  expect(screen.getAllByRole('button', { name: 'STRAP AB:CD' })).toHaveLength(1);
});

test('ends a scan that finds nothing after 15 s', async () => {
  monitor.nearbyDevices = [];
  await startScan();
  expect(screen.getByText('LOOKING FOR STRAPS')).toBeVisible();

  await performAction(() => phone.services.clock.advanceTime(15_000));

  expect(screen.getByText('NO STRAP FOUND')).toBeVisible();
  expect(monitor.isScanning).toBe(false);
});

test('ends the scan when Settings is left', async () => {
  await startScan();
  expect(monitor.isScanning).toBe(true);

  await pressControl('HOME', 'tab');

  expect(monitor.isScanning).toBe(false);
});

test('shows a failed scan, and allows another', async () => {
  jest.spyOn(monitor, 'scanForDevices').mockRejectedValue(new Error('Scanner unavailable'));

  await startScan();

  expect(screen.getByText('SCAN FAILED. TRY AGAIN.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SCAN_LABEL })).toBeEnabled();
});

test.each([
  ['off', /BLUETOOTH IS OFF/],
  ['denied', /ALLOW BLUETOOTH/],
  ['unavailable', /NO BLUETOOTH LE/],
])('explains Bluetooth access %s instead of scanning', async (access, expected) => {
  monitor.access = access;

  await startScan();

  expect(screen.getByText(expected)).toBeVisible();
  expect(monitor.isScanning).toBe(false);
});

test('links to the system settings when step counting is denied', async () => {
  phone.services.stepCounter.status = 'denied';
  await openSettings();

  await pressControl('Open settings to allow step counting');

  expect(phone.services.stepCounter.openSettingsCount).toBe(1);
});
