import { createRunSummary } from '../../../../test/support/factories';
import { computePeriodTotals, PERIODS } from '../periodTotals';

const SUNDAY = 0;
const MONDAY = 1;
const CALENDAR = {
  nowMs: Date.parse('2026-05-13T12:00Z'),
  utcOffsetMinutes: 0,
  firstWeekday: MONDAY,
};

function countRuns(period, runOverrides, calendarOverrides = {}) {
  const calendar = { ...CALENDAR, ...calendarOverrides };
  const totals = computePeriodTotals([createRunSummary(runOverrides)], period, calendar);
  return totals.map(({ runCount }) => runCount);
}

test.each([
  [SUNDAY, [0, 1]],
  [MONDAY, [1, 0]],
])("with firstWeekday %i, last Sunday's run gives the weeks %j", (firstWeekday, expected) => {
  const run = { startedAt: '2026-05-10T09:00:00.000Z' };
  expect(countRuns('week', run, { firstWeekday }).slice(-2)).toEqual(expected);
});

// Berlin changes from UTC+1 to UTC+2 on Sunday 29 March 2026.
test.each([
  ['2026-03-22T23:30+01:00', [1, 0]],
  ['2026-03-23T00:30+01:00', [0, 1]],
])('across a daylight-saving change, a run at %s gives the weeks %j', (startedAt, expected) => {
  const run = { startedAt, utcOffsetMinutes: 60 };
  const calendar = { nowMs: Date.parse('2026-03-29T23:30+02:00'), utcOffsetMinutes: 120 };
  expect(countRuns('week', run, calendar).slice(-2)).toEqual(expected);
});

test("a past run whose local date is the phone's tomorrow counts in this week", () => {
  const run = { startedAt: '2026-05-11T07:00+09:00', utcOffsetMinutes: 540 };
  const calendar = { nowMs: Date.parse('2026-05-10T22:00-10:00'), utcOffsetMinutes: -600 };
  expect(countRuns('week', run, calendar).slice(-2)).toEqual([0, 1]);
});

test('a run that starts today after nowMs counts', () => {
  expect(countRuns('week', { startedAt: '2026-05-13T18:00:00.000Z' }).at(-1)).toBe(1);
});

test.each(PERIODS)('a run dated next month counts in no %s', (period) => {
  expect(countRuns(period, { startedAt: '2026-06-13T09:00:00.000Z' })).not.toContain(1);
});

test('a run on 30 April at 23:30 in UTC-7 counts in April', () => {
  const run = { startedAt: '2026-05-01T06:30:00.000Z', utcOffsetMinutes: -420 };
  expect(countRuns('month', run).slice(-2)).toEqual([1, 0]);
});

test.each([
  ['week', new Date(2026, 2, 23)],
  ['month', new Date(2025, 5, 1)],
  ['year', new Date(2022, 0, 1)],
])('without runs, the first %s starts on %p', (period, expectedDate) => {
  expect(computePeriodTotals([], period, CALENDAR)[0].startDate).toEqual(expectedDate);
});

test('the years reach back to the first run', () => {
  const run = { startedAt: '2019-07-01T09:00:00.000Z' };
  expect(countRuns('year', run)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
});
