import { SIMULATED_STRAP } from '../../../../dev/fakes/FakeHeartRateMonitor';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { launchPhone, restartPhone } from '../../../../test/support/launchPhone';

const STANDSTILL = new RunScript().standStill(12);

let phone;
let monitor;

function setStrap(heartRateDevice) {
  return phone.runtime.profileStore.getState().updateProfile({ heartRateDevice });
}

function getHeartRate() {
  return phone.runtime.sensorCache.getReadings().hr;
}

beforeEach(async () => {
  phone = await launchPhone();
  monitor = phone.services.heartRateMonitor;
  phone.services.clock.areTimersSuspended = true;
  await setStrap(SIMULATED_STRAP);
});

test('does not start Bluetooth at launch', async () => {
  const { services } = await restartPhone(phone);

  expect(services.heartRateMonitor.isBluetoothStarted).toBe(false);
});

test('does not start Bluetooth during a run with no strap', async () => {
  await setStrap(null);

  await phone.recordRun(STANDSTILL);

  expect(monitor.isBluetoothStarted).toBe(false);
});

test("stores the strap's heart rate in the run", async () => {
  await phone.recordRun(new RunScript().moveTo(0, 20));

  monitor.connection.onHeartRate(151);
  await phone.playScript(new RunScript(0, 20).moveTo(0, 40));

  expect(await phone.saveRun()).toMatchObject({ avgHr: 151, maxHr: 151 });
});

test('connects once while the connection lasts', async () => {
  const streamHeartRate = jest.spyOn(monitor, 'streamHeartRate');

  await phone.recordRun(STANDSTILL);

  expect(streamHeartRate).toHaveBeenCalledTimes(1);
});

test('reconnects with no timer firing when the strap is back in range', async () => {
  await phone.recordRun(STANDSTILL);
  monitor.connection.onHeartRate(151);
  monitor.nearbyDevices = [];
  monitor.connection.close();
  await phone.playScript(STANDSTILL);
  expect(getHeartRate()).toBeNull();

  monitor.nearbyDevices = [SIMULATED_STRAP];
  await phone.playScript(STANDSTILL);
  monitor.connection.onHeartRate(140);

  expect(getHeartRate()).toBe(140);
});

test('logs repeated connection failures once', async () => {
  monitor.nearbyDevices = [];

  await phone.recordRun(STANDSTILL);

  expect(phone.services.loggedErrors).toHaveLength(1);
});

test('connects when Bluetooth is turned on during the run', async () => {
  monitor.access = 'off';
  await phone.recordRun(STANDSTILL);
  expect(monitor.connection).toBeNull();

  monitor.access = 'granted';
  await phone.playScript(STANDSTILL);

  expect(monitor.connection).not.toBeNull();
});

test.each([
  ['the run finishes', () => phone.runtime.recorder.applyCommand('finish')],
  ['the strap is forgotten', () => setStrap(null)],
])('disconnects when %s', async (_, action) => {
  await phone.recordRun(STANDSTILL);

  await action();
  await phone.runtime.recorder.handleTick();

  expect(monitor.connection).toBeNull();
});
