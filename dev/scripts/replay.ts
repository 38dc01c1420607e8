import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { applyEvent, type RunEvent } from '../../src/engine/replayEvents';
import { RunEngine } from '../../src/engine/RunEngine';
import { computeSplits } from '../../src/engine/stats/splits';
import { RUN_COMMANDS, type RunPlan, type RunStatus } from '../../src/types/liveRun';
import type { Run } from '../../src/types/run';
import { createRacePlan, createRunPlan } from '../synthetic/plans';

const USAGE =
  'Usage: npm run --silent replay -- [--route RECORDING] [--no-auto-pause] RECORDING...';
const SPLIT_LENGTH_M = 1000;

/** JSON writes NaN as null. The engine rejects such a fix, so the recording is still valid. */
const measurementSchema = z
  .number()
  .nullable()
  .transform((value) => value ?? NaN);

const recordingSchema = z
  .array(
    z.union([
      z.object({ t: z.number(), command: z.literal('start') }),
      z.object({ t: z.number(), command: z.enum(RUN_COMMANDS) }),
      z.object({
        t: measurementSchema,
        lat: measurementSchema,
        lon: measurementSchema,
        altM: z.number().nullable().default(null),
        accuracyM: measurementSchema,
      }),
    ]),
  )
  .min(1);

type RecordingEvent = RunEvent | { t: number; command: 'start' };

interface Tick {
  t: number;
  status: RunStatus;
  courseProgress: number | null;
  gapMs: number | null;
  isOffCourse: boolean;
}

function isRunEvent(event: RecordingEvent): event is RunEvent {
  return !('command' in event) || event.command !== 'start';
}

function readRecording(path: string): RecordingEvent[] {
  const result = recordingSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success)
    throw new Error(`${path} is not a recording:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** The run begins at the `start` command, or at the first event of a recording without one. */
function replayRecording(
  path: string,
  planOverrides: Partial<RunPlan>,
): { run: Run; ticks: Tick[] } {
  const events = readRecording(path);
  const startIndex = Math.max(
    0,
    events.findIndex((event) => !isRunEvent(event)),
  );
  const startedAt = new Date(events[startIndex].t).toISOString();
  const engine = new RunEngine(createRunPlan({ ...planOverrides, startedAt }));
  const ticks = events.map((event, index): Tick => {
    if (index >= startIndex && isRunEvent(event)) applyEvent(engine, event);
    const { status, race } = engine.getMetrics(event.t);
    return {
      t: event.t,
      status,
      courseProgress: race?.courseProgress ?? null,
      gapMs: race?.gapMs ?? null,
      isOffCourse: race?.isOffCourse ?? false,
    };
  });
  return { run: engine.buildRun('phone'), ticks };
}

function printReplays(): void {
  const { values, positionals: paths } = parseArgs({
    options: { route: { type: 'string' }, 'no-auto-pause': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (paths.length === 0) throw new Error(USAGE);
  const autoPause = !values['no-auto-pause'];
  const race = values.route
    ? createRacePlan(replayRecording(values.route, { mode: 'build', autoPause }).run)
    : null;
  for (const path of paths) {
    const { run, ticks } = replayRecording(path, { autoPause, race });
    const { distanceM, movingMs, elevGainM, result, raceMs } = run;
    const splits = computeSplits(run, SPLIT_LENGTH_M);
    console.log(JSON.stringify({ distanceM, movingMs, elevGainM, splits, result, raceMs, ticks }));
  }
}

try {
  printReplays();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
