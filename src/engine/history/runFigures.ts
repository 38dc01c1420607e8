import type { RouteRaceFields, Run, RunFigures, RunSummary } from '../../types/run';
import type { SampleSelection } from '../../types/sampleSelection';
import { evaluateAttempt } from '../race/evaluateAttempt';
import { determineRaceResult } from '../race/raceResult';
import type { RouteGeometry } from '../race/routeGeometry';
import { retimeRoutelessRace } from '../retimeRoutelessRace';
import { selectKeptSamples } from '../samples/keptSamples';
import { computeRunTotals } from '../samples/runTotals';
import { selectAttemptSamples } from './attemptSamples';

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

function updateResult<Fields extends RouteRaceFields>(fields: Fields): Fields {
  const { result, raceMs, previousBestMs } = fields;
  return { ...fields, result: result && determineRaceResult(raceMs, previousBestMs) };
}

/** Returns run with the totals and results of the samples that it selects. */
export function recomputeFigures(run: Run, route: RouteGeometry | undefined): Run {
  const keptSamples = selectKeptSamples(run);
  return updateResult({
    ...run,
    ...computeRunTotals(keptSamples),
    ...retimeRoutelessRace(run, keptSamples),
    ...(route && evaluateAttempt(route, selectAttemptSamples(run))),
  });
}

/** Changes the original attempt by the difference that the edit makes under the current rules. */
function adjustAttempt(
  original: RunFigures,
  editedRun: Run,
  route: RouteGeometry,
): RouteRaceFields {
  const unedited = evaluateAttempt(route, selectAttemptSamples({ ...editedRun, ...original }));
  const { raceMs, courseProgress } = editedRun;
  if (raceMs === unedited.raceMs && courseProgress === unedited.courseProgress) return original;
  if (raceMs === null || unedited.raceMs === null || original.raceMs === null) return editedRun;
  return updateResult({ ...editedRun, raceMs: original.raceMs + raceMs - unedited.raceMs });
}

/**
 * Returns the fields that a trim, a KEEP or their undo changes on a saved run. Earlier timing rules
 * may have produced its original figures, so an undo restores them and does not compute them.
 */
export function applySelection(
  run: Run,
  changes: Partial<SampleSelection>,
  route: RouteGeometry | undefined,
): RunFigures & Pick<RunSummary, 'original'> {
  const original = run.original ?? pickFigures(run);
  const { trim, areRidesKept, routeId } = { ...run, ...changes };
  const isUndo = trim === null && areRidesKept === original.areRidesKept;
  // The run can have joined or left a route since it was first edited.
  const isOriginalRoute = routeId === original.routeId;
  if (isUndo && isOriginalRoute) return { ...original, original: null };

  const editedRun = recomputeFigures({ ...run, ...changes }, route);
  if (isUndo) return { ...original, routeId, ...pickRouteRaceFields(editedRun), original: null };
  const attempt = route && isOriginalRoute ? adjustAttempt(original, editedRun, route) : editedRun;
  return { ...pickFigures(editedRun), ...pickRouteRaceFields(attempt), original };
}
