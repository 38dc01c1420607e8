import type { AnyPathResult } from '../../types/anyPath';
import type { Coordinate } from '../../types/geo';
import type { AnyPathRacePlan, RaceMetrics, RaceReference } from '../../types/race';
import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import type { Race, RunnerState } from '../Race';
import { reduceAnyPathState, type AnyPathState } from './anyPathState';
import type { TrackMatch } from './followTrack';
import { GapHistory } from './GapHistory';
import { locateGhost } from './locateGhost';
import { createStep, STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** A ride or a pause makes no steps, so the ghost leaves at this distance from the last one. */
const MAX_STEP_DISTANCE_M = 50;

/** A race against whichever earlier run went the runner's way most recently. */
export class AnyPathRace implements Race {
  private readonly steps: RunnerStep[] = [];
  private readonly history: GapHistory;
  private state: AnyPathState;

  constructor(private readonly plan: AnyPathRacePlan) {
    const { checkpoint } = plan;
    const totals = { racedM: checkpoint?.racedM ?? 0, gapMs: checkpoint?.gapMs ?? 0 };
    this.state = { match: null, scoredOffsetM: 0, ...totals };
    this.history = checkpoint ? GapHistory.decode(checkpoint.gapLog) : new GapHistory();
  }

  addSample(sample: Sample): void {
    const { checkpoint, ghostSource } = this.plan;
    const step = createStep(this.steps.at(-1), sample);
    if (step) this.steps.push(step);
    if (checkpoint && sample.t <= checkpoint.gapLog.endMs) {
      if (step) this.state = { ...this.state, scoredOffsetM: step.offsetM + STEP_LENGTH_M };
      return;
    }
    if (step)
      this.state = reduceAnyPathState(this.state, this.steps, ghostSource.getTracks(sample));
    const { match, racedM, gapMs } = this.state;
    // The distance since the last step belongs to that step's ghost.
    const remainderM =
      match && match.step === this.steps.at(-1) ? sample.distM - match.step.sample.distM : 0;
    this.history.addEntry(sample.t, racedM + remainderM, gapMs);
  }

  getMetrics({ movingMs, position, hasFinishedRun }: RunnerState): RaceMetrics {
    const match = position && this.getVisibleMatch(position);
    const { racedM, gapMs } = this.history.getTotals();
    return {
      phase: match ? 'racing' : 'newGround',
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
      pathGhost: match && locateGhost(match, this.state.gapMs, movingMs),
    };
  }

  getResult(): { anyPathRace: AnyPathResult } {
    return { anyPathRace: { ...this.history.getTotals(), gapLog: this.history.encode() } };
  }

  getReference(): RaceReference {
    return { kind: 'anyPath', checkpoint: this.getResult().anyPathRace };
  }

  private getVisibleMatch(position: Coordinate): TrackMatch | null {
    const { match } = this.state;
    if (!match) return null;
    const lastStep = this.steps[this.steps.length - 1];
    return computeDistanceM(position, lastStep.sample) <= MAX_STEP_DISTANCE_M ? match : null;
  }
}
