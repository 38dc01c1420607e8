import { screen } from '@testing-library/react-native';
import { LoopbackWatchLink } from '../../dev/fakes/LoopbackWatchLink';
import { nativeWatchLink as androidWatchLink } from '../../src/services/watchLink/adapters/nativeWatchLink.android';
import { PairedDevices } from '../fakes/PairedDevices';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { startRun } from '../support/runFlow';
import { setLinkStatus } from '../support/watchFlow';

async function openSettings(phone) {
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
}

test('with RECORD ON WATCH off, START leaves the watch alone', async () => {
  const devices = await new PairedDevices().launchApps();
  await openSettings(devices.phone);

  await pressControl('RECORD ON WATCH', 'switch');
  await pressControl('HOME', 'tab');
  await startRun(devices.phone);

  expect(devices.link.watchLaunchCount).toBe(0);
  expect(devices.getWatchRun()).toBeNull();
});

describe('a month after the last sync', () => {
  let devices;

  beforeEach(async () => {
    devices = await new PairedDevices().launchApps();
    await devices.setLinkStatus('unreachable');
    await devices.buildRoute();
    await devices.advanceTime(31 * 24 * 3_600_000);
    await openSettings(devices.phone);
  });

  test('shows the queued changes and the date of that sync', () => {
    expect(screen.getByText('PAIRED, NOT CONNECTED')).toBeOnTheScreen();
    expect(screen.getByText('2 CHANGES')).toBeOnTheScreen();
    expect(screen.getByText(/MAY 2026 \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('shows a new sync once the watch is reachable', async () => {
    await setLinkStatus(devices, 'reachable');
    expect(screen.getByText('PAIRED AND CONNECTED')).toBeOnTheScreen();
    expect(screen.getByText('NOTHING')).toBeOnTheScreen();
    expect(screen.getByText(/JUN 2026 \d\d:\d\d/)).toBeOnTheScreen();
  });
});

test.each([
  ['NOT PAIRED', new LoopbackWatchLink('unpaired')],
  ['PAIRED, NO APP', new LoopbackWatchLink('notInstalled')],
  ['THE WATCH APP NEEDS AN IPHONE AND AN APPLE WATCH.', androidWatchLink],
])('shows %s with no sync status', async (expectedText, watchLink) => {
  await openSettings(await launchPhone({ watchLink }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('LAST SYNC')).toBeNull();
});
