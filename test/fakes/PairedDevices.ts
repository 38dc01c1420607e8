import { LoopbackWatchLink } from '../../dev/fakes/LoopbackWatchLink';
import { ManualClock } from '../../dev/fakes/ManualClock';
import { RunScript } from '../../dev/synthetic/RunScript';
import { SimulatedWatch } from '../../dev/watch/SimulatedWatch';
import { START_TIME_MS } from '../support/factories';
import { flushPromises, launchPhone, restartPhone } from '../support/launchPhone';

/** A straight course that is just long enough for a route. */
export function createShortRun(speedMps = 4) {
  return new RunScript().moveTo(240, 0, speedMps);
}

/** A phone and a simulated watch that share a link, a clock and the runner's position. */
export class PairedDevices {
  clock = new ManualClock(START_TIME_MS);
  link = new LoopbackWatchLink('unreachable');
  phoneLaunchCount = 0;

  async launchApps(serviceOverrides = {}) {
    await this.setPhone(launchPhone({ ...this.createPhoneServices(), ...serviceOverrides }));
    await this.launchWatch();
    await this.setLinkStatus('reachable');
    return this;
  }

  restartPhone(serviceOverrides = {}) {
    const services = { ...this.createPhoneServices(), ...serviceOverrides };
    return this.setPhone(restartPhone(this.phone, services));
  }

  replacePhone() {
    return this.setPhone(launchPhone(this.createPhoneServices()));
  }

  /** Without storage, this is a new install. */
  async launchWatch(storage) {
    this.watch?.quitApp();
    this.watch = new SimulatedWatch({ ...this.phone.services, clock: this.clock }, storage);
    await this.watch.launchApp();
    await flushPromises();
  }

  async setLinkStatus(status) {
    await flushPromises();
    this.link.setStatus(status);
    await flushPromises();
  }

  async advanceTime(durationMs) {
    await flushPromises();
    this.clock.advanceTime(durationMs);
    await flushPromises();
  }

  /** Stops the delivery of the messages that match, and returns the array that collects them. */
  interceptMessages(isMatch) {
    const packets = [];
    this.link.filterPacket = (packet) => {
      if (!isMatch({ ...JSON.parse(packet.json), receiver: packet.receiver })) return true;
      packets.push(packet);
      return false;
    };
    return packets;
  }

  async stopIntercepting() {
    await flushPromises();
    this.link.filterPacket = () => true;
  }

  /** Returns the array that collects every packet from now on. They are still delivered. */
  recordPackets() {
    const packets = [];
    this.link.filterPacket = (packet) => packets.push(packet) > 0;
    return packets;
  }

  async deliverPackets(packets) {
    for (const packet of [...packets]) this.link.deliverPacket(packet);
    await flushPromises();
  }

  async buildRoute(name = 'Park Loop') {
    const route = await this.phone.buildRoute(createShortRun(), name);
    await flushPromises();
    return route;
  }

  /** Starts, runs, finishes and saves on the watch. Resolves to the run's id. */
  async saveWatchRun(script = createShortRun(), routeId = undefined) {
    this.watch.startRun(routeId);
    const { runId } = this.getWatchRun().plan;
    await this.phone.playScript(script);
    this.watch.pressCommand('finish');
    this.watch.saveRun();
    await flushPromises();
    return runId;
  }

  getLibrary() {
    return this.phone.runtime.libraryStore.getState();
  }

  getSyncState() {
    return this.phone.runtime.syncStore.getState();
  }

  getWatchRun() {
    return this.watch.runStore.getState().run;
  }

  /** The ids in the watch's replica whose last message has this type. */
  listWatchIds(type) {
    const messages = [...this.watch.storage.replica.values()];
    return messages.filter((message) => message.type === type).map(({ entityId }) => entityId);
  }

  /** The timers of an earlier launch no longer fire. */
  createPhoneServices() {
    const { clock } = this;
    const launchNumber = (this.phoneLaunchCount += 1);
    return {
      watchLink: this.link,
      clock: {
        now: () => clock.now(),
        advanceTime: (durationMs) => clock.advanceTime(durationMs),
        setTimer: (callback, delayMs) =>
          clock.setTimer(() => launchNumber === this.phoneLaunchCount && callback(), delayMs),
      },
    };
  }

  async setPhone(launchedPhone) {
    this.phone = await launchedPhone;
    await this.phone.services.location.watchFixes((fix) => this.watch.addFix(fix));
    await flushPromises();
  }
}
