import type { Sample } from '../../types/sample';
import { interpolateTable } from '../interpolation';
import { roundToSecond } from '../recording/rounding';
import { DistanceProfile } from '../records/DistanceProfile';

/** Times the first distanceM of a run by elapsed time, from the moment that the runner sets off. */
export class DistanceTimer {
  /** It falls when a surge turns out to be a position error. */
  progressM = 0;
  /** The race time in whole seconds. Null until distanceM is reached. */
  finishMs: number | null = null;
  lastSampleMs = 0;
  private readonly profile = new DistanceProfile();
  private startMs = 0;

  constructor(private readonly distanceM: number) {}

  addSample(sample: Sample): void {
    if (this.finishMs !== null) return;
    const { profile, distanceM } = this;
    profile.addSample(sample);
    const errorM = profile.getPendingErrorM();
    this.progressM = Math.min(distanceM, profile.progressM[profile.progressM.length - 1] - errorM);
    this.lastSampleMs = sample.t;
    if (sample.distM === 0) this.startMs = sample.t;
    if (this.progressM < distanceM) return;
    const endMs = interpolateTable(profile.progressM, profile.timeMs, distanceM + errorM);
    this.finishMs = roundToSecond(endMs - this.startMs);
  }

  getElapsedMs(timeMs: number): number {
    return this.progressM === 0 ? 0 : timeMs - this.startMs;
  }
}
