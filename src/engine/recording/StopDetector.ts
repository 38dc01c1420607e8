import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { SIGNAL_GAP_MS } from './gpsState';
import { measureDisplacementM, type RunFix } from './RunFix';
import {
  computeNoiseMarginM,
  findResumeFix,
  findSetOffIndex,
  findStopWindow,
  MAX_STOP_RADIUS_M,
  RESUME_SPEED_MPS,
  RESUME_WINDOW_MS,
} from './stopWindows';

/** GPS jitter is seldom this fast. */
const RUNNING_SPEED_MPS = 2.5;
/** A slower advance is GPS drift, however far it leads. */
const MIN_MOVING_SPEED_MPS = 0.3;
/** The runner has left a position at this distance, which GPS drift seldom covers quickly. */
const DEPARTURE_M = 10;
/** Below STOP_SPEED_MPS, it takes this distance. */
const SLOW_DEPARTURE_M = 15;
/** A departure must exceed the widest recent drift by this factor, up to MAX_DEPARTURE_M. */
const DRIFT_FACTOR = 4;
const MAX_DEPARTURE_M = 30;
/** The fraction of the distance moved by which that drift is forgotten. */
const DRIFT_DECAY = 0.05;

type IntervalListener = (from: RunFix, to: RunFix, isStopped: boolean) => void;

/** Classifies the intervals of one segment. It withholds each fix until its class is certain. */
export class StopDetector {
  /** Null while the runner is moving. */
  stoppedSinceMs: number | null = null;
  /** During a stop, the fix from which the runner seems to move. Null at a standstill. */
  resumeFix: RunFix | null = null;
  readonly withheldFixes: RunFix[] = [];
  /** The furthest that the fixes of a stop went and came back, and that withheldFixes went. */
  private driftM = 0;
  private excursionM = 0;
  /** The speed of the last moving interval. */
  private lastSpeedMps = 0;
  private hasEnded = false;
  /** The fix before lastFix. Null until an interval has been classified. */
  private previousFix: RunFix | null = null;

  /** lastFix is the end of the last classified interval. */
  constructor(
    public lastFix: RunFix,
    private readonly onInterval: IntervalListener,
  ) {}

  addFix(fix: RunFix): void {
    if (fix.gapMovingMs !== null) {
      this.releaseWithheldFixes();
      this.releaseFix(fix, fix.gapMovingMs === 0);
    } else if (this.hasEnded) {
      this.releaseFix(fix, !this.isFasterThan(fix, STOP_SPEED_MPS));
    } else if (this.stoppedSinceMs !== null) {
      this.withheldFixes.push(fix);
      this.detectDeparture(fix);
    } else if (
      this.withheldFixes.length === 0 &&
      (this.isFasterThan(fix, RUNNING_SPEED_MPS) || this.continuesMovement(fix))
    ) {
      this.releaseFix(fix, false);
    } else {
      this.withheldFixes.push(fix);
      this.detectStop(fix);
    }
  }

  /** Ends the segment. A fix that is delivered after this is classified by its own interval. */
  flushFixes(): void {
    this.releaseWithheldFixes();
    this.hasEnded = true;
  }

  private releaseWithheldFixes(): void {
    const { lastFix, resumeFix } = this;
    const fix = this.withheldFixes.at(-1);
    if (fix === undefined) return;
    const isMoving =
      this.stoppedSinceMs === null
        ? measureDisplacementM(lastFix, fix) >= MAX_STOP_RADIUS_M
        : resumeFix !== null;
    if (resumeFix !== null) this.releaseUpTo(resumeFix, true);
    this.releaseUpTo(fix, !isMoving);
  }

  private detectStop(fix: RunFix): void {
    const { lastFix, previousFix } = this;
    if (previousFix === null) {
      // A segment that does not begin at a run begins with a stop, which is not displayed yet.
      this.resumeFix = lastFix;
      return this.beginStop(lastFix, fix);
    }
    if (this.continuesMovement(fix)) return this.releaseUpTo(fix, false);
    const window = findStopWindow([lastFix, ...this.withheldFixes]);
    if (window !== null) return this.beginStop(window[0], fix);
    if (measureDisplacementM(lastFix, fix) >= DEPARTURE_M) return this.releaseUpTo(fix, false);
    // Jitter can be too wide for any window, and still lead nowhere.
    const isOverdue = computeReachM(MIN_MOVING_SPEED_MPS, fix.t - lastFix.t) >= DEPARTURE_M;
    if (isOverdue) this.beginStop(lastFix, fix);
  }

