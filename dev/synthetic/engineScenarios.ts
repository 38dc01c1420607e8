import type { RunEvent } from '../../src/engine/replayEvents';
import type { RunPlan } from '../../src/types/liveRun';
import {
  createFigureEight,
  createHairpins,
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
  type CoursePath,
} from './courses';
import {
  DEFAULT_ORIGIN,
  DEFAULT_START_MS,
  generateEvents,
  shiftEvents,
  type SignalOptions,
  type SyntheticFix,
} from './generateEvents';
import { createCourseRacePlan, createRacePlan, createRunPlan, recordRun } from './plans';
import { RunScript } from './RunScript';

const HOUR_MS = 3_600_000;
const LINE = createLine(300);
const LOOP = createLoop(70, 50);
const TRACK_LAPS = repeatLaps(createTrack(), 3);
const OUT_AND_BACK = createOutAndBack(250, 4);

/** Keyed by the second of the run. */
const FIX_FAULTS: Record<number, Partial<SyntheticFix>> = {
  0: { t: DEFAULT_START_MS - 500 },
  1: { lat: DEFAULT_ORIGIN.lat + 0.01 },
  8: { accuracyM: 30.5 },
  9: { accuracyM: -1 },
  11: { lat: DEFAULT_ORIGIN.lat + 0.001 },
  13: { lon: 181 },
  15: { t: DEFAULT_START_MS + 14_000 },
  16: { altM: -12.25, hr: 150.5, accuracyM: 4.5 },
  17: { altM: null },
};

export interface EngineScenario {
  plan: RunPlan;
  events: RunEvent[];
  /** The engine is replaced by a restored one before the event with this index. */
  restoreIndex?: number;
}

/** The scenarios use sparse fixes where the rule allows, which keeps the vectors small. */
function createScenario(
  script: RunScript,
  signal: SignalOptions,
  planOverrides: Partial<RunPlan> = {},
): EngineScenario {
  return {
    plan: createRunPlan(planOverrides),
    events: generateEvents(script, { intervalMs: 5000, noiseM: 0.3, ...signal }),
  };
}

function createRace(
  course: CoursePath,
  script: RunScript,
  signal: SignalOptions = {},
  autoPause = true,
): EngineScenario {
  return createScenario(script, signal, { race: createCourseRacePlan(course), autoPause });
}

function dropFixes(fromS: number, toS: number): SignalOptions {
  return { overrideFix: (elapsedS) => (elapsedS > fromS && elapsedS < toS ? null : {}) };
}

function createPausedLine(pausedM: number, pausedSpeedMps: number): RunScript {
  return new RunScript()
    .moveTo(100, 0)
    .sendCommand('pause')
    .moveTo(100 + pausedM, 0, pausedSpeedMps)
    .sendCommand('resume')
    .moveTo(300 + pausedM, 0);
}

