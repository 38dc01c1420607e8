import type { Series, SeriesPoint } from '../../types/chart';
import type { Sample } from '../../types/sample';
import { computePaceSPerKm } from './pace';
import { computeSensorAverage } from './sensorStats';

const MAX_BUCKET_COUNT = 120;
/** Pace over a shorter distance is mostly GPS noise. */
const MIN_BUCKET_LENGTH_M = 50;
/** A line is drawn across missing readings for at most this much moving time. */
const MAX_DROPOUT_MS = 30_000;

export interface RunSeries {
  /** Seconds per kilometre. */
  pace: Series;
  /** Beats per minute. */
  heartRate: Series;
  /** Metres. */
  elevation: Series;
}

/** Consecutive samples, at least one. */
type Span = readonly Sample[];

/** Omits the samples whose field is null, and splits the rest where that lasted too long. */
function splitAtDropouts(samples: readonly Sample[], field: 'hr' | 'altM'): Span[] {
  const spans: Sample[][] = [];
  let span: Sample[] = [];
  samples.forEach((sample, index) => {
    if (sample[field] === null) return;
    const isAfterDropout =
      span.length > 0 &&
      samples[index - 1][field] === null &&
      sample.movingMs - span[span.length - 1].movingMs > MAX_DROPOUT_MS;
    if (isAfterDropout) span = [];
    if (span.length === 0) spans.push(span);
    span.push(sample);
  });
  return spans;
}

/** Adjacent buckets share the sample at their boundary. */
function splitIntoBuckets(span: Span, bucketLengthM: number): Span[] {
  const endM = span[span.length - 1].distM;
  const buckets: Span[] = [];
  let firstIndex = 0;
  span.forEach(({ distM }, index) => {
    const isFull = distM - span[firstIndex].distM >= bucketLengthM;
    if (isFull && endM - distM >= bucketLengthM / 2) {
      buckets.push(span.slice(firstIndex, index + 1));
      firstIndex = index;
    }
  });
  return [...buckets, span.slice(firstIndex)];
}

function computeBucketPace(bucket: Span): number | null {
  const last = bucket[bucket.length - 1];
  return computePaceSPerKm(last.movingMs - bucket[0].movingMs, last.distM - bucket[0].distM);
}

function computeMeanAltitudeM(bucket: Span): number {
  return bucket.reduce((sum, { altM }) => sum + (altM ?? 0), 0) / bucket.length;
}

/** One point in the middle of each bucket. The outer buckets also extend to the line's ends. */
function createLine(
  buckets: readonly Span[],
  computeValue: (bucket: Span) => number | null,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  buckets.forEach((bucket, index) => {
    const value = computeValue(bucket);
    if (value === null) return;
    const startM = bucket[0].distM;
    const endM = bucket[bucket.length - 1].distM;
    if (index === 0) points.push({ distanceM: startM, value });
    points.push({ distanceM: (startM + endM) / 2, value });
    if (index === buckets.length - 1) points.push({ distanceM: endM, value });
  });
  return points;
}

/** A series breaks where its sensor dropped out, and has no line when the sensor is missing. */
export function computeRunSeries(samples: readonly Sample[]): RunSeries {
  const totalM = samples.at(-1)?.distM ?? 0;
  if (totalM === 0) return { pace: [], heartRate: [], elevation: [] };
  const bucketLengthM = Math.max(MIN_BUCKET_LENGTH_M, totalM / MAX_BUCKET_COUNT);
  const createSeries = (spans: Span[], computeValue: (bucket: Span) => number | null): Series =>
    spans
      .map((span) => createLine(splitIntoBuckets(span, bucketLengthM), computeValue))
      .filter((line) => line.length > 0);

  return {
    pace: createSeries([samples], computeBucketPace),
    heartRate: createSeries(splitAtDropouts(samples, 'hr'), (bucket) =>
      computeSensorAverage(bucket, 'hr'),
    ),
    elevation: createSeries(splitAtDropouts(samples, 'altM'), computeMeanAltitudeM),
  };
}
