import { screen } from '@testing-library/react-native';
import { generateFixes } from '../../dev/synthetic/generateEvents';
import { RunScript } from '../../dev/synthetic/RunScript';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { deliverFix, doubleTapControl, pressStart } from '../support/runFlow';
import { captureSystemEvents } from '../support/systemEvents';

const { returnToForeground } = captureSystemEvents();

async function openPreRun(permissions = {}) {
  const phone = await launchPhone();
  Object.assign(phone.services.location.permissions, permissions);
  await renderApp(phone);
  await pressControl('FREE RUN');
  return phone;
}

async function pressFailingStart() {
  const phone = await openPreRun();
  jest.spyOn(phone.services.location, 'startTracking').mockRejectedValueOnce(new Error('Busy'));
  await pressStart(phone);
}

function getStartButton() {
  return screen.getByRole('button', { name: 'START' });
}

describe('location access', () => {
  describe.each([
    ['denied', 'LOCATION NEEDED'],
    ['approximate', 'PRECISE LOCATION NEEDED'],
    ['disabled', 'LOCATION IS OFF'],
  ])('when %s', (foreground, title) => {
    test('shows an explainer', async () => {
      await openPreRun({ foreground });

      expect(screen.getByText(title)).toBeOnTheScreen();
    });

    test('links to the settings', async () => {
      const phone = await openPreRun({ foreground });
      await pressControl('OPEN SETTINGS');

      expect(phone.services.location.openedSettings).toEqual([foreground]);
    });

    test('offers no way to start', async () => {
      await openPreRun({ foreground });

      expect(getStartButton()).toBeDisabled();
      expect(screen.queryByText('START ANYWAY')).toBeNull();
    });
  });

  test('is requested on first use', async () => {
    const phone = await openPreRun({ foreground: 'undetermined' });
    await deliverFix(phone);

    expect(getStartButton()).toBeEnabled();
  });

  test('is checked again when the app returns from settings', async () => {
    const phone = await openPreRun({ foreground: 'denied' });
    phone.services.location.permissions = { foreground: 'granted', isBackgroundGranted: true };
    await returnToForeground();
    await deliverFix(phone);

    expect(screen.queryByText('LOCATION NEEDED')).toBeNull();
    expect(getStartButton()).toBeEnabled();
  });

  test('denied in the background shows a warning', async () => {
    await openPreRun({ isBackgroundGranted: false });

    expect(screen.getByText('TRACKING MAY STOP WHILE LOCKED')).toBeOnTheScreen();
  });

  test('denied in the background still starts the run', async () => {
    await pressStart(await openPreRun({ isBackgroundGranted: false }));

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
  });

  test('granted from the background warning removes the warning', async () => {
    await openPreRun({ isBackgroundGranted: false });
    await pressControl('TRACKING MAY STOP WHILE LOCKED');

    expect(screen.queryByText('TRACKING MAY STOP WHILE LOCKED')).toBeNull();
  });
});

describe('the GPS state', () => {
  test('is searching before the first fix, and START is disabled', async () => {
    await openPreRun();

    expect(screen.getByText('GPS SEARCHING')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('is weak at an accuracy of 31 m, and START is disabled', async () => {
    await deliverFix(await openPreRun(), { accuracyM: 31 });

    expect(screen.getByText('GPS WEAK')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('is good at an accuracy of 30 m, and START is enabled', async () => {
    await deliverFix(await openPreRun(), { accuracyM: 30 });

    expect(screen.getByText('GPS GOOD')).toBeOnTheScreen();
    expect(getStartButton()).toBeEnabled();
  });

  test('shows the accuracy of the latest fix', async () => {
    const phone = await openPreRun();
    await deliverFix(phone, { accuracyM: 60 });
    await deliverFix(phone, { accuracyM: 31 });

    expect(screen.getByText('ACCURACY 31 M')).toBeOnTheScreen();
  });

  test('returns to searching 15 s after the last fix', async () => {
    const phone = await openPreRun();
    await deliverFix(phone);
    await performAction(() => phone.services.clock.advanceTime(15_000));

    expect(screen.getByText('GPS SEARCHING')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('ignores a cached fix', async () => {
    const phone = await openPreRun();
    const cachedFixes = generateFixes(new RunScript(), {
      startMs: phone.services.clock.now() - 60_000,
    });
    await performAction(() => phone.services.location.deliverFixes(cachedFixes));

    expect(screen.getByText('GPS SEARCHING')).toBeOnTheScreen();
  });
});

describe('START', () => {
  test('works without a fix after START ANYWAY', async () => {
    await openPreRun();
    await pressControl('START ANYWAY');
    await pressControl('START');

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
    expect(screen.getByText('GPS SEARCHING')).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    await pressFailingStart();

    expect(screen.getByText(/THE RUN COULD NOT START/)).toBeOnTheScreen();
  });

  test('can be pressed again after a failure', async () => {
    await pressFailingStart();
    await pressControl('START');

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
  });

  test('acts once on a double tap', async () => {
    const phone = await openPreRun();
    await deliverFix(phone);
    jest.setSystemTime(Date.now() + DOUBLE_TAP_INTERVAL_MS);
    await doubleTapControl('START');

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
    expect(phone.services.loggedErrors).toEqual([]);
  });
});
