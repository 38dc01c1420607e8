import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { interpolateTable } from '../interpolation';
import { isUnmeasuredPause } from '../samples/intervals';
import { isPositionError, MIN_SURGE_SPEED_MPS, type Surge } from './surges';

/** Speed is measured over this long, which evens out late and repeated fixes. */
const SPEED_WINDOW_MS = 5000;
/** A surge is compared with this time on either side, and is over once that time has passed. */
const CONTEXT_MS = 30_000;
/** A shorter distance says too little about the runner's speed. */
const MIN_CONTEXT_M = 100;
/** After a longer interruption, the runner may have travelled by other means. */
const MAX_BRIDGED_MS = 300_000;

function computeAverageSpeedMps({ distM, movingMs }: Sample): number {
  return (distM * 1000) / Math.max(CONTEXT_MS, movingMs);
}

/** Across a crash, the straight line counts as far as the runner's average speed explains it. */
function measureIntervalM(from: Sample, to: Sample): number {
  const durationMs = to.t - from.t;
  if (!isUnmeasuredPause(from, to) || durationMs > MAX_BRIDGED_MS) return to.distM - from.distM;
  return Math.min(computeDistanceM(from, to), (computeAverageSpeedMps(from) * durationMs) / 1000);
}

/**
 * The distance that records and distance races count, against elapsed time. Unlike the workout
 * distance, it leaves out position errors at any speed, and includes the way run during a crash.
 */
export class DistanceProfile {
  /** One non-decreasing entry for each sample. Those of an open surge can still be corrected. */
  readonly progressM: number[] = [];
  /** Milliseconds since the Unix epoch. */
  readonly timeMs: number[] = [];
  private readonly samples: Sample[] = [];
  private windowIndex = 0;
  private surge: Surge | null = null;

  static fromSamples(samples: readonly Sample[]): DistanceProfile {
    const profile = new DistanceProfile();
    for (const sample of samples) profile.addSample(sample);
    profile.closeSurge();
    return profile;
  }

  addSample(sample: Sample): void {
    const { samples, progressM, timeMs } = this;
    const index = samples.length;
    progressM.push(
      index === 0 ? 0 : progressM[index - 1] + measureIntervalM(samples[index - 1], sample),
    );
    timeMs.push(sample.t);
    samples.push(sample);

    while (sample.t - timeMs[this.windowIndex + 1] >= SPEED_WINDOW_MS) this.windowIndex += 1;
    const windowM = progressM[index] - progressM[this.windowIndex];
    const speedMps =
      (windowM * 1000) / Math.max(SPEED_WINDOW_MS, sample.t - timeMs[this.windowIndex]);
    if (speedMps > MIN_SURGE_SPEED_MPS) {
      const { firstIndex = this.windowIndex, peakSpeedMps = 0 } = this.surge ?? {};
      this.surge = { firstIndex, lastIndex: index, peakSpeedMps: Math.max(peakSpeedMps, speedMps) };
    } else if (this.surge && sample.t - timeMs[this.surge.lastIndex] >= CONTEXT_MS) {
      this.closeSurge();
    }
  }

  /** The distance that the open surge would lose if the run ended now. */
  getPendingErrorM(): number {
    const { surge, samples, progressM, timeMs } = this;
    if (!surge) return 0;
    const speedMps = this.computeContextSpeedMps(surge);
    if (!isPositionError(surge, samples, speedMps)) return 0;
    const runM = (speedMps * (timeMs[surge.lastIndex] - timeMs[surge.firstIndex])) / 1000;
    return Math.max(0, progressM[surge.lastIndex] - progressM[surge.firstIndex] - runM);
  }

  /** Corrects the entries of the open surge. Call it after the last sample. */
  closeSurge(): void {
    const { surge, progressM } = this;
    const errorM = this.getPendingErrorM();
    this.surge = null;
    if (!surge || errorM === 0) return;
    const startM = progressM[surge.firstIndex];
    const lengthM = progressM[surge.lastIndex] - startM;
    for (let index = surge.firstIndex; index < progressM.length; index += 1) {
      progressM[index] -= errorM * Math.min(1, (progressM[index] - startM) / lengthM);
    }
  }

  /**
   * The highest of the runner's speeds just before the surge, just after it, and on average. At the
   * start of a run it is Infinity until the speed after the surge is known.
   */
  private computeContextSpeedMps({ firstIndex, lastIndex }: Surge): number {
    const { progressM, timeMs } = this;
    const first = this.samples[firstIndex];
    const endMs = timeMs[lastIndex] + CONTEXT_MS;
    if (first.distM < MIN_CONTEXT_M && timeMs[timeMs.length - 1] < endMs) return Infinity;
    const beforeM =
      progressM[firstIndex] - interpolateTable(timeMs, progressM, first.t - CONTEXT_MS);
    const afterM = interpolateTable(timeMs, progressM, endMs) - progressM[lastIndex];
    return Math.max((Math.max(beforeM, afterM) * 1000) / CONTEXT_MS, computeAverageSpeedMps(first));
  }
}
