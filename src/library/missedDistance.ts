import { interpolateTable } from '../engine/interpolation';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import type { Sample } from '../types/sample';

/** Less than this is a late first fix or a quick restart, and not a part of the run. */
const MIN_MISSED_DISTANCE_M = 200;
/** The copies are compared in windows, because their GPS errors add up over a long run. */
const WINDOW_MS = 60_000;
/** A phone that travels with the watch measures at least this share of its distance in a window. */
const MIN_DISTANCE_RATIO = 0.5;
/** GPS jitter adds up to this much in one window. */
const MAX_JITTER_M = 20;

type DistanceLookup = (startMs: number, endMs: number) => number;

function createDistanceLookup(storedSamples: readonly Sample[]): DistanceLookup {
  const samples = selectKeptSamples({ samples: storedSamples, trim: null, areRidesKept: false });
  if (samples.length === 0) return () => 0;
  const timesMs = samples.map(({ t }) => t);
  const distancesM = samples.map(({ distM }) => distM);
  return (startMs, endMs) =>
    interpolateTable(timesMs, distancesM, endMs) - interpolateTable(timesMs, distancesM, startMs);
}

/** True after a crash, an empty battery or being left behind, unless the watch missed even more. */
export function hasPhoneMissedPart(
  phoneSamples: readonly Sample[],
  watchSamples: readonly Sample[],
): boolean {
  const getPhoneDistanceM = createDistanceLookup(phoneSamples);
  const getWatchDistanceM = createDistanceLookup(watchSamples);
  if (getWatchDistanceM(0, Infinity) <= getPhoneDistanceM(0, Infinity)) return false;

  let missedM = 0;
  const endMs = watchSamples[watchSamples.length - 1].t;
  for (let timeMs = watchSamples[0].t; timeMs < endMs; timeMs += WINDOW_MS) {
    const phoneM = getPhoneDistanceM(timeMs, timeMs + WINDOW_MS);
    const watchM = getWatchDistanceM(timeMs, timeMs + WINDOW_MS);
    if (phoneM < MIN_DISTANCE_RATIO * (watchM - MAX_JITTER_M)) missedM += watchM - phoneM;
  }
  return missedM >= MIN_MISSED_DISTANCE_M;
}
