import type { RouteRecord } from './route';

export const RACE_RESULTS = ['newBest', 'slower', 'incomplete'] as const;
export type RaceResult = (typeof RACE_RESULTS)[number];

export const INCOMPLETE_REASONS = ['notStarted', 'notFinished', 'skipped'] as const;
export type IncompleteReason = (typeof INCOMPLETE_REASONS)[number];

export const GHOST_KINDS = ['best', 'last', 'target'] as const;
export type GhostKind = (typeof GHOST_KINDS)[number];

export type GhostChoice = { kind: 'best' | 'last' } | { kind: 'target'; targetMs: number };

/**
 * Race time against course progress, as two non-decreasing arrays of equal length.
 * The last entries are the route's length and the ghost's raceMs.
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

export interface RacePlan {
  route: RouteRecord;
  /** Null on a route with no complete attempt. */
  ghost: Ghost | null;
  /** The time that a new best must beat, whichever ghost is raced. */
  bestMs: number | null;
}

/** `incomplete` means that the runner reached the end after skipping too much of the route. */
export type RacePhase = 'toStart' | 'racing' | 'complete' | 'incomplete';

export interface RaceMetrics {
  phase: RacePhase;
  /** Null after the race has started, and before the first fix. */
  distanceToStartM: number | null;
  progressM: number;
  /** From 0 to 1. */
  courseProgress: number;
  remainingM: number;
  isOffCourse: boolean;
  raceMs: number;
  /** A race completes up to 50 m before the end. This is true once raceMs can no longer change. */
  isRaceTimeFinal: boolean;
  /** Positive when the runner is ahead. Null while no gap is shown. */
  gapMs: number | null;
  projectedRaceMs: number | null;
  /** From 0 to 1. */
  ghostProgress: number | null;
}
