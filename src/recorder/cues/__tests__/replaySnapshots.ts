import { createCueSelector } from '../cueSelector';

/** 5:00 for the first kilometre, then 4:00 per kilometre. */
function createSamples(distanceM) {
  return [0, Math.min(distanceM, 1000), distanceM].map((distM) => ({
    distM,
    movingMs: 240 * distM + 60 * Math.min(distM, 1000),
  }));
}

/** Returns the cues for consecutive snapshots of one run, each with the movingS of its snapshot. */
export function replaySnapshots(runs, profileOverrides = {}) {
  const profile = { units: 'km', cueInterval: 'oneUnit', ...profileOverrides };
  let currentRun = runs[0];
  const selectCues = createCueSelector(currentRun, {
    clock: { now: () => 0 },
    getSamples: () => createSamples(currentRun.metrics.distanceM),
    getProfile: () => profile,
  });
  return runs.slice(1).flatMap((run, index) => {
    currentRun = run;
    const movingS = run.metrics.movingMs / 1000;
    return selectCues(run, runs[index]).map((cue) => ({ ...cue, movingS }));
  });
}

export function listKinds(...runs) {
  return replaySnapshots(runs).map(({ kind }) => kind);
}
