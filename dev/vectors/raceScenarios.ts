import {
  createFigureEight,
  createHairpins,
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
  type CoursePath,
} from '../synthetic/courses';
import { displaceFixes, overrideFixes, type SignalOptions } from '../synthetic/generateEvents';
import { createCourseRacePlan, createRacePlan, createRunPlan, recordRun } from '../synthetic/plans';
import { RunScript } from '../synthetic/RunScript';
import { createPausedLine, createScenario, type EngineScenario } from './EngineScenario';

const LINE = createLine(300);
const LOOP = createLoop(70, 50);
const TRACK_LAPS = repeatLaps(createTrack(), 3);
const OUT_AND_BACK = createOutAndBack(250, 4);

function createRace(
  course: CoursePath,
  script: RunScript,
  signal: SignalOptions = {},
  autoPause = true,
): EngineScenario {
  return createScenario(script, signal, { race: createCourseRacePlan(course), autoPause });
}

/** The app misses the events from crashIndex, and RESUME precedes the one at resumeIndex. */
function addCrash(
  { plan, events }: EngineScenario,
  crashIndex: number,
  resumeIndex: number,
): EngineScenario {
  const resume = { t: events[resumeIndex].t - 1000, command: 'resume' } as const;
  return {
    plan,
    events: [...events.slice(0, crashIndex), resume, ...events.slice(resumeIndex)],
    restoreIndex: crashIndex,
  };
}

