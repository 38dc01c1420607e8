import { z } from 'zod';
import type { Draft } from '../types/liveRun';
import { DEVICES, RUN_MODES } from '../types/run';
import type { Sample } from '../types/sample';
import { createDraftFromSamples, joinChunks } from './damagedDrafts';
import { InvalidValueError, type JsonStore, mapInvalidValueToNull } from './JsonStore';
import { upgradeRecord } from './migrations';
import { ChunkSerializer, decodeChunk, sampleChunkSchema, SAMPLES_PER_CHUNK } from './sampleChunks';
import { countStoredChunks, type RecordingId, type SampleRepository } from './SampleRepository';
import { commandsSchema, idSchema, raceReferenceSchema, timestampSchema } from './schemas';

const KEY_PREFIX = 'drafts/';

const storedDraftSchema = z.object({
  runId: idSchema,
  mode: z.enum(RUN_MODES),
  startedAt: timestampSchema,
  utcOffsetMinutes: z.number(),
  originDevice: z.enum(DEVICES),
  autoPause: z.boolean(),
  race: raceReferenceSchema.nullable(),
  commands: commandsSchema,
  movingMs: z.number(),
  lastFlushAt: timestampSchema,
  fullChunkCount: z.int().nonnegative(),
  lastChunk: sampleChunkSchema.nullable(),
  provisionalChunk: sampleChunkSchema.nullable(),
});

export interface RecoveredDraft extends Draft {
  /** Part of the stored Draft was invalid, and is left out. */
  isDamaged: boolean;
}

function getRecordingId(runId: string): RecordingId {
  return { id: runId, sampleSource: 'phone', sampleRevision: 0 };
}

function getHeader(draft: Draft): Omit<Draft, 'samples'> {
  return {
    runId: draft.runId,
    mode: draft.mode,
    startedAt: draft.startedAt,
    utcOffsetMinutes: draft.utcOffsetMinutes,
    originDevice: draft.originDevice,
    autoPause: draft.autoPause,
    race: draft.race,
    commands: draft.commands,
    movingMs: draft.movingMs,
    lastFlushAt: draft.lastFlushAt,
  };
}

export function listDraftRunIds(allKeys: readonly string[]): string[] {
  return allKeys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/**
 * Stores a Draft's header and its unfinished last chunk in one value. A flush is therefore one
 * atomic write, preceded by a second only when a chunk has filled.
 */
export class DraftRepository {
  private lastWrite = Promise.resolve();

  constructor(
    private readonly store: JsonStore,
    private readonly samples: SampleRepository,
  ) {}

  /** Returns what is intact. Rejects when a read fails, or when nothing of the Draft is valid. */
  async readDraft(runId: string): Promise<RecoveredDraft> {
    const storedDraft = await this.store
      .read(KEY_PREFIX + runId, storedDraftSchema, (data, version) =>
        upgradeRecord('draft', data, version),
      )
      .catch(mapInvalidValueToNull);
    if (!storedDraft) return this.readWithoutHeader(runId);

    const { fullChunkCount, lastChunk, provisionalChunk, ...header } = storedDraft;
    const chunks = await this.samples.reopenRecording(getRecordingId(runId), fullChunkCount);
    return {
      ...header,
      samples: joinChunks([
        ...chunks,
        ...[lastChunk, provisionalChunk].map((chunk) => (chunk ? decodeChunk(chunk) : [])),
      ]),
      isDamaged: chunks.some((chunk) => chunk.length === 0),
    };
  }

  /** provisionalSamples stand for the fixes that the engine has not decided on. Each flush replaces them. */
  writeDraft(draft: Draft, provisionalSamples: readonly Sample[] = []): Promise<void> {
    const { runId, samples } = draft;
    // Serialized before any await, because samples grows while an earlier write is pending.
    const fullChunkCount = Math.floor(samples.length / SAMPLES_PER_CHUNK);
    const json = this.serializeDraft(draft, fullChunkCount, provisionalSamples);
    return this.enqueueWrite(async () => {
      await this.samples.writeChunks(getRecordingId(runId), samples, fullChunkCount);
      await this.store.writeJson(KEY_PREFIX + runId, json);
    });
  }

  /** Waits for pending writes, so that none of them can recreate a removed Draft. */
  removeDrafts(runIds: readonly string[]): Promise<void> {
    return this.enqueueWrite(() => this.store.remove(runIds.map((runId) => KEY_PREFIX + runId)));
  }

  /** Calls write once every earlier write has succeeded or failed. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.lastWrite.then(write, write);
    return this.lastWrite;
  }

  /** Returns JSON for storedDraftSchema. The chunks are JSON already, and are inserted as text. */
  private serializeDraft(
    draft: Draft,
    fullChunkCount: number,
    provisionalSamples: readonly Sample[],
  ): string {
    const { samples } = draft;
    const header = JSON.stringify(getHeader(draft)).slice(1, -1);
    const hasPartialChunk = samples.length % SAMPLES_PER_CHUNK > 0;
    const lastChunk = hasPartialChunk
      ? this.samples.serializeChunk(samples, fullChunkCount)
      : 'null';
    const provisionalChunk =
      provisionalSamples.length > 0
        ? new ChunkSerializer(0).serializeChunk(provisionalSamples)
        : 'null';
    return (
      `{${header},"fullChunkCount":${fullChunkCount},` +
      `"lastChunk":${lastChunk},"provisionalChunk":${provisionalChunk}}`
    );
  }

  private async readWithoutHeader(runId: string): Promise<RecoveredDraft> {
    const recordingId = getRecordingId(runId);
    const chunkCount = countStoredChunks(recordingId, await this.store.getAllKeys());
    const samples = joinChunks(await this.samples.reopenRecording(recordingId, chunkCount));
    if (samples.length === 0) throw new InvalidValueError(KEY_PREFIX + runId, 'No chunk is valid');
    return { ...createDraftFromSamples(runId, samples), isDamaged: true };
  }
}
