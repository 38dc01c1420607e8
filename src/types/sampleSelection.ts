/** Milliseconds since the Unix epoch, on the clock of a run's samples. Both ends are included. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A part of a recording that was covered in a vehicle. */
export interface Ride extends TimeRange {
  distanceM: number;
}

/** Which of a run's stored samples are kept. Its totals and its attempt derive from those. */
export interface SampleSelection {
  /** The part that a trim keeps. Null keeps both ends. */
  trim: TimeRange | null;
  areRidesKept: boolean;
}
