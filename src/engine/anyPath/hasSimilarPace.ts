import type { TrackPoint } from '../../types/anyPath';
import type { TrackMatch } from './followTrack';
import type { RunnerStep } from './runnerSteps';

const MAX_SPEED_RATIO = 1.6;
const MAX_WALKING_SPEED_MPS = 1.6;
/** At least 100 m. */
const RECENT_STEP_COUNT = 10;

type Progress = Pick<TrackPoint, 'offsetM' | 'movingMs'>;

function computeSpeedMps(path: readonly Progress[], lastIndex: number, stepCount: number): number {
  const from = path[Math.max(0, lastIndex - stepCount)];
  const to = path[lastIndex];
  return ((to.offsetM - from.offsetM) * 1000) / (to.movingMs - from.movingMs);
}

/**
 * A walk is no ghost for a run, and a run is none for a walk. Each side has its average and its
 * recent speed, so that a warm-up, a hill or a fast interval does not dismiss a ghost.
 */
export function hasSimilarPace(
  { track: { points }, index }: TrackMatch,
  steps: readonly RunnerStep[],
): boolean {
  const ghostAverageMps = computeSpeedMps(points, points.length - 1, Infinity);
  const ghostRecentMps = computeSpeedMps(points, index, RECENT_STEP_COUNT);
  const averageMps = computeSpeedMps(steps, steps.length - 1, Infinity);
  const recentMps = computeSpeedMps(steps, steps.length - 1, RECENT_STEP_COUNT);
  const maxGhostMps = Math.max(ghostAverageMps, ghostRecentMps);
  // A walking ghost leaves as soon as the runner starts to run.
  const minRunnerMps =
    maxGhostMps < MAX_WALKING_SPEED_MPS ? recentMps : Math.min(averageMps, recentMps);
  return (
    minRunnerMps <= MAX_SPEED_RATIO * maxGhostMps &&
    Math.min(ghostAverageMps, ghostRecentMps) <= MAX_SPEED_RATIO * Math.max(averageMps, recentMps)
  );
}
