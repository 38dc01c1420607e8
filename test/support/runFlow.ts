import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { flushPromises, launchPhone, restartPhone } from './launchPhone';
import { performAction, pressControl, renderApp } from './renderApp';

const HOLD_DURATION_MS = 1500;
const TOUCH_EVENT = {
  persist: () => undefined,
  currentTarget: { measure: () => undefined },
  nativeEvent: {},
};

/** Unlike userEvent.longPress, this advances the timers inside act, which the fill needs. */
export async function holdControl(name, durationMs = HOLD_DURATION_MS) {
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'responderGrant', TOUCH_EVENT);
  await performAction(() => jest.advanceTimersByTime(durationMs));
  fireEvent(control, 'responderRelease', TOUCH_EVENT);
  await performAction();
}

/** Presses twice before the screen can update. */
export function doubleTapControl(name) {
  jest.setSystemTime(Date.now() + DOUBLE_TAP_INTERVAL_MS);
  const control = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Force-quits the mounted app and opens it again. Resolves to the new phone. */
export async function restartApp(phone) {
  screen.unmount();
  const restartedPhone = await restartPhone(phone);
  await renderApp(restartedPhone);
  return restartedPhone;
}

/**
 * Moves the runner, and waits for the screens. Background work, such as loading a ghost, settles
 * after each fix. Otherwise the number of fixes that it misses would depend on its count of awaits.
 */
export async function playScript(phone, script, options = {}) {
  const { location } = phone.services;
  const deliverFixes = location.deliverFixes.bind(location);
  const spy = jest
    .spyOn(location, 'deliverFixes')
    .mockImplementation((fixes) => deliverFixes(fixes).then(flushPromises));
  await performAction(() => phone.playScript(script, options));
  spy.mockRestore();
}

/** Delivers one fix, by default an accurate one at the origin of the synthetic courses. */
export function deliverFix(phone, { eastM = 0, northM = 0, ...fixOverrides } = {}) {
  return playScript(phone, new RunScript(eastM, northM), { overrideFix: () => fixOverrides });
}

/** Goes from Pre-run to Live run. */
export async function pressStart(phone) {
  await deliverFix(phone);
  await pressControl('START');
}

/** Goes from Home to Live run. modeLabel is FREE RUN or BUILD ROUTE. */
export async function startRun(phone, modeLabel = 'FREE RUN') {
  await pressControl(modeLabel);
  await pressStart(phone);
}

/** Goes from Home to the Pre-run screen of a race. */
export async function chooseRoute(routeName) {
  await pressControl('RACE GHOST');
  await pressControl(new RegExp(routeName, 'i'));
}

/** Goes from Live run to Run detail. */
export async function finishAndSave() {
  await holdControl('FINISH');
  await pressControl('SAVE');
}

/** Starts a race against the best of route, without the screens. */
export function startRace(phone, route) {
  const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
  return phone.runtime.liveRunStore.getState().startRun(request);
}

/** Opens Live run on a fresh install, racing the ghost that ghostScript builds. Resolves to the phone. */
export async function openRace(ghostScript) {
  const phone = await launchPhone();
  await startRace(phone, await phone.buildRoute(ghostScript, 'Park Loop'));
  await renderApp(phone);
  return phone;
}
