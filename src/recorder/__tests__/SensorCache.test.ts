import { ManualClock } from '../../../dev/fakes/ManualClock';
import { SensorCache } from '../SensorCache';

let clock;
let cache;

beforeEach(() => {
  clock = new ManualClock(0);
  cache = new SensorCache(clock);
});

test.each([
  [10_000, 150],
  [10_001, null],
])('after %i ms a heart rate of 150 reads %p', (ageMs, expectedHr) => {
  cache.setReading('hr', 'phone', 150);
  clock.advanceTime(ageMs);
  expect(cache.getReadings().hr).toBe(expectedHr);
});

test("prefers the phone's heart rate and the watch's cadence", () => {
  cache.setReading('hr', 'phone', 150);
  cache.setReading('hr', 'watch', 140);
  cache.setReading('cadence', 'watch', 170);
  cache.setReading('cadence', 'phone', 160);
  expect(cache.getReadings()).toEqual({ hr: 150, cadence: 170 });
});

test('uses the other device when the preferred one reports 0', () => {
  cache.setReading('hr', 'watch', 140);
  cache.setReading('hr', 'phone', 0);
  expect(cache.getReadings().hr).toBe(140);
});
