import { parseTypedDistance } from '../typedDistance';

const LIMITS = { minM: 100, maxM: 10_000 };

test.each([
  ['5', 'km', 5000],
  [' 5.25 ', 'km', 5250],
  ['5,25', 'km', 5250],
  ['.5', 'km', 500],
  ['2', 'mi', 3218.688],
])('reads %j in %s as %d m', (text, units, distanceM) => {
  expect(parseTypedDistance(text, units, LIMITS)).toEqual({ distanceM, error: null });
});

test.each(['', '0', '-5', '1e1', '5.2.1', 'five', '10.01'])(
  'refuses %j with the limits',
  (text) => {
    expect(parseTypedDistance(text, 'km', LIMITS).error).toBe(
      'ENTER A DISTANCE FROM 0.10 TO 10.00 KM',
    );
  },
);

test('accepts a limit as the error states it', () => {
  expect(parseTypedDistance('0.06', 'mi', LIMITS).error).toBeNull();
});
