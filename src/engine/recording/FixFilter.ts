import type { GeoPoint } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { interpolateLinear } from '../interpolation';
import { hasPosition } from '../samples/intervals';
import { computeReachM, computeSpeedMps, MAX_SPEED_MPS } from '../samples/speed';
import type { RunFix } from './RunFix';

/** A position error lasts up to 30 s. The rest allows for the intervals around it. */
const MAX_ERROR_MS = 35_000;
/** Fewer fixes than this never overrule the last accepted one. */
const MIN_RELOCATION_FIX_COUNT = 3;
/** Two consecutive intervals above this speed are a jump, although each is below MAX_SPEED_MPS. */
const MAX_SPRINT_SPEED_MPS = 9;
/** Fixes that are further apart than a fast train travels do not belong together. */
const MAX_VEHICLE_SPEED_MPS = 100;

/** A fix is expected within this multiple of the usual speed, plus a tolerance for GPS error. */
const SPEED_RATIO = 1.3;
const TOLERANCE_M = 15;
/** The usual speed is the average over about this long, and at least that of an easy run. */
const USUAL_SPEED_WINDOW_MS = 30_000;
const MIN_USUAL_SPEED_MPS = 3;

export interface FilterOutput {
  fixes: RunFix[];
  /** True when every fix before these was a cached position. */
  replacesEarlierFixes: boolean;
}

/**
 * Removes position errors. The fixes after a jump are withheld: they are dropped if the position
 * comes back within MAX_ERROR_MS, and accepted if it does not.
 */
export class FixFilter {
  private withheldFixes: RunFix[] = [];
  private lastSpeedMps = 0;
  private usualSpeedMps = MIN_USUAL_SPEED_MPS;
  private firstFixMs = -Infinity;

  /** lastFix is the last accepted position. */
  constructor(public lastFix: GeoPoint | null) {}

  addFix(fix: RunFix): FilterOutput {
    const { lastFix, withheldFixes } = this;
    if (lastFix === null) this.firstFixMs = fix.t;
    if (lastFix === null || !hasPosition(lastFix) || !hasPosition(fix)) {
      return this.acceptFixes([fix], this.usualSpeedMps);
    }
    const speedMps = computeSpeedMps(lastFix, fix);
    const withheldCount = withheldFixes.length;
    const stepSpeedMps =
      withheldCount === 0 ? speedMps : computeSpeedMps(withheldFixes[withheldCount - 1], fix);
    // Time alone brings a lasting error within reach of lastFix, so it must also jump back.
    const canContinue = withheldCount <= 1 || stepSpeedMps > MAX_SPEED_MPS;
    if (canContinue && !this.isJump(speedMps, fix.t - lastFix.t)) {
      return this.acceptFixes([fix], speedMps);
    }
    if (stepSpeedMps > MAX_VEHICLE_SPEED_MPS) withheldFixes.length = 0;
    withheldFixes.push(fix);

    const hasEnoughFixes = withheldFixes.length >= MIN_RELOCATION_FIX_COUNT;
    if (hasEnoughFixes && this.outlastsFirstFixes(lastFix, fix)) {
      this.firstFixMs = withheldFixes[0].t;
      return { ...this.acceptFixes(withheldFixes, stepSpeedMps), replacesEarlierFixes: true };
    }
    if (hasEnoughFixes && fix.t - lastFix.t > MAX_ERROR_MS) {
      return this.acceptFixes(this.removeFadedError(lastFix), stepSpeedMps);
    }
    return { fixes: [], replacesEarlierFixes: false };
  }

  /** At FINISH, no later fix can decide. Withheld fixes count unless no vehicle could reach them. */
  flushFixes(): RunFix[] {
    const { lastFix, withheldFixes } = this;
    if (lastFix === null || withheldFixes.length === 0) return [];
    const fix = withheldFixes[withheldFixes.length - 1];
    const isConfirmed =
      withheldFixes.length >= MIN_RELOCATION_FIX_COUNT &&
      computeSpeedMps(lastFix, withheldFixes[0]) <= MAX_VEHICLE_SPEED_MPS;
    const isReachable = computeSpeedMps(lastFix, fix) <= MAX_SPRINT_SPEED_MPS;
    if (!isConfirmed && !isReachable && fix.deviceDistanceM === null) return [];
    return this.acceptFixes(this.removeFadedError(lastFix), this.usualSpeedMps).fixes;
  }

  private isJump(speedMps: number, durationMs: number): boolean {
    const maxSpeedMps =
      this.lastSpeedMps > MAX_SPRINT_SPEED_MPS ? MAX_SPRINT_SPEED_MPS : MAX_SPEED_MPS;
    const isTooFast = speedMps > maxSpeedMps && speedMps > SPEED_RATIO * this.usualSpeedMps;
    return isTooFast || !this.isExpected(speedMps, durationMs);
  }

  private isExpected(speedMps: number, durationMs: number): boolean {
    return computeReachM(speedMps - SPEED_RATIO * this.usualSpeedMps, durationMs) <= TOLERANCE_M;
  }

  /** At the start of a run, the position that lasts longer is the right one. */
  private outlastsFirstFixes(lastFix: GeoPoint, fix: RunFix): boolean {
    const jumpMs = this.withheldFixes[0].t;
    return (
      jumpMs - this.firstFixMs <= MAX_ERROR_MS &&
      fix.t - jumpMs >= lastFix.t - this.firstFixMs &&
      computeSpeedMps(lastFix, this.withheldFixes[0]) > MAX_SPEED_MPS
    );
  }

  /** If the withheld fixes end where the runner is expected, those that ran ahead were an error. */
  private removeFadedError(lastFix: GeoPoint): RunFix[] {
    const fixes = this.withheldFixes;
    const end = fixes[fixes.length - 1];
    const endSpeedMps = computeSpeedMps(lastFix, end);
    if (!this.isExpected(endSpeedMps, end.t - lastFix.t)) return fixes;
    const speedMps = Math.max(endSpeedMps, this.usualSpeedMps);
    const lastErrorIndex = fixes.findLastIndex(
      (fix) =>
        computeDistanceM(lastFix, fix) > computeReachM(speedMps, fix.t - lastFix.t) + TOLERANCE_M,
    );
    return fixes.slice(lastErrorIndex + 1);
  }

  /** speedMps is the speed at the last of `fixes`. After a relocation, it is the usual speed. */
  private acceptFixes(fixes: RunFix[], speedMps: number): FilterOutput {
    const fix = fixes[fixes.length - 1];
    const durationMs = fixes.length > 1 ? Infinity : fix.t - (this.lastFix ?? fix).t;
    const weight = Math.min(1, durationMs / USUAL_SPEED_WINDOW_MS);
    const averageMps = interpolateLinear(this.usualSpeedMps, speedMps, weight);
    this.usualSpeedMps = Math.max(MIN_USUAL_SPEED_MPS, averageMps);
    this.lastSpeedMps = speedMps;
    this.lastFix = fix;
    this.withheldFixes = [];
    return { fixes, replacesEarlierFixes: false };
  }
}
