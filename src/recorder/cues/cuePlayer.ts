import type { HapticIntent } from '../../services/haptics/Haptics';
import type { Speech } from '../../services/speech/Speech';
import type { Profile } from '../../types/profile';
import { getUnitLengthM } from '../../utils/units';
import type { RecorderListener, RunRecorder } from '../RunRecorder';
import type { Cue } from './Cue';
import { formatCue } from './formatCue';
import { createCueState, type CueState, reduceCueState, selectCues } from './selectCues';

const HAPTIC_INTENTS: Record<Cue['kind'], HapticIntent> = {
  raceStart: 'confirm',
  split: 'confirm',
  leadTaken: 'success',
  leadLost: 'warning',
  offCourse: 'warning',
  backOnCourse: 'success',
  gpsLost: 'warning',
  gpsRestored: 'success',
  paused: 'confirm',
  autoPaused: 'confirm',
  resumed: 'confirm',
  newBest: 'success',
  slower: 'confirm',
  raceIncomplete: 'warning',
  runFinish: 'success',
};

interface CueDependencies {
  recorder: RunRecorder;
  speech: Speech;
  getProfile: () => Profile;
  playHaptic: (intent: HapticIntent) => void;
  logError: (error: unknown) => void;
}

/** Plays each cue by voice and by vibration, as the settings allow. The recorder never waits. */
export function createCuePlayer(dependencies: CueDependencies): RecorderListener {
  const { recorder, speech, getProfile, playHaptic, logError } = dependencies;
  let state: CueState | null = null;

  function playCues(cues: readonly Cue[]): void {
    const { voiceCues, units } = getProfile();
    // A second vibration would cut off the first.
    playHaptic(HAPTIC_INTENTS[cues[0].kind]);
    if (!voiceCues) return;
    for (const cue of cues) speech.speakText(formatCue(cue, units)).catch(logError);
  }

  return (run, previousRun) => {
    if (run === null || previousRun === null) {
      state = null;
      return;
    }
    state ??= createCueState(previousRun);
    const splitLengthM = getUnitLengthM(getProfile().units);
    const samples = recorder.getSamples();
    const cues = selectCues({ run, previousRun, samples, splitLengthM }, state);
    if (cues.length === 0) return;
    for (const cue of cues) state = reduceCueState(state, cue, run.metrics.movingMs);
    playCues(cues);
  };
}
