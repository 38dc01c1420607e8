import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { measureDisplacementM, measureSpeedMps, type RunFix } from './RunFix';
import {
  findSetOffIndex,
  findResumeFix,
  findStopWindow,
  MAX_STOP_RADIUS_M,
  RESUME_WINDOW_MS,
  STOP_WINDOW_MS,
} from './stopWindows';

/** A slower advance is GPS drift, however far it leads. */
const MIN_MOVING_SPEED_MPS = 0.3;
/** The runner has left a position at this distance, which GPS drift seldom covers quickly. */
const DEPARTURE_M = 10;
/** Below STOP_SPEED_MPS, it takes this distance. */
const SLOW_DEPARTURE_M = 15;

/** The interval that ends at `fix`. */
export interface ClassifiedFix {
  fix: RunFix;
  isStopped: boolean;
}

/** Classifies intervals as moving or stopped. It withholds each fix until its class is certain. */
export class StopDetector {
  /** Null while the runner is moving. */
  stoppedSinceMs: number | null = null;
  /** The last classified fix, followed by the withheld ones. */
  private fixes: RunFix[];
  /** The last moving interval ends at fixes[0]. Null before the first one. */
  private lastMovement: { from: RunFix; distanceM: number } | null = null;
  /** Where the runner seems to have set off from the current stop. */
  private resumeFix: RunFix | null = null;

  constructor(firstFix: RunFix) {
    this.fixes = [firstFix];
  }

  /** Returns the fixes that are now classified, in order. */
  addFix(fix: RunFix): ClassifiedFix[] {
    if (fix.gapMovingMs !== null) return [...this.flushFixes(), ...this.addMeasuredGap(fix)];
    this.fixes.push(fix);
    return this.stoppedSinceMs === null ? this.detectStop(fix) : this.detectDeparture(fix);
  }

  /** Classifies the withheld fixes from what is known, as at PAUSE or FINISH. */
  flushFixes(): ClassifiedFix[] {
    const { fixes, resumeFix } = this;
    if (fixes.length === 1) return [];
    if (resumeFix !== null) return this.endStop(fixes.indexOf(resumeFix));
    const hasMovedOn =
      this.stoppedSinceMs === null &&
      measureDisplacementM(fixes[0], fixes[fixes.length - 1]) >= MAX_STOP_RADIUS_M;
    return hasMovedOn ? this.releaseMovement() : this.releaseStop();
  }

  /** The time from which the displayed timer runs on. Null while a standstill is displayed. */
  getTimerStartMs(): number | null {
    const { fixes, stoppedSinceMs, resumeFix } = this;
    if (stoppedSinceMs === null) return fixes[0].t;
    if (resumeFix !== null) return resumeFix.t;
    return fixes[fixes.length - 1].t - stoppedSinceMs < STOP_WINDOW_MS ? stoppedSinceMs : null;
  }

  private addMeasuredGap(fix: RunFix): ClassifiedFix[] {
    this.fixes.push(fix);
    return fix.gapMovingMs === 0 ? this.releaseStop() : this.releaseMovement();
  }

  private detectStop(fix: RunFix): ClassifiedFix[] {
    if (this.continuesMovement(fix)) return this.releaseMovement();
    const { fixes } = this;
    // A segment that does not begin with movement begins with a stop, however short.
    const window = this.lastMovement === null ? fixes : findStopWindow(fixes);
    if (window !== null) return this.beginStop(fixes.length - window.length);
    if (measureDisplacementM(fixes[0], fix) >= DEPARTURE_M) return this.releaseMovement();
    // Jitter can be too wide for any window, and still lead nowhere.
    const isOverdue = computeReachM(MIN_MOVING_SPEED_MPS, fix.t - fixes[0].t) >= DEPARTURE_M;
    return isOverdue ? this.beginStop(0) : [];
  }

  private beginStop(arrivalIndex: number): ClassifiedFix[] {
    const movingFixes = this.releaseFixes(arrivalIndex, false);
    this.stoppedSinceMs = this.fixes[0].t;
    return [...movingFixes, ...this.detectDeparture(this.fixes[this.fixes.length - 1])];
  }

  /** Whether the runner has gone on in the same direction, at no less than half the speed. */
  private continuesMovement(fix: RunFix): boolean {
    const origin = this.fixes[0];
    if (this.lastMovement === null) return measureSpeedMps(origin, fix) >= STOP_SPEED_MPS;
    const { from, distanceM } = this.lastMovement;
    const lastSpeedMps = (distanceM * 1000) / (origin.t - from.t);
    const speedMps = ((measureDisplacementM(from, fix) - distanceM) * 1000) / (fix.t - origin.t);
    return speedMps >= lastSpeedMps / 2 && speedMps >= MIN_MOVING_SPEED_MPS;
  }

  private detectDeparture(fix: RunFix): ClassifiedFix[] {
    const { fixes } = this;
    const speedMps = measureSpeedMps(fixes[0], fix);
    if (speedMps < MIN_MOVING_SPEED_MPS) return this.releaseStop();
    this.resumeFix = findStopWindow(fixes) ? null : (this.resumeFix ?? findResumeFix(fixes));
    const departureM = speedMps < STOP_SPEED_MPS ? SLOW_DEPARTURE_M : DEPARTURE_M;
    const hasDeparted =
      measureDisplacementM(fixes[0], fix) >= departureM && fix.t - fixes[0].t >= RESUME_WINDOW_MS;
    return hasDeparted ? this.endStop(findSetOffIndex(fixes)) : [];
  }

  private releaseStop(): ClassifiedFix[] {
    this.stoppedSinceMs ??= this.fixes[0].t;
    return this.releaseFixes(this.fixes.length - 1, true);
  }

  private endStop(setOffIndex: number): ClassifiedFix[] {
    return [...this.releaseFixes(setOffIndex, true), ...this.releaseMovement()];
  }

  private releaseMovement(): ClassifiedFix[] {
    const { fixes } = this;
    const from = fixes[fixes.length - 2];
    this.lastMovement = { from, distanceM: measureDisplacementM(from, fixes[fixes.length - 1]) };
    this.stoppedSinceMs = null;
    return this.releaseFixes(fixes.length - 1, false);
  }

  /** Classifies the first fixCount withheld fixes. */
  private releaseFixes(fixCount: number, isStopped: boolean): ClassifiedFix[] {
    const classifiedFixes: ClassifiedFix[] = [];
    for (let index = 1; index <= fixCount; index += 1) {
      classifiedFixes.push({ fix: this.fixes[index], isStopped });
    }
    this.fixes = this.fixes.slice(fixCount);
    this.resumeFix = null;
    return classifiedFixes;
  }
}
