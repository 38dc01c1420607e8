import { shiftTotals } from '../engine/samples/shiftTotals';
import type { CommandEvent } from '../types/liveRun';
import type { Sample } from '../types/sample';

/**
 * Returns the samples that the watch would have recorded had it received each of the phone's
 * commands: none from a PAUSE or FINISH on the phone to a RESUME on either device.
 */
export function applyMissedCommands(
  watchSamples: readonly Sample[],
  phoneCommands: readonly CommandEvent[],
): Sample[] {
  const samples: Sample[] = [];
  const offsets = { distM: 0, movingMs: 0, segmentIndex: 0, pausedDistM: 0 };
  const pendingCommands = [...phoneCommands];
  let isRecording = true;
  for (const [index, sample] of watchSamples.entries()) {
    const previous = watchSamples[Math.max(0, index - 1)];
    const wasRecording: boolean = isRecording;
    while (pendingCommands.length > 0 && pendingCommands[0].t < sample.t) {
      isRecording = pendingCommands.shift()?.command === 'resume';
    }
    // The watch stores no commands, but each RESUME on it starts a segment.
    if (sample.segmentIndex > previous.segmentIndex) isRecording = true;
    if (!wasRecording || !isRecording) {
      offsets.distM -= sample.distM - previous.distM;
      offsets.movingMs -= sample.movingMs - previous.movingMs;
      offsets.pausedDistM += sample.distM - previous.distM;
    }
    if (!wasRecording && isRecording) offsets.segmentIndex += 1;
    if (isRecording) samples.push(shiftTotals(sample, offsets));
  }
  return samples;
}
