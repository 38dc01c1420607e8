import type { GhostTrack } from '../../types/anyPath';
import { findGhost } from './findGhost';
import { followTrack, type TrackMatch } from './followTrack';
import { hasSimilarPace } from './hasSimilarPace';
import type { RunnerStep } from './runnerSteps';

/** The distances between two searches of the tracks, which cost far more than following one. */
const NEW_GROUND_SEARCH_INTERVAL_M = 20;
const BETTER_GHOST_SEARCH_INTERVAL_M = 100;
const MIN_LAP_LENGTH_M = 200;
/** Beyond this difference in length, a detour or a shortcut makes two stretches incomparable. */
const MAX_LENGTH_ERROR_M = 20;
const MAX_LENGTH_ERROR_FRACTION = 0.2;

/** The state of an ANY PATH race after one step. */
export interface AnyPathState {
  /** The last advance along the ghost's track. Null on new ground. */
  match: TrackMatch | null;
  /** The runner's offset up to which the race is scored, so that no stretch counts twice. */
  scoredOffsetM: number;
  racedM: number;
  gapMs: number;
}

/** Returns the ghost's time minus the runner's between two matches, or 0 if they took different ways. */
function computeGainMs(from: TrackMatch, to: TrackMatch): number {
  const movedM = to.step.offsetM - from.step.offsetM;
  const lengthErrorM = Math.abs(to.offsetM - from.offsetM - movedM);
  const isComparable =
    from.track === to.track &&
    from.isAligned &&
    from.step.sample.segmentIndex === to.step.sample.segmentIndex &&
    lengthErrorM <= MAX_LENGTH_ERROR_M + MAX_LENGTH_ERROR_FRACTION * movedM;
  const runnerMs = to.step.movingMs - from.step.movingMs;
  return isComparable ? to.movingMs - from.movingMs - runnerMs : 0;
}

function applyMatch(state: AnyPathState, match: TrackMatch): AnyPathState {
  if (match.step.offsetM < state.scoredOffsetM) return state;
  const previous = state.match ?? match;
  return {
    match,
    scoredOffsetM: match.step.offsetM,
    racedM: state.racedM + match.step.sample.distM - previous.step.sample.distM,
    gapMs: state.gapMs + computeGainMs(previous, match),
  };
}

function isSearchDue(steps: readonly RunnerStep[], intervalM: number): boolean {
  if (steps.length < 2) return false;
  const previousM = steps[steps.length - 2].offsetM;
  return (
    Math.floor(steps[steps.length - 1].offsetM / intervalM) > Math.floor(previousM / intervalM)
  );
}

function getLapErrorM({ offsetM, step }: TrackMatch): number {
  return Math.abs(offsetM - step.offsetM);
}

/** Looks for a newer run than that of match, or for a lap of it that is nearer the runner's. */
function findBetterGhost(
  match: TrackMatch,
  tracks: readonly GhostTrack[],
  steps: readonly RunnerStep[],
): TrackMatch[] {
  if (!isSearchDue(steps, BETTER_GHOST_SEARCH_INTERVAL_M)) return [];
  const rank = tracks.indexOf(match.track);
  const endRank = getLapErrorM(match) < MIN_LAP_LENGTH_M / 2 ? rank : rank + 1;
  return findGhost(rank === -1 ? tracks : tracks.slice(0, endRank), steps).filter(
    (found) => found.track !== match.track || getLapErrorM(found) < getLapErrorM(match),
  );
}

/** Returns the state after the last of steps. tracks are ordered newest first. */
export function reduceAnyPathState(
  state: AnyPathState,
  steps: readonly RunnerStep[],
  tracks: readonly GhostTrack[],
): AnyPathState {
  if (!state.match && !isSearchDue(steps, NEW_GROUND_SEARCH_INTERVAL_M)) return state;
  const step = steps[steps.length - 1];
  const match =
    state.match && hasSimilarPace(state.match, steps) ? followTrack(state.match, step) : null;
  const matches = match
    ? [match, ...findBetterGhost(match, tracks, steps)]
    : findGhost(tracks, steps);
  return matches.length === 0 ? { ...state, match: null } : matches.reduce(applyMatch, state);
}
