import { execFileSync } from 'node:child_process';
import { formatCompactDate, formatRunDate } from '../formatDate';

/** Jest cannot change the time zone of its own process. */
function formatInTimeZone(run, timeZone) {
  const script = `
    const { formatRunDate, formatRunTime } = require('../formatDate.ts');
    const run = ${JSON.stringify(run)};
    process.stdout.write(formatRunDate(run) + ' ' + formatRunTime(run));`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test('keeps the date and time of a run in UTC-7 on a phone in Berlin', () => {
  const run = { startedAt: '2026-06-01T06:30:00.000Z', utcOffsetMinutes: -420 };
  expect(formatInTimeZone(run, 'Europe/Berlin')).toBe('31 MAY 2026 23:30');
});

test("keeps a wall time that is in the phone's daylight-saving gap", () => {
  const run = { startedAt: '2026-03-29T09:30:00.000Z', utcOffsetMinutes: -420 };
  expect(formatInTimeZone(run, 'Europe/Berlin')).toBe('29 MAR 2026 02:30');
});

test('takes the month and year from an offset east of UTC', () => {
  const run = { startedAt: '2026-12-31T18:20:00.000Z', utcOffsetMinutes: 345 };
  expect(formatRunDate(run, 'monthYear')).toBe('JANUARY 2027');
});

test.each([
  ['day', 2026, '16 NOV'],
  ['day', 2025, '16 NOV 2025'],
  ['day', 2027, '16 NOV 2027'],
  ['dayAxis', 2025, 'NOV 2025'],
  ['monthAxis', 2026, 'NOV'],
])('in 2026, the compact style %s formats a date in %i as %s', (style, year, expected) => {
  expect(formatCompactDate(new Date(year, 10, 16), Date.UTC(2026, 11, 1), style)).toBe(expected);
});
