import type { GhostTimeline } from '../../types/race';
import type { Sample } from '../../types/sample';
import { createEvenPaceTimeline } from '../race/ghostTimeline';
import { roundToSecond } from '../recording/rounding';
import { DistanceProfile } from '../records/DistanceProfile';
import { findFastestEffort, type Effort } from '../records/efforts';

/** Returns the pacing of effort, as a timeline that ends at distanceM and effort.durationMs. */
function createEffortTimeline(
  profile: DistanceProfile,
  { startM, startMs, durationMs }: Effort,
  distanceM: number,
): GhostTimeline {
  const timeline = { progressM: [0], timeMs: [0] };
  profile.progressM.forEach((entryM, index) => {
    const progressM = entryM - startM;
    if (progressM <= 0 || progressM >= distanceM) return;
    timeline.progressM.push(progressM);
    timeline.timeMs.push(Math.min(durationMs, profile.timeMs[index] - startMs));
  });
  timeline.progressM.push(distanceM);
  timeline.timeMs.push(durationMs);
  return timeline;
}

/** Returns the pacing of a record, or an even pace when a trim has taken the record from its run. */
export function createRecordTimeline(
  samples: readonly Sample[],
  distanceM: number,
  raceMs: number,
): GhostTimeline {
  const profile = DistanceProfile.fromSamples(samples);
  const effort = findFastestEffort(profile, distanceM);
  return effort && roundToSecond(effort.durationMs) === raceMs
    ? createEffortTimeline(profile, { ...effort, durationMs: raceMs }, distanceM)
    : createEvenPaceTimeline(distanceM, raceMs);
}

/** Returns the pacing of a complete distance race. */
export function createDistanceRaceTimeline(
  keptSamples: readonly Sample[],
  distanceM: number,
  raceMs: number,
): GhostTimeline {
  const profile = DistanceProfile.fromSamples(keptSamples);
  const startMs = profile.timeMs[profile.progressM.lastIndexOf(0)];
  return createEffortTimeline(profile, { startM: 0, startMs, durationMs: raceMs }, distanceM);
}
