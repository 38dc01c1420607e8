import { FakeHealthExporter } from '../../dev/fakes/FakeHealthExporter';

/** A health store whose exports succeed, fail or hang. Set `status` to make it refuse. */
export class ScriptedHealthExporter extends FakeHealthExporter {
  outcome: 'succeed' | 'fail' | 'hang' = 'succeed';
  readonly attempts = [];
  private readonly resumeCallbacks = [];

  async exportRun(run, route) {
    this.attempts.push({ run, route });
    if (this.outcome === 'fail') throw new Error('The health store rejected the workout');
    if (this.outcome === 'hang') await new Promise((resolve) => this.resumeCallbacks.push(resolve));
    await super.exportRun(run);
  }

  /** Lets the exports that hang complete. */
  resumeExports() {
    for (const resume of this.resumeCallbacks.splice(0)) resume();
  }
}
