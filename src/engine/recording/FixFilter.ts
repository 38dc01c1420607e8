import { computeDistanceM } from '../geo/distance';
import { hasPosition } from '../samples/intervals';
import {
  computeReachM,
  computeSpeedMps,
  EASY_RUN_SPEED_MPS,
  MAX_SPEED_MPS,
  MAX_SUSTAINED_SPEED_MPS,
} from '../samples/speed';
import { measureDisplacementM, type RunFix } from './RunFix';
import { findStopWindow } from './stopWindows';

/** A position error lasts up to 30 s. The rest allows for the intervals around it. */
const MAX_ERROR_MS = 35_000;
/** A smaller error at FINISH is kept, so that it does not leave a race unfinished. */
const MAX_FINAL_ERROR_M = 50;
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

interface FixSink {
  addFix(fix: RunFix): void;
  /** Called when every fix so far was a cached position. */
  discardSamples(): void;
}

/**
 * Removes position errors. The fixes after a jump are withheld: they are dropped if the position
 * comes back within MAX_ERROR_MS, and accepted if it does not.
 */
export class FixFilter {
  private withheldFixes: RunFix[] = [];
  private lastSpeedMps = 0;
  private usualSpeedMps = EASY_RUN_SPEED_MPS;
  private firstFixMs = -Infinity;

  /** lastFix is the last accepted fix. */
  constructor(
    public lastFix: RunFix | null,
    private readonly sink: FixSink,
  ) {}

  addFix(fix: RunFix): void {
    const { lastFix, withheldFixes } = this;
    if (lastFix === null) {
      this.firstFixMs = fix.t;
      return this.acceptFixes([fix]);
    }
    const distanceM = computeDistanceM(lastFix, fix);
    const durationMs = fix.t - lastFix.t;
    const speedMps = (distanceM * 1000) / durationMs;
    // Time alone brings a lasting error within reach of lastFix, so it must also jump back.
    const isInError =
      withheldFixes.length > 1 &&
      computeSpeedMps(withheldFixes[withheldFixes.length - 1], fix) <= MAX_SPEED_MPS;
    if (isInError || this.isJump(speedMps, durationMs)) return this.withholdFix(lastFix, fix);

    if (withheldFixes.length > 0) this.withheldFixes = [];
    this.updateSpeeds(speedMps, durationMs);
    this.acceptFix(
      fix,
      fix.deviceDistanceM === null ? distanceM : measureDisplacementM(lastFix, fix),
    );
  }

  flushFixes(): void {
    const fixes = this.listFinalFixes();
    if (fixes.length > 0) this.acceptFixes(fixes);
  }

  /** At FINISH, no later fix can decide. Withheld fixes count unless they are far off at a run. */
  listFinalFixes(): RunFix[] {
    const { lastFix, withheldFixes } = this;
    const fix = withheldFixes.at(-1);
    if (lastFix === null || fix === undefined) return [];
    const isInVehicle =
      withheldFixes.length >= MIN_RELOCATION_FIX_COUNT &&
      computeSpeedMps(withheldFixes[0], fix) > MAX_SUSTAINED_SPEED_MPS;
    // A runner who stands does not catch up with the error, so it keeps its first size.
    const errorFix = findStopWindow(withheldFixes) ? withheldFixes[0] : fix;
    const isFarOff =
      computeSpeedMps(lastFix, withheldFixes[0]) > MAX_SPRINT_SPEED_MPS &&
      this.measureLeadM(lastFix, errorFix) > MAX_FINAL_ERROR_M;
    const isError = isFarOff && !isInVehicle && fix.deviceDistanceM === null;
    return isError ? [] : this.removeFadedError(lastFix);
  }

  private isJump(speedMps: number, durationMs: number): boolean {
    const excessMps = speedMps - SPEED_RATIO * this.usualSpeedMps;
    if (excessMps <= 0) return false;
    const maxMps = this.lastSpeedMps > MAX_SPRINT_SPEED_MPS ? MAX_SPRINT_SPEED_MPS : MAX_SPEED_MPS;
    return speedMps > maxMps || computeReachM(excessMps, durationMs) > TOLERANCE_M;
  }

  private withholdFix(lastFix: RunFix, fix: RunFix): void {
    // An imported point without a position has only a placeholder for it.
    if (!hasPosition(lastFix) || !hasPosition(fix)) return this.acceptFixes([fix]);
    const speedMps = computeSpeedMps(this.withheldFixes.at(-1) ?? lastFix, fix);
    if (speedMps > MAX_VEHICLE_SPEED_MPS) this.withheldFixes = [];
    this.withheldFixes.push(fix);
    if (this.withheldFixes.length < MIN_RELOCATION_FIX_COUNT) return;

    if (this.outlastsFirstFixes(lastFix, fix)) {
      this.firstFixMs = this.withheldFixes[0].t;
      this.sink.discardSamples();
      this.acceptFixes(this.withheldFixes);
      this.updateSpeeds(speedMps, Infinity);
    } else if (fix.t - lastFix.t > MAX_ERROR_MS) {
      this.acceptFixes(this.removeFadedError(lastFix));
      this.updateSpeeds(speedMps, Infinity);
    }
  }

  /** The first fixes were cached if a jump outlasts them, and exceeds the distance they can hold. */
  private outlastsFirstFixes(lastFix: RunFix, fix: RunFix): boolean {
    const jumpFix = this.withheldFixes[0];
    const firstFixesMs = lastFix.t - this.firstFixMs;
    return (
      jumpFix.t - this.firstFixMs <= MAX_ERROR_MS &&
      fix.t - jumpFix.t >= firstFixesMs &&
      computeSpeedMps(lastFix, jumpFix) > MAX_SPEED_MPS &&
      this.measureLeadM(lastFix, jumpFix) > computeReachM(this.usualSpeedMps, firstFixesMs)
    );
  }

  /** Withheld fixes that ran ahead of the usual speed, and then fell back, were an error. */
  private removeFadedError(lastFix: RunFix): RunFix[] {
    const fixes = this.withheldFixes;
    const leadsM = fixes.map((fix) => this.measureLeadM(lastFix, fix));
    const endLeadM = Math.max(0, leadsM[leadsM.length - 1]);
    if (endLeadM > Math.max(...leadsM) / 2) return fixes;
    return fixes.slice(leadsM.findLastIndex((leadM) => leadM > endLeadM + TOLERANCE_M) + 1);
  }

  /** How much further `fix` is from lastFix than the usual speed explains. */
  private measureLeadM(lastFix: RunFix, fix: RunFix): number {
    return computeDistanceM(lastFix, fix) - computeReachM(this.usualSpeedMps, fix.t - lastFix.t);
  }

  private updateSpeeds(speedMps: number, durationMs: number): void {
    const weight = Math.min(1, durationMs / USUAL_SPEED_WINDOW_MS);
    const averageMps = this.usualSpeedMps + (speedMps - this.usualSpeedMps) * weight;
    this.usualSpeedMps = Math.max(EASY_RUN_SPEED_MPS, averageMps);
    this.lastSpeedMps = speedMps;
  }

  private acceptFixes(fixes: readonly RunFix[]): void {
    this.withheldFixes = [];
    for (const fix of fixes) this.acceptFix(fix, measureDisplacementM(this.lastFix ?? fix, fix));
  }

  private acceptFix(fix: RunFix, stepM: number): void {
    fix.stepM = stepM;
    this.lastFix = fix;
    this.sink.addFix(fix);
  }
}
