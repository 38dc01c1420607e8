import type { FinishKind } from '../../engine/race/liveRace';
import type { GhostRun } from '../../types/anyPath';
import type { ReturnVector, Turn } from '../../types/guidance';

type EventCueKind =
  | 'raceStart'
  | 'leadTaken'
  | 'leadLost'
  | 'wrongWay'
  | 'backOnCourse'
  | 'newGround'
  | 'courseSkipped'
  | 'raceIncomplete'
  | 'gpsLost'
  | 'gpsRestored'
  | 'paused'
  | 'autoPaused'
  | 'resumed'
  | 'finishReminder';

/** Positive when the runner is ahead. Null unless the runner is racing a ghost, on course. */
type GapMs = number | null;

export interface SplitCue {
  kind: 'split';
  /** 1 for the first kilometre or mile. */
  splitNumber: number;
  durationMs: number;
  gapMs: GapMs;
}

/** The totals so far, at any interval other than a split, and at FINISH. */
export interface TotalsCue {
  kind: 'progress' | 'runFinish';
  distanceM: number;
  movingMs: number;
  gapMs: GapMs;
}

export interface RaceResultCue {
  kind: FinishKind;
  raceMs: number;
  /** The best or the record before this race. */
  bestMs: number | null;
  gapMs: number | null;
}

/** Something that the runner is told by voice and by vibration. */
export type Cue =
  | { kind: EventCueKind }
  | SplitCue
  | TotalsCue
  | RaceResultCue
  | { kind: 'toGo'; remainingM: number; gapMs: GapMs }
  | { kind: 'offCourse'; returnVector: ReturnVector }
  /** distanceM is null at the turn itself. */
  | { kind: 'turn'; direction: Turn['direction']; distanceM: number | null }
  | { kind: 'pathGhost'; ghostRun: GhostRun; isSameYear: boolean }
  | { kind: 'anyPathResult'; gapMs: number; racedM: number };
