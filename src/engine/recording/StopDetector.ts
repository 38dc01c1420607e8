import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { MIN_MOVING_SPEED_MPS, RecentMotion, RUNNING_SPEED_MPS } from './RecentMotion';
import { measureDisplacementM, type RunFix } from './RunFix';
import {
  computeNoiseMarginM,
  findArrivalIndex,
  findSetOffIndex,
  measureEndSpeedMps,
} from './stopBounds';
import { findResumeFix, findStopWindow, MAX_STOP_RADIUS_M, RESUME_WINDOW_MS } from './stopWindows';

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
  private hasEnded = false;
  private readonly motion: RecentMotion;

  constructor(
    firstFix: RunFix,
    private readonly onInterval: IntervalListener,
  ) {
    this.motion = new RecentMotion(firstFix);
  }

  /** The end of the last classified interval. */
  get lastFix(): RunFix {
    return this.motion.lastFix;
  }

  addFix(fix: RunFix): void {
    const { motion } = this;
    if (fix.gapMovingMs !== null) {
      this.releaseWithheldFixes();
      this.releaseFix(fix, fix.gapMovingMs === 0);
    } else if (this.hasEnded) {
      this.releaseFix(fix, !motion.isFasterThan(fix, STOP_SPEED_MPS));
    } else if (this.stoppedSinceMs !== null) {
      this.withheldFixes.push(fix);
      this.detectDeparture(fix);
    } else if (
      this.withheldFixes.length === 0 &&
      (motion.isFasterThan(fix, RUNNING_SPEED_MPS) || motion.continuesMovement(fix))
    ) {
      motion.updateAverageSpeed(fix, fix.stepM);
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
    const { lastFix, previousFix } = this.motion;
    if (previousFix === null) {
      // A segment that does not begin at a run begins with a stop, which is not displayed yet.
      this.resumeFix = lastFix;
      return this.beginStop(lastFix, fix);
    }
    if (this.motion.continuesMovement(fix)) return this.releaseMovement(fix);
    const window = findStopWindow([lastFix, ...this.withheldFixes]);
    if (window !== null) return this.beginStop(window[0], fix);
    if (measureDisplacementM(lastFix, fix) >= DEPARTURE_M) return this.releaseMovement(fix);
    // Jitter can be too wide for any window, and still lead nowhere.
    const isOverdue = computeReachM(MIN_MOVING_SPEED_MPS, fix.t - lastFix.t) >= DEPARTURE_M;
    if (isOverdue) this.beginStop(lastFix, fix);
  }

  private beginStop(arrivalFix: RunFix, fix: RunFix): void {
    this.releaseMovement(arrivalFix);
    this.stoppedSinceMs = arrivalFix.t;
    this.detectDeparture(fix);
  }

  private detectDeparture(fix: RunFix): void {
    const { lastFix } = this;
    const fixes = [lastFix, ...this.withheldFixes];
    const distanceM = measureDisplacementM(lastFix, fix);
    const durationMs = fix.t - lastFix.t;
    const marginM = computeNoiseMarginM(this.withheldFixes, distanceM);
    if (distanceM + marginM < computeReachM(MIN_MOVING_SPEED_MPS, durationMs)) {
      this.driftM = Math.max(this.driftM, this.excursionM - distanceM);
      return this.releaseStop(fixes);
    }
    this.excursionM = Math.max(this.excursionM, distanceM);
    if (distanceM < Math.min(MAX_DEPARTURE_M, DRIFT_FACTOR * this.driftM)) return;
    this.resumeFix = findStopWindow(fixes) ? null : (this.resumeFix ?? findResumeFix(fixes));
    const isSlow = distanceM < computeReachM(STOP_SPEED_MPS, durationMs);
    const hasLeft = distanceM >= (isSlow ? SLOW_DEPARTURE_M : DEPARTURE_M);
    if (hasLeft && durationMs >= RESUME_WINDOW_MS) this.releaseDeparture(fixes, marginM);
  }

  /** A stop that is not confirmed yet must have held the runner back by marginM. */
  private releaseDeparture(fixes: readonly RunFix[], marginM: number): void {
    const { motion } = this;
    const fix = fixes[fixes.length - 1];
    if (motion.isRestInGap(fixes[fixes.length - 2], fix)) {
      motion.lastSpeedMps = 0;
      return this.releaseUpTo(fix, true);
    }
    const isConfirmed = this.isStopConfirmed();
    const speedMps = motion.capSpeedMps(measureEndSpeedMps(fixes));
    const setOffIndex = findSetOffIndex(fixes, speedMps, isConfirmed ? 0 : marginM);
    const isTurnaround = !isConfirmed && setOffIndex === 1 && motion.isTurnaround(fixes[1], fix);
    if (!isTurnaround) this.releaseStop(fixes.slice(0, setOffIndex + 1));
    this.releaseMovement(fix);
  }

  /** Whether an interval of the current stop has been released. */
  private isStopConfirmed(): boolean {
    return this.lastFix.t !== this.stoppedSinceMs;
  }

  /** `fixes` begin with lastFix. Those before the runner's arrival are moving. */
  private releaseStop(fixes: readonly RunFix[]): void {
    if (!this.isStopConfirmed()) {
      this.releaseMovement(fixes[findArrivalIndex(fixes, this.motion.averageSpeedMps)]);
    }
    this.releaseUpTo(fixes[fixes.length - 1], true);
  }

  private releaseMovement(endFix: RunFix): void {
    const { lastFix } = this;
    if (endFix === lastFix) return;
    this.motion.updateAverageSpeed(endFix, measureDisplacementM(lastFix, endFix));
    this.releaseUpTo(endFix, false);
  }

  private releaseUpTo(endFix: RunFix, isStopped: boolean): void {
    const fixes = this.withheldFixes.splice(0, this.withheldFixes.indexOf(endFix) + 1);
    for (const fix of fixes) this.releaseFix(fix, isStopped);
  }

  private releaseFix(fix: RunFix, isStopped: boolean): void {
    const from = this.motion.lastFix;
    this.stoppedSinceMs = isStopped ? (this.stoppedSinceMs ?? from.t) : null;
    this.resumeFix = null;
    this.excursionM = 0;
    if (!isStopped) this.driftM -= DRIFT_DECAY * fix.stepM;
    this.motion.addFix(fix, isStopped);
    this.onInterval(from, fix, isStopped);
  }
}
