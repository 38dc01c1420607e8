import type { GeoPoint } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { computeSpeedMps } from './fixValidation';
import { SIGNAL_GAP_MS } from './gpsState';

export const STOP_SPEED_MPS = 0.5;
export const STOP_WINDOW_MS = 5000;
const RESUME_SPEED_MPS = 1;
const RESUME_WINDOW_MS = 3000;
/** A turnaround has no displacement either, but its apex is further away than this. */
const MAX_STOP_RADIUS_M = 4;

/** Uses displacement over a window, because consecutive fixes jitter faster than STOP_SPEED_MPS. */
export class StandstillDetector {
  isStandstill = false;
  private window: GeoPoint[] = [];

  addFix(fix: GeoPoint): void {
    const hasChanged = this.isStandstill ? this.detectResume(fix) : this.detectStop(fix);
    if (!hasChanged) return;
    this.isStandstill = !this.isStandstill;
    this.window = [fix];
  }

  private detectStop(fix: GeoPoint): boolean {
    const isAfterGap = this.window.length > 0 && fix.t - this.getLastFix().t >= SIGNAL_GAP_MS;
    if (isAfterGap) this.window = [];
    return (
      this.advanceWindow(fix, STOP_WINDOW_MS) &&
      computeSpeedMps(this.window[0], fix) < STOP_SPEED_MPS &&
      this.window.slice(1).every((other) => computeDistanceM(other, fix) < MAX_STOP_RADIUS_M)
    );
  }

  private detectResume(fix: GeoPoint): boolean {
    if (computeSpeedMps(this.getLastFix(), fix) <= RESUME_SPEED_MPS) this.window = [];
    return (
      this.advanceWindow(fix, RESUME_WINDOW_MS) &&
      computeSpeedMps(this.window[0], fix) > RESUME_SPEED_MPS
    );
  }

  /** Keeps the fewest fixes that span durationMs, and returns whether they span it yet. */
  private advanceWindow(fix: GeoPoint, durationMs: number): boolean {
    this.window.push(fix);
    while (this.window.length > 1 && fix.t - this.window[1].t >= durationMs) this.window.shift();
    return fix.t - this.window[0].t >= durationMs;
  }

  private getLastFix(): GeoPoint {
    return this.window[this.window.length - 1];
  }
}
