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

/** Returns a reporter for the step at stepIndex, out of stepCount steps of equal weight. */
export function createStepReporter(
  reportProgress: ProgressReporter,
  stepIndex: number,
  stepCount: number,
): ProgressReporter {
  return (progress) => reportProgress((stepIndex + progress) / stepCount);
}
