import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { flushPromises, launchPhone, restartPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { doubleTapControl, playScript, restartApp } from '../support/runFlow';

/** Force-quits after 65 s at 4 m/s. The last flush was at 64 s and 256 m. */
async function interruptRun(phone, request = { mode: 'free' }) {
  // A tick's flush would precede the fix of the same second.
  phone.services.clock.areTimersSuspended = true;
  await phone.recordRun(new RunScript().moveTo(260, 0), request);
  const restartedPhone = await restartPhone(phone);
  await renderApp(restartedPhone);
  return restartedPhone;
}

describe('after a force-quit during a free run', () => {
  let phone;

  beforeEach(async () => {
    phone = await interruptRun(await launchPhone());
  });

  test('the prompt shows what was recorded, and offers RESUME, SAVE and DISCARD', () => {
    expect(screen.getByLabelText('DISTANCE 0.26 KM')).toBeOnTheScreen();
    expect(screen.getByLabelText('TIME 1:04')).toBeOnTheScreen();
    for (const name of ['RESUME', 'SAVE', 'DISCARD']) {
      expect(screen.getByRole('button', { name })).toBeEnabled();
    }
  });

  test('SAVE keeps the samples up to the last flush', async () => {
    await pressControl('SAVE');
    expect(screen.getByLabelText(/^Split 1: 0\.26 KM in 1:04/)).toBeOnTheScreen();

    const [run] = phone.runtime.libraryStore.getState().runs;
    const { samples } = await phone.runtime.database.runs.readRun(run.id);
    expect(samples).toHaveLength(65);
  });

  test('SAVE acts once on a double tap', async () => {
    await doubleTapControl('SAVE');
    await pressControl('Back');

    expect(screen.getByLabelText('RUNS 1')).toBeOnTheScreen();
  });

  test('a failed SAVE opens Finish, which retries', async () => {
    phone.services.keyValueStore.maxTotalLength = 0;
    await pressControl('SAVE');

    expect(screen.getByText('SAVE FAILED – RETRYING')).toBeOnTheScreen();
  });

  test('RESUME without location access shows the explainer in the prompt', async () => {
    phone.services.location.permissions.foreground = 'disabled';
    await pressControl('RESUME');

    expect(screen.getByText('LOCATION IS OFF')).toBeOnTheScreen();
    expect(screen.getByText('RUN INTERRUPTED')).toBeOnTheScreen();
  });

  test('a failed RESUME is explained in the prompt, and can be repeated', async () => {
    jest.spyOn(phone.services.location, 'startTracking').mockRejectedValueOnce(new Error('Busy'));
    await pressControl('RESUME');
    expect(screen.getByText(/THE RUN COULD NOT RESUME/)).toBeOnTheScreen();

    await pressControl('RESUME');
    expect(screen.getByLabelText('DISTANCE KM 0.26')).toBeOnTheScreen();
  });

  test('DISCARD removes the Draft only after confirmation', async () => {
    await pressControl('DISCARD');
    await pressControl('CANCEL');
    expect(screen.getByText('RUN INTERRUPTED')).toBeOnTheScreen();

    await pressControl('DISCARD');
    await pressControl('DISCARD RUN');
    await restartApp(phone);
    expect(screen.queryByText('RUN INTERRUPTED')).toBeNull();
    expect(screen.getByText(/NO RUNS YET/)).toBeOnTheScreen();
  });
});

test('SAVE of an interrupted build asks for the name of the route', async () => {
  await interruptRun(await launchPhone(), { mode: 'build' });
  await pressControl('SAVE');
  fireEvent.changeText(screen.getByLabelText('ROUTE NAME'), 'Canal');
  await pressControl('SAVE');
  await pressControl('Back');
  await pressControl('ROUTES', 'tab');

  expect(screen.getByRole('button', { name: /Canal.*BEST 1:04/ })).toBeOnTheScreen();
});

test('SAVE of an interrupted treadmill run offers an indoor run', async () => {
  const phone = await launchPhone();
  await phone.runtime.liveRunStore.getState().startRun({ mode: 'free' });
  phone.services.clock.advanceTime(120_000);
  await flushPromises();
  await renderApp(await restartPhone(phone));

  await pressControl('SAVE');

  expect(screen.getByRole('button', { name: 'SAVE AS INDOOR RUN' })).toBeOnTheScreen();
});

test('RESUME of an interrupted race keeps its progress and its gap', async () => {
  const phone = await launchPhone();
  const route = await phone.buildRoute(new RunScript().moveTo(400, 0, 2), 'Canal');
  const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
  const restartedPhone = await interruptRun(phone, request);

  await pressControl('RESUME');
  expect(screen.getByText('140 M TO GO')).toBeOnTheScreen();
  expect(screen.getByText('+1:04 AHEAD')).toBeOnTheScreen();

  await playScript(restartedPhone, new RunScript(256, 0).moveTo(400, 0));
  expect(screen.getByText(/^NEW BEST/)).toBeOnTheScreen();
});
