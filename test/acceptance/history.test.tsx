import { screen } from '@testing-library/react-native';
import { createTimestamp } from '../../src/utils/timestamps';
import { createRun, createRunSummary, START_TIME_MS } from '../support/factories';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import {
  createStraightRun,
  getLabels,
  openRunDetail,
  openTab,
  saveRace,
  saveRun,
  trackSampleReads,
} from '../support/reviewFlow';

const RUN_ROW = /, \d+ [A-Z]{3}( \d{4})? · /;
const MONTH_HEADER = /^[A-Z]+ \d{4}, /;

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

async function openHistory(...runOverrides) {
  for (const [index, overrides] of runOverrides.entries()) {
    await phone.runtime.library.saveRun(createRun({ id: `run-${index}`, ...overrides }));
  }
  await openTab(phone, 'HISTORY');
}

test('a row shows the title, mode, date, distance, time and pace', async () => {
  await openHistory({ name: 'Harbour 5K' });

  expect(getLabels(RUN_ROW)).toEqual([
    'Harbour 5K, FREE RUN, 13 MAY · 11:35, 5.00 KM, 25:00, 5:00/KM',
  ]);
});

test('a row shows the year of a date outside this year', async () => {
  await openHistory({ startedAt: '2025-12-31T08:00:00.000Z' });

  expect(getLabels(RUN_ROW)[0]).toContain('31 DEC 2025 · 08:00');
});

test('a counted run, a race and a build of one route each show their mode', async () => {
  const route = await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
  await saveRace(phone, route, createStraightRun(400, 90));
  await saveRun(phone, createStraightRun(400, 80));
  await openRunDetail(phone);

  await pressControl(/^COUNT 1:20/);
  await pressControl('Back');

  expect(getLabels(RUN_ROW).map((label) => label.split(', ', 2))).toEqual([
    ['Park Loop', 'FREE RUN'],
    ['Park Loop', 'GHOST RACE'],
    ['Park Loop', 'ROUTE BUILD'],
  ]);
});

test('a history within one year has no year button', async () => {
  await openHistory({});

  expect(screen.queryByRole('button', { name: 'JUMP TO YEAR' })).toBeNull();
});

describe('with runs in 2026, 2022 and 2019', () => {
  const getMonthTitles = () => getLabels(MONTH_HEADER).map((label) => label.split(',')[0]);

  beforeEach(async () => {
    const months = ['2026-05', '2022-11', '2022-03', '2019-07'];
    await openHistory(...months.map((month) => ({ startedAt: `${month}-01T08:00:00.000Z` })));
    await pressControl('JUMP TO YEAR');
  });

  test('each year is offered with its totals', () => {
    expect(screen.getByRole('button', { name: '2022' })).toHaveTextContent(/2 RUNS · 10 KM/);
  });

  test('the list starts at the chosen year', async () => {
    await pressControl('2022');

    expect(getMonthTitles()).toEqual(['NOVEMBER 2022', 'MARCH 2022', 'JULY 2019']);
  });

  test('LATEST RUNS returns to the top', async () => {
    await pressControl('2022');
    await pressControl('LATEST RUNS');

    expect(getMonthTitles()[0]).toBe('MAY 2026');
  });
});

test('months are listed newest first with their totals', async () => {
  await openHistory(
    { startedAt: '2026-04-02T08:00:00.000Z' },
    { startedAt: '2026-05-01T08:00:00.000Z' },
    { startedAt: '2026-05-03T08:00:00.000Z', distanceM: 10_000, movingMs: 3_300_000 },
  );

  expect(getLabels(MONTH_HEADER)).toEqual([
    'MAY 2026, 2 RUNS, 15.0 KM, 1:20:00',
    'APRIL 2026, 1 RUN, 5.0 KM, 25:00',
  ]);
});

test('a run on 31 May at 23:30 in UTC-7 stays in May after a June run in Berlin', async () => {
  await openHistory(
    { startedAt: '2026-06-01T06:30:00.000Z', utcOffsetMinutes: -420 },
    { startedAt: '2026-06-01T05:00:00.000Z', utcOffsetMinutes: 120 },
  );

  expect(getLabels(/ 2026, | · /)).toEqual([
    expect.stringContaining('JUNE 2026, 1 RUN'),
    expect.stringContaining('1 JUN · 07:00'),
    expect.stringContaining('MAY 2026, 1 RUN'),
    expect.stringContaining('31 MAY · 23:30'),
  ]);
});

test.each([
  ['ALL', ['FREE RUN', 'GHOST RACE', 'ROUTE BUILD']],
  ['FREE', ['FREE RUN']],
  ['GHOST', ['GHOST RACE']],
  ['BUILD', ['ROUTE BUILD']],
])('the filter %s lists %j', async (filter, expectedTitles) => {
  await openHistory({ mode: 'free' }, { mode: 'ghost' }, { mode: 'build' });

  await pressControl(filter, 'radio');

  expect(getLabels(RUN_ROW).map((label) => label.split(',')[0])).toEqual(expectedTitles);
});

test('the start button of an empty history opens Pre-run', async () => {
  await openHistory();

  await pressControl('START A RUN');

  expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
});

test('a filter without runs says so and offers its mode', async () => {
  await openHistory({ mode: 'free' });

  await pressControl('GHOST', 'radio');

  expect(screen.getByText('NO GHOST RACES YET')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'START A RACE' })).toBeOnTheScreen();
});

test('the start button returns to a run in progress', async () => {
  await openHistory();
  await performAction(() => phone.recordRun(createStraightRun(40, 10)));

  await pressControl('START A RUN');

  expect(screen.getByRole('button', { name: 'PAUSE' })).toBeOnTheScreen();
});

test('opening History reads no samples', async () => {
  await phone.runtime.library.saveRun(createRun());
  // Home searches the run for records first.
  await renderApp(phone);
  const readRunIds = trackSampleReads(phone);

  await pressControl('HISTORY', 'tab');

  expect(readRunIds).toEqual([]);
});

test('only the first rows of 2,000 runs are mounted', async () => {
  const runs = Array.from({ length: 2000 }, (_, index) =>
    createRunSummary({
      id: `run-${index}`,
      startedAt: createTimestamp(START_TIME_MS - index * 1e8),
    }),
  );
  phone.runtime.libraryStore.setState({ runs });

  await openTab(phone, 'HISTORY');

  expect(getLabels(RUN_ROW).length).toBeGreaterThan(5);
  expect(getLabels(RUN_ROW).length).toBeLessThan(20);
});
