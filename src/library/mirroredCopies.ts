import {
  applySelection,
  pickRouteRaceFields,
  recomputeFigures,
} from '../engine/history/runFigures';
import type { RouteGeometry } from '../engine/race/routeGeometry';
import type { Run } from '../types/run';
import type { Sample } from '../types/sample';
import type { TimeRange } from '../types/sampleSelection';
import { createTimestamp } from '../utils/timestamps';
import { applyMissedCommands } from './missedCommands';
import { hasPhoneMissedPart } from './missedDistance';

/** A watch on a treadmill measures far less than this share of the typed distance. */
const MIN_TYPED_DISTANCE_RATIO = 0.5;

type OptionalRoute = RouteGeometry | undefined;

function undoSelection(run: Run, route: OptionalRoute): Run {
  if (run.original === null) return run;
  const { trim, areRidesKept } = run.original;
  return { ...run, ...applySelection(run, { trim, areRidesKept }, route) };
}

/** An end that the runner did not trim stays untrimmed, although the new samples can go further. */
function extendTrim({ trim, samples }: Run, newSamples: readonly Sample[]): TimeRange | null {
  if (trim === null) return null;
  const isStartTrimmed = trim.startMs > samples[0].t;
  const isEndTrimmed = trim.endMs < samples[samples.length - 1].t;
  return {
    startMs: isStartTrimmed ? trim.startMs : newSamples[0].t,
    endMs: isEndTrimmed ? trim.endMs : newSamples[newSamples.length - 1].t,
  };
}

function redoSelection(run: Run, stored: Run, route: OptionalRoute): Run {
  if (stored.original === null || run.samples.length === 0) return run;
  const selection = { trim: extendTrim(stored, run.samples), areRidesKept: stored.areRidesKept };
  return { ...run, ...applySelection(run, selection, route) };
}

/** Returns the phone's run measured by the watch. A race that the phone completed keeps its time. */
function replaceSamples(phoneCopy: Run, samples: readonly Sample[], route: OptionalRoute): Run {
  const endedAtMs = Math.max(Date.parse(phoneCopy.endedAt), samples.at(-1)?.t ?? 0);
  const run: Run = {
    ...phoneCopy,
    samples,
    sampleSource: 'watch',
    altitudeDatum: 'seaLevel',
    isIndoor: false,
    areRidesKept: false,
    endedAt: createTimestamp(endedAtMs),
  };
  const { raceMs, distanceRace } = phoneCopy;
  return {
    ...recomputeFigures(run, route),
    ...(raceMs !== null && pickRouteRaceFields(phoneCopy)),
    ...(distanceRace?.raceMs !== null && { distanceRace }),
  };
}

function selectRecording(phoneCopy: Run, watchCopy: Run, route: OptionalRoute): Run {
  const watchSamples = applyMissedCommands(watchCopy.samples, phoneCopy.commands);
  const isTreadmillRun =
    phoneCopy.isIndoor && watchCopy.distanceM < MIN_TYPED_DISTANCE_RATIO * phoneCopy.distanceM;
  if (!isTreadmillRun && hasPhoneMissedPart(phoneCopy.samples, watchSamples)) {
    return replaceSamples(phoneCopy, watchSamples, route);
  }
  if (phoneCopy.result !== 'incomplete') return phoneCopy;
  const watchRace = pickRouteRaceFields(replaceSamples(phoneCopy, watchSamples, route));
  return watchRace.raceMs === null ? phoneCopy : { ...phoneCopy, ...watchRace };
}

/** Gives a late phone copy what the runner has already done with the stored watch copy. */
function addStoredChanges(phoneCopy: Run, stored: Run): Run {
  const { routeId, isCounted, unlinkedRace, healthStatus, healthFailureReason } = stored;
  return {
    ...phoneCopy,
    ...(phoneCopy.routeId === null && { routeId, ...pickRouteRaceFields(stored) }),
    isCounted,
    unlinkedRace,
    healthStatus,
    healthFailureReason,
  };
}

/**
 * Both devices record a run that starts on the phone. Returns the phone's copy, with the watch's
 * samples if the phone missed part of the run, or the watch's attempt if only that is complete.
 * The runner's edits of stored still apply. Returns stored itself when nothing changes.
 */
export function mergeCopies(
  stored: Run,
  incoming: Run,
  findRoute: (routeId: string) => OptionalRoute,
): Run {
  // The runner chose to replace the recording with a file.
  if (stored.sampleSource === 'import') return stored;
  const [phoneCopy, watchCopy] =
    stored.sampleSource === 'phone'
      ? [stored, incoming]
      : [addStoredChanges(incoming, stored), stored];
  const route = phoneCopy.routeId === null ? undefined : findRoute(phoneCopy.routeId);
  const uneditedCopy = undoSelection(phoneCopy, route);
  const run = selectRecording(uneditedCopy, watchCopy, route);
  if (run === uneditedCopy && phoneCopy === stored) return stored;
  return redoSelection(run, stored, route);
}
