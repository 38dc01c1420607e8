import { screen } from '@testing-library/react-native';
import { createTimestamp } from '../../src/utils/timestamps';
import { createRun, createRunSummary, START_TIME_MS } from '../support/factories';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { createStraightRun, getLabels, openTab, trackSampleReads } from '../support/reviewFlow';

const RUN_ROW = /, \d+ [A-Z]{3} · /;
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

test('a row shows the title, date, distance, time and pace', async () => {
  await openHistory({ name: 'Harbour 5K' });

  expect(getLabels(RUN_ROW)).toEqual(['Harbour 5K, 13 MAY · 11:35, 5.00 KM, 25:00, 5:00/KM']);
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
  const readRunIds = trackSampleReads(phone);

  await openHistory({}, {});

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
