import { RunScript } from '../../../dev/synthetic/RunScript';
import { PairedDevices } from '../../../test/fakes/PairedDevices';
import { flushPromises } from '../../../test/support/launchPhone';
import { LINK_TIMEOUT_MS } from '../../sync/LiveSession';

let devices;
let packets;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
  packets = devices.recordPackets();
  devices.watch.startRun();
  await devices.phone.playScript(new RunScript().moveTo(40, 0));
  await flushPromises();
});

function getState() {
  return devices.phone.runtime.watchRunStore.getState();
}

test('ignores an older tick', async () => {
  await devices.deliverPackets([packets[0]]);
  expect(getState().run.metrics.movingMs).toBe(10_000);
});

test('does not show a discarded run again on a late tick', async () => {
  const ticks = [...packets];
  devices.watch.closeRun();
  await devices.deliverPackets(ticks);
  expect(getState().run).toBeNull();
});

test('joins a run that started before the app was launched', async () => {
  await devices.restartPhone();
  await devices.advanceTime(1000);
  expect(getState().run.metrics.movingMs).toBe(11_000);
});

test('draws no trail across a lost link', async () => {
  await devices.setLinkStatus('unreachable');
  await devices.phone.playScript(new RunScript(40, 0).moveTo(120, 0));
  await devices.setLinkStatus('reachable');
  await devices.advanceTime(1000);
  expect(getState().run.metrics.trail).toHaveLength(2);
});

test('drops a command that was not delivered before the link timed out', async () => {
  devices.interceptMessages(() => true);
  getState().sendCommand('pause');
  await devices.advanceTime(LINK_TIMEOUT_MS);
  await devices.stopIntercepting();
  await devices.advanceTime(1000);
  expect(devices.getWatchRun().metrics.status).toBe('recording');
});

test('stops showing a run after a long time without a tick', async () => {
  await devices.setLinkStatus('unreachable');
  await devices.advanceTime(11 * 60_000);
  expect(getState()).toMatchObject({ run: null, isLinkLost: true });
});
