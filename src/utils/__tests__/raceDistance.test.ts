import { parseRaceDistance } from '../raceDistance';

test.each([
  ['21.1', 'km', 21_097.5],
  ['3.11', 'mi', 5000],
])('reads %j %s as the record distance of %d m', (text, units, distanceM) => {
  expect(parseRaceDistance(text, units).distanceM).toBe(distanceM);
});

test('keeps any other distance as it was typed', () => {
  expect(parseRaceDistance('21', 'km').distanceM).toBe(21_000);
});
