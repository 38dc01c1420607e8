import { createStore } from 'zustand/vanilla';
import { RunEngine } from '../../src/engine/RunEngine';
import { isRunActive } from '../../src/recorder/RunRecorder';
import type { CancelTimer } from '../../src/services/clock/Clock';
import type { Services } from '../../src/services/Services';
import type { WatchStatus } from '../../src/services/watchLink/WatchLink';
import { supersedesCommand, type TimedCommand } from '../../src/sync/LiveSession';
import {
  decodeMessage,
  type MessageToPhone,
  type MessageToWatch,
  messageToWatchSchema,
  type ToWatch,
} from '../../src/sync/messages';
import { MessageSender } from '../../src/sync/MessageSender';
import { liveTickPayloadSchema } from '../../src/sync/payloads';
import type { GeoPoint } from '../../src/types/geo';
import type { LiveRun, RunCommand, RunPlan } from '../../src/types/liveRun';
import type { SensorReadings } from '../../src/types/sample';
import { createTimestamp, createUpdatedAt, getUtcOffsetMinutes } from '../../src/utils/timestamps';
import type { LoopbackWatchLink } from '../fakes/LoopbackWatchLink';
import { createRacePlan } from './createRacePlan';
import { createWatchStorage, SimulatedWatchSync } from './SimulatedWatchSync';

const TICK_INTERVAL_MS = 1000;
const MAX_START_AGE_MS = 30_000;
const MAX_DISCARDED_EXTRA_MS = 60_000;

export const WATCH_READINGS: SensorReadings = { hr: 152, cadence: 174 };

interface WatchServices extends Pick<Services, 'clock' | 'createId' | 'logError'> {
  watchLink: LoopbackWatchLink;
}

/** The watch app on the TypeScript engine, with no screens and no Draft. */
export class SimulatedWatch {
  readonly runStore = createStore<{ run: LiveRun | null }>(() => ({ run: null }));
  readonly sync: SimulatedWatchSync;
  private readonly sender: MessageSender<MessageToPhone>;
  private engine: RunEngine | null = null;
  private lastCommand: TimedCommand | null = null;
  private lastTickAt: string | undefined;
  private cancelTick: CancelTimer | null = null;

  constructor(
    private readonly services: WatchServices,
    readonly storage = createWatchStorage(services.createId()),
  ) {
    this.sender = new MessageSender(services.watchLink.watchEnd, services.logError);
    this.sync = new SimulatedWatchSync(storage, this.sender, services.clock);
  }

  launchApp(): Promise<void> {
    const { watchLink, logError } = this.services;
    return watchLink.watchEnd.connect({
      onStatus: (status) => this.handleStatus(status),
      onMessage: (json) =>
        Promise.resolve()
          .then(() => this.handleMessage(decodeMessage(json, messageToWatchSchema)))
          .catch(logError),
      onError: logError,
    });
  }

  quitApp(): void {
    this.cancelTick?.();
    this.handleStatus('unreachable');
  }

  /** Races the route's synced best, or starts a free run when the watch has no such route. */
  startRun(routeId?: string): void {
    const race = routeId === undefined ? undefined : this.sync.findRoute(routeId);
    this.startEngine({
      runId: this.services.createId(),
      originDevice: 'watch',
      autoPause: this.sync.findProfile()?.autoPause ?? true,
      race: race ? createRacePlan(race, race.ghost?.raceMs ?? null) : null,
    });
  }

  addFix(fix: GeoPoint): void {
    this.engine?.addFix(fix, WATCH_READINGS);
  }

  pressCommand(command: RunCommand): void {
    const isFinished = !isRunActive(this.runStore.getState().run);
    if (isFinished && command !== 'resume') return;
    const updatedAt = createUpdatedAt(this.services.clock.now(), this.lastCommand?.updatedAt);
    this.applyCommand({ command, updatedAt });
  }

  saveRun(): void {
    const run = this.engine?.buildRun('watch');
    if (run && (run.originDevice === 'watch' || run.samples.length > 0)) this.sync.queueRun(run);
    this.closeRun();
  }

