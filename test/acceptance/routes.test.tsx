import { screen } from '@testing-library/react-native';
import { createSamples } from '../support/factories';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { doubleTapControl } from '../support/runFlow';
import {
  createStraightRun,
  getLabels,
  openRouteDetail,
  openTab,
  saveRace,
  submitRouteName,
} from '../support/reviewFlow';

const ATTEMPT_ROW = /, \d+ MAY 2026$/;

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

test('without routes, the list says so', async () => {
  await openTab(phone, 'ROUTES');

  expect(screen.getByText('NO ROUTES – BUILD ONE')).toBeOnTheScreen();
});

test('BUILD ROUTE opens Pre-run', async () => {
  await openTab(phone, 'ROUTES');

  await pressControl('BUILD ROUTE');

  expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
});

describe('a route without attempts', () => {
  let route;

  beforeEach(async () => {
    const source = { name: 'Park Loop', points: createSamples(101), sourceRunId: null };
    route = await phone.runtime.library.createRoute(source);
    await openRouteDetail(phone);
  });

  test('shows NO GHOST YET', () => {
    expect(screen.getByText('NO GHOST YET')).toBeOnTheScreen();
  });

  test('can be raced', async () => {
    await pressControl('RACE');

    expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
  });

  test.each([
    ['  Hill   Repeats ', 'Hill Repeats'],
    ['皇居一周', '皇居一周'],
    ['مسار النهر', 'مسار النهر'],
    ['🏃'.repeat(40), '🏃'.repeat(40)],
  ])('RENAME stores %j as %j', async (name, expectedName) => {
    await pressControl('RENAME');
    await submitRouteName(name);

    expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
    expect(getLibrary(phone).routes[0].name).toBe(expectedName);
  });

  test.each(['   ', '\u200b', 'A'.repeat(41)])('RENAME rejects %j', async (name) => {
    await pressControl('RENAME');
    await submitRouteName(name);

    expect(screen.getByText('USE 1 TO 40 CHARACTERS')).toBeOnTheScreen();
    expect(getLibrary(phone).routes[0].name).toBe('Park Loop');
  });

  test('a double tap on DELETE ROUTE returns to Routes and no further', async () => {
    await pressControl('DELETE');
    await doubleTapControl('DELETE ROUTE');

    expect(screen.getByRole('tab', { name: 'ROUTES', selected: true })).toBeOnTheScreen();
  });

  test('a deletion from elsewhere replaces the open screen with a notice', async () => {
    await pressControl('RENAME');

    await performAction(() => phone.runtime.library.deleteRoute(route.id));

    expect(screen.getByText('THIS ROUTE HAS BEEN DELETED')).toBeOnTheScreen();
  });
});

describe('a route with attempts of 1:40, 1:20 and 1:30', () => {
  let route;

  beforeEach(async () => {
    route = await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
    await saveRace(phone, route, createStraightRun(400, 80));
    await saveRace(phone, route, createStraightRun(400, 90));
  });

  test('its card shows the length, attempt count and best', async () => {
    await openTab(phone, 'ROUTES');

    expect(screen.getByLabelText('Park Loop, 0.40 KM, 3 ATTEMPTS, BEST 1:20')).toBeOnTheScreen();
  });

  test('attempts are listed newest first with their gap to the best', async () => {
    await saveRace(phone, route, createStraightRun(200, 40));
    await openRouteDetail(phone);

    expect(getLabels(ATTEMPT_ROW)).toEqual([
      'INCOMPLETE, 50% DONE, 16 MAY 2026',
      '1:30, 0:10 SLOWER, 15 MAY 2026',
      '1:20, BEST, 14 MAY 2026',
      '1:40, 0:20 SLOWER, 13 MAY 2026',
    ]);
  });

  test.each([
    [91_000, '1:31, 0:11 SLOWER'],
    [80_000, '1:20, TIED'],
  ])('a raceMs of %i against a best of 80000 reads %s', async (raceMs, expectedText) => {
    const [latestRun, bestRun] = getLibrary(phone).runs;
    await phone.runtime.library.updateRun(bestRun.id, { raceMs: 80_000 });
    await phone.runtime.library.updateRun(latestRun.id, { raceMs });
    await openRouteDetail(phone);

    expect(getLabels(ATTEMPT_ROW)[0]).toContain(expectedText);
  });

  test('the chart plots the complete attempts from first to last', async () => {
    await saveRace(phone, route, createStraightRun(200, 40));
    await openRouteDetail(phone);

    expect(
      screen.getByLabelText('Times of 3 attempts, from 1:40 at first to 1:30 most recently'),
    ).toHaveTextContent(/13 MAY.*15 MAY/);
  });

  test('deleting the best run promotes the next best', async () => {
    await openRouteDetail(phone);

    await pressControl(/^1:20, BEST/);
    await pressControl('DELETE');
    await pressControl('DELETE RUN');

    expect(getLabels(ATTEMPT_ROW)).toEqual([
      '1:30, BEST, 15 MAY 2026',
      '1:40, 0:10 SLOWER, 13 MAY 2026',
    ]);
  });

  test('deleting it keeps its 3 runs in History with no route', async () => {
    await openRouteDetail(phone);

    await pressControl('DELETE');
    await pressControl('DELETE ROUTE');
    expect(screen.getByText('NO ROUTES – BUILD ONE')).toBeOnTheScreen();

    await pressControl('HISTORY', 'tab');
    expect(getLabels(/^(GHOST RACE|ROUTE BUILD), /)).toHaveLength(3);
    expect(getLibrary(phone).runs.map(({ routeId }) => routeId)).toEqual([null, null, null]);
  });
});
