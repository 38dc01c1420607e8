import { RunScript } from '../../dev/synthetic/RunScript';
import Screen from '../../src/components/common/Screen';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';

// Every screen renders one Screen, so its calls count the renders of whole screens.
jest.mock('../../src/components/common/Screen', () =>
  jest.fn(jest.requireActual('../../src/components/common/Screen').default),
);

beforeEach(async () => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  Screen.mockClear();
  await renderApp(phone);
});

test('Home renders once when it opens', () => {
  expect(Screen).toHaveBeenCalledTimes(1);
});

test('Home does not render on a return to it on the same day', async () => {
  await pressControl('SETTINGS', 'tab');
  Screen.mockClear();
  await pressControl('HOME', 'tab');

  expect(Screen).not.toHaveBeenCalled();
});

test('Race choice renders once when it opens', async () => {
  Screen.mockClear();
  await pressControl('RACE GHOST');

  expect(Screen).toHaveBeenCalledTimes(1);
});
