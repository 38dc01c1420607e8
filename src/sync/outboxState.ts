import { z } from 'zod';
import { idSchema, timestampSchema } from '../storage/schemas';
import { createTimestamp, createUpdatedAt } from '../utils/timestamps';
import type { MessageHeader } from './messages';
import type { Replica } from './replica';

/** The last message for one entity. A null fingerprint stands for a `delete`. */
const entrySchema = z.object({
  entityId: idSchema,
  fingerprint: z.string().nullable(),
  updatedAt: timestampSchema,
  isAcknowledged: z.boolean(),
});

export const outboxStateSchema = z.object({
  /** Null until the watch has sent a `hello` or an `ack`. */
  installId: idSchema.nullable(),
  /** The watch drops every message from before this time, because entries does not cover it. */
  syncedSince: timestampSchema,
  /** No message has a later updatedAt. */
  updatedAt: timestampSchema,
  lastSyncAt: timestampSchema.nullable(),
  entries: z.array(entrySchema),
});

type OutboxEntry = z.infer<typeof entrySchema>;
export type OutboxState = z.infer<typeof outboxStateSchema>;

export function createOutboxState(nowMs: number, previous?: OutboxState): OutboxState {
  const updatedAt = createUpdatedAt(nowMs, previous?.updatedAt);
  return { installId: null, syncedSince: updatedAt, updatedAt, lastSyncAt: null, entries: [] };
}

/** Starts over for a different install, which has none of what the previous one acknowledged. */
export function applyInstallId(state: OutboxState, installId: string, nowMs: number): OutboxState {
  if (state.installId === installId) return state;
  return { ...(state.installId === null ? state : createOutboxState(nowMs, state)), installId };
}

export function applyAck(state: OutboxState, ack: MessageHeader, nowMs: number): OutboxState {
  const entries = state.entries.flatMap((entry) => {
    if (entry.entityId !== ack.entityId || entry.updatedAt !== ack.updatedAt) return [entry];
    return entry.fingerprint === null ? [] : [{ ...entry, isAcknowledged: true }];
  });
  return { ...state, entries, lastSyncAt: createTimestamp(nowMs) };
}

/** Queues a message for each difference from replica. Returns state itself when there is none. */
export function queueChanges(state: OutboxState, replica: Replica, nowMs: number): OutboxState {
  const updatedAt = createUpdatedAt(nowMs, state.updatedAt);
  const entriesById = new Map(state.entries.map((entry) => [entry.entityId, entry]));
  let hasChanges = false;
  for (const entityId of new Set([...replica.keys(), ...entriesById.keys()])) {
    const fingerprint = replica.get(entityId)?.fingerprint ?? null;
    if (entriesById.get(entityId)?.fingerprint === fingerprint) continue;
    entriesById.set(entityId, { entityId, fingerprint, updatedAt, isAcknowledged: false });
    hasChanges = true;
  }
  return hasChanges ? { ...state, updatedAt, entries: [...entriesById.values()] } : state;
}

export function listPendingEntries(state: OutboxState): OutboxEntry[] {
  return state.entries.filter((entry) => !entry.isAcknowledged);
}

export function hasPendingEntry(state: OutboxState): boolean {
  return state.entries.some((entry) => !entry.isAcknowledged);
}
