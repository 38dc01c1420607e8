import { createAnyPathRace, createLiveRace } from '../../../../test/fakes/createLiveRun';
import { createEvenPaceTimeline } from '../../../engine/race/ghostTimeline';
import { computeChaseLayout } from '../chaseLayout';

const COLUMN_COUNT = 78;
/** 5:00 per kilometre. */
const GHOST = { timeline: createEvenPaceTimeline(5000, 1_500_000) };

function computeLayout({ metrics, plan }) {
  return computeChaseLayout(metrics.race, plan.race, COLUMN_COUNT);
}

function computeRouteLayout(raceOverrides) {
  return computeLayout(createLiveRace(raceOverrides, {}, { ghost: GHOST }));
}

test.each([
  [2000, -8],
  [-2000, 8],
])('a gap of %i ms puts the ghost half a sprite from the hare', (gapMs, expectedOffset) => {
  expect(computeRouteLayout({ gapMs }).ghostOffset).toBe(expectedOffset);
});

test.each([
  [30_000, -27, 100],
  [-300_000, 27, 1000],
])('a gap of %i ms leaves the ghost at the edge with its distance', (gapMs, offset, distanceM) => {
  expect(computeRouteLayout({ gapMs })).toMatchObject({
    ghostOffset: offset,
    ghostDistanceM: expect.closeTo(distanceM),
  });
});

test.each([
  [250, 41],
  [150, 36],
  [20, 16],
  [0, 0],
])('with %i m to go, the flag is %i columns from the hare', (remainingM, expectedOffset) => {
  expect(computeRouteLayout({ remainingM }).flagOffset).toBe(expectedOffset);
});

test('a ghost that has finished waits at the flag', () => {
  const layout = computeRouteLayout({ progressM: 4980, remainingM: 20, gapMs: -60_000 });

  expect(layout.ghostOffset).toBe(layout.flagOffset);
});

test('ANY PATH has its ghost and no flag', () => {
  expect(computeLayout(createAnyPathRace())).toMatchObject({
    ghostDistanceM: 40,
    flagOffset: null,
  });
});

test('new ground has no ghost', () => {
  expect(computeLayout(createAnyPathRace(null)).ghostOffset).toBeNull();
});
