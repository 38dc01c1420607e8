import type { Trail } from '../types/geo';
import type { RacePlan } from '../types/race';
import type { Sample } from '../types/sample';
import { createRace } from './createRace';
import type { Race } from './Race';
import { LiveTrail } from './recording/LiveTrail';
import { RideFilter } from './samples/RideFilter';
import { PaceWindow } from './stats/pace';

/** Follows a growing array of stored samples, and feeds the kept ones to everything that reads them. */
export class KeptSampleStream {
  readonly rideFilter = new RideFilter();
  readonly paceWindow = new PaceWindow(this.rideFilter.keptSamples);
  readonly race: Race | null;
  private readonly trail = new LiveTrail();
  /** The number of samples that the filter, the race and the trail have read. */
  private filterCount = 0;
  private raceCount = 0;
  private trailCount = 0;

  constructor(
    readonly storedSamples: readonly Sample[],
    racePlan: RacePlan | null,
  ) {
    this.race = racePlan && createRace(racePlan);
  }

  /** With hasEnded, the samples that may begin a ride are decided too. */
  readNewSamples(hasEnded: boolean): void {
    const { storedSamples, rideFilter, race } = this;
    const { keptSamples } = rideFilter;
    for (; this.filterCount < storedSamples.length; this.filterCount += 1) {
      rideFilter.addSample(storedSamples[this.filterCount]);
    }
    if (hasEnded) rideFilter.flushSamples();
    if (race === null) return;
    for (; this.raceCount < keptSamples.length; this.raceCount += 1) {
      race.addSample(keptSamples[this.raceCount]);
    }
  }

  /** The trail is extended on demand, because an import never shows it. */
  getTrail(): Trail {
    const { keptSamples } = this.rideFilter;
    for (; this.trailCount < keptSamples.length; this.trailCount += 1) {
      this.trail.addSample(keptSamples[this.trailCount]);
    }
    return this.trail.segments;
  }
}
