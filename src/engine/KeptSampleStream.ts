import type { RacePlan } from '../types/race';
import type { Sample } from '../types/sample';
import { createRace } from './createRace';
import type { Race } from './Race';
import { LiveTrail } from './recording/LiveTrail';
import { hasPosition } from './samples/intervals';
import { RideFilter } from './samples/RideFilter';
import { PaceWindow } from './stats/pace';

/** Follows a growing array of stored samples, and feeds the kept ones to everything that reads them. */
export class KeptSampleStream {
  readonly rideFilter = new RideFilter();
  readonly trail = new LiveTrail();
  readonly paceWindow = new PaceWindow();
  readonly race: Race | null;
  private storedCount = 0;
  private keptCount = 0;

  constructor(
    readonly storedSamples: readonly Sample[],
    racePlan: RacePlan | null,
  ) {
    this.race = racePlan && createRace(racePlan);
  }

  /** With hasEnded, the samples that may begin a ride are decided too. */
  readNewSamples(hasEnded: boolean): void {
    const { storedSamples, rideFilter } = this;
    for (; this.storedCount < storedSamples.length; this.storedCount += 1) {
      rideFilter.addSample(storedSamples[this.storedCount]);
    }
    if (hasEnded) rideFilter.flushSamples();
    for (; this.keptCount < rideFilter.keptSamples.length; this.keptCount += 1) {
      const sample = rideFilter.keptSamples[this.keptCount];
      this.race?.addSample(sample);
      this.paceWindow.addSample(sample);
      if (hasPosition(sample)) this.trail.addSample(sample);
    }
  }
}
