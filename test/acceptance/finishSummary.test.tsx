import { screen } from '@testing-library/react-native';
import { generateFixes } from '../../dev/synthetic/generateEvents';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { getLabels, openFinish, submitRouteName } from '../support/reviewFlow';
import { finishAndSave, playScript } from '../support/runFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

test('a run with two stops shows them and its elapsed time', async () => {
  const script = new RunScript().moveTo(400, 0).standStill(60).moveTo(800, 0).standStill(30);
  await openFinish(phone, script.moveTo(1200, 0));

  expect(getLabels(/^(TIME|ELAPSED|STOPS) /)).toEqual(['TIME 5:00', 'ELAPSED 6:30', 'STOPS 2']);
});

test('a run without a stop shows one time', async () => {
  await openFinish(phone, new RunScript().moveTo(400, 0));

  expect(getLabels(/^(TIME|ELAPSED|STOPS) /)).toEqual(['TIME 1:40']);
});

describe('a build of 1 km at 4:10/km with 80 m covered in a pause', () => {
  beforeEach(() => {
    const script = new RunScript().moveTo(400, 0).sendCommand('pause').moveTo(480, 0);
    return openFinish(phone, script.sendCommand('resume').moveTo(1000, 0), { mode: 'build' });
  });

  test('has a build time of 4:10 on Finish', () => {
    expect(screen.getByLabelText('BUILD TIME 4:10')).toBeOnTheScreen();
  });

  test('has that time on Run detail', async () => {
    await submitRouteName('Canal');

    expect(screen.getByLabelText('BUILD TIME 4:10')).toBeOnTheScreen();
  });

  test('has that time in Routes', async () => {
    await submitRouteName('Canal');
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByText('BEST 4:10')).toBeOnTheScreen();
  });
});

describe('when the last 10 s of fixes arrive after FINISH', () => {
  beforeEach(async () => {
    const script = new RunScript().moveTo(400, 0);
    const fixes = generateFixes(script, { startMs: phone.services.clock.now() });
    await openFinish(phone, script, undefined, {
      overrideFix: (elapsedS) => (elapsedS > 90 ? null : {}),
    });
    // The system had queued this batch before tracking stopped.
    phone.services.location.isTracking = true;
    await performAction(() => phone.services.location.deliverFixes(fixes.slice(-10)));
  });

  test('Finish shows their distance', () => {
    expect(screen.getByLabelText('DISTANCE 0.40 KM')).toBeOnTheScreen();
  });

  test('SAVE stores their distance', async () => {
    await pressControl('SAVE');

    expect(getLibrary(phone).runs[0].distanceM).toBeCloseTo(400, 0);
  });
});

describe('RESUME after 400 m', () => {
  beforeEach(() => openFinish(phone, new RunScript().moveTo(400, 0)));

  test('continues the same run', async () => {
    await pressControl('RESUME');
    await playScript(phone, new RunScript(400, 0).moveTo(1000, 0));
    await finishAndSave();

    expect(getLibrary(phone).runs).toMatchObject([{ distanceM: expect.closeTo(1000, -1) }]);
  });

  test('leaves the run on Finish, with a message, when tracking cannot start', async () => {
    jest.spyOn(phone.services.location, 'startTracking').mockRejectedValue(new Error('GPS is off'));

    await pressControl('RESUME');

    expect(screen.getByText(/COULD NOT RESUME/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'SAVE' })).toBeOnTheScreen();
  });

  test('is not offered while a failed save is retried', async () => {
    phone.services.keyValueStore.maxTotalLength = 0;

    await pressControl('SAVE');

    expect(screen.queryByRole('button', { name: 'RESUME' })).toBeNull();
  });
});

describe('SAVE on a run of 0.00 km and 1 s', () => {
  beforeEach(async () => {
    await openFinish(phone, new RunScript().moveTo(2, 0, 2));
    await pressControl('SAVE');
  });

  test('asks first', () => {
    expect(screen.getByText('IT IS ONLY 0.00 KM IN 0:01.')).toBeOnTheScreen();
    expect(getLibrary(phone).runs).toEqual([]);
  });

  test('saves it after SAVE ANYWAY', async () => {
    await pressControl('SAVE ANYWAY');

    expect(getLibrary(phone).runs).toHaveLength(1);
  });
});
