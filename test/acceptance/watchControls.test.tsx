import { screen } from '@testing-library/react-native';
import { PairedDevices } from '../fakes/PairedDevices';
import { performAction, pressControl } from '../support/renderApp';
import {
  moveEast,
  pressOnWatch,
  setLinkStatus,
  startOnPhone,
  startOnWatch,
} from '../support/watchFlow';

const LINK_LOST = /WATCH LINK LOST/;

describe.each([
  ['phone', startOnPhone],
  ['watch', startOnWatch],
])('a run started on the %s', (_, startRun) => {
  let devices;

  beforeEach(async () => {
    devices = await new PairedDevices().launchApps();
    await startRun(devices);
  });

  test('pauses on the watch after PAUSE on the phone', async () => {
    await pressControl('PAUSE');
    expect(devices.getWatchRun().metrics.status).toBe('paused');
  });

  test('pauses on the phone after PAUSE on the watch', async () => {
    await pressOnWatch(devices, 'pause');
    expect(screen.getByText('PAUSED')).toBeOnTheScreen();
  });

  test('resumes on the watch after RESUME on the phone', async () => {
    await pressOnWatch(devices, 'pause');
    await pressControl('RESUME');
    expect(devices.getWatchRun().metrics.status).toBe('recording');
  });

  test('resumes on the phone after RESUME on the watch', async () => {
    await pressControl('PAUSE');
    await pressOnWatch(devices, 'resume');
    expect(screen.queryByText('PAUSED')).toBeNull();
  });

  describe('with a lost link', () => {
    beforeEach(async () => {
      await setLinkStatus(devices, 'unreachable');
      await moveEast(devices, 100, 253);
    });

    test('says so', () => {
      expect(screen.getByText(LINK_LOST)).toBeOnTheScreen();
    });

    test('shows the whole distance once the link returns', async () => {
      await setLinkStatus(devices, 'reachable');
      await performAction(() => devices.advanceTime(1000));
      expect(screen.queryByText(LINK_LOST)).toBeNull();
      expect(screen.getByText('0.25')).toBeOnTheScreen();
    });
  });
});
