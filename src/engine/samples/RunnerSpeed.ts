import { millisecondsInMinute } from 'date-fns/constants';
import type { Sample } from '../../types/sample';
import { clamp } from '../interpolation';
import { LONG_GAP_MS } from '../recording/gpsState';
import { MAX_SUSTAINED_SPEED_MPS, MIN_RUNNING_CADENCE } from './speed';

/** A speed limit as a multiple of the runner's fastest minute, and its lowest value. */
interface OwnLimit {
  ratio: number;
  minMps: number;
}

const SIGNAL_GAP_LIMIT: OwnLimit = { ratio: 1.4, minMps: 4.5 };
const CEASED_STEPS_LIMIT: OwnLimit = { ratio: 1.2, minMps: 4 };
const MAX_WALKING_SPEED_MPS = 2.5;
/** A step counter reports a runner's cadence within this time. */
const STEP_TIMEOUT_MS = 30_000;

/** Learns from the intervals on foot how fast this runner can be. */
export class RunnerSpeed {
  /** It is 0 until the runner has moved for a minute. */
  private fastestMinuteMps = 0;
  private minuteDistanceM = 0;
  private minuteMs = 0;
  /** Infinity in a run that has shown no running steps. */
  private lastRunningMs = Infinity;
  private lastStopMs = -Infinity;

  /** Takes each interval in order, and returns the speed above which it is fast. */
  readLimitMps(from: Sample, to: Sample, durationMs: number, isRiding: boolean): number {
    const isRunning = to.cadence !== null && to.cadence >= MIN_RUNNING_CADENCE;
    if (isRunning) this.lastRunningMs = to.t;
    if (to.distM === from.distM) this.lastStopMs = to.t;
    if (isRunning) return MAX_SUSTAINED_SPEED_MPS;
    if (durationMs >= LONG_GAP_MS) return this.computeOwnLimitMps(SIGNAL_GAP_LIMIT);
    // A sprint after a stop can end before the step counter reports it.
    const hasJustSetOff = to.t - this.lastStopMs <= STEP_TIMEOUT_MS;
    if (hasJustSetOff || !this.haveStepsCeased(to.t)) return MAX_SUSTAINED_SPEED_MPS;
    return isRiding ? MAX_WALKING_SPEED_MPS : this.computeOwnLimitMps(CEASED_STEPS_LIMIT);
  }

  /** Movement after the running steps have ceased is ignored, or a bicycle would raise the limit. */
  addMovement(distanceM: number, durationMs: number, endMs: number): void {
    if (this.haveStepsCeased(endMs)) return;
    this.minuteDistanceM += distanceM;
    this.minuteMs += durationMs;
    if (this.minuteMs < millisecondsInMinute) return;
    const speedMps = (this.minuteDistanceM * 1000) / this.minuteMs;
    this.fastestMinuteMps = Math.max(this.fastestMinuteMps, speedMps);
    this.minuteDistanceM = 0;
    this.minuteMs = 0;
  }

  private haveStepsCeased(timeMs: number): boolean {
    return timeMs - this.lastRunningMs > STEP_TIMEOUT_MS;
  }

  private computeOwnLimitMps({ ratio, minMps }: OwnLimit): number {
    if (this.fastestMinuteMps === 0) return MAX_SUSTAINED_SPEED_MPS;
    return clamp(ratio * this.fastestMinuteMps, minMps, MAX_SUSTAINED_SPEED_MPS);
  }
}
