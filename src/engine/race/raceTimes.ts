import type { Ghost, RaceMetrics } from '../../types/race';
import { interpolateLinear } from '../interpolation';
import { interpolateGhostTimeMs } from './ghostTimeline';
import type { RaceTimer } from './RaceTimer';
import type { RaceTracker } from './RaceTracker';

/** The pace over a shorter distance does not predict the race's average. */
const MIN_RELIABLE_PACE_DISTANCE_M = 50;

export type RaceTimes = Pick<RaceMetrics, 'raceMs' | 'gapMs' | 'projectedRaceMs'>;

/** Blends from the ghost's pace to the runner's, so that an early estimate does not swing the gap. */
function estimatePaceMsPerM(timer: RaceTimer, ghost: Ghost | null, lengthM: number): number {
  const blendDistanceM = Math.max(MIN_RELIABLE_PACE_DISTANCE_M, timer.start.offsetM);
  const weight = timer.getTimedDistanceM() / blendDistanceM;
  if (ghost === null || weight >= 1) return timer.getPaceMsPerM();
  return interpolateLinear(ghost.raceMs / lengthM, timer.getPaceMsPerM(), weight);
}

function computeLiveTimes(tracker: RaceTracker, timer: RaceTimer, ghost: Ghost | null): RaceTimes {
  const { lengthM } = tracker.course;
  const estimatedMs = timer.estimatedDistanceM * estimatePaceMsPerM(timer, ghost, lengthM);
  const raceMs = Math.round(timer.getTimedMs(tracker.movingMs) + estimatedMs);
  const ghostMs =
    ghost === null ? 0 : Math.round(interpolateGhostTimeMs(ghost.timeline, timer.progressM));
  // The share of the ghost's time allows for the hills that are still to come.
  const completedFraction =
    ghost !== null && ghostMs > 0 ? ghostMs / ghost.raceMs : timer.progressM / lengthM;
  const canProject = timer.getTimedDistanceM() >= MIN_RELIABLE_PACE_DISTANCE_M;
  return {
    raceMs,
    gapMs: ghost === null ? null : ghostMs - raceMs,
    projectedRaceMs: canProject ? Math.round(raceMs / completedFraction) : null,
  };
}

/** The times as of the tracker's last sample, so that the gap does not drift between fixes. */
export function computeRaceTimes(tracker: RaceTracker, ghost: Ghost | null): RaceTimes {
  const { attempt } = tracker;
  if (attempt === null) return { raceMs: 0, gapMs: null, projectedRaceMs: null };
  if (attempt.phase !== 'complete') return computeLiveTimes(tracker, attempt.timer, ghost);
  const raceMs = attempt.getFinishRaceMs();
  return { raceMs, gapMs: ghost === null ? null : ghost.raceMs - raceMs, projectedRaceMs: raceMs };
}
