import { generateFixes } from '../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { launchPhone } from '../../../test/support/launchPhone';

let phone;

const getLiveRun = () => phone.runtime.liveRunStore.getState().run;
const startRun = () => phone.runtime.liveRunStore.getState().startRun({ mode: 'free' });

beforeEach(async () => {
  phone = await launchPhone();
});

test('sorts a batch of fixes by time', async () => {
  const { clock, location } = phone.services;
  await startRun();
  const fixes = generateFixes(new RunScript().moveTo(40, 0), { startMs: clock.now() });

  clock.advanceTime(10_000);
  await location.deliverFixes(fixes.reverse());

  expect(getLiveRun().metrics.distanceM).toBeCloseTo(40, 1);
});

test('advances the moving time while no fix arrives', async () => {
  await startRun();

  phone.services.clock.advanceTime(3000);

  expect(getLiveRun().metrics.movingMs).toBe(3000);
});

test('stops tracking at FINISH', async () => {
  await startRun();

  await phone.runtime.recorder.applyCommand('finish');

  expect(phone.services.location.isTracking).toBe(false);
});

describe('after FINISH', () => {
  beforeEach(async () => {
    await startRun();
    phone.services.clock.advanceTime(10_000);
    await phone.runtime.recorder.applyCommand('finish');
  });

  test('a fix that was taken before it counts', async () => {
    const { clock, location } = phone.services;
    location.isTracking = true;

    await location.deliverFixes(
      generateFixes(new RunScript().moveTo(40, 0), { startMs: clock.now() - 10_000 }),
    );

    expect(getLiveRun().metrics.distanceM).toBeCloseTo(40, 1);
  });

  test('RESUME tracks and times the run again', async () => {
    phone.services.clock.advanceTime(60_000);

    await phone.runtime.recorder.applyCommand('resume');
    phone.services.clock.advanceTime(3000);

    expect(phone.services.location.isTracking).toBe(true);
    expect(getLiveRun().metrics).toMatchObject({ status: 'recording', movingMs: 13_000 });
  });

  test('RESUME leaves the run finished when tracking cannot start', async () => {
    phone.services.location.permissions.foreground = 'denied';

    await expect(phone.runtime.recorder.applyCommand('resume')).rejects.toThrow('denied');

    expect(getLiveRun().metrics.status).toBe('finishing');
  });
});

test('in the background, publishes only the ticks that no fix precedes', async () => {
  await phone.recordRun(new RunScript().moveTo(100, 0));
  phone.services.appLifecycle.setState('background');
  const listener = jest.fn();
  phone.runtime.recorder.addListener(listener);

  phone.services.clock.advanceTime(3000);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('in the background, records every fix and publishes every second one', async () => {
  await phone.recordRun(new RunScript().moveTo(100, 0));
  phone.services.appLifecycle.setState('background');
  const listener = jest.fn();
  phone.runtime.recorder.addListener(listener);

  await phone.playScript(new RunScript(100, 0).moveTo(140, 0));

  expect(phone.runtime.recorder.getSamples()).toHaveLength(36);
  expect(listener).toHaveBeenCalledTimes(5);
});

test('stops tracking when the system delivers fixes and no run is in progress', async () => {
  const { location } = phone.services;
  location.isTracking = true;

  await location.deliverFixes(generateFixes(new RunScript()));

  expect(location.isTracking).toBe(false);
});

test('leaves no run when tracking cannot start', async () => {
  phone.services.location.permissions.foreground = 'denied';

  await expect(startRun()).rejects.toThrow('denied');

  expect(getLiveRun()).toBeNull();
});

test('a second START does not replace the run in progress', async () => {
  await phone.recordRun(new RunScript().moveTo(100, 0));

  await expect(startRun()).rejects.toThrow('still in progress');

  expect(getLiveRun().metrics.distanceM).toBeCloseTo(100, 1);
});

test.each([
  ['throws', () => JSON.parse('')],
  ['rejects', () => Promise.reject(new Error('Listener failed'))],
])('a listener that %s does not affect the next listener', async (_, failingListener) => {
  const nextListener = jest.fn();
  phone.runtime.recorder.addListener(failingListener);
  phone.runtime.recorder.addListener(nextListener);

  await phone.recordRun(new RunScript().moveTo(100, 0));

  expect(nextListener.mock.lastCall[0].metrics.distanceM).toBeCloseTo(100, 1);
});
