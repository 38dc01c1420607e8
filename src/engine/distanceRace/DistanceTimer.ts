import type { Sample } from '../../types/sample';
import { interpolateLinear } from '../interpolation';
import { roundToSecond } from '../recording/rounding';

/** Times the first distanceM of a run by elapsed time, from the moment that the runner sets off. */
export class DistanceTimer {
  progressM = 0;
  /** The race time in whole seconds. Null until distanceM is reached. */
  finishMs: number | null = null;
  lastSampleMs = 0;
  private startMs = 0;

  constructor(private readonly distanceM: number) {}

  addSample({ t, distM }: Sample): void {
    if (this.finishMs !== null) return;
    if (distM === 0) this.startMs = t;
    if (distM >= this.distanceM) {
      const fraction = (this.distanceM - this.progressM) / (distM - this.progressM);
      this.finishMs = roundToSecond(
        interpolateLinear(this.lastSampleMs, t, fraction) - this.startMs,
      );
    }
    this.progressM = Math.min(distM, this.distanceM);
    this.lastSampleMs = t;
  }

  getElapsedMs(timeMs: number): number {
    return this.progressM === 0 ? 0 : timeMs - this.startMs;
  }
}