  private beginStop(arrivalFix: RunFix, fix: RunFix): void {
    this.releaseUpTo(arrivalFix, false);
    this.stoppedSinceMs = arrivalFix.t;
    this.detectDeparture(fix);
  }

  private detectDeparture(fix: RunFix): void {
    const { lastFix } = this;
    const distanceM = measureDisplacementM(lastFix, fix);
    const durationMs = fix.t - lastFix.t;
    const isConfirmedStop = lastFix.t !== this.stoppedSinceMs;
    const marginM = isConfirmedStop ? 0 : computeNoiseMarginM(this.withheldFixes, distanceM);
    if (distanceM + marginM < computeReachM(MIN_MOVING_SPEED_MPS, durationMs)) {
      this.driftM = Math.max(this.driftM, this.excursionM - distanceM);
      return this.releaseUpTo(fix, true);
    }
    this.excursionM = Math.max(this.excursionM, distanceM);
    if (distanceM < Math.min(MAX_DEPARTURE_M, DRIFT_FACTOR * this.driftM)) return;
    const fixes = [lastFix, ...this.withheldFixes];
    this.resumeFix = findStopWindow(fixes) ? null : (this.resumeFix ?? findResumeFix(fixes));
    const isSlow = distanceM < computeReachM(STOP_SPEED_MPS, durationMs);
    if (distanceM < (isSlow ? SLOW_DEPARTURE_M : DEPARTURE_M) || durationMs < RESUME_WINDOW_MS)
      return;

    if (this.isRestInGap(fixes[fixes.length - 2], fix)) {
      this.lastSpeedMps = 0;
      return this.releaseUpTo(fix, true);
    }
    const setOffIndex = findSetOffIndex(fixes, marginM);
    const isTurnaround = !isConfirmedStop && setOffIndex === 1 && this.isTurnaround(fixes[1], fix);
    if (!isTurnaround) this.releaseUpTo(fixes[setOffIndex], true);
    this.releaseUpTo(fix, false);
  }

  /** One long, slow interval after a brisk pace is a rest. A second one is a slow climb. */
  private isRestInGap(from: RunFix, to: RunFix): boolean {
    const durationMs = to.t - from.t;
    const isSlow = to.stepM < computeReachM(STOP_SPEED_MPS, durationMs);
    return durationMs >= SIGNAL_GAP_MS && isSlow && this.lastSpeedMps >= RESUME_SPEED_MPS;
  }

  private isFasterThan(fix: RunFix, speedMps: number): boolean {
    return fix.stepM * 1000 >= speedMps * (fix.t - this.lastFix.t);
  }

  /** Whether the runner has gone on in the same direction, at no less than half the speed. */
  private continuesMovement(fix: RunFix): boolean {
    const { previousFix } = this;
    if (previousFix === null) return false;
    const { stepM, t } = this.lastFix;
    const speedMps = ((measureDisplacementM(previousFix, fix) - stepM) * 1000) / (fix.t - t);
    return speedMps >= this.lastSpeedMps / 2 && speedMps >= MIN_MOVING_SPEED_MPS;
  }

  /** A turnaround midway between two sparse fixes looks like a stop of one interval. */
  private isTurnaround(setOffFix: RunFix, fix: RunFix): boolean {
    const { previousFix, lastFix } = this;
    if (previousFix === null || setOffFix.t - lastFix.t >= SIGNAL_GAP_MS) return false;
    return measureDisplacementM(previousFix, fix) < measureDisplacementM(lastFix, fix);
  }

  private releaseUpTo(endFix: RunFix, isStopped: boolean): void {
    const fixes = this.withheldFixes.splice(0, this.withheldFixes.indexOf(endFix) + 1);
    for (const fix of fixes) this.releaseFix(fix, isStopped);
  }

  private releaseFix(fix: RunFix, isStopped: boolean): void {
    const from = this.lastFix;
    this.stoppedSinceMs = isStopped ? (this.stoppedSinceMs ?? from.t) : null;
    this.resumeFix = null;
    this.excursionM = 0;
    if (!isStopped) {
      this.driftM -= DRIFT_DECAY * fix.stepM;
      this.lastSpeedMps = (fix.stepM * 1000) / (fix.t - from.t);
    }
    this.previousFix = from;
    this.lastFix = fix;
    this.onInterval(from, fix, isStopped);
  }
}
