import type { RouteRaceFields, Run, RunFigures, RunSummary } from '../../types/run';
import type { SampleSelection } from '../../types/sampleSelection';
import { evaluateAttempt } from '../race/evaluateAttempt';
import { determineRaceResult } from '../race/raceResult';
import type { RouteGeometry } from '../race/routeGeometry';
import { retimeRoutelessRace } from '../retimeRoutelessRace';
import { selectKeptSamples } from '../samples/keptSamples';
import { computeRunTotals } from '../samples/runTotals';

export function pickRouteRaceFields(run: RouteRaceFields): RouteRaceFields {
  return {
    attemptRange: run.attemptRange,
    courseProgress: run.courseProgress,
    raceMs: run.raceMs,
    result: run.result,
    incompleteReason: run.incompleteReason,
    previousBestMs: run.previousBestMs,
    ghostKind: run.ghostKind,
    ghostRunId: run.ghostRunId,
    ghostMs: run.ghostMs,
  };
}

export function pickFigures(run: RunFigures): RunFigures {
  return {
    trim: run.trim,
    areRidesKept: run.areRidesKept,
    movingMs: run.movingMs,
    distanceM: run.distanceM,
    elevGainM: run.elevGainM,
    avgHr: run.avgHr,
    maxHr: run.maxHr,
    avgCadence: run.avgCadence,
    outline: run.outline,
    routeId: run.routeId,
    ...pickRouteRaceFields(run),
    distanceRace: run.distanceRace,
    anyPathRace: run.anyPathRace,
  };
}

/** Returns run with the totals and results of the samples that it selects. */
export function recomputeFigures(run: Run, route: RouteGeometry | undefined): Run {
  const keptSamples = selectKeptSamples(run);
  const retimedRun = {
    ...run,
    ...computeRunTotals(keptSamples),
    ...retimeRoutelessRace(run, keptSamples),
  };
  if (!route) return retimedRun;
  const attempt = evaluateAttempt(route, keptSamples);
  const result = run.result && determineRaceResult(attempt.raceMs, run.previousBestMs);
  return { ...retimedRun, ...attempt, result };
}

/**
 * Returns the fields that a trim, a KEEP or their undo changes on a saved run. A return to the
 * original selection restores the original figures, which earlier timing rules may have produced.
 */
export function applySelection(
  run: Run,
  changes: Partial<SampleSelection>,
  route: RouteGeometry | undefined,
): RunFigures & Pick<RunSummary, 'original'> {
  const original = run.original ?? pickFigures(run);
  const editedRun = { ...run, ...changes };
  const isUndo = editedRun.trim === null && editedRun.areRidesKept === original.areRidesKept;
  if (!isUndo) return { ...pickFigures(recomputeFigures(editedRun, route)), original };
  // The run can have joined or left a route since it was first edited.
  const { routeId } = run;
  const attempt = routeId === original.routeId ? original : recomputeFigures(editedRun, route);
  return { ...original, routeId, ...pickRouteRaceFields(attempt), original: null };
}
