import type { RaceMetrics, RacePhase, RaceReference, RouteRacePlan } from '../../types/race';
import type { RunSummary } from '../../types/run';
import type { Sample } from '../../types/sample';
import type { Ride } from '../../types/sampleSelection';
import { computeDistanceM } from '../geo/distance';
import type { Race, RunnerState } from '../Race';
import { interpolateGhostProgressM } from './ghostTimeline';
import { determineRaceResult } from './raceResult';
import { computeRaceTimes, type RaceTimes } from './raceTimes';
import { RaceTracker } from './RaceTracker';

/** A race along a saved route. */
export class RouteRace implements Race {
  private readonly tracker: RaceTracker;
  /** Computed on demand, once per sample. */
  private times: RaceTimes | null = null;

  constructor(private readonly plan: RouteRacePlan) {
    this.tracker = new RaceTracker(plan.route);
  }

  addSample(sample: Sample): void {
    this.tracker.addSample(sample);
    this.times = null;
  }

  getMetrics({ timeMs, movingMs, position, lastRide, hasFinishedRun }: RunnerState): RaceMetrics {
    const { tracker } = this;
    const { attempt, progressM } = tracker;
    const { route, ghost } = this.plan;
    const times = (this.times ??= computeRaceTimes(tracker, ghost));
    const phase = this.getPhase(lastRide);
    const raceMs = times.raceMs + (phase === 'racing' ? movingMs - tracker.movingMs : 0);
    return {
      phase,
      distanceToStartM:
        attempt === null && position !== null ? computeDistanceM(position, route.points[0]) : null,
      progressM,
      courseProgress: progressM / route.lengthM,
      remainingM: route.lengthM - progressM,
      isOffCourse: phase === 'racing' && attempt?.matcher.isOffCourse === true,
      raceMs,
      isRaceTimeFinal: hasFinishedRun || this.isFinal(timeMs),
      gapMs: phase === 'incomplete' ? null : times.gapMs,
      projectedRaceMs: phase === 'incomplete' ? null : times.projectedRaceMs,
      ghostProgress: ghost && interpolateGhostProgressM(ghost.timeline, raceMs) / route.lengthM,
      pathGhost: null,
    };
  }

  getResult(): Partial<RunSummary> {
    const { route, ghost, bestMs } = this.plan;
    const attempt = this.tracker.getResult();
    return {
      ...attempt,
      routeId: route.id,
      result: determineRaceResult(attempt.raceMs, bestMs),
      previousBestMs: bestMs,
      ghostKind: ghost?.kind ?? null,
      ghostRunId: ghost?.runId ?? null,
      ghostMs: ghost?.raceMs ?? null,
    };
  }

  getReference(): RaceReference {
    const { route, ghost } = this.plan;
    return {
      kind: 'route',
      routeId: route.id,
      ghost: ghost && { kind: ghost.kind, runId: ghost.runId, raceMs: ghost.raceMs },
    };
  }

  /** The samples of a stop can be withheld, so a wait at the line is also measured by the clock. */
  private isFinal(timeMs: number): boolean {
    const { attempt, movingMs } = this.tracker;
    if (attempt === null) return false;
    return (
      attempt.isFinal ||
      (attempt.phase === 'complete' && attempt.hasStoppedRacing({ t: timeMs, movingMs }))
    );
  }

  /** A ride adds no sample until it ends, so one that is too long is reported from its distance. */
  private getPhase(lastRide: Ride | null): RacePhase {
    const { attempt, course, startDetector } = this.tracker;
    if (attempt === null) return startDetector.hasMissedStart ? 'incomplete' : 'toStart';
    const hasRiddenAway =
      lastRide !== null &&
      lastRide.distanceM > course.maxSkippedM &&
      lastRide.endMs > attempt.progressSample.t;
    return attempt.phase === 'racing' && hasRiddenAway ? 'incomplete' : attempt.phase;
  }
}
