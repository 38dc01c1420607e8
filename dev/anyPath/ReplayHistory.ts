import { GhostRunSelector } from '../../src/engine/anyPath/GhostRunSelector';
import { createGhostTrack } from '../../src/engine/anyPath/ghostTrack';
import { createSteps } from '../../src/engine/anyPath/runnerSteps';
import { selectKeptSamples } from '../../src/engine/samples/keptSamples';
import type { GhostTrack } from '../../src/types/anyPath';
import type { AnyPathRacePlan, RaceMetrics } from '../../src/types/race';
import type { Run, RunSummary } from '../../src/types/run';

/** Earlier runs in memory. A replay does not wait between fixes, so its ghosts cannot load later. */
export class ReplayHistory {
  /** Newest first. */
  private runs: readonly RunSummary[] = [];
  private readonly entriesByRunId = new Map<string, { index: number; track: GhostTrack | null }>();

  /** run must be newer than the runs before it, and have its own id. */
  addRun({ samples, ...run }: Run): void {
    const steps = createSteps(selectKeptSamples({ ...run, samples }));
    this.entriesByRunId.set(run.id, {
      index: this.runs.length,
      track: createGhostTrack(run, steps),
    });
    this.runs = [run, ...this.runs];
  }

  createRacePlan(): AnyPathRacePlan {
    const selector = new GhostRunSelector(this.runs);
    return {
      kind: 'anyPath',
      checkpoint: null,
      ghostSource: {
        getTracks: (position) =>
          selector
            .selectRuns(position)
            .flatMap(({ id }) => this.entriesByRunId.get(id)?.track ?? []),
      },
    };
  }

  /** Returns the zero-based index, in the order of addRun, of the run that race is following. */
  getGhostIndex(race: RaceMetrics | null): number | null {
    return race?.pathGhost ? (this.entriesByRunId.get(race.pathGhost.runId)?.index ?? null) : null;
  }
}
