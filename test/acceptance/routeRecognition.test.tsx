import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone, restartPhone } from '../support/launchPhone';
import { getOffers, OFFER, saveMatchingRuns } from '../support/offerFlow';
import { pressControl } from '../support/renderApp';
import { pressStart } from '../support/runFlow';
import {
  createStraightRun,
  failNextWrite,
  failSampleReads,
  getLabels,
  openRouteDetail,
  openRunDetail,
  openTab,
  saveRun,
  submitRouteName,
  trackSampleReads,
} from '../support/reviewFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

async function openRouteOffers() {
  await openRouteDetail(phone);
  await pressControl('ROUTE MATCH');
}

test('a new route offers the earlier runs that complete it', async () => {
  await saveRun(phone, createStraightRun(1200, 280));
  await saveRun(phone, createStraightRun(1200, 300));
  await openRunDetail(phone, /, 5:00, /);

  await pressControl('MAKE ROUTE');
  await submitRouteName('Canal Path');
  await pressControl('ROUTE MATCH');

  expect(getLabels(OFFER)).toEqual(['COUNT 4:40 on 14 MAY 2026 as an attempt of Canal Path']);
});

test('a saved build shows its route and its offers above the map', async () => {
  await saveMatchingRuns(phone, 80);
  await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');

  await openRunDetail(phone, /^Park Loop/);

  expect(getLabels(/^ROUTE[: ]|^Map of this/)).toEqual([
    'ROUTE: Park Loop',
    'ROUTE MATCH',
    'Map of this 0.40 KM run',
  ]);
});

describe('with a saved route of 400 m in 1:40', () => {
  beforeEach(async () => {
    await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
  });

  test('a counted free run becomes the best and the ghost, without its cool-down', async () => {
    const run = await saveRun(phone, createStraightRun(600, 120));
    await openRunDetail(phone);

    await pressControl(/^COUNT 1:20/);
    await pressControl('ROUTE: Park Loop');
    await pressControl('RACE');
    await pressStart(phone);

    const { race } = phone.runtime.liveRunStore.getState().run.plan;
    expect(race.ghost).toMatchObject({ kind: 'best', runId: run.id });
  });

  test('REMOVE FROM ROUTE restores the earlier best and keeps the run', async () => {
    await saveMatchingRuns(phone, 80);
    await openRunDetail(phone);
    await pressControl(/^COUNT 1:20/);

    await pressControl('REMOVE FROM ROUTE');

    expect(getLibrary(phone).routes).toMatchObject([{ attemptCount: 1, bestMs: 100_000 }]);
    expect(getOffers()).toEqual(['COUNT 1:20']);
  });

  test('the run of a deleted route is offered to a route that it completes', async () => {
    const oldRoute = await phone.buildRoute(createStraightRun(400, 90), 'Old Loop');
    await phone.runtime.library.deleteRoute(oldRoute.id);
    await openRouteOffers();

    await pressControl(/^COUNT 1:30/);

    expect(screen.getByLabelText(/^1:30, BEST/)).toBeOnTheScreen();
  });

  test('a build that is counted on another route keeps its build time', async () => {
    const oldRoute = await phone.buildRoute(createStraightRun(800, 180), 'Old Loop');
    await phone.runtime.library.deleteRoute(oldRoute.id);
    await openRunDetail(phone, /, 3:00, /);

    await pressControl(/^COUNT 1:30/);

    expect(screen.getByLabelText('BUILD TIME 3:00')).toBeOnTheScreen();
  });

  test('HIDE removes an offer at once', async () => {
    await saveMatchingRuns(phone, 80);
    await openRunDetail(phone);

    await pressControl('HIDE');

    expect(getOffers()).toEqual([]);
  });

  test("DON'T COUNT withdraws the run's offer", async () => {
    await saveMatchingRuns(phone, 80);
    await openRunDetail(phone);

    await pressControl("DON'T COUNT");

    expect(getOffers()).toEqual([]);
  });

  test('a hidden offer stays hidden after a restart', async () => {
    await saveMatchingRuns(phone, 80, 90);
    await openRunDetail(phone, /, 1:20, /);
    await pressControl('HIDE');

    screen.unmount();
    phone = await restartPhone(phone);
    await openRouteOffers();

    expect(getOffers()).toEqual(['COUNT 1:30']);
  });

  test('a run in the opposite direction is not offered', async () => {
    await saveRun(phone, new RunScript(400, 0).moveTo(0, 0));

    await openRunDetail(phone);

    expect(getOffers()).toEqual([]);
  });

  test('a run that completes two routes is offered for the longer one', async () => {
    await phone.buildRoute(createStraightRun(800, 200), 'Long Way');
    await phone.buildRoute(createStraightRun(300, 75), 'Short Way');
    await saveRun(phone, createStraightRun(800, 160));

    await openRunDetail(phone);

    expect(getLabels(OFFER)).toEqual([expect.stringContaining('Long Way')]);
  });

  test('the samples of a run that its summary rules out are never read', async () => {
    await saveRun(phone, new RunScript(0, 2000).moveTo(400, 2000));
    const [matchingRun] = await saveMatchingRuns(phone, 80);
    // Home has searched every run for records by then.
    await openTab(phone, 'ROUTES');
    const readRunIds = trackSampleReads(phone);

    await pressControl(/^Park Loop/);

    expect(readRunIds).toEqual([matchingRun.id]);
  });

  test('counting one run moves no other offer and reads no samples again', async () => {
    await saveMatchingRuns(phone, 110, 120);
    await openRouteOffers();
    const readRunIds = trackSampleReads(phone);

    await pressControl(/^COUNT 2:00/);

    expect(getOffers()).toEqual(['COUNTED 2:00', 'COUNT 1:50']);
    expect(readRunIds).toEqual([]);
  });

  test('Route detail shows only the number of offers until they are opened', async () => {
    await saveMatchingRuns(phone, 80, 90);

    await openRouteDetail(phone);

    expect(screen.getByText('2 OTHER RUNS CAN COUNT AS ATTEMPTS')).toBeOnTheScreen();
    expect(getOffers()).toEqual([]);
  });

  test('offers are shown three at a time', async () => {
    await saveMatchingRuns(phone, 80, 90, 110, 120);
    await openRouteOffers();
    expect(getOffers()).toEqual(['COUNT 2:00', 'COUNT 1:50', 'COUNT 1:30']);

    await pressControl('Show more matching runs');
    expect(getOffers()).toEqual(['COUNT 1:20']);
  });

  test('COUNT ALL includes the offers on other pages', async () => {
    await saveMatchingRuns(phone, 80, 90, 110, 120);
    await openRouteOffers();

    await pressControl('COUNT ALL');

    expect(screen.getByLabelText('ATTEMPTS 5')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^1:20, BEST/)).toBeOnTheScreen();
  });

  test('a failed write is shown and the offer stays', async () => {
    await saveMatchingRuns(phone, 80);
    await openRouteOffers();
    failNextWrite(phone);

    await pressControl(/^COUNT 1:20/);

    expect(screen.getByText(/NOT SAVED/)).toBeOnTheScreen();
    expect(getOffers()).toEqual(['COUNT 1:20']);
  });

  test('an unreadable run does not hide the other offers', async () => {
    const [, unreadableRun] = await saveMatchingRuns(phone, 80, 90);
    failSampleReads(phone, unreadableRun.id);

    await openRouteOffers();

    expect(getOffers()).toEqual(['COUNT 1:20']);
  });
});
