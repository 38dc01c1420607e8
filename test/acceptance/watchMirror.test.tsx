import { screen } from '@testing-library/react-native';
import { WATCH_READINGS } from '../../dev/watch/SimulatedWatch';
import { PairedDevices } from '../fakes/PairedDevices';
import { pressControl } from '../support/renderApp';
import { finishAndSave, holdControl } from '../support/runFlow';
import { pressOnWatch, saveOnWatch, setLinkStatus, startOnPhone } from '../support/watchFlow';

let devices;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
  await startOnPhone(devices);
});

test('START on the phone launches the watch and records there too', () => {
  expect(devices.link.watchLaunchCount).toBe(1);
  expect(devices.getWatchRun().metrics.status).toBe('recording');
});

test('Live run shows the watch’s heart rate', () => {
  expect(screen.getByText(String(WATCH_READINGS.hr), { exact: false })).toBeOnTheScreen();
});

test('SAVE leaves one run, with the watch’s readings', async () => {
  await finishAndSave();
  expect(devices.getLibrary().runs).toMatchObject([
    { sampleSource: 'phone', avgHr: WATCH_READINGS.hr, avgCadence: WATCH_READINGS.cadence },
  ]);
});

test('SAVE ends the run on the watch and lists it there', async () => {
  const { runId } = devices.getWatchRun().plan;
  await finishAndSave();
  expect(devices.getWatchRun()).toBeNull();
  expect(devices.listWatchIds('runUpsert')).toEqual([runId]);
});

test('SAVE on the watch and then on the phone keeps the phone’s copy', async () => {
  await saveOnWatch(devices);
  await pressControl('SAVE');
  expect(devices.getLibrary().runs).toMatchObject([{ sampleSource: 'phone' }]);
});

test('RESUME on the watch returns the phone from Finish to Live run', async () => {
  await pressOnWatch(devices, 'finish');
  await pressOnWatch(devices, 'resume');
  expect(screen.getByRole('button', { name: 'PAUSE' })).toBeOnTheScreen();
});

describe('DISCARD on the phone', () => {
  test('leaves no run when the watch has not saved it', async () => {
    await holdControl('FINISH');
    await pressControl('DISCARD');
    await pressControl('DISCARD RUN');
    expect(devices.getWatchRun()).toBeNull();
    expect(devices.getLibrary().runs).toEqual([]);
  });

  test.each([
    ['reachable', /THE RUN YOU SAVED ON YOUR WATCH STAYS/],
    ['unreachable', /IF YOU SAVED THE RUN ON YOUR WATCH, THAT COPY STAYS/],
  ])('does what its dialog says after SAVE on a watch that is %s', async (status, expectedText) => {
    await holdControl('FINISH');
    await setLinkStatus(devices, status);
    await saveOnWatch(devices);

    await pressControl('DISCARD');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressControl('DISCARD RUN');
    await setLinkStatus(devices, 'reachable');

    expect(devices.getLibrary().runs).toMatchObject([{ sampleSource: 'watch' }]);
  });
});
