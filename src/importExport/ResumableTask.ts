import type { ProgressReporter } from './progress';

interface Caller {
  reportProgress: ProgressReporter;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Suspends a task where it is cancelled, so that continuing it repeats no work. */
export class ResumableTask {
  private caller: Caller | null = null;
  /** Null until the task is first suspended. */
  private resume: (() => void) | null = null;

  constructor(private readonly task: (reportProgress: ProgressReporter) => Promise<void>) {}

  /** Starts or continues the task. Rejects when reportProgress does, and the task then waits. */
  run(reportProgress: ProgressReporter): Promise<void> {
    return new Promise((resolve, reject) => {
      this.caller = { reportProgress, resolve, reject };
      if (this.resume) this.resume();
      else void this.runToEnd();
    });
  }

  private async runToEnd(): Promise<void> {
    try {
      await this.task((progress) => this.reportOrSuspend(progress));
      this.caller?.resolve();
    } catch (error) {
      this.caller?.reject(error);
    }
  }

  private async reportOrSuspend(progress: number): Promise<void> {
    try {
      await this.caller?.reportProgress(progress);
    } catch (error) {
      await new Promise<void>((resume) => {
        this.resume = resume;
        this.caller?.reject(error);
      });
    }
  }
}
