import { computeReachM, EASY_RUN_SPEED_MPS, STOP_SPEED_MPS } from '../samples/speed';
import { SIGNAL_GAP_MS } from './gpsState';
import { measureDisplacementM, type RunFix } from './RunFix';
import { RESUME_SPEED_MPS } from './stopWindows';

/** A slower advance is GPS drift, however far it leads. */
export const MIN_MOVING_SPEED_MPS = 0.3;
/** GPS jitter is seldom this fast. */
export const RUNNING_SPEED_MPS = 2.5;
const SPEED_WINDOW_MS = 15_000;

/** How the runner moved in the last classified intervals, by which the next ones are judged. */
export class RecentMotion {
  /** The fix before lastFix. Null until an interval has been classified. */
  previousFix: RunFix | null = null;
  /** The average over about the last SPEED_WINDOW_MS of movement. */
  averageSpeedMps = EASY_RUN_SPEED_MPS;
  /** The speed of the last moving interval. */
  lastSpeedMps = 0;

  /** lastFix is the end of the last classified interval. */
  constructor(public lastFix: RunFix) {}

  addFix(fix: RunFix, isStopped: boolean): void {
    if (!isStopped) this.lastSpeedMps = (fix.stepM * 1000) / (fix.t - this.lastFix.t);
    this.previousFix = this.lastFix;
    this.lastFix = fix;
  }

  /** It takes the displacement from lastFix to endFix, which jitter inflates less than the path. */
  updateAverageSpeed(endFix: RunFix, displacementM: number): void {
    const durationMs = endFix.t - this.lastFix.t;
    const weight = Math.min(1, durationMs / SPEED_WINDOW_MS);
    this.averageSpeedMps += ((displacementM * 1000) / durationMs - this.averageSpeedMps) * weight;
  }

  /** Caps a briefly measured speed at the average, unless it is too fast to be jitter. */
  capSpeedMps(speedMps: number): number {
    return speedMps >= RUNNING_SPEED_MPS ? speedMps : Math.min(speedMps, this.averageSpeedMps);
  }

  /** `fix` must directly follow lastFix. */
  isFasterThan(fix: RunFix, speedMps: number): boolean {
    return fix.stepM * 1000 >= speedMps * (fix.t - this.lastFix.t);
  }

  /** Whether the runner has gone on in the same direction, at no less than half the speed. */
  continuesMovement(fix: RunFix): boolean {
    const { previousFix } = this;
    if (previousFix === null) return false;
    const { stepM, t } = this.lastFix;
    const speedMps = ((measureDisplacementM(previousFix, fix) - stepM) * 1000) / (fix.t - t);
    return speedMps >= this.lastSpeedMps / 2 && speedMps >= MIN_MOVING_SPEED_MPS;
  }

  /** One long, slow interval after movement above RESUME_SPEED_MPS is a rest. A second is not. */
  isRestInGap(from: RunFix, to: RunFix): boolean {
    const durationMs = to.t - from.t;
    const isSlow = to.stepM < computeReachM(STOP_SPEED_MPS, durationMs);
    return durationMs >= SIGNAL_GAP_MS && isSlow && this.lastSpeedMps >= RESUME_SPEED_MPS;
  }

  /** A turnaround midway between two sparse fixes looks like a stop of one interval. */
  isTurnaround(setOffFix: RunFix, fix: RunFix): boolean {
    const { previousFix, lastFix } = this;
    if (previousFix === null || setOffFix.t - lastFix.t >= SIGNAL_GAP_MS) return false;
    return measureDisplacementM(previousFix, fix) < measureDisplacementM(lastFix, fix);
  }
}
