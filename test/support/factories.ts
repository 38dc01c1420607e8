import { encodeChunk } from '../../dev/synthetic/encodeChunk';
import { NEW_RUN_DEFAULTS } from '../../src/types/run';
import { createTimestamp } from '../../src/utils/timestamps';

/** A Wednesday, at noon UTC. */
export const START_TIME_MS = Date.UTC(2026, 4, 13, 12);

/** Samples at 1 Hz that head north at about 3 m/s. */
export function createSamples(sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) => ({
    t: START_TIME_MS + index * 1000,
    lat: (520_000_000 + index * 270) / 1e7,
    lon: (130_000_000 + (index % 7)) / 1e7,
    altM: (400 + (index % 30)) / 10,
    accuracyM: 4 + (index % 3),
    hr: 140 + (index % 11),
    cadence: null,
    distM: index * 3,
    movingMs: index * 1000,
    segmentIndex: 0,
    pausedDistM: 0,
  }));
}

/** A free run of 5 km in 25:00. */
export function createRunSummary(overrides = {}) {
  return {
    ...NEW_RUN_DEFAULTS,
    id: 'run-1',
    mode: 'free',
    routeId: null,
    startedAt: createTimestamp(START_TIME_MS - 1_500_000),
    endedAt: createTimestamp(START_TIME_MS),
    utcOffsetMinutes: 0,
    movingMs: 1_500_000,
    distanceM: 5000,
    elevGainM: 0,
    avgHr: null,
    maxHr: null,
    avgCadence: null,
    outline: { polylines: [], toleranceM: 0 },
    courseProgress: null,
    raceMs: null,
    result: null,
    incompleteReason: null,
    previousBestMs: null,
    ghostKind: null,
    ghostRunId: null,
    ghostMs: null,
    originDevice: 'phone',
    sampleSource: 'phone',
    updatedAt: createTimestamp(START_TIME_MS),
    ...overrides,
  };
}

/** For tests of storage and merging, in which the samples need not agree with the summary. */
export function createRun(overrides = {}) {
  return createRunSummary({ samples: createSamples(100), ...overrides });
}

/** A run as a backup holds it. Its samples must fit in one chunk. */
export function createEncodedRun(overrides = {}) {
  const { samples, ...summary } = createRun(overrides);
  return { ...summary, chunks: [encodeChunk(samples, 0)] };
}
