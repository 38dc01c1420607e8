import { createRunSummary, START_TIME_MS } from '../../../../test/support/factories';
import { computePaceTrend } from '../paceTrend';

const CALENDAR = { nowMs: START_TIME_MS, utcOffsetMinutes: 0, firstWeekday: 1 };

test('returns the latest 20 paces, oldest first', () => {
  const runs = Array.from({ length: 30 }, (_, index) =>
    createRunSummary({ distanceM: 1000, movingMs: (300 + index) * 1000 }),
  );
  const paces = computePaceTrend(runs, CALENDAR).map((point) => point.paceSPerKm);
  expect(paces).toEqual(Array.from({ length: 20 }, (_, index) => 319 - index));
});

test.each([
  ['with no distance', { distanceM: 0 }],
  ['dated next month', { startedAt: '2026-06-13T09:00:00.000Z' }],
])('omits a run %s', (_, overrides) => {
  expect(computePaceTrend([createRunSummary(overrides)], CALENDAR)).toEqual([]);
});
