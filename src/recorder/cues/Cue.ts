type EventCueKind =
  | 'raceStart'
  | 'leadTaken'
  | 'leadLost'
  | 'offCourse'
  | 'backOnCourse'
  | 'raceIncomplete'
  | 'gpsLost'
  | 'gpsRestored'
  | 'paused'
  | 'autoPaused'
  | 'resumed';

export interface SplitCue {
  kind: 'split';
  /** 1 for the first kilometre or mile. */
  splitNumber: number;
  durationMs: number;
  /** Positive when the runner is ahead. Null outside a race against a ghost. */
  gapMs: number | null;
}

export interface RaceResultCue {
  kind: 'newBest' | 'slower';
  raceMs: number;
  /** The best before this race. */
  bestMs: number | null;
  gapMs: number | null;
}

export interface RunFinishCue {
  kind: 'runFinish';
  distanceM: number;
  movingMs: number;
}

/** Something that the runner is told by voice and by vibration. */
export type Cue = { kind: EventCueKind } | SplitCue | RaceResultCue | RunFinishCue;
