import type { Sample } from '../types/sample';
import type { JsonStore } from './JsonStore';
import {
  countChunks,
  decodeChunk,
  encodeChunk,
  type SampleChunk,
  SampleChunkEncoder,
  sampleChunkSchema,
  SAMPLES_PER_CHUNK,
} from './sampleChunks';

const KEY_PREFIX = 'samples/';

/** One device's recording of the run with this id. A Draft and its saved run share the chunks. */
export interface RecordingId {
  id: string;
  sampleSource: string;
}

function getRecordingPrefix({ id, sampleSource }: RecordingId): string {
  return `${KEY_PREFIX}${id}/${sampleSource}/`;
}

function parseChunkKey(key: string): RecordingId {
  const [, id, sampleSource] = key.split('/');
  return { id, sampleSource };
}

export class SampleRepository {
  /** By the key prefix of each unfinished recording, the chunks that need no further write. */
  private readonly storedChunkCounts = new Map<string, number>();
  /** By the first sample of each chunk that is not stored yet. */
  private readonly encoders = new WeakMap<Sample, SampleChunkEncoder>();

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

  /** Reads the full chunks of an interrupted recording, which later writes then skip. */
  async reopenRecording(recordingId: RecordingId, chunkCount: number): Promise<Sample[]> {
    const chunks = await this.readChunks(recordingId, chunkCount);
    this.storedChunkCounts.set(getRecordingPrefix(recordingId), chunkCount);
    return chunks.flatMap(decodeChunk);
  }

  /** Encodes only the samples that were appended to the chunk since the last call. */
  encodeChunk(samples: readonly Sample[], chunkIndex: number): SampleChunk {
    const firstSample = samples[chunkIndex * SAMPLES_PER_CHUNK];
    const encoder = this.encoders.get(firstSample) ?? new SampleChunkEncoder();
    this.encoders.set(firstSample, encoder);
    return encodeChunk(samples, chunkIndex, encoder);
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
      await this.store.write(`${prefix}${chunkIndex}`, this.encodeChunk(samples, chunkIndex));
      this.encoders.delete(samples[chunkIndex * SAMPLES_PER_CHUNK]);
      this.storedChunkCounts.set(prefix, chunkIndex + 1);
    }
  }

  /** Writes the remaining chunks of a finished recording. */
  async finishRecording(recordingId: RecordingId, samples: readonly Sample[]): Promise<void> {
    await this.writeChunks(recordingId, samples, countChunks(samples.length));
    this.storedChunkCounts.delete(getRecordingPrefix(recordingId));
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
