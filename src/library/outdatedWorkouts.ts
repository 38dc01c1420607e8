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

function hasWorkout({ healthStatus }: RunSummary): boolean {
  return healthStatus === 'exported' || healthStatus === 'exporting';
}

function isSameWorkout(left: RunSummary, right: RunSummary): boolean {
  return (
    left.updatedAt === right.updatedAt ||
    WORKOUT_FIELDS.every((field) => JSON.stringify(left[field]) === JSON.stringify(right[field]))
  );
}

/** Calls listener for each run that changes so that it differs from its exported workout. */
export function addOutdatedWorkoutListener(
  library: Library,
  listener: (runId: string) => void,
): void {
  let exportedRuns = new Map<string, RunSummary>();
  library.addContentsListener(({ runs }) => {
    for (const run of runs) {
      const exportedRun = exportedRuns.get(run.id);
      if (exportedRun && !isSameWorkout(exportedRun, run)) listener(run.id);
    }
    exportedRuns = new Map(runs.filter(hasWorkout).map((run) => [run.id, run]));
  });
}
