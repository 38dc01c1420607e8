import type { Coordinate } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { MAX_SPEED_MPS } from '../samples/speed';
import { MAX_ACCURACY_M } from './gpsState';
import type { RunFix } from './RunFix';

/** Sums the distance of a run, and separately the distance that is moved during its pauses. */
export class Odometer {
  /** Where pausedDistanceM was last measured. Null while nothing is known, as after a crash. */
  private pausePosition: Coordinate | null = null;
  private firstDeviceDistanceM: number | null = null;

  constructor(
    public distanceM: number,
    public pausedDistanceM: number,
  ) {}

  addMovement(to: RunFix, durationMs: number): void {
    if (to.deviceDistanceM !== null) this.readDeviceDistance(to.deviceDistanceM);
    else if (to.stepM * 1000 <= MAX_SPEED_MPS * durationMs) this.distanceM += to.stepM;
  }

  beginPause(position: Coordinate): void {
    this.pausePosition = position;
  }

  addPausedFix(fix: RunFix): void {
    // Long steps keep the jitter of a long pause from adding up to a lap.
    this.addPausedStep(fix, MAX_ACCURACY_M);
  }

  beginSegment(fix: RunFix): void {
    this.addPausedStep(fix, 0);
    if (fix.deviceDistanceM !== null) this.readDeviceDistance(fix.deviceDistanceM);
  }

  /** A device's distance does not depend on the positions, so its next reading restores it. */
  discardPositions(): void {
    this.distanceM = 0;
    this.pausedDistanceM = 0;
    this.pausePosition = null;
  }

  private addPausedStep(position: Coordinate, minStepM: number): void {
    if (this.pausePosition === null) return;
    const stepM = computeDistanceM(this.pausePosition, position);
    if (stepM < minStepM) return;
    this.pausedDistanceM += stepM;
    this.pausePosition = position;
  }

  private readDeviceDistance(deviceDistanceM: number): void {
    this.firstDeviceDistanceM ??= deviceDistanceM;
    this.distanceM = deviceDistanceM - this.firstDeviceDistanceM;
  }
}
