import { Mutex } from 'async-mutex';
import type { AppLifecycle } from '../services/appLifecycle/AppLifecycle';
import { waitForForeground } from '../services/appLifecycle/waitForForeground';
import type { Clock } from '../services/clock/Clock';
import { TimeoutError, withTimeout } from '../services/clock/withTimeout';
import type { HealthExporter } from '../services/health/HealthExporter';
import type { PermissionStatus } from '../types/permission';
import type { HealthFailureReason, HealthStatus, RunSummary } from '../types/run';
import type { Library } from './Library';

const EXPORT_TIMEOUT_MS = 30_000;

export interface HealthExportDependencies {
  healthExporter: HealthExporter;
  appLifecycle: AppLifecycle;
  library: Library;
  clock: Clock;
  logError: (error: unknown) => void;
}

interface QueueListener {
  /** Receives the ids of the runs whose export is waiting or running. */
  onPendingChange: (runIds: readonly string[]) => void;
  /** Receives the permission that each export finds. */
  onPermission: (status: PermissionStatus) => Promise<void>;
}

/**
 * Exports runs one at a time, and only in the foreground: iOS suspends a background app until the
 * timeout has passed, and Apple Health cannot be read while the phone is locked.
 */
export class HealthExportQueue {
  private readonly mutex = new Mutex();
  private readonly pendingExports = new Set<{ runId: string; hasStarted: boolean }>();

  constructor(
    private readonly dependencies: HealthExportDependencies,
    private readonly listener: QueueListener,
  ) {}

  /** Shows no prompt. The outcome is stored on the run, and only a failure to store it rejects. */
  async queueExport(runId: string): Promise<void> {
    if (this.isWaiting(runId)) return;
    const pendingExport = { runId, hasStarted: false };
    this.pendingExports.add(pendingExport);
    this.publishPendingRunIds();
    try {
      await this.saveStatus(runId, 'exporting');
      await this.mutex.runExclusive(async () => {
        await waitForForeground(this.dependencies.appLifecycle);
        pendingExport.hasStarted = true;
        await this.exportRun(runId);
      });
    } finally {
      this.pendingExports.delete(pendingExport);
      this.publishPendingRunIds();
    }
  }

  /** Deletes the run's workout after the exports that are already queued. */
  queueDeletion(run: RunSummary): Promise<void> {
    const { appLifecycle, healthExporter, clock } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      await waitForForeground(appLifecycle);
      await withTimeout(healthExporter.deleteWorkout(run), EXPORT_TIMEOUT_MS, clock);
    });
  }

  /**
   * Queues the exports that the previous process left waiting. The one that it had started is
   * marked as failed instead, so that an export that crashes the app cannot do so at every launch.
   */
  async recoverExports(): Promise<void> {
    const { library, logError } = this.dependencies;
    const pendingRunIds = this.listPendingRunIds();
    const unfinishedRuns = library
      .getContents()
      .runs.filter((run) => run.healthStatus === 'exporting' && !pendingRunIds.includes(run.id));
    for (const { id, healthFailureReason } of unfinishedRuns) {
      if (healthFailureReason === null) this.queueExport(id).catch(logError);
      else await this.saveStatus(id, 'failed', healthFailureReason);
    }
  }

  private async exportRun(runId: string): Promise<void> {
    const { appLifecycle, logError } = this.dependencies;
    // The reason remains only if the process ends. This write also raises updatedAt, which makes
    // the export replace every earlier one.
    await this.saveStatus(runId, 'exporting', 'interrupted');

    let hasLeftForeground = !appLifecycle.isInForeground();
    const removeListener = appLifecycle.addListener(() => {
      hasLeftForeground = true;
    });
    const failureReason = await this.attemptExport(runId);
    removeListener();

    // A later export of the run stores the outcome.
    if (this.isWaiting(runId)) return;
    if (failureReason === null) await this.saveStatus(runId, 'exported');
    else if (hasLeftForeground) this.queueExport(runId).catch(logError);
    else await this.saveStatus(runId, 'failed', failureReason);
  }

  private async attemptExport(runId: string): Promise<HealthFailureReason | null> {
    const { library, clock, logError } = this.dependencies;
    try {
      return await withTimeout(this.writeWorkout(runId), EXPORT_TIMEOUT_MS, clock);
    } catch (error) {
      if (error instanceof TimeoutError) return 'timeout';
      if (!library.isRunDeleted(runId)) logError(error);
      return 'error';
    }
  }

  private async writeWorkout(runId: string): Promise<HealthFailureReason | null> {
    const { healthExporter, library } = this.dependencies;
    const status = await healthExporter.getStatus();
    await this.listener.onPermission(status);
    if (status !== 'granted') return status === 'unavailable' ? 'error' : 'permission';
    const run = await library.loadRun(runId);
    const route = library.getContents().routes.find(({ id }) => id === run.routeId);
    await healthExporter.exportRun(run, route ?? null);
    return null;
  }

  private saveStatus(
    runId: string,
    healthStatus: HealthStatus,
    healthFailureReason: HealthFailureReason | null = null,
  ): Promise<void> {
    return this.dependencies.library.updateRun(runId, { healthStatus, healthFailureReason });
  }

  private isWaiting(runId: string): boolean {
    return [...this.pendingExports].some((other) => other.runId === runId && !other.hasStarted);
  }

  private listPendingRunIds(): string[] {
    return [...this.pendingExports].map(({ runId }) => runId);
  }

  private publishPendingRunIds(): void {
    this.listener.onPendingChange(this.listPendingRunIds());
  }
}
