import { Mutex } from 'async-mutex';
import { mapInvalidValueToNull } from '../storage/JsonStore';
import type { ToPhone } from './messages';
import {
  applyAck,
  applyInstallId,
  createOutboxState,
  hasPendingEntry,
  listPendingEntries,
  type OutboxState,
  outboxStateSchema,
  queueChanges,
} from './outboxState';
import { describeReplica, type Replica } from './replica';
import { RetryTimer } from './RetryTimer';
import type { SyncContext } from './SyncContext';

const STATE_KEY = 'watchOutbox';

/**
 * Keeps the watch's replica equal to the library. It stores what was sent and acknowledged, not a
 * queue of messages, so a change needs no second write to reach the watch after a crash.
 */
export class Outbox {
  private state: OutboxState;
  private storedState: OutboxState | null = null;
  /** Entries up to this updatedAt have been sent. Null makes the next flush send them again. */
  private sentUntil: string | null = null;
  private loading: Promise<void> | null = null;
  private queuedFlush: Promise<void> | null = null;
  private readonly flushMutex = new Mutex();
  private readonly retryTimer: RetryTimer;

  constructor(private readonly context: SyncContext) {
    this.state = createOutboxState(context.clock.now());
    this.retryTimer = new RetryTimer(context.clock, () => {
      this.resendPending().catch(context.logError);
    });
  }

  isPending(entityId: string | null): boolean {
    return listPendingEntries(this.state).some((entry) => entry.entityId === entityId);
  }

  /** Stores the state and sends what changed. Calls that wait for a running flush share one. */
  flushChanges(): Promise<void> {
    this.queuedFlush ??= this.flushMutex.runExclusive(async () => {
      this.queuedFlush = null;
      await this.loadState();
      try {
        await this.storeAndSend();
      } finally {
        this.publishProgress();
      }
    });
    return this.queuedFlush;
  }

  async resendPending(): Promise<void> {
    await this.loadState();
    this.sentUntil = null;
    await this.flushChanges();
  }

  async handleStatusChange(): Promise<void> {
    const { sender } = this.context;
    this.retryTimer.cancelRetry();
    if (sender.isReachable()) await this.resendPending();
    else if (sender.hasPeer()) await this.flushChanges();
  }

  async handleHello(hello: ToPhone<'hello'>): Promise<void> {
    await this.loadState();
    this.state = applyInstallId(this.state, hello.entityId, this.context.clock.now());
    await this.flushChanges();
    this.context.sender.sendDurable({ ...hello, type: 'ack' });
  }

  /**
   * Only the last pending ack is stored at once, because each write holds the whole state. An ack
   * that a crash loses costs one repeated message.
   */
  async handleAck(ack: ToPhone<'ack'>): Promise<void> {
    await this.loadState();
    const nowMs = this.context.clock.now();
    const previous = this.state;
    this.state = applyAck(applyInstallId(previous, ack.payload.installId, nowMs), ack, nowMs);
    const isLastAck = hasPendingEntry(previous) && !hasPendingEntry(this.state);
    if (isLastAck || this.state.installId !== previous.installId) await this.flushChanges();
    else this.publishProgress();
  }

  private loadState(): Promise<void> {
    this.loading ??= this.readState().catch((error: unknown) => {
      this.loading = null;
      this.retryTimer.scheduleRetry();
      throw error;
    });
    return this.loading;
  }

  /** A missing or corrupt state is replaced, which costs only one full sync. */
  private async readState(): Promise<void> {
    const { store } = this.context.database;
    const state = await store.read(STATE_KEY, outboxStateSchema).catch(mapInvalidValueToNull);
    if (!state) return;
    this.state = state;
    this.storedState = state;
    this.sentUntil = state.updatedAt;
  }

  private async storeAndSend(): Promise<void> {
    const { clock, database, library, getProfile } = this.context;
    const replica = describeReplica(library, getProfile(), this.state.syncedSince);
    const state = queueChanges(this.state, replica, clock.now());
    if (state !== this.state) this.retryTimer.cancelRetry();
    this.state = state;
    // Stored first: the phone must know of everything that the watch can have, to delete it later.
    if (state !== this.storedState) await database.store.write(STATE_KEY, state);
    this.storedState = state;
    await this.sendEntries(state, replica);
  }

  private async sendEntries(state: OutboxState, replica: Replica): Promise<void> {
    const { sentUntil } = this;
    this.sentUntil = state.updatedAt;
    for (const { entityId, updatedAt } of listPendingEntries(state)) {
      if (sentUntil !== null && updatedAt <= sentUntil) continue;
      const header = { entityId, updatedAt };
      const upsert = await replica.get(entityId)?.createMessage(header);
      this.context.sender.sendDurable(upsert ?? { type: 'delete', ...header, payload: {} });
    }
  }

  private publishProgress(): void {
    const { sender, onSyncChange } = this.context;
    const queuedCount = listPendingEntries(this.state).length;
    if (queuedCount > 0 && sender.isReachable()) this.retryTimer.scheduleRetry();
    else this.retryTimer.cancelRetry();
    onSyncChange({ queuedCount, lastSyncAt: this.state.lastSyncAt });
  }
}
