import type { HealthExporter } from '../../src/services/health/HealthExporter';
import type { PermissionStatus } from '../../src/types/permission';
import type { Run, RunSummary } from '../../src/types/run';
import { FakePermission } from './FakePermission';

/** Like the real stores, it keeps the latest version of each run. */
export class FakeHealthExporter extends FakePermission implements HealthExporter {
  readonly runsById = new Map<string, Run>();

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async exportRun(run: Run): Promise<void> {
    if (this.status !== 'granted') {
      throw new Error(`exportRun requires status "granted", received "${this.status}"`);
    }
    const storedRun = this.runsById.get(run.id);
    if (!storedRun || run.updatedAt > storedRun.updatedAt) this.runsById.set(run.id, run);
  }

  async deleteWorkout(run: RunSummary): Promise<void> {
    this.runsById.delete(run.id);
  }
}
