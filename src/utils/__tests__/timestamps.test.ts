import { createUpdatedAt } from '../timestamps';

const NOON = '2026-05-13T12:00:00.000Z';

test('createUpdatedAt returns the current time when previous values are older', () => {
  expect(createUpdatedAt(Date.parse(NOON), '2026-05-13T11:00:00.000Z', undefined)).toBe(NOON);
});

test('createUpdatedAt passes the previous value when the clock is behind it', () => {
  expect(createUpdatedAt(0, NOON)).toBe('2026-05-13T12:00:00.001Z');
});
