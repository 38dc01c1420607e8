import { millisecondsInMinute } from 'date-fns/constants';
import { interpolateTable } from '../../src/engine/interpolation';
import type { StepCounter, StepInterval } from '../../src/services/stepCounter/StepCounter';
import type { PermissionStatus } from '../../src/types/permission';
import { FakePermission } from './FakePermission';

/** Typical cadences from a standstill, through a walk and a jog, to a sprint. */
const SPEEDS_MPS = [0, 1.4, 2.5, 4, 7];
const CADENCES = [0, 112, 158, 174, 200];

export class FakeStepCounter extends FakePermission implements StepCounter {
  /** The simulated runner's speed. While it is null, the sensor reports nothing. */
  speedMps: number | null = null;
  isCounting = false;

  async getPermission(): Promise<PermissionStatus> {
    return this.status;
  }

  async startCounting(): Promise<void> {
    this.isCounting = true;
  }

  async readRecentSteps(): Promise<StepInterval | null> {
    if (!this.isCounting || this.speedMps === null) return null;
    const stepCount = Math.round(interpolateTable(SPEEDS_MPS, CADENCES, this.speedMps));
    return { stepCount, durationMs: millisecondsInMinute };
  }

  async stopCounting(): Promise<void> {
    this.isCounting = false;
  }
}
