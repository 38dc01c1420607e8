import { screen } from '@testing-library/react-native';
import { LoopbackWatchLink } from '../../dev/fakes/LoopbackWatchLink';
import { RunScript } from '../../dev/synthetic/RunScript';
import { WATCH_READINGS } from '../../dev/watch/SimulatedWatch';
import { nativeWatchLink as androidWatchLink } from '../../src/services/watchLink/adapters/nativeWatchLink.android';
import { PairedDevices } from '../fakes/PairedDevices';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { finishAndSave, holdControl, playScript, startRun } from '../support/runFlow';

const LINK_LOST = 'WATCH LINK LOST. RECORDING CONTINUES.';

let devices;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
});

function moveEast(fromM, toM) {
  return playScript(devices.phone, new RunScript(fromM, 0).moveTo(toM, 0, 5));
}

function setLinkStatus(status) {
  return performAction(() => devices.setLinkStatus(status));
}

function pressOnWatch(command) {
  return performAction(() => devices.watch.pressCommand(command));
}

function getWatchStatus() {
  return devices.getWatchRun().metrics.status;
}

async function startOnPhone() {
  await renderApp(devices.phone);
  await startRun(devices.phone);
  await moveEast(0, 100);
}

async function startOnWatch(routeId) {
  await renderApp(devices.phone);
  await performAction(() => devices.watch.startRun(routeId));
  await pressControl('RUN IN PROGRESS ON WATCH');
  await moveEast(0, 100);
}

describe.each([
  ['phone', startOnPhone],
  ['watch', startOnWatch],
])('a run started on the %s', (_, startMirroredRun) => {
  beforeEach(() => startMirroredRun());

  test('pauses and resumes from either device', async () => {
    await pressControl('PAUSE');
    expect(getWatchStatus()).toBe('paused');
    await pressOnWatch('resume');
    expect(screen.queryByText('PAUSED')).toBeNull();
    await pressOnWatch('pause');
    expect(screen.getByText('PAUSED')).toBeOnTheScreen();
    await pressControl('RESUME');
    expect(getWatchStatus()).toBe('recording');
  });

  test('shows a lost link and keeps recording', async () => {
    await setLinkStatus('unreachable');
    await moveEast(100, 200);
    expect(screen.getByText(LINK_LOST)).toBeOnTheScreen();

    await setLinkStatus('reachable');
    await moveEast(200, 253);
    await performAction(() => devices.advanceTime(1000));
    expect(screen.queryByText(LINK_LOST)).toBeNull();
    expect(screen.getByText('0.25')).toBeOnTheScreen();
    expect(devices.getWatchRun().metrics.distanceM).toBeCloseTo(253, 0);
  });
});

test('START on the phone records on both, and one run with the watch’s readings remains', async () => {
  await startOnPhone();
  const { runId } = devices.getWatchRun().plan;
  expect(devices.link.watchLaunchCount).toBe(1);
  expect(screen.getByText(String(WATCH_READINGS.hr), { exact: false })).toBeOnTheScreen();

  await finishAndSave();
  expect(devices.getWatchRun()).toBeNull();
  expect(devices.getLibrary().runs).toMatchObject([
    {
      id: runId,
      sampleSource: 'phone',
      avgHr: WATCH_READINGS.hr,
      avgCadence: WATCH_READINGS.cadence,
    },
  ]);
  expect(devices.listWatchIds('runUpsert')).toEqual([runId]);
});

test('FINISH on the watch opens the phone’s Finish screen', async () => {
  await startOnPhone();
  await pressOnWatch('finish');
  await performAction(() => devices.watch.saveRun());
  await pressControl('SAVE');
  expect(devices.getLibrary().runs).toMatchObject([{ sampleSource: 'phone' }]);
});

test('a race on the watch is followed on the phone, and opens its detail once saved', async () => {
  await startOnWatch((await devices.buildRoute()).id);
  expect(screen.getByText(/AHEAD/)).toBeOnTheScreen();
  expect(screen.getByText(String(WATCH_READINGS.hr), { exact: false })).toBeOnTheScreen();
  expect(devices.phone.services.location.isTracking).toBe(false);

  await moveEast(100, 240);
  await holdControl('FINISH');
  expect(getWatchStatus()).toBe('finishing');
  expect(screen.getByText(/SAVE IT ON YOUR WATCH/)).toBeOnTheScreen();

  await performAction(() => devices.watch.saveRun());
  expect(screen.getByText('NEW BEST')).toBeOnTheScreen();
});

test('a run that is discarded on the watch leaves the phone', async () => {
  await startOnWatch();
  await performAction(() => devices.watch.closeRun());
  await pressControl('DONE');
  expect(screen.getByRole('button', { name: 'FREE RUN' })).toBeOnTheScreen();
  expect(screen.queryByText('RUN IN PROGRESS ON WATCH')).toBeNull();
});

test('a run that follows a discarded one opens its own detail once saved', async () => {
  const { id: routeId } = await devices.buildRoute();
  await startOnWatch();
  await performAction(() => devices.watch.closeRun());

  await performAction(() => devices.watch.startRun(routeId));
  await moveEast(0, 240);
  await pressOnWatch('finish');
  await performAction(() => devices.watch.saveRun());
  expect(screen.getByText('NEW BEST')).toBeOnTheScreen();
});

describe('Settings', () => {
  async function openSettings(phone) {
    await renderApp(phone);
    await pressControl('SETTINGS', 'tab');
  }

  test('shows reachability, the queued changes and the last sync', async () => {
    await devices.setLinkStatus('unreachable');
    await devices.buildRoute();
    await devices.advanceTime(31 * 24 * 3_600_000);
    await openSettings(devices.phone);
    expect(screen.getByText('PAIRED, NOT CONNECTED')).toBeOnTheScreen();
    expect(screen.getByText('2 CHANGES')).toBeOnTheScreen();
    expect(screen.getByText(/MAY 2026 \d\d:\d\d/)).toBeOnTheScreen();

    await setLinkStatus('reachable');
    expect(screen.getByText('PAIRED AND CONNECTED')).toBeOnTheScreen();
    expect(screen.getByText('NOTHING')).toBeOnTheScreen();
    expect(screen.getByText(/JUN 2026 \d\d:\d\d/)).toBeOnTheScreen();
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
});
