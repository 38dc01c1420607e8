import { interpolateTable } from '../engine/interpolation';
import { retimeRoutelessRace } from '../engine/retimeRoutelessRace';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import type { CommandEvent } from '../types/liveRun';
import type { Run } from '../types/run';
import type { TimeRange } from '../types/sampleSelection';

/** Less than this is a late first fix or a quick restart, and not a part of the run. */
const MIN_MISSED_DISTANCE_M = 200;
/** The copies are compared in windows, because their GPS errors add up over a long run. */
const WINDOW_MS = 60_000;
/** A phone that travels with the watch measures at least this share of its distance in a window. */
const MIN_DISTANCE_RATIO = 0.5;
/** GPS jitter in one window, or the delay of commands, adds up to this much. */
const DISTANCE_TOLERANCE_M = 20;

type DistanceLookup = (range: TimeRange) => number;

function createDistanceLookup(run: Run): DistanceLookup {
  const samples = selectKeptSamples({ ...run, trim: null, areRidesKept: false });
  if (samples.length === 0) return () => 0;
  const timesMs = samples.map(({ t }) => t);
  const distancesM = samples.map(({ distM }) => distM);
  return ({ startMs, endMs }) =>
    interpolateTable(timesMs, distancesM, endMs) - interpolateTable(timesMs, distancesM, startMs);
}

/** The watch stores no commands, but each RESUME starts a segment. */
function listResumes({ samples }: Run): CommandEvent[] {
  return samples
    .filter((sample, index) => index > 0 && sample.segmentIndex > samples[index - 1].segmentIndex)
    .map(({ t }) => ({ t, command: 'resume' }));
}

/** Leaves out the time from each PAUSE or FINISH on the phone to a RESUME on either device. */
function listActiveRanges(phoneCopy: Run, watchCopy: Run): TimeRange[] {
  const events = [...phoneCopy.commands, ...listResumes(watchCopy)];
  const ranges: TimeRange[] = [];
  let startMs: number | null = Date.parse(phoneCopy.startedAt);
  for (const { t, command } of events.sort((left, right) => left.t - right.t)) {
    if (command === 'resume') {
      startMs ??= t;
    } else if (startMs !== null) {
      ranges.push({ startMs, endMs: t });
      startMs = null;
    }
  }
  // After a crash or an empty battery, the phone has no FINISH.
  if (startMs !== null) ranges.push({ startMs, endMs: Date.parse(watchCopy.endedAt) });
  return ranges;
}

function splitIntoWindows({ startMs, endMs }: TimeRange): TimeRange[] {
  const windows: TimeRange[] = [];
  for (let timeMs = startMs; timeMs < endMs; timeMs += WINDOW_MS) {
    windows.push({ startMs: timeMs, endMs: Math.min(timeMs + WINDOW_MS, endMs) });
  }
  return windows;
}

/** The distance that only the watch recorded, by cause. */
interface ExtraDistance {
  /** The phone had crashed, had an empty battery or was left behind. */
  missedM: number;
  /** The runner had paused or finished, and the watch had not received that command. */
  inactiveM: number;
}

function measureExtraDistance(phoneCopy: Run, watchCopy: Run): ExtraDistance {
  const getPhoneDistanceM = createDistanceLookup(phoneCopy);
  const getWatchDistanceM = createDistanceLookup(watchCopy);
  let missedM = 0;
  let inactiveM = getWatchDistanceM({ startMs: -Infinity, endMs: Infinity });
  for (const range of listActiveRanges(phoneCopy, watchCopy).flatMap(splitIntoWindows)) {
    const phoneM = getPhoneDistanceM(range);
    const watchM = getWatchDistanceM(range);
    if (phoneM < MIN_DISTANCE_RATIO * (watchM - DISTANCE_TOLERANCE_M)) missedM += watchM - phoneM;
    inactiveM -= watchM;
  }
  return { missedM, inactiveM };
}

function pickAttempt(run: Run): Partial<Run> {
  const { courseProgress, raceMs, result, incompleteReason, previousBestMs } = run;
  return { courseProgress, raceMs, result, incompleteReason, previousBestMs };
}

/** The watch records a build, a distance race and ANY PATH as a free run. */
function addPhoneRace(watchCopy: Run, phoneCopy: Run): Run {
  const { mode, routeId, ghostKind, ghostRunId, ghostMs, anyPathRace } = phoneCopy;
  const { distanceRace } =
    phoneCopy.distanceRace?.raceMs === null
      ? retimeRoutelessRace(phoneCopy, selectKeptSamples(watchCopy))
      : phoneCopy;
  return { ...watchCopy, mode, routeId, ghostKind, ghostRunId, ghostMs, distanceRace, anyPathRace };
}

function combineCopies(phoneCopy: Run, watchCopy: Run): Run {
  const { missedM, inactiveM } = measureExtraDistance(phoneCopy, watchCopy);
  const untrimmedPhoneM = (phoneCopy.original ?? phoneCopy).distanceM;
  const isWatchCopyKept = missedM >= MIN_MISSED_DISTANCE_M && watchCopy.distanceM > untrimmedPhoneM;
  const isWatchAttemptKept =
    phoneCopy.result === 'incomplete' &&
    phoneCopy.trim === null &&
    watchCopy.result !== null &&
    (isWatchCopyKept || (watchCopy.raceMs !== null && inactiveM <= DISTANCE_TOLERANCE_M));
  return {
    ...(isWatchCopyKept ? addPhoneRace(watchCopy, phoneCopy) : phoneCopy),
    ...pickAttempt(isWatchAttemptKept ? watchCopy : phoneCopy),
  };
}

/**
 * Both devices record a run that starts on the phone. Returns the phone's copy, unless it missed
 * part of the run, with the watch's attempt if only that is complete. The result keeps what the
 * runner has already done with stored, and its sampleSource tells whose samples it has.
 */
export function mergeCopies(stored: Run, incoming: Run): Run {
  const { isCounted, healthStatus, healthFailureReason } = stored;
  const run =
    incoming.sampleSource === 'watch'
      ? combineCopies(stored, incoming)
      : combineCopies(incoming, stored);
  return { ...run, isCounted, healthStatus, healthFailureReason, updatedAt: incoming.updatedAt };
}
