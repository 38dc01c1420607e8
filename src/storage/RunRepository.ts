import { z } from 'zod';
import type { Run, RunSummary } from '../types/run';
import type { JsonStore } from './JsonStore';
import { countChunks, decodeChunk, type SampleChunk } from './sampleChunks';
import type { SampleRepository } from './SampleRepository';
import { runSummarySchema } from './schemas';
import { TombstoneTable } from './TombstoneTable';

const RUNS_PER_PAGE = 50;

interface StoredRun extends RunSummary {
  chunkCount: number;
}

/** A run with its samples as they are stored, which a backup copies without decoding them. */
export interface EncodedRun extends RunSummary {
  chunks: SampleChunk[];
}

/** The table of run summaries, joined with their samples on request. */
export class RunRepository extends TombstoneTable<StoredRun> {
  constructor(
    store: JsonStore,
    private readonly samples: SampleRepository,
  ) {
    super(store, {
      name: 'runs',
      recordKind: 'run',
      rowSchema: runSummarySchema.extend({ chunkCount: z.int().nonnegative() }),
      rowsPerPage: RUNS_PER_PAGE,
    });
  }

  async readEncodedRun(runId: string): Promise<EncodedRun> {
    const { chunkCount, ...summary } = this.getRecord(runId);
    return { ...summary, chunks: await this.samples.readChunks(summary, chunkCount) };
  }

  async readRun(runId: string): Promise<Run> {
    const { chunks, ...summary } = await this.readEncodedRun(runId);
    return { ...summary, samples: chunks.flatMap(decodeChunk) };
  }

  /** Writes the summary last, so that a run is never listed without its samples. */
  async putRun({ samples, ...summary }: Run): Promise<void> {
    await this.samples.finishRecording(summary, samples);
    await this.put({ ...summary, chunkCount: countChunks(samples.length) });
  }

  /** Writes in the same order as putRun. */
  async putEncodedRun({ chunks, ...summary }: EncodedRun): Promise<void> {
    await this.samples.copyChunks(summary, chunks);
    await this.put({ ...summary, chunkCount: chunks.length });
  }
}
