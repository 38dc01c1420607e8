import type { RunEvent } from '../../src/engine/replayEvents';
import type { RunPlan } from '../../src/types/liveRun';
import { generateEvents, type SignalOptions } from '../synthetic/generateEvents';
import { createRunPlan } from '../synthetic/plans';
import { RunScript } from '../synthetic/RunScript';

export interface EngineScenario {
  plan: RunPlan;
  events: RunEvent[];
  /** The engine is replaced by a restored one before the event with this index. */
  restoreIndex?: number;
}

/** The scenarios use sparse fixes where the rule allows, which keeps the vectors small. */
export function createScenario(
  script: RunScript,
  signal: SignalOptions,
  planOverrides: Partial<RunPlan> = {},
): EngineScenario {
  return {
    plan: createRunPlan(planOverrides),
    events: generateEvents(script, { intervalMs: 5000, noiseM: 0.3, ...signal }),
  };
}

export function createPausedLine(pausedM: number, pausedSpeedMps: number): RunScript {
  return new RunScript()
    .moveTo(100, 0)
    .sendCommand('pause')
    .moveTo(100 + pausedM, 0, pausedSpeedMps)
    .sendCommand('resume')
    .moveTo(300 + pausedM, 0);
}
