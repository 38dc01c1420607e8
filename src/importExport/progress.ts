/**
 * Receives a task's progress, from 0 to 1. Awaiting it lets the UI draw, and it rejects with
 * TaskCancelledError once the task is cancelled.
 */
export type ProgressReporter = (progress: number) => Promise<void>;

export class TaskCancelledError extends Error {
  constructor() {
    super('The file task was cancelled');
  }
}

/** Returns a reporter for a step that takes the task's progress from start to end. */
export function createRangeReporter(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (progress) => reportProgress(start + (end - start) * progress);
}

/** Returns a reporter for the step at stepIndex, out of stepCount steps of equal weight. */
export function createStepReporter(
  reportProgress: ProgressReporter,
  stepIndex: number,
  stepCount: number,
): ProgressReporter {
  return createRangeReporter(reportProgress, stepIndex / stepCount, (stepIndex + 1) / stepCount);
}
