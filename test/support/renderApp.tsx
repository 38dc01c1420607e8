import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { flushPromises } from './launchPhone';

/** Runs action, then waits until the screens show everything that follows from it. */
export function performAction(action = () => undefined) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Mounts the real screens on a phone from launchPhone or restartPhone. */
export async function renderApp(phone, tileMap = null) {
  render(<App runtime={phone.runtime} tileMap={tileMap} />);
  await performAction();
}

/** Presses the control with this accessibility label or visible text. */
export async function pressControl(name, role = 'button') {
  jest.setSystemTime(Date.now() + DOUBLE_TAP_INTERVAL_MS);
  await userEvent.press(screen.getByRole(role, { name }));
  await performAction();
}
