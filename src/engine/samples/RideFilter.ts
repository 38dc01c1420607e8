import type { Sample } from '../../types/sample';
import type { Ride } from '../../types/sampleSelection';
import { RideDetector, type Travel, type TravelInterval } from './RideDetector';
import { shiftTotals, type SampleTotals } from './shiftTotals';

/** Turns stored samples into kept samples, in which each ride looks like a manual pause. */
export class RideFilter {
  readonly keptSamples: Sample[] = [];
  readonly rides: Ride[] = [];
  /** What is added to the stored totals. Null until something is left out. */
  offsets: SampleTotals | null = null;
  private readonly detector = new RideDetector((interval, travel) =>
    travel === 'ride' ? this.extendRide(interval) : this.keepInterval(interval, travel),
  );
  private lastSample: Sample | null = null;
  /** The last of `rides`, until a kept interval follows it. */
  private openRide: Ride | null = null;

  get isRiding(): boolean {
    return this.detector.isRiding;
  }

  get lastRide(): Ride | null {
    return this.rides.length === 0 ? null : this.rides[this.rides.length - 1];
  }

  /** The kept distance. Withheld samples count, unless they follow a ride. */
  getDistanceM(): number {
    return this.convertTotal('distM', this.lastSample?.distM ?? 0);
  }

  getMovingMs(storedMovingMs: number): number {
    return this.convertTotal('movingMs', storedMovingMs);
  }

  addSample(sample: Sample): void {
    if (this.lastSample === null) this.keptSamples.push(sample);
    else this.detector.addInterval(this.lastSample, sample);
    this.lastSample = sample;
  }

  /** Decides the withheld samples, as at the end of a run. */
  flushSamples(): void {
    this.detector.flushIntervals();
  }

  private convertTotal(field: 'distM' | 'movingMs', storedTotal: number): number {
    if (this.offsets === null) return storedTotal;
    if (this.isRiding) return this.keptSamples[this.keptSamples.length - 1][field];
    return storedTotal + this.offsets[field];
  }

  private extendRide({ from, to, distanceM }: TravelInterval): void {
    const offsets = this.getOffsets();
    if (this.openRide === null) {
      this.openRide = { startMs: from.t, endMs: to.t, distanceM: 0 };
      this.rides.push(this.openRide);
      offsets.segmentIndex += 1;
    }
    this.openRide.endMs = to.t;
    this.openRide.distanceM += distanceM;
    offsets.distM -= to.distM - from.distM;
    offsets.movingMs -= to.movingMs - from.movingMs;
    offsets.pausedDistM += distanceM;
  }

  private keepInterval({ from, to }: TravelInterval, travel: Travel): void {
    if (this.openRide !== null) this.keepSample(from);
    this.openRide = null;
    if (travel === 'jump') this.getOffsets().distM -= to.distM - from.distM;
    this.keepSample(to);
  }

  private keepSample(sample: Sample): void {
    this.keptSamples.push(this.offsets === null ? sample : shiftTotals(sample, this.offsets));
  }

  private getOffsets(): SampleTotals {
    this.offsets ??= { distM: 0, movingMs: 0, segmentIndex: 0, pausedDistM: 0 };
    return this.offsets;
  }
}
