import { millisecondsInMinute } from 'date-fns/constants';
import type { Sample } from '../../types/sample';
import { clamp } from '../interpolation';
import { LONG_GAP_MS } from '../recording/gpsState';
import { MAX_SUSTAINED_SPEED_MPS, MIN_RUNNING_CADENCE } from './speed';

/** A speed is far above the runner's own beyond both this speed and this multiple of it. */
const MIN_OWN_LIMIT_MPS = 4.5;
const OWN_LIMIT_RATIO = 1.4;
/** A step counter reports a runner's cadence within this time. */
const STEP_TIMEOUT_MS = 30_000;

/** Learns from the intervals on foot how fast this runner can be. */
export class RunnerSpeed {
  /** It is MAX_SUSTAINED_SPEED_MPS until the runner has moved for a minute. */
  private ownLimitMps = MAX_SUSTAINED_SPEED_MPS;
  private fastestMinuteMps = 0;
  private minuteDistanceM = 0;
  private minuteMs = 0;
  /** Infinity in a run that has shown no running steps. */
  private lastRunningMs = Infinity;

  /**
   * The speed above which the interval that ends at `sample` is fast. It is the runner's own limit
   * where running steps are missing: in a long gap, or after a step counter has shown some.
   */
  readLimitMps({ t, cadence }: Sample, durationMs: number): number {
    const isRunning = cadence !== null && cadence >= MIN_RUNNING_CADENCE;
    if (isRunning) this.lastRunningMs = t;
    const lacksSteps = durationMs >= LONG_GAP_MS || t - this.lastRunningMs > STEP_TIMEOUT_MS;
    return lacksSteps && !isRunning ? this.ownLimitMps : MAX_SUSTAINED_SPEED_MPS;
  }

  addMovement(distanceM: number, durationMs: number): void {
    this.minuteDistanceM += distanceM;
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
