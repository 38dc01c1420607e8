import type { Clock } from '../../src/services/clock/Clock';
import { countChunks } from '../../src/storage/sampleChunks';
import type {
  MessageHeader,
  MessageToPhone,
  PayloadToWatch,
  ToPhone,
  ToWatch,
} from '../../src/sync/messages';
import type { MessageSender } from '../../src/sync/MessageSender';
import { recordedRunPayloadSchema } from '../../src/sync/payloads';
import { PROFILE_ENTITY_ID } from '../../src/sync/replica';
import { RetryTimer } from '../../src/sync/RetryTimer';
import type { Run } from '../../src/types/run';
import { createTimestamp } from '../../src/utils/timestamps';
import { encodeChunk } from '../synthetic/encodeChunk';

type ReplicaMessage = ToWatch<'profileUpsert' | 'routeUpsert' | 'runUpsert' | 'delete'>;
type OutboxMessage = ToPhone<'hello' | 'runUpsert'>;

/** What survives a restart of the simulated watch. Messages are keyed by entityId. */
interface WatchStorage {
  installId: string;
  replica: Map<string, ReplicaMessage>;
  outbox: Map<string, OutboxMessage>;
  endedRunIds: Set<string>;
}

export function createWatchStorage(installId: string): WatchStorage {
  return { installId, replica: new Map(), outbox: new Map(), endedRunIds: new Set() };
}

/** The watch's side of the durable messages in docs/watch-protocol.md. */
export class SimulatedWatchSync {
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly storage: WatchStorage,
    private readonly sender: MessageSender<MessageToPhone>,
    clock: Clock,
  ) {
    this.retryTimer = new RetryTimer(clock, () => this.resendOutbox());
    const header = { entityId: storage.installId, updatedAt: createTimestamp(clock.now()) };
    storage.outbox.set(header.entityId, { type: 'hello', ...header, payload: {} });
  }

  findProfile(): PayloadToWatch<'profileUpsert'> | undefined {
    const message = this.storage.replica.get(PROFILE_ENTITY_ID);
    return message?.type === 'profileUpsert' ? message.payload : undefined;
  }

  findRoute(routeId: string): PayloadToWatch<'routeUpsert'> | undefined {
    const message = this.storage.replica.get(routeId);
    return message?.type === 'routeUpsert' ? message.payload : undefined;
  }

  queueRun({ samples, ...summary }: Run): void {
    const payload = recordedRunPayloadSchema.parse({
      summary,
      chunks: Array.from({ length: countChunks(samples.length) }, (_, chunkIndex) =>
        encodeChunk(samples, chunkIndex),
      ),
      areRidesKept: summary.areRidesKept,
      dataDeletedAt: this.findProfile()?.dataDeletedAt ?? null,
    });
    const header = { entityId: summary.id, updatedAt: summary.endedAt };
    const message: OutboxMessage = { type: 'runUpsert', ...header, payload };
    this.storage.outbox.set(summary.id, message);
    this.sender.sendDurable(message);
    this.retryTimer.scheduleRetry();
  }

  handleStatusChange(): void {
    this.retryTimer.cancelRetry();
    this.resendOutbox();
  }

  handleAck({ entityId, updatedAt }: MessageHeader): void {
    const { outbox } = this.storage;
    if (outbox.get(entityId)?.updatedAt === updatedAt) outbox.delete(entityId);
    if (outbox.size === 0) this.retryTimer.cancelRetry();
  }

  handleReplicaMessage(message: ReplicaMessage): void {
    const { replica, installId } = this.storage;
    const { entityId, updatedAt } = message;
    const isNewer = updatedAt > (replica.get(entityId)?.updatedAt ?? '');
    if (isNewer && updatedAt >= (this.findProfile()?.syncedSince ?? '')) {
      if (message.type === 'profileUpsert') this.deleteObsoleteData(message);
      replica.set(entityId, message);
    }
    this.sender.sendDurable({ type: 'ack', entityId, updatedAt, payload: { installId } });
  }

  private deleteObsoleteData({ payload }: ToWatch<'profileUpsert'>): void {
    const { replica, outbox } = this.storage;
    const { dataDeletedAt, syncedSince } = payload;
    if (dataDeletedAt !== null && dataDeletedAt !== this.findProfile()?.dataDeletedAt) {
      for (const [entityId, message] of outbox) {
        if (message.type !== 'runUpsert') continue;
        if (message.payload.summary.startedAt < dataDeletedAt) outbox.delete(entityId);
      }
    }
    for (const [entityId, { updatedAt }] of replica) {
      if (updatedAt < syncedSince) replica.delete(entityId);
    }
  }

  private resendOutbox(): void {
    if (!this.sender.isReachable() || this.storage.outbox.size === 0) return;
    for (const message of this.storage.outbox.values()) this.sender.sendDurable(message);
    this.retryTimer.scheduleRetry();
  }
}
