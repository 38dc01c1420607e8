import type { SeriesPoint } from '../../types/chart';
import type { Sample } from '../../types/sample';
import { computePaceSPerKm } from './pace';
import { computeSensorAverage } from './sensorStats';

const MAX_BUCKET_COUNT = 120;
/** Pace over a shorter distance is mostly GPS noise. */
const MIN_BUCKET_LENGTH_M = 50;

export interface RunSeries {
  /** Seconds per kilometre. */
  pace: SeriesPoint[];
  /** Beats per minute. */
  heartRate: SeriesPoint[];
  /** Metres. */
  elevation: SeriesPoint[];
}

/** Consecutive samples. Adjacent buckets share the sample at their boundary. */
type Bucket = readonly Sample[];

function splitIntoBuckets(samples: readonly Sample[]): Bucket[] {
  const totalM = samples.length > 0 ? samples[samples.length - 1].distM : 0;
  if (totalM === 0) return [];
  const bucketLengthM = Math.max(MIN_BUCKET_LENGTH_M, totalM / MAX_BUCKET_COUNT);
  const buckets: Bucket[] = [];
  let firstIndex = 0;
  samples.forEach(({ distM }, index) => {
    const isFull = distM - samples[firstIndex].distM >= bucketLengthM;
    if (isFull && totalM - distM >= bucketLengthM / 2) {
      buckets.push(samples.slice(firstIndex, index + 1));
      firstIndex = index;
    }
  });
  return [...buckets, samples.slice(firstIndex)];
}

function computeBucketPace(bucket: Bucket): number | null {
  const last = bucket[bucket.length - 1];
  return computePaceSPerKm(last.movingMs - bucket[0].movingMs, last.distM - bucket[0].distM);
}

function computeMeanAltitudeM(bucket: Bucket): number | null {
  const altitudesM = bucket.map((sample) => sample.altM).filter((altM) => altM !== null);
  if (altitudesM.length === 0) return null;
  return altitudesM.reduce((sum, altM) => sum + altM) / altitudesM.length;
}

/** One point in the middle of each bucket. The outer buckets also extend to the run's ends. */
function createSeries(
  buckets: readonly Bucket[],
  computeValue: (bucket: Bucket) => number | null,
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

/** Each series has a bounded number of points, and none when its sensor is missing. */
export function computeRunSeries(samples: readonly Sample[]): RunSeries {
  const buckets = splitIntoBuckets(samples);
  return {
    pace: createSeries(buckets, computeBucketPace),
    heartRate: createSeries(buckets, (bucket) => computeSensorAverage(bucket, 'hr')),
    elevation: createSeries(buckets, computeMeanAltitudeM),
  };
}