function createRecordingScenarios(): Record<string, EngineScenario> {
  const stop = new RunScript()
    .moveTo(18, 0)
    .moveTo(0, 0)
    .standStill(8)
    .moveTo(18, 0, 0.8)
    .moveTo(42, 0);
  const paused = createScenario(createPausedLine(50, 2), {});
  const { events } = paused;
  const pauseIndex = events.findIndex((event) => 'command' in event);
  return {
    'no-fixes': createScenario(new RunScript().standStill(20), { overrideFix: () => null }),
    'rejected-fixes': createScenario(new RunScript().moveTo(72, 0), {
      intervalMs: 1000,
      overrideFix: (elapsedS) => FIX_FAULTS[elapsedS] ?? {},
    }),
    'cached-first-fixes': createScenario(new RunScript().moveTo(60, 0), {
      intervalMs: 1000,
      overrideFix: (elapsedS) => (elapsedS < 6 ? { lat: DEFAULT_ORIGIN.lat + 0.01 } : {}),
    }),
    'auto-pause': createScenario(stop, { intervalMs: 1000 }),
    'auto-pause-off': createScenario(stop, { intervalMs: 1000 }, { autoPause: false }),
    'manual-pause': paused,
    'ride-during-pause': createScenario(createPausedLine(900, 30), {}),
    'ignored-commands': createScenario(
      new RunScript()
        .moveTo(40, 0)
        .standStill(15)
        .sendCommand('resume')
        .sendCommand('pause')
        .moveTo(100, 0)
        .sendCommand('finish')
        .sendCommand('resume')
        .moveTo(140, 0),
      {},
    ),
    'signal-lost': createScenario(new RunScript().followPath(LOOP), {
      overrideFix: (elapsedS) => (elapsedS > 10 && elapsedS < 40 ? { accuracyM: 65 } : {}),
    }),
    'sprint-through-gap': createScenario(new RunScript().moveTo(320, 0, 8), dropFixes(10, 30)),
    'wrong-fix-after-gap': createScenario(new RunScript().moveTo(160, 0), {
      overrideFix: (elapsedS) => {
        if (elapsedS === 30) return { lat: DEFAULT_ORIGIN.lat + 0.0015 };
        return elapsedS > 10 && elapsedS < 30 ? null : {};
      },
    }),
    'elevation-and-sensors': createScenario(new RunScript().followPath(createLoop(400, 200)), {
      intervalMs: 12_000,
      overrideFix: (elapsedS) => ({
        altM: 50 + 15 * Math.sin(elapsedS / 30),
        hr: elapsedS < 30 ? null : 120 + elapsedS / 6,
        cadence: 160 + (elapsedS % 7),
      }),
    }),
    'outline-of-laps': createScenario(
      new RunScript().followPath(repeatLaps(createLoop(120, 120), 18)),
      { intervalMs: 30_000 },
    ),
    'clock-set-back': {
      ...paused,
      events: [...events.slice(0, 4), ...shiftEvents(events.slice(4), -HOUR_MS)],
    },
    'backlog-after-pause': {
      ...paused,
      events: [
        events[0],
        events[pauseIndex],
        ...events.slice(1, pauseIndex),
        ...events.slice(pauseIndex + 1),
      ],
    },
    'redelivered-batch': { ...paused, events: [...events.slice(0, -2), ...events.slice(-10)] },
  };
}

function createRaceScenarios(): Record<string, EngineScenario> {
  const followCourse = (course: CoursePath): RunScript => new RunScript().followPath(course);
  const figureEight = createFigureEight(30);
  const hairpins = createHairpins(4, 70, 12);
  const line = createRace(LINE, new RunScript().moveTo(320, 0));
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
      new RunScript(60, 0).moveTo(296, 0).standStill(20).moveTo(330, 0),
      {},
      false,
    ),
    'race-not-started': createRace(LINE, new RunScript(120, 0).moveTo(0, 0)),
    'race-figure-eight': createRace(figureEight, followCourse(figureEight), {
      intervalMs: 3000,
      noiseM: 3,
    }),
    'race-hairpins': createRace(hairpins, followCourse(hairpins), { intervalMs: 1000, noiseM: 2 }),
    'race-track-signal-gap': createRace(TRACK_LAPS, followCourse(TRACK_LAPS), {
      intervalMs: 8000,
      ...dropFixes(90, 215),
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
      dropFixes(40, 85),
    ),
    'race-manual-pause': createRace(LINE, createPausedLine(20, 2)),
    'race-slow-climb-in-auto-pause': createRace(
      LINE,
      new RunScript().moveTo(100, 0).standStill(10).moveTo(160, 0, 0.8).moveTo(300, 0),
    ),
    'race-finish-in-auto-pause': createRace(
      LINE,
      new RunScript().moveTo(180, 0).standStill(10).moveTo(300, 0, 0.8),
    ),
    'race-gap-during-auto-pause': createRace(
      LINE,
      new RunScript().moveTo(100, 0).standStill(10).moveTo(300, 0),
      dropFixes(35, 55),
    ),
    'race-finish-between-fixes': createRace(
      LINE,
      new RunScript().moveTo(400, 0),
      dropFixes(65, 95),
    ),
    'race-antimeridian-without-ghost': {
      ...antimeridian,
      plan: createRunPlan({ race: { ...antimeridianRace, ghost: null, bestMs: null } }),
    },
    'race-restored': {
      ...line,
      events: [
        ...line.events.slice(0, 7),
        { t: line.events[7].t, command: 'resume' },
        ...line.events.slice(8),
      ],
      restoreIndex: 7,
    },
  };
}

/** The inputs of the cross-language vectors, by file name. */
export function createEngineScenarios(): Record<string, EngineScenario> {
  return { ...createRecordingScenarios(), ...createRaceScenarios() };
}
