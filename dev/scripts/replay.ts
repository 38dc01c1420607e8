import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { getKeptRun } from '../../src/engine/samples/keptSamples';
import { computeSplits } from '../../src/engine/stats/splits';
import { ReplayHistory } from '../anyPath/ReplayHistory';
import { readRecording } from '../replay/readRecording';
import { replayRecording, type Replay } from '../replay/replayRecording';
import { createRacePlan } from '../synthetic/plans';

const USAGE =
  'Usage: npm run --silent replay -- [--route RECORDING | --any-path] [--no-auto-pause] RECORDING...';
const SPLIT_LENGTH_M = 1000;

function formatReplay({ run, ticks }: Replay, history: ReplayHistory): string {
  return JSON.stringify({
    distanceM: run.distanceM,
    movingMs: run.movingMs,
    elevGainM: run.elevGainM,
    splits: computeSplits(getKeptRun(run), SPLIT_LENGTH_M),
    result: run.result,
    raceMs: run.raceMs,
    ticks: ticks.map(({ t, status, race }) => ({
      t,
      status,
      courseProgress: race?.courseProgress ?? null,
      gapMs: race?.gapMs ?? null,
      isOffCourse: race?.isOffCourse ?? false,
      ghostIndex: history.getGhostIndex(race),
    })),
  });
}

function printReplays(): void {
  const { values, positionals: paths } = parseArgs({
    options: {
      route: { type: 'string' },
      'any-path': { type: 'boolean' },
      'no-auto-pause': { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const isAnyPath = values['any-path'];
  if (paths.length === 0 || (isAnyPath && values.route)) throw new Error(USAGE);
  const autoPause = !values['no-auto-pause'];
  const routeRace = values.route
    ? createRacePlan(replayRecording(readRecording(values.route), { mode: 'build', autoPause }).run)
    : null;
  const history = new ReplayHistory();
  for (const path of paths) {
    const race = isAnyPath ? history.createRacePlan() : routeRace;
    const replay = replayRecording(readRecording(path), { runId: randomUUID(), autoPause, race });
    console.log(formatReplay(replay, history));
    if (isAnyPath) history.addRun(replay.run);
  }
}

try {
  printReplays();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
