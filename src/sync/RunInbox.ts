import { createOutline } from '../engine/geo/outline';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import { decodeChunk } from '../storage/sampleChunks';
import { NEW_RUN_DEFAULTS, type Run } from '../types/run';
import type { ToPhone } from './messages';
import type { Outbox } from './Outbox';
import type { SyncContext } from './SyncContext';

type RunMessage = ToPhone<'runUpsert'>;

function decodeRun({ entityId, updatedAt, payload }: RunMessage): Run {
  const samples = payload.chunks.flatMap(decodeChunk);
  const { areRidesKept } = payload;
  return {
    ...NEW_RUN_DEFAULTS,
    ...payload.summary,
    id: entityId,
    areRidesKept,
    outline: createOutline(selectKeptSamples({ samples, trim: null, areRidesKept })),
    sampleSource: 'watch',
    updatedAt,
    samples,
  };
}

/** Stores the runs that the watch recorded, and acknowledges them. */
export class RunInbox {
  /**
   * By run id. The watch deletes a run on its ack, so the ack waits until the watch has the run's
   * summary and its route's new ghost.
   */
  private readonly deferredAcks = new Map<string, { updatedAt: string; routeId: string | null }>();

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
  ) {}

  /** Rejects, and sends no ack, when the run cannot be stored. */
  async handleRun(message: RunMessage): Promise<void> {
    const { entityId, updatedAt, payload } = message;
    if (!this.isDeleted(message)) {
      await this.context.library.mergeRun(decodeRun(message));
    }
    // A retry ends the wait, so that a route which the watch rejects does not block the run.
    if (this.deferredAcks.has(entityId)) return this.sendAck(entityId, updatedAt);

    await this.outbox.flushChanges();
    this.deferredAcks.set(entityId, { updatedAt, routeId: payload.summary.routeId });
    this.sendDeferredAcks();
  }

  sendDeferredAcks(): void {
    for (const [runId, { updatedAt, routeId }] of this.deferredAcks) {
      if (this.outbox.isPending(runId) || this.outbox.isPending(routeId)) continue;
      this.sendAck(runId, updatedAt);
    }
  }

  private sendAck(entityId: string, updatedAt: string): void {
    this.deferredAcks.delete(entityId);
    this.context.sender.sendDurable({ type: 'ack', entityId, updatedAt, payload: {} });
  }

  private isDeleted({ entityId, payload }: RunMessage): boolean {
    // Also a tombstone older than the message: the watch's copy of a mirrored run can end later.
    if (this.context.library.isRunDeleted(entityId)) return true;

    const { dataDeletedAt } = this.context.getProfile();
    // A watch that has applied the deletion sends only later runs, even if its clock was set back.
    if (dataDeletedAt === null || payload.dataDeletedAt === dataDeletedAt) return false;
    return payload.summary.startedAt < dataDeletedAt;
  }
}
