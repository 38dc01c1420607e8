import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone, restartPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { createStraightRun, getLabels, openFinish, openSavedRun } from '../support/reviewFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

function finishTreadmillRun(overrideFix, request) {
  return openFinish(phone, new RunScript().standStill(1800), request, { overrideFix });
}

async function saveIndoorRun(distance) {
  await pressControl('SAVE AS INDOOR RUN');
  fireEvent.changeText(screen.getByLabelText('DISTANCE KM'), distance);
  await pressControl('SAVE RUN');
}

test.each([
  ['no fix', () => null],
  ['fixes in one place', () => ({})],
])('30 minutes with %s save with a typed distance and the elapsed time', async (_, overrideFix) => {
  await finishTreadmillRun(overrideFix);

  await saveIndoorRun('6');

  expect(getLibrary(await restartPhone(phone)).runs).toMatchObject([
    { isIndoor: true, distanceM: 6000, movingMs: 1_800_000 },
  ]);
});

describe('a saved treadmill run of 6 km', () => {
  beforeEach(async () => {
    await finishTreadmillRun(() => ({ hr: 150 }));
    await saveIndoorRun('6');
  });

  test('has no map and no splits', () => {
    expect(getLabels(/^(Map of|Split)/)).toEqual([]);
  });

  test('has no action that needs a position', () => {
    expect(getLabels(/^(MAKE ROUTE|TRIM|SHARE GPX|DELETE)$/)).toEqual(['DELETE']);
  });

  test('keeps its heart rate', () => {
    expect(screen.getByLabelText('AVG HR 150 BPM')).toBeOnTheScreen();
  });

  test('counts towards the level', () => {
    expect(screen.getByText('LEVEL UP!')).toBeOnTheScreen();
  });

  test('is an INDOOR RUN in History', async () => {
    await pressControl('Back');
    await pressControl('HISTORY', 'tab');

    expect(
      screen.getByRole('button', { name: /^INDOOR RUN, .*6\.00 KM, 30:00/ }),
    ).toBeOnTheScreen();
  });
});

test('a distance that no one runs in that time is refused', async () => {
  await finishTreadmillRun(() => null);

  await saveIndoorRun('60');

  expect(screen.getByText('ENTER A DISTANCE FROM 0.05 TO 11.34 KM')).toBeOnTheScreen();
});

test('the retry of a failed save keeps the typed distance', async () => {
  await finishTreadmillRun(() => null);
  phone.services.keyValueStore.maxTotalLength = 0;
  await saveIndoorRun('6');

  phone.services.keyValueStore.maxTotalLength = Infinity;
  await performAction(() => phone.services.clock.advanceTime(5000));

  expect(getLibrary(phone).runs).toMatchObject([{ isIndoor: true, distanceM: 6000 }]);
});

test('a race that is saved as an indoor run is no attempt', async () => {
  const route = await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
  await finishTreadmillRun(() => null, {
    mode: 'ghost',
    routeId: route.id,
    ghostChoice: { kind: 'best' },
  });

  await saveIndoorRun('6');

  expect(getLibrary(phone)).toMatchObject({
    runs: [{ isIndoor: true }, {}],
    routes: [{ attemptCount: 1 }],
  });
});

test('a run with GPS distance gets no such offer', async () => {
  await openFinish(phone, createStraightRun(400, 400));

  expect(screen.queryByRole('button', { name: 'SAVE AS INDOOR RUN' })).toBeNull();
});

test('an indoor run with samples has splits and no map', async () => {
  await openSavedRun(phone, { isIndoor: true, distanceM: 297, movingMs: 99_000 });

  expect(getLabels(/^(Map of|Split)/)).toEqual([expect.stringMatching(/^Split 1/)]);
});
