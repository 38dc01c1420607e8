import type { PermissionStatus } from '../../types/permission';

export interface StepInterval {
  stepCount: number;
  durationMs: number;
}

export interface StepCounter {
  /** Shows no prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Prompts only while the permission is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Counting continues while the screen is locked. */
  startCounting(): Promise<void>;
  /** Resolves to the steps of a recent interval, or to null when the sensor has nothing new. */
  readRecentSteps(nowMs: number): Promise<StepInterval | null>;
  stopCounting(): Promise<void>;
}
