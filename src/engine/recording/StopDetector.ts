import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { SIGNAL_GAP_MS } from './gpsState';
import { measureDisplacementM, measureSpeedMps, type RunFix } from './RunFix';
import {
  findSetOffIndex,
  findResumeFix,
  findStopWindow,
  MAX_STOP_RADIUS_M,
  RESUME_WINDOW_MS,
} from './stopWindows';

/** A slower advance is GPS drift, however far it leads. */
const MIN_MOVING_SPEED_MPS = 0.3;
/** The runner has left a position at this distance, which GPS drift seldom covers quickly. */
const DEPARTURE_M = 10;
/** Below STOP_SPEED_MPS, it takes this distance. */
const SLOW_DEPARTURE_M = 15;
/** GPS noise holds back a slow walker by up to this distance, so a stop must cost more. */
const NOISE_MARGIN_M = 2.5;
/** GPS jitter is seldom this fast, so a segment whose first interval is has begun in motion. */
const FLYING_START_SPEED_MPS = 2.5;

/** The interval that ends at `fix`. */
export interface ClassifiedFix {
  fix: RunFix;
  isStopped: boolean;
}

/** Classifies intervals as moving or stopped. It withholds each fix until its class is certain. */
export class StopDetector {
  /** Null while the runner is moving. */
  stoppedSinceMs: number | null = null;
  /** During a stop, the fix from which the runner seems to move. Null at a standstill. */
  resumeFix: RunFix | null = null;
  /** The last classified fix, followed by the withheld ones. */
  private fixes: RunFix[];
  /** The last moving interval ends at fixes[0]. Null before the first one. */
  private lastMovement: { from: RunFix; distanceM: number } | null = null;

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

  private addMeasuredGap(fix: RunFix): ClassifiedFix[] {
    this.fixes.push(fix);
    return fix.gapMovingMs === 0 ? this.releaseStop() : this.releaseMovement();
  }

  private detectStop(fix: RunFix): ClassifiedFix[] {
    if (this.continuesMovement(fix)) return this.releaseMovement();
    const { fixes } = this;
    if (this.lastMovement === null) {
      // Any other segment begins with a stop, however short, which is not displayed yet.
      this.stoppedSinceMs = fixes[0].t;
      this.resumeFix = fixes[0];
      return this.detectDeparture(fix);
    }
    const window = findStopWindow(fixes);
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
    if (this.lastMovement === null) return measureSpeedMps(origin, fix) >= FLYING_START_SPEED_MPS;
    const { from, distanceM } = this.lastMovement;
    const lastSpeedMps = (distanceM * 1000) / (origin.t - from.t);
    const speedMps = ((measureDisplacementM(from, fix) - distanceM) * 1000) / (fix.t - origin.t);
    return speedMps >= lastSpeedMps / 2 && speedMps >= MIN_MOVING_SPEED_MPS;
  }

  private detectDeparture(fix: RunFix): ClassifiedFix[] {
    const { fixes } = this;
    const distanceM = measureDisplacementM(fixes[0], fix);
    const durationMs = fix.t - fixes[0].t;
    const marginM = fixes[0].t === this.stoppedSinceMs ? NOISE_MARGIN_M : 0;
    if (distanceM + marginM < computeReachM(MIN_MOVING_SPEED_MPS, durationMs)) {
      return this.releaseStop();
    }
    this.resumeFix = findStopWindow(fixes) ? null : (this.resumeFix ?? findResumeFix(fixes));
    const isSlow = distanceM < computeReachM(STOP_SPEED_MPS, durationMs);
    const hasDeparted =
      distanceM >= (isSlow ? SLOW_DEPARTURE_M : DEPARTURE_M) && durationMs >= RESUME_WINDOW_MS;
    if (!hasDeparted) return [];
    const setOffIndex = findSetOffIndex(fixes, marginM);
    return this.endStop(setOffIndex === 1 && this.isTurnaround(fix) ? 0 : setOffIndex);
  }

  /** A turnaround midway between two sparse fixes looks like a stop of one interval. */
  private isTurnaround(fix: RunFix): boolean {
    const { fixes, lastMovement } = this;
    if (lastMovement === null || fixes[0].t !== this.stoppedSinceMs) return false;
    const isHeadingBack =
      measureDisplacementM(lastMovement.from, fix) < measureDisplacementM(fixes[0], fix);
    return isHeadingBack && fixes[1].t - fixes[0].t < SIGNAL_GAP_MS;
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
