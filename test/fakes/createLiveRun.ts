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
      isRiding: false,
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
    progressM: 2410,
    courseProgress: 0.5,
    remainingM: 2410,
    isOffCourse: false,
    raceMs: 754_000,
    isRaceTimeFinal: false,
    gapMs: 12_000,
    projectedRaceMs: 1_555_000,
    ghostProgress: 0.49,
    pathGhost: null,
    ...raceOverrides,
  };
  const racePlan = {
    kind: 'route',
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

/** The same race with directions. */
export function createGuidedRace(guidanceOverrides, raceOverrides = {}, ...otherOverrides) {
  const guidance = { isWrongWay: false, returnVector: null, nextTurn: null, ...guidanceOverrides };
  const isOffCourse = guidance.returnVector !== null;
  return { ...createLiveRace({ isOffCourse, ...raceOverrides }, ...otherOverrides), guidance };
}

/** The same race over 5 km, against a record or a target of 26:19. */
export function createDistanceRace(raceOverrides = {}, ghostKind = 'record') {
  const ghost = { kind: ghostKind, raceMs: 1_579_000 };
  return createLiveRace(raceOverrides, {}, { kind: 'distance', distanceM: 5000, ghost });
}

export const PATH_GHOST = {
  runId: 'earlier-run',
  startedAt: '2024-03-03T09:00:00.000Z',
  utcOffsetMinutes: 0,
  gapM: 40,
  position: DEFAULT_ORIGIN,
};

/** The same race on ANY PATH. A null pathGhost puts it on new ground. */
export function createAnyPathRace(
  pathGhost = PATH_GHOST,
  raceOverrides = {},
  metricsOverrides = {},
) {
  const race = {
    phase: pathGhost ? 'racing' : 'newGround',
    pathGhost,
    courseProgress: null,
    remainingM: null,
    projectedRaceMs: null,
    ghostProgress: null,
    ...raceOverrides,
  };
  return createLiveRace(race, metricsOverrides, { kind: 'anyPath' });
}
