import { DEFAULT_ORIGIN } from '../../dev/synthetic/generateEvents';
import { createRunPlan } from '../../dev/synthetic/plans';

/** A snapshot of a free run after 2.41 km and 12:34. */
export function createLiveRun(metricsOverrides = {}) {
  return {
    plan: createRunPlan(),
    sensors: { hr: null, cadence: null },
    metrics: {
      status: 'recording',
      movingMs: 754_000,
      distanceM: 2410,
      currentPaceSPerKm: 308,
      averagePaceSPerKm: 313,
      gpsState: 'good',
      position: DEFAULT_ORIGIN,
      trail: [[DEFAULT_ORIGIN]],
      race: null,
      ...metricsOverrides,
    },
  };
}

/** The same snapshot in a race on Park Loop, 12 s ahead of a best of 26:19. */
export function createLiveRace(raceOverrides = {}, metricsOverrides = {}, planOverrides = {}) {
  const race = {
    phase: 'racing',
    distanceToStartM: null,
    courseProgress: 0.5,
    isOffCourse: false,
    raceMs: 754_000,
    isRaceTimeFinal: false,
    gapMs: 12_000,
    ghostProgress: 0.49,
    ...raceOverrides,
  };
  const racePlan = {
    route: { name: 'Park Loop' },
    ghost: { kind: 'best', raceMs: 1_579_000 },
    bestMs: 1_579_000,
    ...planOverrides,
  };
  return {
    ...createLiveRun({ race, ...metricsOverrides }),
    plan: createRunPlan({ race: racePlan }),
  };
}
