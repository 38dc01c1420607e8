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

/** The pace over the last 30 s of moving time in a growing array of samples. */
export class PaceWindow {
  private firstIndex = 0;

  constructor(private readonly samples: readonly Sample[]) {}

  /** Null at a standstill. */
  getPaceSPerKm(): number | null {
    const { samples } = this;
    if (samples.length < 2) return null;
    const last = samples[samples.length - 1];
    while (last.movingMs - samples[this.firstIndex + 1].movingMs >= CURRENT_PACE_WINDOW_MS) {
      this.firstIndex += 1;
    }
    const first = samples[this.firstIndex];
    const pace = computePaceSPerKm(last.movingMs - first.movingMs, last.distM - first.distM);
    return pace !== null && pace <= MAX_PACE_S_PER_KM ? pace : null;
  }
}
