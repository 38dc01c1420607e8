import { screen } from '@testing-library/react-native';
import { WATCH_READINGS } from '../../dev/watch/SimulatedWatch';
import { PairedDevices } from '../fakes/PairedDevices';
import { performAction, pressControl } from '../support/renderApp';
import { holdControl, startRun } from '../support/runFlow';
import {
  moveEast,
  pressOnWatch,
  saveOnWatch,
  setLinkStatus,
  startOnWatch,
} from '../support/watchFlow';

const HEART_RATE = new RegExp(String(WATCH_READINGS.hr));

let devices;
let routeId;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
  routeId = (await devices.buildRoute()).id;
  await startOnWatch(devices, routeId);
});

test('shows the gap and the heart rate of a race on the watch', () => {
  expect(screen.getByText(/AHEAD/)).toBeOnTheScreen();
  expect(screen.getByText(HEART_RATE)).toBeOnTheScreen();
});

test('leaves the phone’s GPS off', () => {
  expect(devices.phone.services.location.isTracking).toBe(false);
});

test('FINISH on the phone leaves the saving to the watch', async () => {
  await holdControl('FINISH');
  expect(devices.getWatchRun().metrics.status).toBe('finishing');
  expect(screen.getByText(/SAVE IT ON YOUR WATCH/)).toBeOnTheScreen();
});

test('opens the run’s detail once it is saved', async () => {
  await moveEast(devices, 100, 240);
  await saveOnWatch(devices);
  expect(screen.getByText('NEW BEST')).toBeOnTheScreen();
});

test('a run that is discarded on the watch leaves the phone', async () => {
  await performAction(() => devices.watch.closeRun());
  await pressControl('DONE');
  expect(screen.getByRole('button', { name: 'FREE RUN' })).toBeOnTheScreen();
  expect(screen.queryByText(/WATCH/)).toBeNull();
});

test('a run that follows a discarded one opens its own detail once saved', async () => {
  await performAction(() => devices.watch.closeRun());
  await performAction(() => devices.watch.startRun(routeId));
  await moveEast(devices, 0, 240);
  await saveOnWatch(devices);
  expect(screen.getByText('NEW BEST')).toBeOnTheScreen();
});

describe('after FINISH on the watch with no SAVE', () => {
  beforeEach(async () => {
    await pressOnWatch(devices, 'finish');
    await pressControl('DONE');
  });

  test('Home has a reminder', () => {
    expect(screen.getByText('WATCH RUN NOT SAVED')).toBeOnTheScreen();
  });

  test('the phone can start a run', async () => {
    await startRun(devices.phone);
    expect(devices.phone.services.location.isTracking).toBe(true);
  });
});

describe('after the link is lost', () => {
  beforeEach(async () => {
    await setLinkStatus(devices, 'unreachable');
    await moveEast(devices, 100, 160);
  });

  test('no old value looks current', () => {
    expect(screen.getByText(/NO LINK/)).toBeOnTheScreen();
    expect(screen.queryByText(/GPS GOOD/)).toBeNull();
    expect(screen.queryByText(HEART_RATE)).toBeNull();
  });

  test('the phone can start a run', async () => {
    await pressControl('Back');
    await startRun(devices.phone);
    expect(devices.phone.services.location.isTracking).toBe(true);
  });
});
