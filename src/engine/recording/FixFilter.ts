import type { GeoPoint } from '../../types/geo';
import { hasPosition } from '../samples/intervals';
import {
  computeReachM,
  computeSpeedMps,
  MAX_SPEED_MPS,
  MAX_SUSTAINED_SPEED_MPS,
} from '../samples/speed';
import type { RunFix } from './RunFix';

/** A position error lasts up to 30 s. The rest allows for the intervals around it. */
const MAX_ERROR_MS = 35_000;
/** Fewer fixes than this never overrule the last accepted one. */
const MIN_RELOCATION_FIX_COUNT = 3;
/** What a sprint or GPS error can add to MAX_SUSTAINED_SPEED_MPS in one long interval. */
const MAX_EXTRA_M = 25;
/** A vehicle's speed grows by at most this factor from one interval to the next. */
const MAX_SPEED_GROWTH_FACTOR = 1.5;
/** Fixes that are further apart than a fast train travels do not belong together. */
const MAX_VEHICLE_SPEED_MPS = 100;

export interface FilterOutput {
  fixes: RunFix[];
  /** True when every fix before these was a cached position. */
  replacesEarlierFixes: boolean;
}

/**
 * Removes position errors. The fixes after a jump are withheld: they are dropped if the position
 * jumps back, and accepted if it does not.
 */
export class FixFilter {
  private withheldFixes: RunFix[] = [];
  private lastSpeedMps = 0;
  private firstFixMs = -Infinity;

  /** lastFix is the last accepted position. */
  constructor(public lastFix: GeoPoint | null) {}

  addFix(fix: RunFix): FilterOutput {
    const { lastFix, withheldFixes } = this;
    if (lastFix === null) this.firstFixMs = fix.t;
    if (lastFix === null || !hasPosition(lastFix) || !hasPosition(fix)) {
      return this.acceptFixes([fix], 0, false);
    }
    const speedMps = computeSpeedMps(lastFix, fix);
    const withheldCount = withheldFixes.length;
    const stepSpeedMps =
      withheldCount === 0 ? speedMps : computeSpeedMps(withheldFixes[withheldCount - 1], fix);
    // Time alone brings a lasting error within reach of lastFix, so it must also jump back.
    const hasLeftError = withheldCount <= 1 || stepSpeedMps > MAX_SPEED_MPS;
    if (hasLeftError && this.isPlausible(speedMps, fix.t - lastFix.t)) {
      return this.acceptFixes([fix], speedMps, false);
    }
    if (stepSpeedMps > MAX_VEHICLE_SPEED_MPS) withheldFixes.length = 0;
    withheldFixes.push(fix);
    return this.confirmRelocation(lastFix, stepSpeedMps);
  }

  /** At FINISH, no later fix can decide. Withheld fixes count if the runner could be at the last. */
  flushFixes(): RunFix[] {
    const { lastFix, withheldFixes } = this;
    if (lastFix === null || withheldFixes.length < MIN_RELOCATION_FIX_COUNT) return [];
    const fix = withheldFixes[withheldFixes.length - 1];
    const isReachable = computeSpeedMps(lastFix, fix) <= MAX_SPEED_MPS;
    if (!isReachable && fix.deviceDistanceM === null) return [];
    return this.acceptFixes(withheldFixes.slice(), 0, false).fixes;
  }

  private isPlausible(speedMps: number, durationMs: number): boolean {
    const extraM = computeReachM(speedMps - MAX_SUSTAINED_SPEED_MPS, durationMs);
    const isRunningSpeed = speedMps <= MAX_SPEED_MPS && extraM <= MAX_EXTRA_M;
    return isRunningSpeed || speedMps <= MAX_SPEED_GROWTH_FACTOR * this.lastSpeedMps;
  }

  /** At the start of a run, the position that lasts longer is the right one. */
  private confirmRelocation(lastFix: GeoPoint, speedMps: number): FilterOutput {
    const fixes = this.withheldFixes;
    const startMs = fixes[0].t;
    const endMs = fixes[fixes.length - 1].t;
    const replacesEarlierFixes =
      startMs - this.firstFixMs <= MAX_ERROR_MS && endMs - startMs >= lastFix.t - this.firstFixMs;
    const isConfirmed = replacesEarlierFixes || endMs - lastFix.t > MAX_ERROR_MS;
    if (!isConfirmed || fixes.length < MIN_RELOCATION_FIX_COUNT) {
      return { fixes: [], replacesEarlierFixes: false };
    }
    if (replacesEarlierFixes) this.firstFixMs = startMs;
    return this.acceptFixes(fixes.slice(), speedMps, replacesEarlierFixes);
  }

  private acceptFixes(
    fixes: RunFix[],
    speedMps: number,
    replacesEarlierFixes: boolean,
  ): FilterOutput {
    this.lastFix = fixes[fixes.length - 1];
    this.lastSpeedMps = speedMps;
    this.withheldFixes.length = 0;
    return { fixes, replacesEarlierFixes };
  }
}
