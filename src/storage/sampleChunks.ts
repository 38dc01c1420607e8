import { z } from 'zod';
import { type Sample, SAMPLE_SCALES } from '../types/sample';

/** Six minutes at 1 Hz, which keeps a Draft flush under 16 KB. */
export const SAMPLES_PER_CHUNK = 360;

const SAMPLE_FIELDS = Object.keys(SAMPLE_SCALES) as (keyof Sample)[];

/**
 * One field of consecutive samples, as differences between integers of SAMPLE_SCALES steps.
 * Null is a missing value. A column that is shorter than its chunk repeats its last entry.
 */
type Column = (number | null)[];

export type SampleChunk = { count: number } & Record<keyof Sample, Column>;

// z.array allocates a result per entry, which is too slow for the samples of a marathon.
function createColumnSchema(isValidEntry: (entry: unknown) => boolean): z.ZodType<Column> {
  return z.custom<Column>(
    (column) => Array.isArray(column) && column.length > 0 && column.every(isValidEntry),
    'column must be a non-empty array of integers',
  );
}

const columnSchema = createColumnSchema(Number.isSafeInteger);
const nullableColumnSchema = createColumnSchema(
  (entry) => entry === null || Number.isSafeInteger(entry),
);

export const sampleChunkSchema: z.ZodType<SampleChunk> = z.object({
  count: z.int().min(1).max(SAMPLES_PER_CHUNK),
  t: columnSchema,
  lat: columnSchema,
  lon: columnSchema,
  altM: nullableColumnSchema,
  accuracyM: columnSchema,
  hr: nullableColumnSchema,
  cadence: nullableColumnSchema,
  distM: columnSchema,
  movingMs: columnSchema,
  segmentIndex: columnSchema,
  pausedDistM: columnSchema,
});

class ColumnSerializer {
  /** The serialized entries, without brackets. */
  private entriesJson = '';
  /** Between calls, the repeats of lastEntry, which are serialized once another entry follows. */
  private readonly pendingEntries: Column = [];
  private lastEntry: number | null | undefined;
  private lastInteger = 0;
  private readonly scale: number;

  constructor(private readonly field: keyof Sample) {
    this.scale = SAMPLE_SCALES[field];
  }

  /** Returns the whole column so far, as a member of a JSON object. */
  appendSamples(samples: readonly Sample[]): string {
    const { pendingEntries, field, scale } = this;
    const { round } = Math;
    let { lastEntry, lastInteger } = this;
    let lengthWithoutRepeats = 0;
    for (let index = 0; index < samples.length; index += 1) {
      const value = samples[index][field];
      const entry = value === null ? null : round(value * scale) - lastInteger;
      const length = pendingEntries.push(entry);
      if (entry !== lastEntry) lengthWithoutRepeats = length;
      lastEntry = entry;
      lastInteger += entry ?? 0;
    }
    this.lastEntry = lastEntry;
    this.lastInteger = lastInteger;
    if (lengthWithoutRepeats > 0) {
      const json = JSON.stringify(pendingEntries.splice(0, lengthWithoutRepeats)).slice(1, -1);
      this.entriesJson = this.entriesJson === '' ? json : [this.entriesJson, json].join(',');
    }
    return `"${field}":[${this.entriesJson}]`;
  }
}

/** Builds the JSON of one SampleChunk incrementally, so that a Draft flush formats only new samples. */
export class ChunkSerializer {
  private count = 0;
  private readonly columns = SAMPLE_FIELDS.map((field) => new ColumnSerializer(field));

  constructor(private readonly chunkIndex: number) {}

  /** samples is the whole recording. Only those added since the last call are read. */
  serializeChunk(samples: readonly Sample[]): string {
    const startIndex = this.chunkIndex * SAMPLES_PER_CHUNK;
    const newSamples = samples.slice(startIndex + this.count, startIndex + SAMPLES_PER_CHUNK);
    this.count += newSamples.length;
    const members = this.columns.map((column) => column.appendSamples(newSamples));
    return `{"count":${this.count},${members.join(',')}}`;
  }
}

export function countChunks(sampleCount: number): number {
  return Math.ceil(sampleCount / SAMPLES_PER_CHUNK);
}

function decodeColumn<Field extends keyof Sample>(
  chunk: SampleChunk,
  field: Field,
): Sample[Field][] {
  const column = chunk[field];
  const scale = SAMPLE_SCALES[field];
  const lastIndex = column.length - 1;
  const values = Array<number | null>(chunk.count);
  let integer = 0;
  for (let index = 0; index < values.length; index += 1) {
    const entry = column[index < lastIndex ? index : lastIndex];
    integer += entry ?? 0;
    values[index] = entry === null ? null : integer / scale;
  }
  // sampleChunkSchema allows null only where Sample does.
  return values as Sample[Field][];
}

/** One literal gives decoded and recorded samples the same layout, which the engine reads faster. */
export function decodeChunk(chunk: SampleChunk): Sample[] {
  const lat = decodeColumn(chunk, 'lat');
  const lon = decodeColumn(chunk, 'lon');
  const altM = decodeColumn(chunk, 'altM');
  const accuracyM = decodeColumn(chunk, 'accuracyM');
  const hr = decodeColumn(chunk, 'hr');
  const cadence = decodeColumn(chunk, 'cadence');
  const distM = decodeColumn(chunk, 'distM');
  const movingMs = decodeColumn(chunk, 'movingMs');
  const segmentIndex = decodeColumn(chunk, 'segmentIndex');
  const pausedDistM = decodeColumn(chunk, 'pausedDistM');
  return decodeColumn(chunk, 't').map((t, index) => ({
    t,
    lat: lat[index],
    lon: lon[index],
    altM: altM[index],
    accuracyM: accuracyM[index],
    hr: hr[index],
    cadence: cadence[index],
    distM: distM[index],
    movingMs: movingMs[index],
    segmentIndex: segmentIndex[index],
    pausedDistM: pausedDistM[index],
  }));
}
