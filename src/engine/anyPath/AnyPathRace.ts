import type { AnyPathResult, GapLog, PathGhost } from '../../types/anyPath';
import type { AnyPathRacePlan, RaceMetrics, RaceReference } from '../../types/race';
import type { Sample } from '../../types/sample';
import type { Race, RunnerState } from '../Race';
import { reduceAnyPathState, type AnyPathState } from './anyPathState';
import { isNearMatch } from './followTrack';
import { GapHistory } from './GapHistory';
import { locateGhost } from './locateGhost';
import { createStep, STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** Encoding the log costs as much as several fixes, and only the gap chart depends on it. */
const DRAFT_LOG_INTERVAL_MS = 300_000;

/** A race against whichever earlier run went the runner's way most recently. */
export class AnyPathRace implements Race {
  private readonly steps: RunnerStep[] = [];
  private readonly history: GapHistory;
  private state: AnyPathState = { match: null, scoredOffsetM: 0, racedM: 0, gapMs: 0 };
  private lastStep: RunnerStep | undefined;
  private ghost: PathGhost | null = null;
  private draftLog: GapLog;
  private lastSampleMs = 0;

  constructor(private readonly plan: AnyPathRacePlan) {
    const { checkpoint } = plan;
    this.history = checkpoint ? GapHistory.decode(checkpoint.gapLog) : new GapHistory();
    if (checkpoint && checkpoint.gapMs !== null) {
      const { timeMs, racedM, gapMs } = checkpoint;
      this.state = { ...this.state, racedM, gapMs };
      this.history.addEntry(timeMs, racedM, gapMs);
    }
    this.draftLog = this.history.encode();
  }

  addSample(sample: Sample): void {
    const isScored = sample.t <= (this.plan.checkpoint?.timeMs ?? -Infinity);
    const step = createStep(this.lastStep, sample);
    if (step) this.addStep(step, isScored);
    if (!isScored) this.history.addEntry(sample.t, this.getRacedM(sample), this.state.gapMs);
    this.lastSampleMs = sample.t;
  }

  getMetrics({ movingMs, position, hasFinishedRun }: RunnerState): RaceMetrics {
    const { match } = this.state;
    const hasGhost = match !== null && position !== null && isNearMatch(match, position);
    const { racedM, gapMs } = this.history.totals;
    return {
      phase: hasGhost ? 'racing' : 'newGround',
      distanceToStartM: null,
      progressM: racedM,
      courseProgress: null,
      remainingM: null,
      isOffCourse: false,
      raceMs: movingMs,
      isRaceTimeFinal: hasFinishedRun,
      gapMs,
      projectedRaceMs: null,
      ghostProgress: null,
      pathGhost: hasGhost ? this.ghost : null,
    };
  }

  getResult(): { anyPathRace: AnyPathResult } {
    return { anyPathRace: { ...this.history.totals, gapLog: this.history.encode() } };
  }

  getReference(): RaceReference {
    const { history, lastSampleMs: timeMs } = this;
    if (timeMs - this.draftLog.endMs >= DRAFT_LOG_INTERVAL_MS) this.draftLog = history.encode();
    const { racedM, gapMs } = history.totals;
    const checkpoint = { racedM, gapMs, gapLog: this.draftLog, timeMs };
    return { kind: 'anyPath', checkpoint };
  }

  /** isScored is true for a step that the checkpoint already includes. */
  private addStep(step: RunnerStep, isScored: boolean): void {
    this.steps.push(step);
    this.lastStep = step;
    this.state = isScored
      ? { ...this.state, scoredOffsetM: step.offsetM + STEP_LENGTH_M }
      : reduceAnyPathState(this.state, this.steps, this.plan.ghostSource.getTracks(step.sample));
    this.ghost = this.state.match && locateGhost(this.state.match, this.state.gapMs);
  }

  /** The distance since the last step belongs to that step's ghost. */
  private getRacedM(sample: Sample): number {
    const { match, racedM } = this.state;
    return match && match.step === this.lastStep
      ? racedM + sample.distM - match.step.sample.distM
      : racedM;
  }
}
