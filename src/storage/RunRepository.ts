import { z } from 'zod';
import type { Run, RunSummary } from '../types/run';
import type { JsonStore } from './JsonStore';
import { countChunks } from './sampleChunks';
import type { SampleRepository } from './SampleRepository';
import { runSummarySchema } from './schemas';
import { TombstoneTable } from './TombstoneTable';

const RUNS_PER_PAGE = 50;

interface StoredRun extends RunSummary {
  chunkCount: number;
}

/** The table of run summaries, joined with their samples on request. */
export class RunRepository extends TombstoneTable<StoredRun> {
  constructor(
    store: JsonStore,
    private readonly samples: SampleRepository,
  ) {
    super(store, {
      name: 'runs',
      rowSchema: runSummarySchema.extend({ chunkCount: z.int().nonnegative() }),
      rowsPerPage: RUNS_PER_PAGE,
    });
  }

  async readRun(runId: string): Promise<Run> {
    const { chunkCount, ...summary } = this.getRecord(runId);
    return { ...summary, samples: await this.samples.readChunks(summary, chunkCount) };
  }

  /** Writes the summary last, so that a run is never listed without its samples. */
  async putRun({ samples, ...summary }: Run): Promise<void> {
    await this.samples.finishRecording(summary, samples);
    await this.put({ ...summary, chunkCount: countChunks(samples.length) });
  }
}
