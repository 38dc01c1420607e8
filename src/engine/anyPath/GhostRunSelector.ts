import type { Coordinate } from '../../types/geo';
import type { RunSummary } from '../../types/run';
import { computeDistanceM } from '../geo/distance';
import { getOutlineShape, isOutlineDecoded } from '../geo/PathShape';

const MAX_RUN_COUNT = 50;
/** Where the runs of the first selection are fewer than this, older ones make up the count. */
const MIN_RUN_COUNT = 10;
/** About a year. It keeps the cost of a selection from growing with the history. */
const MAX_EXAMINED_OLDER_RUN_COUNT = 200;
const NEARBY_RADIUS_M = 1000;
/** Half the radius, which leaves minutes to load a run before the runner can reach its path. */
const SELECTION_INTERVAL_M = 500;
/** About 10 ms of work. A selection that needs more is finished by the following calls. */
const MAX_DECODED_OUTLINE_COUNT = 100;
/** A shorter run has too few steps to be matched. */
const MIN_DISTANCE_M = 100;

function isGhostNearby(run: RunSummary, position: Coordinate): boolean {
  const isNear = getOutlineShape(run.outline)?.isNear(position, NEARBY_RADIUS_M) ?? false;
  return isNear && run.isCounted && run.distanceM >= MIN_DISTANCE_M;
}

/** Selects the earlier runs that can become a ghost, again each time the runner has moved on. */
export class GhostRunSelector {
  private selection: { position: Coordinate; runs: RunSummary[] } | null = null;
  /** The number of runs that the first selection examined. */
  private recentRunCount = Infinity;

  /** runs are ordered newest first. */
  constructor(private readonly runs: readonly RunSummary[]) {}

  /** Returns the newest runs near position. The array keeps its identity until the next selection. */
  selectRuns(position: Coordinate): readonly RunSummary[] {
    const { selection } = this;
    if (selection && computeDistanceM(selection.position, position) < SELECTION_INTERVAL_M) {
      return selection.runs;
    }
    const runs: RunSummary[] = [];
    const endIndex = Math.min(this.runs.length, this.recentRunCount + MAX_EXAMINED_OLDER_RUN_COUNT);
    let index = 0;
    let decodedCount = 0;
    for (; index < endIndex; index += 1) {
      if (runs.length >= (index < this.recentRunCount ? MAX_RUN_COUNT : MIN_RUN_COUNT)) break;
      if (!isOutlineDecoded(this.runs[index].outline)) decodedCount += 1;
      if (decodedCount > MAX_DECODED_OUTLINE_COUNT) return runs;
      if (isGhostNearby(this.runs[index], position)) runs.push(this.runs[index]);
    }
    if (!selection) this.recentRunCount = index;
    this.selection = { position, runs };
    return runs;
  }
}
