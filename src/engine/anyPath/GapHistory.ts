import { decode, encode } from '@googlemaps/polyline-codec';
import type { AnyPathResult, GapLog } from '../../types/anyPath';
import { interpolateLinear, interpolateTable } from '../interpolation';

const LOG_INTERVAL_COUNT = 100;
const GAP_RESOLUTION_MS = 100;
/** The codec's number of decimal places. */
const PRECISION = 0;

type AnyPathTotals = Pick<AnyPathResult, 'racedM' | 'gapMs'>;

/** Rounds to the resolution of a GapLog, so that a stored log gives the live totals exactly. */
function roundTotals(racedM: number, gapMs: number): AnyPathTotals {
  if (racedM < 1) return { racedM: 0, gapMs: null };
  return {
    racedM: Math.floor(racedM),
    gapMs: Math.round(gapMs / GAP_RESOLUTION_MS) * GAP_RESOLUTION_MS || 0,
  };
}

/** The totals of an ANY PATH race over time. Times are milliseconds since the Unix epoch. */
export class GapHistory {
  /** As of the last entry. */
  totals = roundTotals(0, 0);
  private readonly timesMs: number[] = [];
  private readonly racedDistancesM: number[] = [];
  private readonly gapsMs: number[] = [];

  static decode({ startMs, endMs, polyline }: GapLog): GapHistory {
    const history = new GapHistory();
    decode(polyline, PRECISION).forEach(([racedM, gapStepCount], index) => {
      const timeMs = interpolateLinear(startMs, endMs, index / LOG_INTERVAL_COUNT);
      history.addEntry(timeMs, racedM, gapStepCount * GAP_RESOLUTION_MS);
    });
    return history;
  }

  addEntry(timeMs: number, racedM: number, gapMs: number): void {
    this.timesMs.push(timeMs);
    this.racedDistancesM.push(racedM);
    this.gapsMs.push(gapMs);
    this.totals = roundTotals(racedM, gapMs);
  }

  /** Returns the totals of the part from startMs to endMs. */
  interpolateTotals(startMs: number, endMs: number): AnyPathTotals {
    const { timesMs } = this;
    if (timesMs.length === 0) return this.totals;
    const computeChange = (values: readonly number[]): number =>
      interpolateTable(timesMs, values, endMs) - interpolateTable(timesMs, values, startMs);
    return roundTotals(computeChange(this.racedDistancesM), computeChange(this.gapsMs));
  }

  /** Its size does not grow with the run, so each Draft flush can include it. */
  encode(): GapLog {
    const { timesMs } = this;
    if (timesMs.length === 0) return { startMs: 0, endMs: 0, polyline: '' };
    const startMs = timesMs[0];
    const endMs = timesMs[timesMs.length - 1];
    const entries = Array.from({ length: LOG_INTERVAL_COUNT + 1 }, (_, index) => {
      const timeMs = interpolateLinear(startMs, endMs, index / LOG_INTERVAL_COUNT);
      const racedM = Math.floor(interpolateTable(timesMs, this.racedDistancesM, timeMs));
      return [
        racedM,
        Math.round(interpolateTable(timesMs, this.gapsMs, timeMs) / GAP_RESOLUTION_MS),
      ];
    });
    return { startMs, endMs, polyline: encode(entries, PRECISION) };
  }
}