export function createRaceScenarios(): Record<string, EngineScenario> {
  const followCourse = (course: CoursePath): RunScript => new RunScript().followPath(course);
  const figureEight = createFigureEight(30);
  const hairpins = createHairpins(4, 70, 12);
  const line = createRace(LINE, new RunScript().moveTo(320, 0));
  const pausedLine = createRace(LINE, createPausedLine(80, 4));
  const antimeridian = createScenario(followCourse(LINE), { origin: { lat: -16.8, lon: 179.999 } });
  const antimeridianRace = createRacePlan(recordRun(antimeridian.plan, antimeridian.events));
  return {
    'race-warm-up-and-cool-down': createRace(
      LOOP,
      new RunScript(0, 45).followPath(LOOP).moveTo(0, -70),
      { intervalMs: 3000 },
    ),
    'race-restart': createRace(
      LINE,
      new RunScript().moveTo(60, 0).moveTo(20, 0).standStill(15).moveTo(300, 0, 3),
      {},
      false,
    ),
    'race-late-start-and-early-stop': createRace(
      LINE,
      new RunScript(25, 0).moveTo(296, 0).standStill(20).moveTo(330, 0),
      {},
      false,
    ),
    'race-start-on-first-lap': createRace(
      repeatLaps(LOOP, 10),
      new RunScript(0, 40).followPath(LOOP),
    ),
    'race-finish-from-side': createRace(
      LINE,
      new RunScript().moveTo(150, 0).moveTo(150, 70).moveTo(297, 70).moveTo(297, -20),
      { intervalMs: 3000 },
    ),
    'race-shorter-detour-from-start': createRace(
      [
        [0, 0],
        [100, 0],
        [100, 400],
      ],
      new RunScript().moveTo(0, 60).moveTo(30, 100).moveTo(100, 100).moveTo(100, 400),
    ),
    'race-crash-over-finish': addCrash(createRace(LINE, new RunScript().moveTo(500, 0)), 10, 22),
    'race-wait-after-approach': createRace(
      repeatLaps(LOOP, 10),
      new RunScript(40, 50).moveTo(0, 50).moveTo(0, 0).standStill(20).moveTo(60, 0),
    ),
    'race-fast-travel-after-finish': addCrash(
      createRace(LINE, new RunScript().moveTo(300, 0, 3).moveTo(750, 0, 4)),
      14,
      38,
    ),
    'race-rest-after-lead-in': createRace(
      repeatLaps(LOOP, 10),
      followCourse(LOOP).standStill(20).moveTo(60, 0),
      overrideFixes(-1, 35, null),
    ),
    'race-not-started': createRace(LINE, new RunScript(120, 0).moveTo(0, 0)),
    'race-figure-eight': createRace(figureEight, followCourse(figureEight), {
      intervalMs: 3000,
      noiseM: 3,
    }),
    'race-hairpins': createRace(hairpins, followCourse(hairpins), { intervalMs: 1000, noiseM: 2 }),
    'race-track-signal-gap': createRace(TRACK_LAPS, followCourse(TRACK_LAPS), {
      intervalMs: 8000,
      ...overrideFixes(90, 215, null),
    }),
    'race-excursion': createRace(
      OUT_AND_BACK,
      new RunScript().moveTo(170, 0).moveTo(170, -80).moveTo(170, 0).moveTo(230, 0),
    ),
    'race-early-turnaround': createRace(OUT_AND_BACK, new RunScript().moveTo(205, 0).moveTo(0, 4), {
      intervalMs: 3000,
    }),
    'race-gap-over-turnaround': createRace(
      OUT_AND_BACK,
      followCourse(OUT_AND_BACK),
      overrideFixes(40, 85, null),
    ),
    'race-manual-pause': createRace(LINE, createPausedLine(20, 2)),
    'race-slow-climb-after-stop': createRace(
      LINE,
      new RunScript().moveTo(100, 0).standStill(10).moveTo(160, 0, 0.8).moveTo(300, 0),
    ),
    'race-slow-finish': createRace(
      LINE,
      new RunScript().moveTo(180, 0).standStill(10).moveTo(300, 0, 0.8),
    ),
    'race-gap-after-stop': createRace(
      LINE,
      new RunScript().moveTo(100, 0).standStill(10).moveTo(300, 0),
      overrideFixes(35, 55, null),
    ),
    'race-finish-between-fixes': createRace(
      LINE,
      new RunScript().moveTo(400, 0),
      overrideFixes(65, 95, null),
    ),
    'race-antimeridian-without-ghost': {
      ...antimeridian,
      plan: createRunPlan({ race: { ...antimeridianRace, ghost: null, bestMs: null } }),
    },
    'race-too-long-pause': pausedLine,
    'race-weak-start': createRace(
      LINE,
      followCourse(LINE),
      overrideFixes(-1, 25, { accuracyM: 60 }),
    ),
    'race-gap-at-start': createRace(LOOP, followCourse(LOOP), overrideFixes(0, 30, null)),
    'race-detour-to-finish': createRace(
      [
        [0, 0],
        [200, 0],
        [200, 200],
      ],
      new RunScript().moveTo(120, 0).moveTo(120, 200).moveTo(200, 200).standStill(15),
    ),
    'race-position-error-at-finish': createRace(LINE, followCourse(LINE), {
      intervalMs: 2000,
      ...displaceFixes(56, Infinity, 30, 0),
    }),
    'race-finished-by-car': createRace(
      createLine(1500),
      new RunScript().moveTo(200, 0).moveTo(1500, 0, 14).standStill(10),
    ),
    'race-missed-start': createRace(createLine(1000), new RunScript(150, 0).moveTo(300, 0)),
    'race-detour-from-start': createRace(
      LINE,
      new RunScript().moveTo(0, 80).moveTo(100, 80).moveTo(100, 0).moveTo(300, 0),
    ),
    'race-fast-gap': createRace(
      createLine(800),
      new RunScript().moveTo(280, 0).moveTo(704, 0, 5.3).moveTo(800, 0),
      overrideFixes(70, 150, null),
    ),
    'race-lap-in-crash': addCrash(
      createRace(TRACK_LAPS, followCourse(TRACK_LAPS), { intervalMs: 10_000 }),
      9,
      18,
    ),
    'race-crash-after-jump': addCrash(
      createRace(LINE, followCourse(LINE), displaceFixes(37, Infinity, 30, 0)),
      12,
      13,
    ),
    'race-short-crash': addCrash(line, 7, 8),
    'race-run-on-in-crash': addCrash(line, 5, 11),
    'race-crash-in-pause': addCrash(pausedLine, 8, 12),
  };
}
