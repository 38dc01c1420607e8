import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import {
  createStraightRun,
  getLabels,
  openRunDetail,
  openSavedRun,
  saveRace,
} from '../support/reviewFlow';

const NEW_BEST = { result: 'newBest', raceMs: 1_548_000, previousBestMs: 1_579_000 };
const SLOWER = { result: 'slower', raceMs: 1_548_000, previousBestMs: 1_500_000 };

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

test.each([
  ['NEW BEST', '0:31 FASTER THAN 26:19', NEW_BEST],
  ['NEW BEST', 'YOUR FIRST TIME ON THIS ROUTE', { ...NEW_BEST, previousBestMs: null }],
  [
    'NEW BEST',
    '0:48 BEHIND TARGET 25:00',
    { ...NEW_BEST, ghostKind: 'target', ghostMs: 1_500_000 },
  ],
  ['FINISHED', '0:48 SLOWER THAN BEST 25:00', SLOWER],
  ['FINISHED', '0:12 AHEAD OF LAST 26:00', { ...SLOWER, ghostKind: 'last', ghostMs: 1_560_000 }],
  ['FINISHED', 'TIED WITH LAST 25:48', { ...SLOWER, ghostKind: 'last', ghostMs: 1_548_000 }],
  ['TIE', 'THE OLDER 25:48 STAYS THE BEST', { ...SLOWER, previousBestMs: 1_548_000 }],
  [
    'INCOMPLETE',
    /NEVER CROSSED THE START/,
    { result: 'incomplete', incompleteReason: 'notStarted' },
  ],
  ['INCOMPLETE', /BEFORE THE FINISH/, { result: 'incomplete', incompleteReason: 'notFinished' }],
  ['INCOMPLETE', /SKIPPED MORE THAN 10%/, { result: 'incomplete', incompleteReason: 'skipped' }],
])('the result reads %s, %s', async (headline, explanation, overrides) => {
  await openSavedRun(phone, { mode: 'ghost', ...overrides });

  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('the race time is labelled, because it differs from the moving time', async () => {
  await openSavedRun(phone, { mode: 'ghost', ...NEW_BEST });

  expect(screen.getByText(/25:48\s*ON COURSE/)).toBeOnTheScreen();
});

describe('a race against an even 4:10/km, at 4:30/km and then 3:20/km', () => {
  const script = new RunScript().moveTo(1000, 0, 1000 / 270).moveTo(2000, 0, 5);
  const gapSummary = 'Gap to the ghost over distance, +0:30 at the finish';
  let route;

  beforeEach(async () => {
    route = await phone.buildRoute(createStraightRun(2000, 500), 'Park Loop');
  });

  test('Finish charts the gap before the run is saved', async () => {
    await phone.recordRun(script, {
      mode: 'ghost',
      routeId: route.id,
      ghostChoice: { kind: 'best' },
    });
    await phone.runtime.recorder.applyCommand('finish');

    await renderApp(phone);

    expect(screen.getByLabelText(gapSummary)).toBeOnTheScreen();
  });

  describe('on Run detail', () => {
    beforeEach(async () => {
      await saveRace(phone, route, script);
      await openRunDetail(phone, /7:50/);
    });

    test('the gap is charted, with the time gained or lost in each split', () => {
      expect(getLabels(/^Gap|gained|lost/)).toEqual([
        gapSummary,
        'Split 1: lost 0:20',
        'Split 2: gained 0:50',
      ]);
    });

    test("the chart says when the ghost's run has been deleted", async () => {
      await performAction(() => phone.runtime.library.deleteRun(route.sourceRunId));

      expect(screen.getByLabelText(gapSummary)).toBeOnTheScreen();
      expect(screen.getByText(/KEEPS AN EVEN PACE/)).toBeOnTheScreen();
    });

    test('the route link opens Route detail', async () => {
      await pressControl('ROUTE: Park Loop');

      expect(screen.getByLabelText('ATTEMPTS 2')).toBeOnTheScreen();
    });
  });
});
