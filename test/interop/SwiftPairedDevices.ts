import { PairedDevices } from '../fakes/PairedDevices';
import { flushPromises } from '../support/launchPhone';
import { SwiftWatch } from './SwiftWatch';

/** The phone's runtime, paired with the watch's Swift core instead of the simulated watch. */
export class SwiftPairedDevices extends PairedDevices {
  constructor(host) {
    super();
    this.host = host;
  }

  async launchWatch() {
    this.watch = new SwiftWatch(this.host, this.clock, this.link.watchEnd);
    await this.watch.installApp();
    await flushPromises();
  }

  getWatchRun() {
    const { plan, metrics } = this.watch.getState();
    return plan ? { plan, metrics } : null;
  }

  listLoggedErrors() {
    return [...this.phone.services.loggedErrors, ...this.watch.loggedErrors];
  }
}
