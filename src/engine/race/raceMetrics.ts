import type { Coordinate } from '../../types/geo';
import type { Ghost, RaceMetrics, RacePlan } from '../../types/race';
import { computeDistanceM } from '../geo/distance';
import type { Attempt } from './Attempt';
import { interpolateGhostProgressM, interpolateGhostTimeMs } from './ghostTimeline';
import type { RaceTracker } from './RaceTracker';

/** The pace over a shorter distance does not predict a finish time. */
const MIN_PROJECTION_DISTANCE_M = 50;

export interface RunnerState {
  movingMs: number;
  position: Coordinate | null;
  hasFinishedRun: boolean;
}

type RaceTimes = Pick<RaceMetrics, 'raceMs' | 'gapMs' | 'projectedRaceMs'>;

/** The gap and the projection use the last sample's time, so they do not drift between fixes. */
function computeLiveTimes(
  tracker: RaceTracker,
  { timer }: Attempt,
  ghost: Ghost | null,
  movingMs: number,
): RaceTimes {
  const sampleRaceMs = timer.getRaceMs(tracker.movingMs, timer.skippedM);
  const runDistanceM = timer.getRunDistanceM();
  // Until there is a pace to charge it at, a late start is not a lead.
  const progressM = runDistanceM > 0 ? timer.progressM : 0;
  const ghostMs =
    ghost === null ? 0 : Math.round(interpolateGhostTimeMs(ghost.timeline, progressM));
  // The share of the ghost's time allows for the hills that are still to come.
  const completedFraction =
    ghost !== null && ghostMs > 0 ? ghostMs / ghost.raceMs : progressM / tracker.course.lengthM;
  const canProject = runDistanceM >= MIN_PROJECTION_DISTANCE_M;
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
  { route, ghost }: RacePlan,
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
    ghostProgress: ghostProgressM === null ? null : ghostProgressM / course.lengthM,
    ghostPosition: ghostProgressM === null ? null : course.getCoordinate(ghostProgressM),
  };
}
