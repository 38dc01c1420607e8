import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone, restartPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

async function openSettings(phone) {
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
  return phone;
}

test("units default to the phone's locale", async () => {
  await openSettings(
    await launchPhone({ locale: { getUnits: () => 'mi', getFirstWeekday: () => 0 } }),
  );

  expect(screen.getByRole('radio', { name: 'MILES' })).toBeChecked();
});

test('a setting survives a restart', async () => {
  const phone = await openSettings(await launchPhone());
  await pressControl('MILES', 'radio');

  screen.unmount();
  await openSettings(await restartPhone(phone));

  expect(screen.getByRole('radio', { name: 'MILES' })).toBeChecked();
});

test('with AUTO-PAUSE off, a standstill does not pause the run', async () => {
  const phone = await openSettings(await launchPhone());
  await pressControl('AUTO-PAUSE', 'switch');

  await performAction(() => phone.recordRun(new RunScript().moveTo(40, 0).standStill(20)));

  expect(phone.runtime.liveRunStore.getState().run.metrics.status).toBe('recording');
});

test('MAP TILES has no switch in a build without a map key', async () => {
  await openSettings(await launchPhone());

  expect(screen.getByText(/NOT IN THIS BUILD/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'MAP TILES' })).toBeNull();
});

test('a setting that cannot be stored says so', async () => {
  const phone = await openSettings(await launchPhone());
  phone.services.keyValueStore.maxTotalLength = 0;

  await pressControl('MILES', 'radio');

  expect(screen.getByText(/SETTING NOT SAVED/)).toBeOnTheScreen();
});

test.each([
  ['DELETE EVERYTHING', 'RUNS 0'],
  ['CANCEL', 'RUNS 1'],
])('DELETE ALL DATA followed by %s leaves %s', async (answer, expectedTotal) => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  await openSettings(phone);

  await pressControl('DELETE ALL DATA');
  await pressControl(answer);
  await pressControl('HOME', 'tab');

  expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
});
