import { RunScript } from '../../../../dev/synthetic/RunScript';
import { flushPromises, launchPhone, restartPhone } from '../../../../test/support/launchPhone';

/** One minute. */
const SCRIPT = new RunScript().moveTo(240, 0);

let phone;
let liveDisplay;
let showContent;

beforeEach(async () => {
  phone = await launchPhone();
  ({ liveDisplay } = phone.services);
  showContent = jest.spyOn(liveDisplay, 'showContent');
});

describe('during a run', () => {
  beforeEach(async () => {
    await phone.recordRun(SCRIPT);
    await flushPromises();
  });

  test('updates at START, at the first fix and then every 5 s', () => {
    const timeTexts = showContent.mock.calls.map(([content]) => content.timeText);

    expect(timeTexts.slice(0, 4)).toEqual(['0:00', '0:00', '0:05', '0:10']);
    expect(timeTexts).toHaveLength(14);
  });

  test('shows a pause at once', async () => {
    await phone.runtime.recorder.applyCommand('pause');
    await flushPromises();

    expect(liveDisplay.content).toMatchObject({ status: 'PAUSED', timerStartMs: null });
  });

  test('keeps updating after the clock is set back', async () => {
    const { clock } = phone.services;
    showContent.mockClear();

    clock.setTime(clock.now() - 3_600_000);
    clock.advanceTime(1000);
    await flushPromises();

    expect(showContent).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['FINISH', () => phone.runtime.recorder.applyCommand('finish')],
    ['a discard', () => phone.runtime.recorder.closeRun('discarded')],
    ['the launch after a crash', () => restartPhone(phone, { liveDisplay })],
  ])('ends at %s', async (_, endRun) => {
    expect(liveDisplay.content).not.toBeNull();

    await endRun();
    await flushPromises();

    expect(liveDisplay.content).toBeNull();
  });

  test('ends at SAVE when ending at FINISH failed', async () => {
    jest.spyOn(liveDisplay, 'endDisplay').mockRejectedValueOnce(new Error('System is busy'));

    await phone.saveRun();
    await flushPromises();

    expect(liveDisplay.content).toBeNull();
  });
});

test('a display that always fails is logged once and does not affect the run', async () => {
  const error = new Error('Target is not foreground');
  showContent.mockImplementation(() => {
    throw error;
  });

  await phone.recordRun(SCRIPT);

  expect((await phone.saveRun()).distanceM).toBeCloseTo(240, 0);
  expect(phone.services.loggedErrors).toEqual([error]);
});

test('a pending call delays no save, builds no backlog and is followed by the end', async () => {
  let resolveCall;
  showContent.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  const endDisplay = jest.spyOn(liveDisplay, 'endDisplay');

  await phone.recordRun(SCRIPT);
  await phone.saveRun();
  expect(endDisplay).not.toHaveBeenCalled();
  resolveCall();
  await flushPromises();

  expect(showContent.mock.calls.map(([content]) => content.status)).toEqual([
    'GPS SEARCHING',
    null,
  ]);
  expect(liveDisplay.content).toBeNull();
});
