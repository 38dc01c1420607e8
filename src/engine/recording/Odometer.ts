import type { Coordinate } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { MAX_SPEED_MPS } from '../samples/speed';
import { MAX_ACCURACY_M } from './gpsState';
import type { RunFix } from './RunFix';

/** A receiver that lags catches up within about this time. */
const LAG_MEMORY_MS = 120_000;
/** GPS error can put a position this far ahead of where the usual speed leads. */
const MAX_LEAD_M = 40;

/** Sums the distance of a run, and separately the distance that is moved during its pauses. */
export class Odometer {
  /** Where pausedDistanceM was last measured. Null while nothing is known, as after a crash. */
  private pausePosition: Coordinate | null = null;
  /** How far the recent positions are behind the usual speed. */
  private lagM = 0;
  private firstDeviceDistanceM: number | null = null;

  constructor(
    public distanceM: number,
    public pausedDistanceM: number,
  ) {}

  /** A jump counts only if the lag of the positions before it, behind usualSpeedMps, explains it. */
  addMovement(to: RunFix, durationMs: number, usualSpeedMps: number): void {
    if (to.deviceDistanceM !== null) return this.readDeviceDistance(to.deviceDistanceM);
    const remainingLagM = (this.lagM * LAG_MEMORY_MS) / (LAG_MEMORY_MS + durationMs);
    const expectedM = remainingLagM + (usualSpeedMps * durationMs) / 1000;
    const isJump = to.stepM * 1000 > MAX_SPEED_MPS * durationMs;
    if (!isJump || to.stepM <= expectedM + MAX_LEAD_M) this.distanceM += to.stepM;
    // Consecutive jumps share one MAX_LEAD_M, so a vehicle's do not count.
    this.lagM = Math.max(isJump ? -MAX_LEAD_M : 0, expectedM - to.stepM);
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
