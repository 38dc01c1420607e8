import { GhostRunSelector } from '../engine/anyPath/GhostRunSelector';
import { createGhostTrack } from '../engine/anyPath/ghostTrack';
import { createSteps } from '../engine/anyPath/runnerSteps';
import type { GhostTrack, PathGhostSource } from '../types/anyPath';
import type { Coordinate } from '../types/geo';
import type { RunSummary } from '../types/run';
import type { LibraryDependencies } from './LibraryContext';
import { readSamplesOnFoot } from './readSamplesOnFoot';
import { withLoggedError } from './withLoggedError';

/** Tracks that are no longer near stay loaded up to this count, for the way back or the next lap. */
const MAX_LOADED_TRACK_COUNT = 150;

/**
 * Loads the ghosts of one ANY PATH race while it is under way, newest first and one at a time. It
 * uses no timer, because Android stops timers while the phone is locked.
 */
export class PathGhostLoader implements PathGhostSource {
  private readonly selector: GhostRunSelector;
  /** Null for a run that is unreadable or has no track. */
  private readonly loadedTracks = new Map<RunSummary, GhostTrack | null>();
  private nearbyRuns: readonly RunSummary[] = [];
  private nearbyTracks: readonly GhostTrack[] = [];
  private isLoading = false;

  /** runs are ordered newest first. */
  constructor(
    runs: readonly RunSummary[],
    private readonly dependencies: Pick<LibraryDependencies, 'database' | 'logError'>,
  ) {
    this.selector = new GhostRunSelector(runs);
  }

  getTracks(position: Coordinate): readonly GhostTrack[] {
    const runs = this.selector.selectRuns(position);
    if (runs !== this.nearbyRuns) {
      this.nearbyRuns = runs;
      this.updateTracks();
      if (!this.isLoading) void this.loadMissingTracks();
    }
    return this.nearbyTracks;
  }

  private updateTracks(): void {
    const { loadedTracks, nearbyRuns } = this;
    this.nearbyTracks = nearbyRuns.flatMap((run) => loadedTracks.get(run) ?? []);
    for (const run of loadedTracks.keys()) {
      if (loadedTracks.size <= MAX_LOADED_TRACK_COUNT) return;
      if (!nearbyRuns.includes(run)) loadedTracks.delete(run);
    }
  }

  private findMissingRun(): RunSummary | undefined {
    return this.nearbyRuns.find((run) => !this.loadedTracks.has(run));
  }

  private async loadMissingTracks(): Promise<void> {
    this.isLoading = true;
    for (let run = this.findMissingRun(); run; run = this.findMissingRun()) {
      this.loadedTracks.set(run, await this.loadTrack(run));
      this.updateTracks();
    }
    this.isLoading = false;
  }

  private async loadTrack(run: RunSummary): Promise<GhostTrack | null> {
    const { database, logError } = this.dependencies;
    if (!database.runs.findRecord(run.id)) return null;
    const samples = await withLoggedError(readSamplesOnFoot(database, run.id), logError);
    return samples && createGhostTrack(run, createSteps(samples));
  }
}
