import { displaceFixes, overrideFixes } from '../synthetic/generateEvents';
import { RunScript } from '../synthetic/RunScript';
import { createScenario, type EngineScenario } from './EngineScenario';

const WEAK_FIX = { accuracyM: 65 };

export function createIntervalScenarios(): Record<string, EngineScenario> {
  const runLine = (lengthM: number): RunScript => new RunScript().moveTo(lengthM, 0);
  const earlySteps = { intervalMs: 10_000, ...overrideFixes(0, 70, { cadence: 170 }) };
  const turnaround = runLine(200).moveTo(0, 0);
  return {
    'slow-crawl': createScenario(runLine(40).standStill(20).moveTo(80, 0, 0.4), {}),
    'noisy-walk-and-stop': createScenario(
      new RunScript().moveTo(30, 0, 1).standStill(40).moveTo(60, 0),
      { intervalMs: 1000, noiseM: 3 },
    ),
    'noisy-climb': createScenario(runLine(20).moveTo(65, 0, 0.43).moveTo(85, 0), {
      intervalMs: 2000,
      noiseM: 2,
    }),
    'wait-in-sparse-interval': createScenario(runLine(54).standStill(27).moveTo(108, 0), {
      intervalMs: 3000,
      ...overrideFixes(12, 42, null),
    }),
    'turnaround-between-fixes': createScenario(runLine(50).moveTo(0, 0), {}),
    'weak-fixes-in-one-place': createScenario(
      runLine(40).standStill(60).moveTo(80, 0),
      overrideFixes(10, 70, WEAK_FIX),
    ),
    'weak-fixes-around-stop': createScenario(runLine(200).standStill(300).moveTo(400, 0), {
      intervalMs: 10_000,
      ...overrideFixes(10, 390, WEAK_FIX),
    }),
    'weak-fixes-before-finish': createScenario(
      runLine(40).standStill(60),
      overrideFixes(10, Infinity, WEAK_FIX),
    ),
    'weak-fixes-over-turnaround': createScenario(turnaround, overrideFixes(10, 90, WEAK_FIX)),
    'steps-over-turnaround': createScenario(
      turnaround,
      overrideFixes(10, 90, { accuracyM: -1, cadence: 170 }),
    ),
    'position-error': createScenario(runLine(320), {
      intervalMs: 2000,
      ...displaceFixes(40, 60, 0, 100),
    }),
    'lasting-position-error': createScenario(runLine(400), displaceFixes(40, Infinity, 200, 0)),
    'faded-position-error': createScenario(runLine(400), displaceFixes(40, Infinity, 0, 70)),
    'position-error-until-finish': createScenario(
      runLine(240),
      displaceFixes(40, Infinity, 200, 0),
    ),
    'position-error-in-final-stop': createScenario(
      runLine(200).standStill(20),
      displaceFixes(45, Infinity, 70, 0),
    ),
    'rest-in-gap': createScenario(
      runLine(80)
        .moveTo(100, 0, 1 / 3)
        .moveTo(180, 0),
      overrideFixes(20, 80, null),
    ),
    'jump-after-lag': createScenario(runLine(480), {
      intervalMs: 4000,
      getErrorM: (elapsedS) => ({
        x: elapsedS > 40 && elapsedS < 76 ? 2.5 * (40 - elapsedS) : 0,
        y: 0,
      }),
    }),
    'frozen-position': createScenario(runLine(240), {
      intervalMs: 2000,
      getErrorM: (elapsedS) => ({
        x: elapsedS > 40 && elapsedS < 50 ? 160 - 4 * elapsedS : 0,
        y: 0,
      }),
    }),
    'ride-after-steps-cease': createScenario(
      runLine(280).moveTo(780, 0, 5).moveTo(2500, 0, 6.2),
      earlySteps,
    ),
    'sprints-after-steps-cease': createScenario(
      runLine(280).standStill(40).moveTo(460, 0, 9).standStill(20).moveTo(640, 0, 9),
      earlySteps,
    ),
    'undercounted-steps': createScenario(runLine(280).moveTo(1800, 0, 6.2), {
      intervalMs: 10_000,
      overrideFix: (elapsedS) => ({ cadence: elapsedS < 70 ? 170 : 120 }),
    }),
    'fast-run-with-steps': createScenario(new RunScript().moveTo(1400, 0, 7), {
      intervalMs: 10_000,
      overrideFix: () => ({ cadence: 190 }),
    }),
    'short-ride': createScenario(runLine(160).moveTo(600, 0, 11).moveTo(900, 0), {}),
    'ride-with-stops': createScenario(
      runLine(160).moveTo(1360, 0, 15).standStill(20).moveTo(1660, 0, 10).moveTo(1960, 0),
      {},
    ),
    'ride-in-gap': createScenario(
      runLine(280).moveTo(1000, 0, 6).moveTo(1080, 0),
      overrideFixes(70, 190, null),
    ),
  };
}
