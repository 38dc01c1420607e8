import type { AnyPathResult, GapLog } from '../../types/anyPath';
import type { AnyPathRacePlan, RaceMetrics, RaceReference } from '../../types/race';
import type { Sample } from '../../types/sample';
import type { Race, RunnerState } from '../Race';
import { reduceAnyPathState, type AnyPathState } from './anyPathState';
import { isNearMatch } from './followTrack';
import { GapHistory } from './GapHistory';
import { locateGhost } from './locateGhost';
import { createStep, STEP_LENGTH_M, type RunnerStep } from './runnerSteps';

/** Encoding the log costs as much as several fixes, and only the gap chart depends on it. */
const DRAFT_LOG_INTERVAL_MS = 120_000;

/** A race against whichever earlier run went the runner's way most recently. */
export class AnyPathRace implements Race {
  private readonly steps: RunnerStep[] = [];
  private readonly history: GapHistory;
  private state: AnyPathState;
  private draftLog: GapLog;
  private lastSampleMs = 0;

  constructor(private readonly plan: AnyPathRacePlan) {
    const { checkpoint } = plan;
    const totals = { racedM: checkpoint?.racedM ?? 0, gapMs: checkpoint?.gapMs ?? 0 };
    this.state = { match: null, scoredOffsetM: 0, ...totals };
    this.history = checkpoint ? GapHistory.decode(checkpoint.gapLog) : new GapHistory();
    if (checkpoint?.racedM) this.history.addEntry(checkpoint.timeMs, totals.racedM, totals.gapMs);
    this.draftLog = this.history.encode();
  }

  addSample(sample: Sample): void {
    const { checkpoint, ghostSource } = this.plan;
    this.lastSampleMs = sample.t;
    const step = createStep(this.steps.at(-1), sample);
    if (step) this.steps.push(step);
    if (checkpoint && sample.t <= checkpoint.timeMs) {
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
    const { match } = this.state;
    const hasGhost = match !== null && position !== null && isNearMatch(match, position);
    const { racedM, gapMs } = this.history.getTotals();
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
      pathGhost: hasGhost ? locateGhost(match, this.state.gapMs, movingMs) : null,
    };
  }

  getResult(): { anyPathRace: AnyPathResult } {
    return { anyPathRace: { ...this.history.getTotals(), gapLog: this.history.encode() } };
  }

  getReference(): RaceReference {
    const { history, lastSampleMs: timeMs } = this;
    if (timeMs - this.draftLog.endMs >= DRAFT_LOG_INTERVAL_MS) this.draftLog = history.encode();
    return {
      kind: 'anyPath',
      checkpoint: { ...history.getTotals(), gapLog: this.draftLog, timeMs },
    };
  }
}
