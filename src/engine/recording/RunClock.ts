import type { GeoPoint } from '../../types/geo';
import type { Sample } from '../../types/sample';
import { findSampleIndex } from '../findSampleIndex';
import { computeDistanceM } from '../geo/distance';
import { extendSequence, isTimeInRange, MAX_SPEED_MPS } from './fixValidation';

const REBASE_FIX_COUNT = 5;
/** A smaller step back of the clock only costs its own duration. */
const MIN_REBASE_AGE_MS = 5000;
/** Location services deliver a delayed or cached fix within this time. */
const MAX_DELIVERY_DELAY_MS = 600_000;
const STALE_FIX_RADIUS_M = 15;
/** How far an unchanged clock can be from the time of the last event. */
const MAX_CLOCK_SKEW_MS = 30_000;

/** Whether an old fix describes where the runner was at its time, so that the clock is right. */
function isStaleFix(fix: GeoPoint, ageMs: number, samples: readonly Sample[]): boolean {
  const canBeDelayed = ageMs <= MAX_DELIVERY_DELAY_MS;
  const nextIndex = findSampleIndex(samples, 't', fix.t + 1);
  if (nextIndex === 0) return canBeDelayed;
  const previous = samples[nextIndex - 1];
  const distanceM = computeDistanceM(previous, fix);
  if (!canBeDelayed) return previous.t === fix.t && distanceM === 0;
  const isWithinSegment =
    nextIndex < samples.length && samples[nextIndex].segmentIndex === previous.segmentIndex;
  const reachM = isWithinSegment ? (MAX_SPEED_MPS * (fix.t - previous.t)) / 1000 : 0;
  return distanceM <= STALE_FIX_RADIUS_M + reachM;
}

/** Maps fix times and system times to run time, which continues when a clock is set back. */
export class RunClock {
  private offsetMs = 0;
  private olderFixes: GeoPoint[] = [];

  constructor(
    public lastEventMs: number,
    private lastFixMs: number | null,
  ) {}

  /** The system clock can move with the fixes' clock or apart from it, so the offset may not apply. */
  convertSystemTime(systemMs: number): number {
    if (!isTimeInRange(systemMs)) return this.lastEventMs;
    const isUnchanged = systemMs >= this.lastEventMs - this.getSkewToleranceMs();
    return Math.max(this.lastEventMs, Math.round(systemMs) + (isUnchanged ? 0 : this.offsetMs));
  }

  /**
   * Returns the fixes that are ready, in run time: none for an old fix, and all the withheld
   * ones when `rawFix` confirms that the clock was set back.
   */
  convertFix(rawFix: GeoPoint, samples: readonly Sample[]): GeoPoint[] {
    const isClockRestored = Math.abs(rawFix.t - this.lastEventMs) < this.getSkewToleranceMs();
    if (isClockRestored) this.offsetMs = 0;
    const fix = this.offsetMs === 0 ? rawFix : { ...rawFix, t: rawFix.t + this.offsetMs };
    const ageMs = this.lastEventMs - fix.t;
    if (this.lastFixMs === null) return ageMs > 0 ? [] : [fix];
    if (fix.t > this.lastFixMs && ageMs <= MAX_DELIVERY_DELAY_MS) {
      this.olderFixes = [];
      return [fix];
    }
    if (ageMs < MIN_REBASE_AGE_MS || isStaleFix(fix, ageMs, samples)) return [];
    this.olderFixes = extendSequence(this.olderFixes, fix);
    return this.olderFixes.length < REBASE_FIX_COUNT ? [] : this.rebaseOlderFixes();
  }

  recordCommand(timeMs: number): void {
    this.lastEventMs = timeMs;
    this.olderFixes = [];
  }

  recordFix(timeMs: number): void {
    this.lastEventMs = Math.max(this.lastEventMs, timeMs);
    this.lastFixMs = timeMs;
  }

  private getSkewToleranceMs(): number {
    return Math.min(MAX_CLOCK_SKEW_MS, this.offsetMs / 2);
  }

  /** Shifts the older fixes so that the first one follows the last event by one fix interval. */
  private rebaseOlderFixes(): GeoPoint[] {
    const fixes = this.olderFixes;
    const intervalMs = fixes[1].t - fixes[0].t;
    const shiftMs = this.lastEventMs + intervalMs - fixes[0].t;
    this.offsetMs += shiftMs;
    this.olderFixes = [];
    return fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs }));
  }
}
