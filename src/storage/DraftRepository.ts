import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Draft } from '../types/liveRun';
import { DEVICES, RUN_MODES } from '../types/run';
import type { Sample } from '../types/sample';
import { createDraftFromSamples, joinChunks } from './damagedDrafts';
import { InvalidValueError, type JsonStore, mapInvalidValueToNull } from './JsonStore';
import { upgradeRecord } from './migrations';
import { decodeChunk, encodeChunk, sampleChunkSchema, SAMPLES_PER_CHUNK } from './sampleChunks';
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
  private readonly writeMutex = new Mutex();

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
  writeDraft(
    { samples, ...header }: Draft,
    provisionalSamples: readonly Sample[] = [],
  ): Promise<void> {
    // Encoded before any await, because samples grows while an earlier write is pending.
    const fullChunkCount = Math.floor(samples.length / SAMPLES_PER_CHUNK);
    const hasPartialChunk = samples.length % SAMPLES_PER_CHUNK > 0;
    const lastChunk = hasPartialChunk ? this.samples.encodeChunk(samples, fullChunkCount) : null;
    const provisionalChunk =
      provisionalSamples.length > 0 ? encodeChunk(provisionalSamples, 0) : null;
    return this.writeMutex.runExclusive(async () => {
      await this.samples.writeChunks(getRecordingId(header.runId), samples, fullChunkCount);
      await this.store.write(KEY_PREFIX + header.runId, {
        ...header,
        fullChunkCount,
        lastChunk,
        provisionalChunk,
      });
    });
  }

  /** Waits for pending writes, so that none of them can recreate a removed Draft. */
  removeDrafts(runIds: readonly string[]): Promise<void> {
    return this.writeMutex.runExclusive(() =>
      this.store.remove(runIds.map((runId) => KEY_PREFIX + runId)),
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
