import { ChunkSerializer, type SampleChunk } from '../../src/storage/sampleChunks';
import type { Sample } from '../../src/types/sample';

/** Encodes the part of samples that belongs to chunkIndex, as a watch sends it. */
export function encodeChunk(samples: readonly Sample[], chunkIndex: number): SampleChunk {
  return JSON.parse(new ChunkSerializer(chunkIndex).serializeChunk(samples)) as SampleChunk;
}
