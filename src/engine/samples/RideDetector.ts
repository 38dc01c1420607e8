import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { isUnmeasuredPause } from './intervals';
import { RunnerSpeed } from './RunnerSpeed';
import { computeReachM, MAX_SPEED_MPS } from './speed';

const MIN_RIDE_MS = 60_000;
/** Only a world-class race gets further than this ahead of the speed limit, over any duration. */
const MAX_SURPLUS_M = 100;
/** GPS noise and an ordinary sprint give a smaller surplus than this. */
const SIGNIFICANT_SURPLUS_M = 25;
/** A runner recovers from such a surplus this slowly. A bus sets off again sooner. */
const RECOVERY_SPEED_MPS = 0.6;
/** The runner is on foot after this much more slow movement than fast. */
const ON_FOOT_MS = 60_000;

/** The interval between two adjacent stored samples. */
export interface TravelInterval {
  from: Sample;
  to: Sample;
  /** Unlike the difference in distM, it includes movement above MAX_SPEED_MPS. */
  distanceM: number;
  /** Its moving time where it has any, so that a wait in a signal gap does not hide a ride. */
  durationMs: number;
  /** Its speed less the speed limit. The interval is fast when this is positive. */
  excessMps: number;
}

/** A jump is faster than a person can run, but too short for a ride. */
export type Travel = 'onFoot' | 'ride' | 'jump';

/** Tells rides from running. It withholds each interval for as long as it may be part of a ride. */
export class RideDetector {
  /** True from the recognition of a ride until the runner is on foot again. */
  isRiding = false;
  private readonly runnerSpeed = new RunnerSpeed();
  private withheldIntervals: TravelInterval[] = [];
  /** How far the withheld intervals are ahead of the speed limit. */
  private surplusM = 0;
  private hasExceededSurplus = false;
  /** How long the withheld intervals move faster and slower than the speed limit. */
  private fastMs = 0;
  private slowMs = 0;

  /** onInterval receives each interval once it is decided, in order. */
  constructor(private readonly onInterval: (interval: TravelInterval, travel: Travel) => void) {}

  addInterval(from: Sample, to: Sample): void {
    const interval = this.createInterval(from, to);
    if (to.segmentIndex !== from.segmentIndex) {
      this.flushIntervals();
      // A manual pause is left out already, but a crash can hide a ride.
      if (!isUnmeasuredPause(from, to)) return this.onInterval(interval, 'onFoot');
    }
    const isUndecided = this.isRiding || this.withheldIntervals.length > 0;
    if (!isUndecided && interval.excessMps <= 0) return this.releaseOnFoot(interval);

    this.withheldIntervals.push(interval);
    this.updateSurplus(interval);
    const hasRecovered = this.surplusM === 0 && !this.isRiding;
    if (this.confirmsRide(interval)) this.releaseRide();
    else if (hasRecovered || this.slowMs - this.fastMs >= ON_FOOT_MS) this.flushIntervals();
  }

  /** Decides that no ride follows the withheld intervals. */
  flushIntervals(): void {
    for (const interval of this.withheldIntervals) {
      if (this.hasExceededSurplus && interval.excessMps > 0) this.onInterval(interval, 'jump');
      else this.releaseOnFoot(interval);
    }
    this.resetEvidence(false);
  }

  private createInterval(from: Sample, to: Sample): TravelInterval {
    const isTimed = to.movingMs > from.movingMs && to.segmentIndex === from.segmentIndex;
    const durationMs = isTimed ? to.movingMs - from.movingMs : to.t - from.t;
    const countedM = to.distM - from.distM;
    const isCounted = countedM > 0 && durationMs < MIN_RIDE_MS;
    const distanceM = isCounted ? countedM : Math.max(countedM, computeDistanceM(from, to));
    // The cap keeps one position error from counting as a long fast stretch.
    const speedMps = Math.min(MAX_SPEED_MPS, (distanceM * 1000) / durationMs);
    const excessMps = speedMps - this.runnerSpeed.readLimitMps(from, to, durationMs);
    return { from, to, distanceM, durationMs, excessMps };
  }

  private updateSurplus({ from, to, durationMs, excessMps }: TravelInterval): void {
    if (excessMps > 0) this.fastMs += durationMs;
    else if (to.distM > from.distM) this.slowMs += durationMs;
    const isRecovering = this.surplusM > SIGNIFICANT_SURPLUS_M;
    const gainMps = isRecovering ? Math.max(excessMps, -RECOVERY_SPEED_MPS) : excessMps;
    this.surplusM = Math.max(0, this.surplusM + computeReachM(gainMps, durationMs));
    this.hasExceededSurplus ||= this.surplusM > MAX_SURPLUS_M;
  }

  private confirmsRide({ durationMs, excessMps }: TravelInterval): boolean {
    if (excessMps <= 0) return false;
    if (durationMs >= MIN_RIDE_MS) return true;
    return this.isRiding
      ? this.withheldIntervals.length === 1 || this.surplusM > SIGNIFICANT_SURPLUS_M
      : this.hasExceededSurplus && this.fastMs >= MIN_RIDE_MS;
  }

  private releaseRide(): void {
    for (const interval of this.withheldIntervals) this.onInterval(interval, 'ride');
    this.resetEvidence(true);
  }

  private releaseOnFoot(interval: TravelInterval): void {
    const { from, to, durationMs } = interval;
    if (to.distM > from.distM) this.runnerSpeed.addMovement(from, to, durationMs);
    this.onInterval(interval, 'onFoot');
  }

  private resetEvidence(isRiding: boolean): void {
    this.isRiding = isRiding;
    this.withheldIntervals = [];
    this.surplusM = 0;
    this.hasExceededSurplus = false;
    this.fastMs = 0;
    this.slowMs = 0;
  }
}
