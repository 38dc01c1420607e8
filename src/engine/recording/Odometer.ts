import type { Coordinate } from '../../types/geo';
import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';

/** Sums steps from the last counted position. A step below minStepM waits for a later position. */
export class Odometer {
  distM: number;
  pausedDistM: number;
  private countedPosition: Coordinate | null;

  constructor(lastSample: Sample | null) {
    this.distM = lastSample?.distM ?? 0;
    this.pausedDistM = lastSample?.pausedDistM ?? 0;
    this.countedPosition = lastSample;
  }

  addStep(position: Coordinate, minStepM: number): void {
    this.distM += this.consumeStepM(position, minStepM);
  }

  addPausedStep(position: Coordinate, minStepM: number): void {
    this.pausedDistM += this.consumeStepM(position, minStepM);
  }

  private consumeStepM(position: Coordinate, minStepM: number): number {
    this.countedPosition ??= position;
    const stepM = computeDistanceM(this.countedPosition, position);
    if (stepM < minStepM) return 0;
    this.countedPosition = position;
    return stepM;
  }
}
