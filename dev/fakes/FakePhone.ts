import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { RunRequest } from '../../src/stores/liveRunStore';
import type { Route } from '../../src/types/route';
import type { RunSummary } from '../../src/types/run';
import { generateEvents, type SignalOptions } from '../synthetic/generateEvents';
import type { RunScript } from '../synthetic/RunScript';
import type { FakeServices } from './createFakeServices';

/** The production runtime on fake services, driven without screens. */
export class FakePhone<PhoneServices extends FakeServices = FakeServices> {
  readonly runtime: Runtime;

  constructor(readonly services: PhoneServices) {
    this.runtime = createRuntime(services);
  }

  async launchApp(): Promise<this> {
    await this.runtime.appStore.getState().launchApp();
    return this;
  }

  /** Advances the clock through the script's fixes and commands, starting at the current time. */
  async playScript(script: RunScript, options: SignalOptions = {}): Promise<void> {
    const { clock, location } = this.services;
    const startMs = clock.now();
    const eventsBeforeFinish = generateEvents(script, { ...options, startMs }).slice(0, -1);
    for (const event of eventsBeforeFinish) {
      clock.advanceTime(event.t - clock.now());
      if ('command' in event) {
        await this.runtime.recorder.applyCommand(event.command);
      } else {
        const { hr, cadence, ...fix } = event;
        if (hr) this.runtime.sensorCache.setReading('hr', 'phone', hr);
        if (cadence) this.runtime.sensorCache.setReading('cadence', 'phone', cadence);
        await location.deliverFixes([fix]);
      }
    }
    clock.advanceTime(startMs + script.getDurationMs() - clock.now());
  }

  /** Starts a run and plays script. The run is still in progress afterwards. */
  async recordRun(
    script: RunScript,
    request: RunRequest = { mode: 'free' },
    options?: SignalOptions,
  ): Promise<void> {
    await this.runtime.liveRunStore.getState().startRun(request);
    await this.playScript(script, options);
  }

  /** Finishes and saves the run in progress. */
  async saveRun(routeName?: string): Promise<RunSummary> {
    const { recorder, finishStore, libraryStore } = this.runtime;
    await recorder.applyCommand('finish');
    await finishStore.getState().saveRun(routeName);
    const { savedRunId } = finishStore.getState();
    const run = libraryStore.getState().runs.find(({ id }) => id === savedRunId);
    if (!run) throw new Error(`The library has no run for savedRunId ${savedRunId}`);
    return run;
  }

  async buildRoute(script: RunScript, name: string): Promise<Route> {
    await this.recordRun(script, { mode: 'build' });
    const { routeId } = await this.saveRun(name);
    const route = this.runtime.libraryStore.getState().routes.find(({ id }) => id === routeId);
    if (!route) throw new Error(`script is too short for route "${name}"`);
    return route;
  }
}
