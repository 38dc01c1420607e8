import { createTimeFields, parseTargetTime } from '../targetTime';

const LENGTH_M = 6000;

function parseTime(hours, minutes, seconds) {
  return parseTargetTime({ hours, minutes, seconds }, LENGTH_M);
}

test.each([1_548_000, 4_072_000])('parses the fields that it creates for %i ms', (durationMs) => {
  expect(parseTargetTime(createTimeFields(durationMs), LENGTH_M).targetMs).toBe(durationMs);
});

test('accepts empty fields and more than 59 minutes', () => {
  expect(parseTime('', '90', '').targetMs).toBe(5_400_000);
});

test.each(['60', '-1', '.5', 'x'])('rejects "%s" as seconds', (seconds) => {
  expect(parseTime('0', '30', seconds).error).toBe('USE WHOLE NUMBERS, AND AT MOST 59 SECONDS');
});

test.each(['0', '4'])('names the valid range for a time of %s hours', (hours) => {
  expect(parseTime(hours, '0', '0').error).toBe('ENTER A TIME FROM 8:20 TO 3:20:00');
});
