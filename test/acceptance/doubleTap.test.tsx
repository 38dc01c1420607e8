import { screen, userEvent } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { openRouteDetail } from '../support/reviewFlow';
import { startRun } from '../support/runFlow';

/** userEvent.press itself takes 130 ms, so the two taps are 250 ms apart. */
async function tapAgain(name) {
  jest.setSystemTime(Date.now() + 120);
  await userEvent.press(screen.getByRole('button', { name }));
  await performAction();
}

describe('during a run', () => {
  beforeEach(async () => {
    const phone = await launchPhone();
    await renderApp(phone);
    await startRun(phone);
  });

  test('a double tap on START does not pause', async () => {
    await tapAgain('PAUSE');

    expect(screen.queryByText('PAUSED')).toBeNull();
  });

  test('a double tap on PAUSE does not resume', async () => {
    await pressControl('PAUSE');
    await tapAgain('RESUME');

    expect(screen.getByText('PAUSED')).toBeOnTheScreen();
  });
});

test('a double tap on DELETE does not confirm its dialog', async () => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(300, 0), 'Park Loop');
  await openRouteDetail(phone);
  await pressControl('DELETE');
  await tapAgain('DELETE ROUTE');

  expect(phone.runtime.libraryStore.getState().routes).toHaveLength(1);
});
