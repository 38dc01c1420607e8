import { parseRaceDistance } from '../raceDistance';

test.each([
  ['3', 'km', 3000],
  ['7,5', 'km', 7500],
  [' .4 ', 'km', 400],
  ['2', 'mi', 3219],
])('reads %j %s as %d m', (text, units, distanceM) => {
  expect(parseRaceDistance(text, units)).toEqual({ distanceM, error: null });
});

test.each([
  ['21.1', 'km', 21_097.5],
  ['1', 'mi', 1609.344],
])('reads %j %s as the record distance of %d m', (text, units, distanceM) => {
  expect(parseRaceDistance(text, units).distanceM).toBe(distanceM);
});

test.each(['', '.', '0', '-3', '1e2', '1.2.3', '201'])('refuses %j with the range', (text) => {
  expect(parseRaceDistance(text, 'km').error).toBe('ENTER A DISTANCE FROM 0.1 TO 200');
});