  /** Discards the run unless it was saved. */
  closeRun(): void {
    if (!this.engine) return;
    const updatedAt = createTimestamp(this.services.clock.now());
    const entityId = this.engine.plan.runId;
    this.storage.endedRunIds.add(entityId);
    this.engine = null;
    this.lastCommand = null;
    this.cancelTick?.();
    this.runStore.setState({ run: null });
    this.sender.sendLive({ type: 'liveEnd', entityId, updatedAt, payload: {} });
  }

  private handleStatus(status: WatchStatus): void {
    this.sender.status = status;
    this.sync.handleStatusChange();
  }

  private handleMessage(message: MessageToWatch): void {
    const isCurrentRun = message.entityId === this.engine?.plan.runId;
    switch (message.type) {
      case 'ack':
        return this.sync.handleAck(message);
      case 'profileUpsert':
        return this.handleProfile(message);
      case 'routeUpsert':
      case 'runUpsert':
      case 'delete':
        return this.sync.handleReplicaMessage(message);
      case 'liveStart':
        return this.handleLiveStart(message);
      case 'liveCommand':
        if (isCurrentRun) this.applyCommand({ ...message.payload, updatedAt: message.updatedAt });
        return;
      case 'liveRace':
        return;
      case 'liveEnd':
        if (isCurrentRun) this.handleLiveEnd(message);
    }
  }

  private handleProfile(message: ToWatch<'profileUpsert'>): void {
    const previousDeletedAt = this.sync.findProfile()?.dataDeletedAt;
    this.sync.handleReplicaMessage(message);
    const deletedAt = this.sync.findProfile()?.dataDeletedAt;
    if (!this.engine || !deletedAt || deletedAt === previousDeletedAt) return;
    if (this.engine.plan.startedAt < deletedAt) this.closeRun();
  }

  private handleLiveStart({ entityId, updatedAt, payload }: ToWatch<'liveStart'>): void {
    const ageMs = this.services.clock.now() - Date.parse(updatedAt);
    const hasEnded = this.storage.endedRunIds.has(entityId) || this.storage.replica.has(entityId);
    if (this.engine || hasEnded || ageMs > MAX_START_AGE_MS) return;
    const { race, autoPause } = payload;
    const route = race && this.sync.findRoute(race.routeId)?.route;
    this.startEngine({
      runId: entityId,
      originDevice: 'phone',
      autoPause,
      race: route ? createRacePlan({ route, ghost: race.ghost }, race.bestMs) : null,
    });
  }

  private handleLiveEnd({ payload: { outcome, movingMs } }: ToWatch<'liveEnd'>): void {
    this.pressCommand('finish');
    const extraMs = (this.runStore.getState().run?.metrics.movingMs ?? 0) - movingMs;
    if (outcome === 'saved') this.saveRun();
    else if (extraMs <= MAX_DISCARDED_EXTRA_MS) this.closeRun();
  }

  private startEngine(plan: Pick<RunPlan, 'runId' | 'originDevice' | 'autoPause' | 'race'>): void {
    const nowMs = this.services.clock.now();
    this.engine = new RunEngine({
      ...plan,
      mode: plan.race ? 'ghost' : 'free',
      startedAt: createTimestamp(nowMs),
      utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
    });
    this.sendTick(this.engine);
  }

  private applyCommand(timedCommand: TimedCommand): void {
    if (!this.engine || !supersedesCommand(timedCommand, this.lastCommand)) return;
    this.lastCommand = timedCommand;
    this.engine.applyCommand(timedCommand.command, this.services.clock.now());
    this.sendTick(this.engine);
  }

  private sendTick(engine: RunEngine): void {
    const { clock } = this.services;
    const { plan } = engine;
    const run = { plan, metrics: engine.getMetrics(clock.now()), sensors: WATCH_READINGS };
    const payload = liveTickPayloadSchema.parse({
      ...run,
      originDevice: plan.originDevice,
      race: plan.race?.kind === 'route' ? { ...plan.race, routeId: plan.race.route.id } : null,
      lastCommand: this.lastCommand,
    });
    const updatedAt = createUpdatedAt(clock.now(), this.lastTickAt);
    this.lastTickAt = updatedAt;
    this.sender.sendLive({ type: 'liveTick', entityId: plan.runId, updatedAt, payload });
    this.runStore.setState({ run });
    this.cancelTick?.();
    this.cancelTick = clock.setTimer(() => this.sendTick(engine), TICK_INTERVAL_MS);
  }
}
