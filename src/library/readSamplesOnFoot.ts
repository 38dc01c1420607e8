import type { YieldControl } from '../engine/forEachInSlices';
import { trimSamples } from '../engine/samples/keptSamples';
import { RideFilter } from '../engine/samples/RideFilter';
import type { Database } from '../storage/Database';
import { decodeChunk } from '../storage/sampleChunks';
import type { Sample } from '../types/sample';

/**
 * Reads a saved run's kept samples without its rides, even those that the runner kept. It decodes
 * one chunk at a time, because a marathon in one piece would block the screens.
 */
export async function readSamplesOnFoot(
  database: Database,
  runId: string,
  yieldControl?: YieldControl,
): Promise<readonly Sample[]> {
  await yieldControl?.();
  const { chunks, trim } = await database.runs.readEncodedRun(runId);
  const filter = new RideFilter();
  for (const chunk of chunks) {
    await yieldControl?.();
    for (const sample of decodeChunk(chunk)) filter.addSample(sample);
  }
  filter.flushSamples();
  await yieldControl?.();
  return trim ? trimSamples(filter.keptSamples, trim) : filter.keptSamples;
}
