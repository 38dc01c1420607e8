import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { deliverFix } from '../support/runFlow';

async function openRaceChoice(foreground = 'granted') {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(240, 0), 'South');
  await phone.buildRoute(new RunScript(0, 3000).moveTo(240, 3000), 'North');
  phone.services.location.permissions.foreground = foreground;
  await renderApp(phone);
  await pressControl('RACE GHOST');
  return phone;
}

function getRouteNames() {
  return screen.getAllByText(/^(North|South)$/).map((text) => text.children[0]);
}

test('the route with the nearest start comes first', async () => {
  const phone = await openRaceChoice();
  await deliverFix(phone, { northM: 100 });

  expect(getRouteNames()).toEqual(['South', 'North']);
  expect(screen.getByText('100 M TO START')).toBeOnTheScreen();
  expect(screen.getByText('2.9 KM TO START')).toBeOnTheScreen();
});

test('a second fix does not reorder the list', async () => {
  const phone = await openRaceChoice();
  await deliverFix(phone);
  await deliverFix(phone, { northM: 3000 });

  expect(getRouteNames()).toEqual(['South', 'North']);
});

test('a fix does not reorder the list once it has been touched', async () => {
  const phone = await openRaceChoice();
  fireEvent(screen.getByText('North'), 'touchStart');
  await deliverFix(phone);

  expect(getRouteNames()).toEqual(['North', 'South']);
});

test('without location access the newest route comes first, and no prompt is shown', async () => {
  const phone = await openRaceChoice('undetermined');

  expect(getRouteNames()).toEqual(['North', 'South']);
  expect(phone.services.location.permissions.foreground).toBe('undetermined');
});

test('without routes, BUILD ROUTE opens Pre-run for a build', async () => {
  await renderApp(await launchPhone());
  await pressControl('RACE GHOST');
  expect(screen.getByText('NO ROUTES – BUILD ONE')).toBeOnTheScreen();

  await pressControl('BUILD ROUTE');
  expect(screen.getByText(/WALK OR RUN AT LEAST 200 M/)).toBeOnTheScreen();
});
