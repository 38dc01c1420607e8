import type { Draft } from '../types/liveRun';
import type { Sample } from '../types/sample';
import { createTimestamp, getUtcOffsetMinutes } from '../utils/timestamps';

/**
 * Totals are cumulative, so a missing chunk loses only its track. The next flush moves the later
 * samples forward. If it is interrupted, some are stored twice, and this drops the repeats.
 */
export function joinChunks(chunks: readonly Sample[][]): Sample[] {
  const samples: Sample[] = [];
  for (const chunk of chunks) {
    const lastTimeMs = samples.at(-1)?.t ?? -Infinity;
    samples.push(...chunk.filter(({ t }) => t > lastTimeMs));
  }
  return samples;
}

/** Returns a free run that spans samples, for a Draft whose header is lost. */
export function createDraftFromSamples(runId: string, samples: readonly Sample[]): Draft {
  const lastSample = samples[samples.length - 1];
  return {
    runId,
    mode: 'free',
    startedAt: createTimestamp(samples[0].t),
    utcOffsetMinutes: getUtcOffsetMinutes(samples[0].t),
    originDevice: 'phone',
    autoPause: true,
    race: null,
    commands: [],
    samples,
    movingMs: lastSample.movingMs,
    lastFlushAt: createTimestamp(lastSample.t),
  };
}
