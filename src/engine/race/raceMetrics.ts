import type { Coordinate } from '../../types/geo';
import type { Ghost, RaceMetrics, RouteRacePlan } from '../../types/race';
import { computeDistanceM } from '../geo/distance';
import { clamp, interpolateLinear } from '../interpolation';
import type { Attempt } from './Attempt';
import { interpolateGhostProgressM, interpolateGhostTimeMs } from './ghostTimeline';
import type { RaceTimer } from './RaceTimer';
import type { RaceTracker } from './RaceTracker';

/** The pace over a shorter distance does not predict the race's average. */
const MIN_RELIABLE_PACE_DISTANCE_M = 50;

interface RunnerState {
  movingMs: number;
  position: Coordinate | null;
  hasFinishedRun: boolean;
}

type RaceTimes = Pick<RaceMetrics, 'raceMs' | 'gapMs' | 'projectedRaceMs'>;

/** Blends from the ghost's pace to the runner's, so that an early charge does not swing the gap. */
function estimatePaceMsPerM(timer: RaceTimer, ghost: Ghost | null, lengthM: number): number {
  const weight = clamp(timer.getRunDistanceM() / MIN_RELIABLE_PACE_DISTANCE_M, 0, 1);
  if (ghost === null || weight === 1) return timer.getPaceMsPerM();
  return interpolateLinear(ghost.raceMs / lengthM, timer.getPaceMsPerM(), weight);
}

/** The gap and the projection use the last sample's time, so they do not drift between fixes. */
function computeLiveTimes(
  tracker: RaceTracker,
  { timer }: Attempt,
  ghost: Ghost | null,
  movingMs: number,
): RaceTimes {
  const { progressM, chargedM } = timer;
  const paceMsPerM = estimatePaceMsPerM(timer, ghost, tracker.course.lengthM);
  const sampleRaceMs = timer.getRaceMs(tracker.movingMs, chargedM, paceMsPerM);
  const ghostMs =
    ghost === null ? 0 : Math.round(interpolateGhostTimeMs(ghost.timeline, progressM));
  // The share of the ghost's time allows for the hills that are still to come.
  const completedFraction =
    ghost !== null && ghostMs > 0 ? ghostMs / ghost.raceMs : progressM / tracker.course.lengthM;
  const canProject = timer.getRunDistanceM() >= MIN_RELIABLE_PACE_DISTANCE_M;
  return {
    raceMs: sampleRaceMs + movingMs - tracker.movingMs,
    gapMs: ghost === null ? null : ghostMs - sampleRaceMs,
    projectedRaceMs: canProject ? Math.round(sampleRaceMs / completedFraction) : null,
  };
}

function computeRaceTimes(tracker: RaceTracker, ghost: Ghost | null, movingMs: number): RaceTimes {
  const { attempt } = tracker;
  if (attempt === null) return { raceMs: 0, gapMs: null, projectedRaceMs: null };
  if (attempt.phase === 'racing') return computeLiveTimes(tracker, attempt, ghost, movingMs);
  const raceMs = attempt.getFinishRaceMs();
  if (attempt.phase === 'incomplete') return { raceMs, gapMs: null, projectedRaceMs: null };
  return { raceMs, gapMs: ghost === null ? null : ghost.raceMs - raceMs, projectedRaceMs: raceMs };
}

export function computeRaceMetrics(
  tracker: RaceTracker,
  { route, ghost }: RouteRacePlan,
  { movingMs, position, hasFinishedRun }: RunnerState,
): RaceMetrics {
  const { attempt, course, progressM } = tracker;
  const { raceMs, gapMs, projectedRaceMs } = computeRaceTimes(tracker, ghost, movingMs);
  const ghostProgressM = ghost === null ? null : interpolateGhostProgressM(ghost.timeline, raceMs);
  return {
    phase: attempt?.phase ?? 'toStart',
    distanceToStartM:
      attempt === null && position !== null ? computeDistanceM(position, route.points[0]) : null,
    progressM,
    courseProgress: progressM / course.lengthM,
    remainingM: course.lengthM - progressM,
    isOffCourse: attempt?.phase === 'racing' && attempt.matcher.isOffCourse,
    raceMs,
    isRaceTimeFinal: hasFinishedRun || attempt?.isFinal === true,
    gapMs,
    projectedRaceMs,
    pathGhost: null,
    ghostProgress: ghostProgressM === null ? null : ghostProgressM / course.lengthM,
  };
}
