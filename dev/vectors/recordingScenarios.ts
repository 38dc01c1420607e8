import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { createLoop } from '../synthetic/courses';
import {
  DEFAULT_ORIGIN,
  DEFAULT_START_MS,
  delayFixes,
  overrideFixes,
  shiftEvents,
  shiftFixTimes,
  type SyntheticFix,
} from '../synthetic/generateEvents';
import { RunScript } from '../synthetic/RunScript';
import { createPausedLine, createScenario, type EngineScenario } from './EngineScenario';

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

export function createRecordingScenarios(): Record<string, EngineScenario> {
  const stop = new RunScript()
    .moveTo(18, 0)
    .moveTo(0, 0)
    .standStill(8)
    .moveTo(18, 0, 0.8)
    .moveTo(42, 0);
  const paused = createScenario(createPausedLine(50, 2), {});
  const { events } = paused;
  const finishMs = events[events.length - 1].t;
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
    commands: createScenario(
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
    'signal-lost': createScenario(new RunScript().followPath(createLoop(70, 50)), {
      overrideFix: (elapsedS) => (elapsedS > 10 && elapsedS < 40 ? { accuracyM: 65 } : {}),
    }),
    'sprint-through-gap': createScenario(
      new RunScript().moveTo(320, 0, 8),
      overrideFixes(10, 30, null),
    ),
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
    'clock-set-back': {
      ...paused,
      events: [...events.slice(0, 4), ...shiftEvents(events.slice(4), -millisecondsInHour)],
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
    'redelivered-batch': {
      ...paused,
      events: [...events.slice(0, -2), ...delayFixes(events.slice(-10), finishMs)],
    },
    'fixes-after-finish': {
      ...paused,
      events: [
        ...events.slice(0, -4),
        ...events.slice(-1),
        ...delayFixes(events.slice(-4, -1), finishMs),
      ],
    },
    'receiver-clock-behind-after-gap': {
      ...paused,
      events: [...events.slice(0, 2), ...shiftFixTimes(events.slice(14), -30_000)],
    },
    'late-batch-after-gap': {
      ...paused,
      events: [...events.slice(0, 2), ...delayFixes(events.slice(14), finishMs)],
    },
    'receiver-clock-ahead': { ...paused, events: shiftFixTimes(events, 120_000) },
    'receiver-clock-behind': {
      ...paused,
      events: shiftFixTimes(events, -1024 * millisecondsInWeek),
    },
  };
}
