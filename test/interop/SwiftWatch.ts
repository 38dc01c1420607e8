import { WATCH_READINGS } from '../../dev/watch/SimulatedWatch';

/** A new install of the watch's Swift core, on the test's clock and link. */
export class SwiftWatch {
  loggedErrors = [];

  constructor(host, clock, link) {
    this.host = host;
    this.clock = clock;
    this.link = link;
  }

  installApp() {
    this.performAction('installApp');
    return this.connectLink();
  }

  /** Kills the app and launches it again. Only its files carry over. */
  restartApp() {
    this.performAction('restartApp');
    return this.connectLink();
  }

  addFix(fix) {
    this.performAction('addReadings', WATCH_READINGS);
    this.performAction('addFix', fix);
  }

  startRun(routeId) {
    this.performAction('startRun', { routeId });
  }

  pressCommand(command) {
    this.performAction('applyCommand', { command });
  }

  saveRun() {
    this.performAction('saveRun');
  }

  /** Returns the WatchState of targets/watchHost. */
  getState() {
    return this.performAction('getState');
  }

  /** Performs a case of Action in targets/watchHost, and transmits what the watch sent. */
  performAction(name, parameters = {}) {
    const { clock, link } = this;
    const request = { nowMs: Math.round(clock.now()), action: { [name]: parameters } };
    const { transmissions, errors, nextTimerDueMs, state } = this.host.sendRequest(request);
    this.loggedErrors.push(...errors);
    for (const { json, isFile } of transmissions) {
      void (isFile ? link.sendFile(json) : link.sendMessage(json));
    }
    this.cancelTimer?.();
    if (nextTimerDueMs !== undefined) {
      const delayMs = nextTimerDueMs - clock.now();
      this.cancelTimer = clock.setTimer(() => this.performAction('fireTimers'), delayMs);
    }
    return state;
  }

  connectLink() {
    return this.link.connect({
      onStatus: (status) =>
        this.performAction('setReachable', { isReachable: status === 'reachable' }),
      onMessage: async (json) => this.performAction('receiveMessage', { json }),
    });
  }
}
