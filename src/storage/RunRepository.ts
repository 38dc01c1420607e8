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
  sampleRevision: number;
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
      rowSchema: runSummarySchema.extend({
        chunkCount: z.int().nonnegative(),
        sampleRevision: z.int().nonnegative(),
      }),
      rowsPerPage: RUNS_PER_PAGE,
    });
  }

  async readEncodedRun(runId: string): Promise<EncodedRun> {
    const { chunkCount, sampleRevision, ...summary } = this.getRecord(runId);
    const chunks = await this.samples.readChunks({ ...summary, sampleRevision }, chunkCount);
    return { ...summary, chunks };
  }

  async readRun(runId: string): Promise<Run> {
    const { chunks, ...summary } = await this.readEncodedRun(runId);
    return { ...summary, samples: chunks.flatMap(decodeChunk) };
  }

  /** Writes the summary last, so that the table always refers to a whole recording. */
  async putRun({ samples, ...summary }: Run): Promise<void> {
    const row = this.createRow(summary, countChunks(samples.length));
    await this.samples.finishRecording(row, samples);
    await this.put(row);
  }

  /** Writes in the same order as putRun. */
  async putEncodedRun({ chunks, ...summary }: EncodedRun): Promise<void> {
    const row = this.createRow(summary, chunks.length);
    await this.samples.copyChunks(row, chunks);
    await this.put(row);
  }

  private createRow(summary: RunSummary, chunkCount: number): StoredRun {
    const stored = this.findRecord(summary.id);
    const hasSameSource = stored?.sampleSource === summary.sampleSource;
    return {
      ...summary,
      chunkCount,
      sampleRevision: hasSameSource ? stored.sampleRevision + 1 : 0,
    };
  }
}
