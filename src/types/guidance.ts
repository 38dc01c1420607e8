/** Relative to the runner's heading, or by the compass while the heading is unknown. */
export type Direction = 'ahead' | 'right' | 'behind' | 'left' | 'north' | 'east' | 'south' | 'west';

export interface Turn {
  direction: 'left' | 'right' | 'sharpLeft' | 'sharpRight' | 'around';
  /** The distance along the route. */
  offsetM: number;
}

/** The straight line from the runner to the point at which to rejoin the route. */
export interface ReturnVector {
  distanceM: number;
  direction: Direction;
}

/** Directions for a runner on a route. They never affect timing. */
export interface Guidance {
  isWrongWay: boolean;
  /** Null unless the runner is off course. A part of the route that is behind them is not. */
  returnVector: ReturnVector | null;
  /** Null after the last turn, and on a route that the runner has completed before. */
  nextTurn: Turn | null;
}
