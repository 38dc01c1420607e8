import type { GhostTrack } from '../../types/anyPath';
import type { RunSummary } from '../../types/run';
import { getSearchWindow, matchWindow } from '../anyPath/findGhost';
import { followTrack, type TrackMatch } from '../anyPath/followTrack';
import { STEP_LENGTH_M, type RunnerStep } from '../anyPath/runnerSteps';
import { forEachInSlices, type YieldControl } from '../forEachInSlices';
import { createRouteGeometry, type RouteGeometry } from '../race/routeGeometry';

/** A path is suggested once this many runs complete its route. */
export const MIN_REPEAT_COUNT = 3;
/** A route keeps at least this part of the run that it is made from. */
const MIN_KEPT_FRACTION = 0.6;
/** A run still follows a track after one detour around this part of it, or one such shortcut. */
const MAX_DETOUR_FRACTION = 0.2;
const MAX_SHORTCUT_M = 200;

export interface PathRun {
  run: RunSummary;
  track: GhostTrack;
  steps: readonly RunnerStep[];
}

/** A range of offsets on a track. */
interface OffsetRange {
  fromM: number;
  toM: number;
}

interface SharedRange extends OffsetRange {
  /** The distance that the other run took for the range. */
  runM: number;
}

interface RouteEnds extends OffsetRange {
  /** The number of runs that cover the range, up to MIN_REPEAT_COUNT. */
  repeatCount: number;
  /** Their total distance on it. Their own distances are used, so that a noisy track gains nothing. */
  coveredM: number;
}

interface RouteSelection {
  sourceRun: RunSummary;
  geometry: RouteGeometry;
}

function isRejoined(left: TrackMatch, joined: TrackMatch): boolean {
  const { points } = left.track;
  const missedM = Math.abs(joined.offsetM - left.offsetM);
  const detourM = Math.min(
    joined.step.offsetM - left.step.offsetM,
    MAX_DETOUR_FRACTION * points[points.length - 1].offsetM,
  );
  return missedM <= detourM + MAX_SHORTCUT_M;
}

/** Returns the longest range of track that steps follow from its first point to its last. */
async function findSharedRange(
  track: GhostTrack,
  steps: readonly RunnerStep[],
  yieldControl: YieldControl,
): Promise<SharedRange> {
  let longest: SharedRange = { fromM: 0, toM: 0, runM: 0 };
  let current: { first: TrackMatch; last: TrackMatch } | null = null;
  let match: TrackMatch | null = null;

  function addStep(step: RunnerStep, index: number): void {
    const followed = match && followTrack(match, step);
    const matches = followed ? [followed] : matchWindow(track, getSearchWindow(steps, index));
    match = matches?.at(-1) ?? null;
    if (!matches || !match) return;
    const first =
      current && (followed || isRejoined(current.last, matches[0])) ? current.first : matches[0];
    current = { first, last: match };
    if (match.offsetM - first.offsetM <= longest.toM - longest.fromM) return;
    longest = {
      fromM: first.offsetM,
      toM: match.offsetM,
      runM: match.step.offsetM - first.step.offsetM,
    };
  }

  await forEachInSlices(steps, addStep, yieldControl);
  return longest;
}

function selectBetterEnds<Ends extends RouteEnds>(best: Ends, other: Ends): Ends {
  const difference = other.repeatCount - best.repeatCount || other.coveredM - best.coveredM;
  return difference > 0 ? other : best;
}

/** Tries each start of a range with each end. One of ranges must be the whole track. */
function selectEnds(ranges: readonly SharedRange[], trackLengthM: number): RouteEnds {
  return ranges
    .flatMap(({ fromM }) => ranges.map(({ toM }) => ({ fromM, toM })))
    .filter(({ fromM, toM }) => toM - fromM >= MIN_KEPT_FRACTION * trackLengthM)
    .map(({ fromM, toM }) => {
      const covering = ranges.filter((range) => range.fromM <= fromM && range.toM >= toM);
      const scale = covering.reduce(
        (sum, range) => sum + range.runM / (range.toM - range.fromM),
        0,
      );
      const repeatCount = Math.min(MIN_REPEAT_COUNT, covering.length);
      return { fromM, toM, repeatCount, coveredM: scale * (toM - fromM) };
    })
    .reduce(selectBetterEnds);
}

/**
 * Selects the run and the ends on which the runs together complete the most distance. A route is
 * therefore shortened by a tenth only for a tenth more attempts. Returns null when it is too short.
 */
export async function selectRoute(
  runs: readonly PathRun[],
  yieldControl: YieldControl,
): Promise<RouteSelection | null> {
  if (runs.length === 0) return null;
  const candidates: (RouteEnds & { source: PathRun })[] = [];
  for (const source of runs) {
    const lengthM = source.steps[source.steps.length - 1].offsetM;
    const ranges = [{ fromM: 0, toM: lengthM, runM: lengthM }];
    for (const { steps } of runs.filter((run) => run !== source)) {
      ranges.push(await findSharedRange(source.track, steps, yieldControl));
    }
    candidates.push({ source, ...selectEnds(ranges, lengthM) });
  }
  const { source, fromM, toM } = candidates.reduce(selectBetterEnds);
  // Each run goes up to a step further than its first and last match.
  const steps = source.steps.filter(
    ({ offsetM }) => offsetM >= fromM - STEP_LENGTH_M && offsetM <= toM + STEP_LENGTH_M,
  );
  await yieldControl();
  const geometry = createRouteGeometry(steps.map(({ sample }) => sample));
  return geometry && { sourceRun: source.run, geometry };
}
