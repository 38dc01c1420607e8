import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Draft } from '../types/liveRun';
import { DEVICES, RUN_MODES, type Sample } from '../types/run';
import type { JsonStore } from './JsonStore';
import {
  decodeChunk,
  type SampleChunk,
  SampleChunkEncoder,
  sampleChunkSchema,
  SAMPLES_PER_CHUNK,
} from './sampleChunks';
import type { RecordingId, SampleRepository } from './SampleRepository';
import { ghostReferenceSchema, idSchema, timestampSchema } from './schemas';

const KEY_PREFIX = 'drafts/';

const storedDraftSchema = z.object({
  runId: idSchema,
  mode: z.enum(RUN_MODES),
  startedAt: timestampSchema,
  utcOffsetMinutes: z.number(),
  originDevice: z.enum(DEVICES),
  autoPause: z.boolean(),
  routeId: idSchema.nullable(),
  ghost: ghostReferenceSchema.nullable(),
  movingMs: z.number(),
  lastFlushAt: timestampSchema,
  fullChunkCount: z.int().nonnegative(),
  lastChunk: sampleChunkSchema.nullable(),
});

function getRecordingId(runId: string): RecordingId {
  return { id: runId, sampleSource: 'phone' };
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
  private lastChunk: { firstSample: Sample; encoder: SampleChunkEncoder } | null = null;

  constructor(
    private readonly store: JsonStore,
    private readonly samples: SampleRepository,
  ) {}

  async readDraft(runId: string): Promise<Draft> {
    const storedDraft = await this.store.read(KEY_PREFIX + runId, storedDraftSchema);
    const { fullChunkCount, lastChunk, ...header } = storedDraft;
    const samples = await this.samples.reopenRecording(getRecordingId(runId), fullChunkCount);
    return { ...header, samples: lastChunk ? samples.concat(decodeChunk(lastChunk)) : samples };
  }

  writeDraft({ samples, ...header }: Draft): Promise<void> {
    // Encoded before any await, because samples grows while an earlier write is pending.
    const fullChunkCount = Math.floor(samples.length / SAMPLES_PER_CHUNK);
    const lastChunk = this.encodeLastChunk(samples, fullChunkCount * SAMPLES_PER_CHUNK);
    return this.writeMutex.runExclusive(async () => {
      await this.samples.writeChunks(getRecordingId(header.runId), samples, fullChunkCount);
      await this.store.write(KEY_PREFIX + header.runId, { ...header, fullChunkCount, lastChunk });
    });
  }

  /** Waits for pending writes, so that none of them can recreate a removed Draft. */
  removeDrafts(runIds: readonly string[]): Promise<void> {
    return this.writeMutex.runExclusive(() =>
      this.store.remove(runIds.map((runId) => KEY_PREFIX + runId)),
    );
  }

  private encodeLastChunk(samples: readonly Sample[], startIndex: number): SampleChunk | null {
    if (startIndex === samples.length) return null;
    const firstSample = samples[startIndex];
    // firstSample changes with each new chunk, and when the engine replaces a cached first fix.
    if (this.lastChunk?.firstSample !== firstSample) {
      this.lastChunk = { firstSample, encoder: new SampleChunkEncoder() };
    }
    const { encoder } = this.lastChunk;
    encoder.append(samples.slice(startIndex + encoder.count));
    return encoder.getChunk();
  }
}
