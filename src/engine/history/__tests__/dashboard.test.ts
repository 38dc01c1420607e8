import { createRunSummary } from '../../../../test/support/factories';
import { computePaceTrend, computeWeekTotals } from '../dashboard';

const SUNDAY = 0;
const MONDAY = 1;

function countRunsInLastTwoWeeks(runOverrides, now, utcOffsetMinutes, firstWeekday) {
  const calendar = { nowMs: Date.parse(now), utcOffsetMinutes, firstWeekday };
  const weeks = computeWeekTotals([createRunSummary(runOverrides)], calendar);
  return weeks.slice(-2).map((week) => week.runCount);
}

describe('computeWeekTotals', () => {
  test.each([
    [SUNDAY, [0, 1]],
    [MONDAY, [1, 0]],
  ])("with firstWeekday %i, last Sunday's run gives the counts %j", (firstWeekday, expected) => {
    const run = { startedAt: '2026-05-10T09:00:00.000Z' };
    expect(countRunsInLastTwoWeeks(run, '2026-05-13T12:00Z', 0, firstWeekday)).toEqual(expected);
  });

  // Berlin changes from UTC+1 to UTC+2 on Sunday 29 March 2026.
  test.each([
    ['2026-03-22T23:30+01:00', [1, 0]],
    ['2026-03-23T00:30+01:00', [0, 1]],
  ])('across a daylight-saving change, a run at %s gives the counts %j', (startedAt, expected) => {
    const run = { startedAt, utcOffsetMinutes: 60 };
    expect(countRunsInLastTwoWeeks(run, '2026-03-29T23:30+02:00', 120, MONDAY)).toEqual(expected);
  });

  test("a run on the phone's tomorrow counts in this week", () => {
    const run = { startedAt: '2026-05-11T07:00+09:00', utcOffsetMinutes: 540 };
    expect(countRunsInLastTwoWeeks(run, '2026-05-10T22:00-10:00', -600, MONDAY)).toEqual([0, 1]);
  });

  test('the first of eight weeks starts seven weeks before this one', () => {
    const calendar = {
      nowMs: Date.parse('2026-05-13T12:00Z'),
      utcOffsetMinutes: 0,
      firstWeekday: MONDAY,
    };
    expect(computeWeekTotals([], calendar)[0].startDate).toEqual(new Date(2026, 2, 23));
  });
});

describe('computePaceTrend', () => {
  test('returns the latest 20 paces, oldest first', () => {
    const runs = Array.from({ length: 30 }, (_, index) =>
      createRunSummary({ distanceM: 1000, movingMs: (300 + index) * 1000 }),
    );
    const paces = computePaceTrend(runs).map((point) => point.paceSPerKm);
    expect(paces).toEqual(Array.from({ length: 20 }, (_, index) => 319 - index));
  });

  test('omits a run with no distance', () => {
    expect(computePaceTrend([createRunSummary({ distanceM: 0 })])).toEqual([]);
  });
});
