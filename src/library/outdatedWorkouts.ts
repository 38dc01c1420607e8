import type { RunSummary } from '../types/run';
import type { Library } from './Library';

/** A trim, KEEP and a replacement of the samples each change at least one of these. */
const WORKOUT_FIELDS = [
  'startedAt',
  'endedAt',
  'distanceM',
  'trim',
  'areRidesKept',
  'sampleSource',
] as const satisfies (keyof RunSummary)[];

interface OutdatedWorkoutListener {
  /** The run now differs from its workout. */
  onChanged: (runId: string) => void;
  /** The run was deleted, and the workout of another run now includes it. */
  onReplaced: (run: RunSummary) => void;
}

function hasWorkout({ healthStatus }: RunSummary): boolean {
  return healthStatus === 'exported' || healthStatus === 'exporting';
}

function isSameWorkout(left: RunSummary, right: RunSummary): boolean {
  return WORKOUT_FIELDS.every(
    (field) => JSON.stringify(left[field]) === JSON.stringify(right[field]),
  );
}

/**
 * Returns changedRun with a waiting export if it differs from the workout of storedRun. Storing both
 * in one write means that a kill cannot leave an outdated workout marked as exported.
 */
export function markOutdatedWorkout<Summary extends RunSummary>(
  storedRun: RunSummary,
  changedRun: Summary,
): Summary {
  if (!hasWorkout(storedRun) || isSameWorkout(storedRun, changedRun)) return changedRun;
  return { ...changedRun, healthStatus: 'exporting', healthFailureReason: null };
}

/** A fuller recording can replace several runs. All but the first are then deleted. */
function isReplacedBy(deletedRun: RunSummary, run: RunSummary): boolean {
  return (
    run.sampleSource === 'import' &&
    run.startedAt < deletedRun.startedAt &&
    deletedRun.startedAt < run.endedAt
  );
}

/** Compares the exported runs with their previous summaries at each change of the library. */
export function addOutdatedWorkoutListener(
  library: Library,
  listener: OutdatedWorkoutListener,
): void {
  let previousRuns = new Map<string, RunSummary>();
  library.addContentsListener(({ runs }) => {
    const exportedRuns = runs.filter(hasWorkout);
    for (const run of exportedRuns) {
      const previousRun = previousRuns.get(run.id);
      const isUpdated = previousRun !== undefined && previousRun.updatedAt !== run.updatedAt;
      if (isUpdated && !isSameWorkout(previousRun, run)) listener.onChanged(run.id);
      previousRuns.delete(run.id);
    }
    for (const previousRun of previousRuns.values()) {
      if (
        library.isRunDeleted(previousRun.id) &&
        exportedRuns.some((run) => isReplacedBy(previousRun, run))
      ) {
        listener.onReplaced(previousRun);
      }
    }
    previousRuns = new Map(exportedRuns.map((run) => [run.id, run]));
  });
}
