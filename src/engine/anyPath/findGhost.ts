import type { GhostTrack } from '../../types/anyPath';
import { followTrack, matchStep, type TrackMatch } from './followTrack';
import { hasSimilarPace } from './hasSimilarPace';
import { STEP_LENGTH_M, type RunnerStep } from './runnerSteps';
import { findNearbyIndices, findTracksInCells, hasAnyCell, listCellKeys } from './trackGrid';

/** A track is found once it has stayed within SEARCH_RADIUS_M for the runner's last WINDOW_M. */
const WINDOW_M = 40;
const SEARCH_RADIUS_M = 30;
/** A run begins on known ground far more often than not, so less evidence is needed there. */
const FIRST_WINDOW_M = 20;
/** The part of the window that must be an advance along the track. */
const MIN_ADVANCE_FRACTION = 0.7;

/** Returns the steps up to lastIndex that span WINDOW_M, or none before FIRST_WINDOW_M. */
export function getSearchWindow(steps: readonly RunnerStep[], lastIndex: number): RunnerStep[] {
  if (steps[lastIndex].offsetM < FIRST_WINDOW_M) return [];
  const startOffsetM = Math.max(0, steps[lastIndex].offsetM - WINDOW_M);
  let firstIndex = lastIndex;
  while (steps[firstIndex].offsetM > startOffsetM) firstIndex -= 1;
  // The direction in which the runner arrived at the window is not part of it.
  const firstStep = { ...steps[firstIndex], heading: steps[firstIndex + 1].heading };
  return [firstStep, ...steps.slice(firstIndex + 1, lastIndex + 1)];
}

/** The cell keys of the first and the last step of a window. */
interface WindowKeys {
  first: readonly number[];
  last: readonly number[];
}

function listWindowKeys(window: readonly RunnerStep[]): WindowKeys {
  return { first: listCellKeys(window[0]), last: listCellKeys(window[window.length - 1]) };
}

/** Returns the first index of each sequence of consecutive indices, which is one pass. */
function selectPassIndices(indices: number[]): number[] {
  return indices
    .sort((left, right) => left - right)
    .filter((index, rank) => rank === 0 || index > indices[rank - 1] + 1);
}

/** Follows the pass that begins at index through the window. Returns null when it departs. */
function followPass(
  track: GhostTrack,
  index: number,
  window: readonly RunnerStep[],
): TrackMatch[] | null {
  const first = matchStep(track, window[0], index, track.points[index].offsetM + STEP_LENGTH_M);
  if (!first || first.lateralM > SEARCH_RADIUS_M) return null;
  const matches = [first];
  let last = first;
  for (const step of window.slice(1)) {
    const match = followTrack(last, step);
    if (!match || match.lateralM > SEARCH_RADIUS_M) return null;
    if (match !== last) matches.push(match);
    last = match;
  }
  const minAdvanceM = MIN_ADVANCE_FRACTION * (last.step.offsetM - first.step.offsetM);
  return last.step === window.at(-1) && last.offsetM - first.offsetM >= minAdvanceM
    ? matches
    : null;
}

/** Takes the pass whose offset is nearest the runner's, so that lap 2 races lap 2. */
function matchBestPass(
  track: GhostTrack,
  window: readonly RunnerStep[],
  keys: WindowKeys,
): TrackMatch[] | null {
  const nearbyIndices = findNearbyIndices(track, window[0], keys.first);
  if (nearbyIndices.length === 0) return null;
  if (findNearbyIndices(track, window[window.length - 1], keys.last).length === 0) return null;
  const passIndices = selectPassIndices(nearbyIndices);
  const { offsetM } = window[0];
  const getOffsetErrorM = (index: number): number =>
    Math.abs(track.points[index].offsetM - offsetM);
  passIndices.sort((left, right) => getOffsetErrorM(left) - getOffsetErrorM(right));
  for (const index of passIndices) {
    const matches = followPass(track, index, window);
    if (matches) return matches;
  }
  return null;
}

/** Returns the matches of the window on track, or null when the track does not cover it. */
export function matchWindow(track: GhostTrack, window: readonly RunnerStep[]): TrackMatch[] | null {
  return window.length === 0 ? null : matchBestPass(track, window, listWindowKeys(window));
}

/** Returns the matches of the runner's last steps on the first of tracks that covers them. */
export function findGhost(
  tracks: readonly GhostTrack[],
  steps: readonly RunnerStep[],
): TrackMatch[] {
  const window = getSearchWindow(steps, steps.length - 1);
  if (window.length === 0) return [];
  const keys = listWindowKeys(window);
  for (const track of findTracksInCells(tracks, keys.first)) {
    if (!hasAnyCell(track, keys.last)) continue;
    const matches = matchBestPass(track, window, keys);
    if (matches && hasSimilarPace(matches[matches.length - 1], steps)) return matches;
  }
  return [];
}
