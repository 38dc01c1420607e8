import type { PermissionStatus } from '../../types/permission';
import type { Route } from '../../types/route';
import type { Run, RunSummary } from '../../types/run';

/** The status is that of the permission to write workouts. */
export interface HealthExporter {
  /** Shows no prompt. Health Connect reports an earlier refusal as `undetermined`. */
  getStatus(): Promise<PermissionStatus>;
  /** Prompts where the system still allows a prompt. */
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the health app's permissions, or its store page when it must be installed or updated. */
  openSettings(): Promise<void>;
  /**
   * Writes the run's kept part, with track, distance and heart rate where the runner allows each.
   * It replaces an export of the same run with an earlier updatedAt, even an unfinished one.
   */
  exportRun(run: Run, route: Route | null): Promise<void>;
  /** Deletes what exportRun wrote for the run. */
  deleteWorkout(run: RunSummary): Promise<void>;
}
