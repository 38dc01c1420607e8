import { DEFAULT_START_MS, generateEvents } from '../../dev/synthetic/generateEvents';
import { createRunPlan, recordRun } from '../../dev/synthetic/plans';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createTimestamp } from '../../src/utils/timestamps';
import { flushPromises } from './launchPhone';

const DAY_MS = 86_400_000;
/** Leaves room for years of daily runs before any test phone's clock. */
const FIRST_DAY_MS = DEFAULT_START_MS - 1000 * DAY_MS;

export function followPath(path, speedMps = 4) {
  return new RunScript(...path[0]).followPath(path, speedMps);
}

/** Records script as the run `run-<dayIndex>`, with its own noise. */
export function recordScript(script, dayIndex = 0, signal = {}) {
  const startMs = FIRST_DAY_MS + dayIndex * DAY_MS;
  return recordRun(
    createRunPlan({ runId: `run-${dayIndex}`, startedAt: createTimestamp(startMs) }),
    generateEvents(script, { seed: dayIndex + 1, ...signal, startMs }),
  );
}

/** Stores runs as an import does. */
export async function importRuns({ runtime: { library } }, runs) {
  for (const run of runs) await library.importRun(run);
  library.publishContents();
}

/** Stores one run for each script, on consecutive days. */
export function importScripts(phone, scripts, options = {}) {
  return importRuns(
    phone,
    scripts.map((script, dayIndex) => recordScript(script, dayIndex, options)),
  );
}

/** Searches the saved runs as a visible screen does, and resolves to the results. */
export async function analyzeRuns({ runtime: { analysisStore } }) {
  const stopAnalysis = analysisStore.getState().startAnalysis();
  await flushPromises();
  stopAnalysis();
  return analysisStore.getState();
}
