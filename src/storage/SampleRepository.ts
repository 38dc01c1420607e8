import type { Sample } from '../types/sample';
import { type JsonStore, mapInvalidValueToNull } from './JsonStore';
import {
  ChunkSerializer,
  countChunks,
  decodeChunk,
  type SampleChunk,
  sampleChunkSchema,
  SAMPLES_PER_CHUNK,
} from './sampleChunks';

const KEY_PREFIX = 'samples/';

/** One device's recording of the run with this id. A Draft and its saved run share the chunks. */
export interface RecordingId {
  id: string;
  sampleSource: string;
  /** Increases when a recording replaces one from the same source, so that it gets new keys. */
  sampleRevision: number;
}

function getRecordingPrefix({ id, sampleSource, sampleRevision }: RecordingId): string {
  return `${KEY_PREFIX}${id}/${sampleSource}${sampleRevision > 0 ? `.${sampleRevision}` : ''}/`;
}

function parseChunkKey(key: string): RecordingId {
  const [, id, recording] = key.split('/');
  const [sampleSource, sampleRevision = 0] = recording.split('.');
  return { id, sampleSource, sampleRevision: Number(sampleRevision) };
}

export function countStoredChunks(recordingId: RecordingId, allKeys: readonly string[]): number {
  const prefix = getRecordingPrefix(recordingId);
  return allKeys.filter((key) => key.startsWith(prefix)).length;
}

export class SampleRepository {
  /** By the key prefix of each unfinished recording, the chunks that need no further write. */
  private readonly storedChunkCounts = new Map<string, number>();
  /** By the first sample of each chunk that is not stored yet. */
  private readonly serializers = new WeakMap<Sample, ChunkSerializer>();

  constructor(private readonly store: JsonStore) {}

  readChunks(recordingId: RecordingId, chunkCount: number): Promise<SampleChunk[]> {
    const prefix = getRecordingPrefix(recordingId);
    return Promise.all(
      Array.from({ length: chunkCount }, (_, chunkIndex) =>
        this.store.read(`${prefix}${chunkIndex}`, sampleChunkSchema),
      ),
    );
  }

  /** Writes a whole recording that is already encoded. */
  async copyChunks(recordingId: RecordingId, chunks: readonly SampleChunk[]): Promise<void> {
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await this.store.write(`${getRecordingPrefix(recordingId)}${chunkIndex}`, chunk);
    }
  }

  /**
   * Reads the samples of an interrupted recording by chunk, with none for an invalid chunk. Later
   * writes skip the leading chunks that are full and in order.
   */
  async reopenRecording(recordingId: RecordingId, chunkCount: number): Promise<Sample[][]> {
    const prefix = getRecordingPrefix(recordingId);
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, chunkIndex) =>
        this.store.read(`${prefix}${chunkIndex}`, sampleChunkSchema).catch(mapInvalidValueToNull),
      ),
    );
    const decodedChunks = chunks.map((chunk) => (chunk ? decodeChunk(chunk) : []));
    const rewriteIndex = decodedChunks.findIndex(
      (samples, index) =>
        samples.length < SAMPLES_PER_CHUNK ||
        (index > 0 && samples[0].t <= decodedChunks[index - 1][SAMPLES_PER_CHUNK - 1].t),
    );
    this.storedChunkCounts.set(prefix, rewriteIndex === -1 ? chunkCount : rewriteIndex);
    return decodedChunks;
  }

  /** Returns the chunk's JSON. It reads only the samples that were appended since the last call. */
  serializeChunk(samples: readonly Sample[], chunkIndex: number): string {
    const firstSample = samples[chunkIndex * SAMPLES_PER_CHUNK];
    const serializer = this.serializers.get(firstSample) ?? new ChunkSerializer(chunkIndex);
    this.serializers.set(firstSample, serializer);
    return serializer.serializeChunk(samples);
  }

  /** Writes those of the first chunkCount chunks that are not stored yet. */
  async writeChunks(
    recordingId: RecordingId,
    samples: readonly Sample[],
    chunkCount: number,
  ): Promise<void> {
    const prefix = getRecordingPrefix(recordingId);
    const storedChunkCount = this.storedChunkCounts.get(prefix) ?? 0;
    for (let chunkIndex = storedChunkCount; chunkIndex < chunkCount; chunkIndex += 1) {
      await this.store.writeJson(
        `${prefix}${chunkIndex}`,
        this.serializeChunk(samples, chunkIndex),
      );
      this.serializers.delete(samples[chunkIndex * SAMPLES_PER_CHUNK]);
      this.storedChunkCounts.set(prefix, chunkIndex + 1);
    }
  }

  /** Writes the remaining chunks of a finished recording. */
  async finishRecording(recordingId: RecordingId, samples: readonly Sample[]): Promise<void> {
    try {
      await this.writeChunks(recordingId, samples, countChunks(samples.length));
    } finally {
      // After a failure, the next attempt can bring different samples.
      this.storedChunkCounts.delete(getRecordingPrefix(recordingId));
    }
  }

  async removeRecordings(
    allKeys: readonly string[],
    shouldRemove: (recordingId: RecordingId) => boolean,
  ): Promise<void> {
    const keys = allKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && shouldRemove(parseChunkKey(key)),
    );
    for (const key of keys) this.storedChunkCounts.delete(getRecordingPrefix(parseChunkKey(key)));
    await this.store.remove(keys);
  }
}
