import type {
  DistanceRacePlan,
  DistanceRaceResult,
  GhostReference,
  RaceMetrics,
  RaceReference,
} from '../../types/race';
import type { Sample } from '../../types/sample';
import type { Race, RunnerState } from '../Race';
import { interpolateGhostProgressM, interpolateGhostTimeMs } from '../race/ghostTimeline';
import { DistanceTimer } from './DistanceTimer';

/** The pace over a shorter distance does not predict the finish. */
const MIN_PROJECTION_DISTANCE_M = 50;
/** A runner with a signal and no sample for this long is resting. */
const MIN_REST_MS = 15_000;

/** A race over the first plan.distanceM of a run, wherever it goes. */
export class DistanceRace implements Race {
  private readonly timer: DistanceTimer;

  constructor(private readonly plan: DistanceRacePlan) {
    this.timer = new DistanceTimer(plan.distanceM);
  }

  addSample(sample: Sample): void {
    this.timer.addSample(sample);
  }

  getMetrics(runner: RunnerState): RaceMetrics {
    const { distanceM, ghost } = this.plan;
    const { progressM, finishMs } = this.timer;
    const raceMs = finishMs ?? this.timer.getElapsedMs(runner.timeMs);
    const progressMs = finishMs ?? this.getProgressTimeMs(runner);
    const ghostMs =
      finishMs === null ? interpolateGhostTimeMs(ghost.timeline, progressM) : ghost.raceMs;
    const canProject = progressM >= MIN_PROJECTION_DISTANCE_M;
    return {
      phase: finishMs === null ? 'racing' : 'complete',
      distanceToStartM: null,
      progressM,
      courseProgress: progressM / distanceM,
      remainingM: distanceM - progressM,
      isOffCourse: false,
      raceMs,
      isRaceTimeFinal: runner.hasFinishedRun || finishMs !== null,
      gapMs: Math.round(ghostMs - progressMs),
      projectedRaceMs: canProject ? Math.round((progressMs * ghost.raceMs) / ghostMs) : null,
      ghostProgress: interpolateGhostProgressM(ghost.timeline, raceMs) / distanceM,
      pathGhost: null,
    };
  }

  getResult(): { distanceRace: DistanceRaceResult } {
    const { distanceM } = this.plan;
    return { distanceRace: { distanceM, raceMs: this.timer.finishMs, ghost: this.getGhost() } };
  }

  getReference(): RaceReference {
    return { kind: 'distance', distanceM: this.plan.distanceM, ghost: this.getGhost() };
  }

  /** The elapsed time at the current progress. It holds between fixes, and runs during a rest. */
  private getProgressTimeMs({ timeMs, isSignalLost }: RunnerState): number {
    const { lastSampleMs } = this.timer;
    const isResting = !isSignalLost && timeMs - lastSampleMs >= MIN_REST_MS;
    return this.timer.getElapsedMs(isResting ? timeMs : lastSampleMs);
  }

  private getGhost(): GhostReference {
    const { kind, runId, raceMs } = this.plan.ghost;
    return { kind, runId, raceMs };
  }
}
