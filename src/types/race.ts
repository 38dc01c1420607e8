import type { AnyPathCheckpoint, PathGhost, PathGhostSource } from './anyPath';
import type { RouteRecord } from './route';

export const RACE_RESULTS = ['newBest', 'slower', 'incomplete'] as const;
export type RaceResult = (typeof RACE_RESULTS)[number];

export const INCOMPLETE_REASONS = ['notStarted', 'notFinished', 'skipped'] as const;
export type IncompleteReason = (typeof INCOMPLETE_REASONS)[number];

/** `record` is for a distance, `target` for a distance or a route, and the others for a route. */
export const GHOST_KINDS = ['best', 'last', 'attempt', 'record', 'target'] as const;
export type GhostKind = (typeof GHOST_KINDS)[number];

export type GhostChoice =
  | { kind: 'best' | 'last' }
  | { kind: 'attempt'; runId: string }
  | { kind: 'target'; targetMs: number };

/**
 * Race time against progress, as two non-decreasing arrays of equal length.
 * The last entries are the length of the race and the ghost's raceMs.
 */
export interface GhostTimeline {
  progressM: number[];
  timeMs: number[];
}

export interface GhostReference {
  kind: GhostKind;
  /** Null for a target time. */
  runId: string | null;
  raceMs: number;
}

export interface Ghost extends GhostReference {
  timeline: GhostTimeline;
}

/** The race that Pre-run prepares. attemptId preselects that attempt as the ghost. */
export type RaceSelection =
  | { kind: 'route'; routeId: string; attemptId?: string }
  | { kind: 'distance'; distanceM: number }
  | { kind: 'anyPath' };

/** What a RacePlan is loaded from, at START and after a crash. A Draft stores it. */
export type RaceReference =
  | { kind: 'route'; routeId: string; ghost: GhostReference | null }
  | { kind: 'distance'; distanceM: number; ghost: GhostReference }
  | { kind: 'anyPath'; checkpoint: AnyPathCheckpoint | null };

export interface RouteRacePlan {
  kind: 'route';
  route: RouteRecord;
  /** Null on a route with no complete attempt. */
  ghost: Ghost | null;
  /** The time that a new best must beat, whichever ghost is raced. */
  bestMs: number | null;
}

export interface DistanceRacePlan {
  kind: 'distance';
  distanceM: number;
  ghost: Ghost;
}

export interface AnyPathRacePlan {
  kind: 'anyPath';
  ghostSource: PathGhostSource;
  /** The result so far, when an interrupted race continues. */
  checkpoint: AnyPathCheckpoint | null;
}

export type RacePlan = RouteRacePlan | DistanceRacePlan | AnyPathRacePlan;

/**
 * `incomplete` means that the race can no longer complete. A distance race is `racing` and then
 * `complete`. ANY PATH is `racing` while it has a ghost, and `newGround` otherwise.
 */
export type RacePhase = 'toStart' | 'racing' | 'newGround' | 'complete' | 'incomplete';

/** The live state of every kind of race. */
export interface RaceMetrics {
  phase: RacePhase;
  /** Null after the race has started, and before the first fix. */
  distanceToStartM: number | null;
  /** In ANY PATH, the distance that had a ghost. */
  progressM: number;
  /** From 0 to 1. Null in ANY PATH, which has no end. */
  courseProgress: number | null;
  /** Null in ANY PATH. */
  remainingM: number | null;
  isOffCourse: boolean;
  raceMs: number;
  /** A race completes up to 50 m before the end. This is true once raceMs can no longer change. */
  isRaceTimeFinal: boolean;
  /** Positive when the runner is ahead. Null while no gap is shown. It holds on new ground. */
  gapMs: number | null;
  projectedRaceMs: number | null;
  /** From 0 to 1. Null without a ghost, and in ANY PATH. */
  ghostProgress: number | null;
  /** The earlier run that ANY PATH is following. Null on new ground, and in other races. */
  pathGhost: PathGhost | null;
}

/** The stored result of a distance race. */
export interface DistanceRaceResult {
  distanceM: number;
  /** Elapsed time, rounded to whole seconds. Null when the run ended short of distanceM. */
  raceMs: number | null;
  ghost: GhostReference;
}

export interface DistanceRange {
  fromM: number;
  toM: number;
}

/** What the gap chart of a finished race compares. */
export interface RaceTimelines {
  runner: GhostTimeline;
  ghost: GhostTimeline;
  /** The parts of an ANY PATH race that had no ghost. */
  newGround: DistanceRange[];
}
