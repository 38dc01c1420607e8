import { millisecondsInMinute } from 'date-fns/constants';
import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { isUnmeasuredPause } from './intervals';
import {
  computeReachM,
  MAX_SPEED_MPS,
  MAX_SUSTAINED_SPEED_MPS,
  MIN_RUNNING_CADENCE,
} from './speed';

const MIN_RIDE_MS = 60_000;
/** No runner gets further than this ahead of MAX_SUSTAINED_SPEED_MPS, over any duration. */
const MAX_SURPLUS_M = 150;
/** After a ride, this surplus shows that the vehicle has set off again. GPS noise gives less. */
const CONTINUATION_SURPLUS_M = 20;
/** A stop reduces the surplus slowly, so that a bus adds up and sprints with rests do not. */
const RECOVERY_SPEED_MPS = 1;
/** This much moving time without a fast stretch ends a ride. */
const ON_FOOT_MS = 60_000;

/** A signal gap is a ride above both this speed and a multiple of the runner's fastest minute. */
const MIN_GAP_RIDE_SPEED_MPS = 4.5;
const GAP_RIDE_SPEED_RATIO = 1.4;

/** The interval between two adjacent stored samples. */
export interface TravelInterval {
  from: Sample;
  to: Sample;
  /** Unlike the difference in distM, it includes movement above MAX_SPEED_MPS. */
  distanceM: number;
  /** Whether it exceeds MAX_SUSTAINED_SPEED_MPS. */
  isFast: boolean;
  /** A jump is faster than a person can run, but too short for a ride. */
  travel: 'onFoot' | 'ride' | 'jump';
}

function createInterval(from: Sample, to: Sample): TravelInterval {
  const durationMs = to.t - from.t;
  const countedM = to.distM - from.distM;
  const isCounted = countedM > 0 && durationMs < MIN_RIDE_MS;
  const distanceM = isCounted ? countedM : Math.max(countedM, computeDistanceM(from, to));
  const isFast = distanceM * 1000 > MAX_SUSTAINED_SPEED_MPS * durationMs;
  return { from, to, distanceM, isFast, travel: 'onFoot' };
}

/** Tells rides from running. It withholds each interval for as long as it may be part of a ride. */
export class RideDetector {
  /** True from the recognition of a ride until the runner is on foot again. */
  isRiding = false;
  private pendingIntervals: TravelInterval[] = [];
  /** How far the pending intervals are ahead of MAX_SUSTAINED_SPEED_MPS. */
  private surplusM = 0;
  private hasExceededSurplus = false;
  /** How long the pending intervals move faster and slower than MAX_SUSTAINED_SPEED_MPS. */
  private fastMs = 0;
  private slowMs = 0;
  /** It is 0 until the runner has moved on foot for a minute. */
  private fastestMinuteMps = 0;
  private minute = { distanceM: 0, durationMs: 0 };

  /** onInterval receives each interval once it is decided, in order. */
  constructor(private readonly onInterval: (interval: TravelInterval) => void) {}

  addInterval(from: Sample, to: Sample): void {
    const interval = createInterval(from, to);
    const isUndecided = this.isRiding || this.pendingIntervals.length > 0;
    if (!isUndecided && !interval.isFast && to.t - from.t < MIN_RIDE_MS) {
      return this.releaseOnFoot(interval);
    }
    if (to.segmentIndex !== from.segmentIndex) {
      this.flushIntervals();
      // A manual pause is left out already, but a crash can hide a ride.
      if (!isUnmeasuredPause(from, to)) return this.onInterval(interval);
    }
    this.pendingIntervals.push(interval);
    this.updateSurplus(interval);
    if (this.confirmsRide(interval) || this.isRideInGap(interval)) this.releaseRide();
    else if (this.surplusM === 0 && (!this.isRiding || this.slowMs >= ON_FOOT_MS)) {
      this.flushIntervals();
    }
  }

  /** Decides that no ride follows the withheld intervals. */
  flushIntervals(): void {
    for (const interval of this.pendingIntervals) {
      if (this.hasExceededSurplus && interval.isFast)
        this.onInterval({ ...interval, travel: 'jump' });
      else this.releaseOnFoot(interval);
    }
    this.resetEvidence(false);
  }

  private releaseRide(): void {
    for (const interval of this.pendingIntervals) this.onInterval({ ...interval, travel: 'ride' });
    this.resetEvidence(true);
  }

  private releaseOnFoot(interval: TravelInterval): void {
    this.updateFastestMinute(interval);
    this.onInterval(interval);
  }

  private resetEvidence(isRiding: boolean): void {
    this.isRiding = isRiding;
    this.pendingIntervals = [];
    this.surplusM = 0;
    this.hasExceededSurplus = false;
    this.fastMs = 0;
    this.slowMs = 0;
  }

  private updateSurplus({ from, to, distanceM }: TravelInterval): void {
    const durationMs = to.t - from.t;
    // The cap keeps one position error from counting as a long fast stretch.
    const speedMps = Math.min(MAX_SPEED_MPS, (distanceM * 1000) / durationMs);
    let surplusMps = speedMps - MAX_SUSTAINED_SPEED_MPS;
    if (surplusMps > 0) this.fastMs += durationMs;
    else if (to.distM > from.distM) this.slowMs += durationMs;
    else surplusMps = -RECOVERY_SPEED_MPS;
    this.surplusM = Math.max(0, this.surplusM + computeReachM(surplusMps, durationMs));
    this.hasExceededSurplus ||= this.surplusM > MAX_SURPLUS_M;
  }

  private confirmsRide(interval: TravelInterval): boolean {
    if (!interval.isFast) return false;
    return this.isRiding
      ? this.pendingIntervals.length === 1 || this.surplusM > CONTINUATION_SURPLUS_M
      : this.hasExceededSurplus && this.fastMs >= MIN_RIDE_MS;
  }

  private isRideInGap({ from, to, distanceM }: TravelInterval): boolean {
    const durationMs = to.t - from.t;
    if (durationMs < MIN_RIDE_MS || this.fastestMinuteMps === 0) return false;
    const maxMps = Math.max(MIN_GAP_RIDE_SPEED_MPS, GAP_RIDE_SPEED_RATIO * this.fastestMinuteMps);
    return distanceM > computeReachM(maxMps, durationMs) && (to.cadence ?? 0) < MIN_RUNNING_CADENCE;
  }

  private updateFastestMinute({ from, to }: TravelInterval): void {
    if (to.distM === from.distM) return;
    const { minute } = this;
    minute.distanceM += to.distM - from.distM;
    minute.durationMs += to.t - from.t;
    if (minute.durationMs < millisecondsInMinute) return;
    const speedMps = (minute.distanceM * 1000) / minute.durationMs;
    this.fastestMinuteMps = Math.max(this.fastestMinuteMps, speedMps);
    this.minute = { distanceM: 0, durationMs: 0 };
  }
}
