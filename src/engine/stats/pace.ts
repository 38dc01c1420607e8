import type { Sample } from '../../types/sample';
import { STOP_SPEED_MPS } from '../samples/speed';

const CURRENT_PACE_WINDOW_MS = 30_000;
/** Over a shorter distance, GPS error dominates the pace. */
const MIN_PACE_DISTANCE_M = 5;
const MAX_PACE_S_PER_KM = 1000 / STOP_SPEED_MPS;

/** Milliseconds per metre equal seconds per kilometre. Null when there is too little to measure. */
export function computePaceSPerKm(movingMs: number, distanceM: number): number | null {
  return movingMs > 0 && distanceM >= MIN_PACE_DISTANCE_M ? movingMs / distanceM : null;
}

/** The pace over the last 30 s of moving time. */
export class PaceWindow {
  private readonly samples: Sample[] = [];

  addSample(sample: Sample): void {
    const { samples } = this;
    const isAutoPaused =
      samples.length > 0 && samples[samples.length - 1].movingMs === sample.movingMs;
    if (isAutoPaused) samples.pop();
    samples.push(sample);
    while (samples.length > 1 && sample.movingMs - samples[1].movingMs >= CURRENT_PACE_WINDOW_MS) {
      samples.shift();
    }
  }

  /** Null at a standstill. */
  getPaceSPerKm(): number | null {
    if (this.samples.length === 0) return null;
    const first = this.samples[0];
    const last = this.samples[this.samples.length - 1];
    const pace = computePaceSPerKm(last.movingMs - first.movingMs, last.distM - first.distM);
    return pace !== null && pace <= MAX_PACE_S_PER_KM ? pace : null;
  }
}
