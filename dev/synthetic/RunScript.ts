import { interpolateTable } from '../../src/engine/interpolation';
import type { RunCommand } from '../../src/types/liveRun';
import type { CoursePath } from './courses';

/** 4:10 per kilometre. */
const DEFAULT_SPEED_MPS = 4;

interface RunnerPosition {
  x: number;
  y: number;
  /** The true distance moved so far, paused or not. */
  distanceM: number;
}

/** The true movement of a simulated runner in continuous time, independent of any fix rate. */
export class RunScript {
  readonly commands: { elapsedMs: number; command: RunCommand }[] = [];
  private readonly timesMs = [0];
  private readonly distancesM = [0];
  private readonly eastsM: number[];
  private readonly northsM: number[];

  constructor(eastM = 0, northM = 0) {
    this.eastsM = [eastM];
    this.northsM = [northM];
  }

  getDurationMs(): number {
    return Math.round(this.timesMs[this.timesMs.length - 1]);
  }

  /** After the end of the script, the runner stays at its last position. */
  getPosition(elapsedMs: number): RunnerPosition {
    return {
      x: interpolateTable(this.timesMs, this.eastsM, elapsedMs),
      y: interpolateTable(this.timesMs, this.northsM, elapsedMs),
      distanceM: interpolateTable(this.timesMs, this.distancesM, elapsedMs),
    };
  }

  moveTo(eastM: number, northM: number, speedMps = DEFAULT_SPEED_MPS): this {
    const { x, y, distanceM } = this.getPosition(Infinity);
    const stepM = Math.hypot(eastM - x, northM - y);
    return this.addKeyframe((stepM / speedMps) * 1000, {
      x: eastM,
      y: northM,
      distanceM: distanceM + stepM,
    });
  }

  followPath(path: CoursePath, speedMps = DEFAULT_SPEED_MPS): this {
    for (const [eastM, northM] of path) this.moveTo(eastM, northM, speedMps);
    return this;
  }

  standStill(durationS: number): this {
    return this.addKeyframe(durationS * 1000, this.getPosition(Infinity));
  }

  sendCommand(command: RunCommand): this {
    this.commands.push({ elapsedMs: this.getDurationMs(), command });
    return this;
  }

  private addKeyframe(durationMs: number, { x, y, distanceM }: RunnerPosition): this {
    this.timesMs.push(this.timesMs[this.timesMs.length - 1] + durationMs);
    this.eastsM.push(x);
    this.northsM.push(y);
    this.distancesM.push(distanceM);
    return this;
  }
}
