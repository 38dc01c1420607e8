import { millisecondsInMinute } from 'date-fns/constants';
import type { Sample } from '../../types/sample';
import { clamp } from '../interpolation';
import { LONG_GAP_MS } from '../recording/gpsState';
import { MAX_SUSTAINED_SPEED_MPS, MIN_RUNNING_CADENCE } from './speed';

/** A speed is far above the runner's own beyond both this speed and this multiple of it. */
const MIN_OWN_LIMIT_MPS = 4.5;
const OWN_LIMIT_RATIO = 1.4;
/** Running steps make a speed slightly above MAX_SUSTAINED_SPEED_MPS credible. */
const RUNNING_STEPS_LIMIT_MPS = 6.7;
/** A step counter can undercount a runner down to this cadence. Pedalling is slower. */
const MIN_UNDERCOUNTED_CADENCE = 110;
/** A step counter reports nothing for this long after a stop, so it can miss a whole sprint. */
const STEP_LATENCY_MS = 20_000;
/** The steps have ceased after this much more movement without them. */
const STEP_TIMEOUT_MS = 10_000;

function hasRunningSteps({ cadence }: Sample): boolean {
  return cadence !== null && cadence >= MIN_RUNNING_CADENCE;
}

/** Learns from the intervals on foot how fast this runner can be. */
export class RunnerSpeed {
  /** It is MAX_SUSTAINED_SPEED_MPS until the runner has moved for a minute. */
  private ownLimitMps = MAX_SUSTAINED_SPEED_MPS;
  private fastestMinuteMps = 0;
  private minuteDistanceM = 0;
  private minuteMs = 0;
  /** The movement since the last steps. Null in a run that has shown no running steps. */
  private steplessMs: number | null = null;
  private lastStopMs = -Infinity;

  /**
   * Takes each interval in order, and returns the speed above which it is fast. That is the runner's
   * own limit where running steps are missing: in a long gap, or after they have ceased.
   */
  readLimitMps(from: Sample, to: Sample, durationMs: number): number {
    if (to.distM === from.distM) this.lastStopMs = to.t;
    if (hasRunningSteps(to)) {
      this.steplessMs = 0;
      return RUNNING_STEPS_LIMIT_MPS;
    }
    if (this.steplessMs !== null && to.t - this.lastStopMs > STEP_LATENCY_MS) {
      const hasSteps = (to.cadence ?? 0) >= MIN_UNDERCOUNTED_CADENCE;
      this.steplessMs = hasSteps ? 0 : this.steplessMs + durationMs;
    }
    const lacksSteps = durationMs >= LONG_GAP_MS || (this.steplessMs ?? 0) > STEP_TIMEOUT_MS;
    return lacksSteps ? this.ownLimitMps : MAX_SUSTAINED_SPEED_MPS;
  }

  /** With a step counter it learns only from running steps, or a bicycle would raise the limit. */
  addMovement(from: Sample, to: Sample, durationMs: number): void {
    if (this.steplessMs !== null && !hasRunningSteps(to)) return;
    this.minuteDistanceM += to.distM - from.distM;
    this.minuteMs += durationMs;
    if (this.minuteMs < millisecondsInMinute) return;
    const speedMps = (this.minuteDistanceM * 1000) / this.minuteMs;
    this.fastestMinuteMps = Math.max(this.fastestMinuteMps, speedMps);
    this.ownLimitMps = clamp(
      OWN_LIMIT_RATIO * this.fastestMinuteMps,
      MIN_OWN_LIMIT_MPS,
      MAX_SUSTAINED_SPEED_MPS,
    );
    this.minuteDistanceM = 0;
    this.minuteMs = 0;
  }
}
