import type { Clock } from '../../services/clock/Clock';
import type { HapticIntent } from '../../services/haptics/Haptics';
import type { Speech } from '../../services/speech/Speech';
import type { Profile } from '../../types/profile';
import type { RecorderListener, RunRecorder } from '../RunRecorder';
import type { Cue } from './Cue';
import type { CueContext } from './CueRule';
import { createCueSelector, type CueSelector } from './cueSelector';
import { formatCue } from './formatCue';

const HAPTIC_INTENTS: Record<Cue['kind'], HapticIntent> = {
  raceStart: 'confirm',
  split: 'confirm',
  progress: 'confirm',
  toGo: 'confirm',
  turn: 'confirm',
  pathGhost: 'confirm',
  newGround: 'confirm',
  leadTaken: 'success',
  leadLost: 'warning',
  offCourse: 'warning',
  wrongWay: 'warning',
  backOnCourse: 'success',
  gpsLost: 'warning',
  gpsRestored: 'success',
  paused: 'confirm',
  autoPaused: 'confirm',
  resumed: 'confirm',
  newBest: 'success',
  newRecord: 'success',
  finished: 'confirm',
  anyPathResult: 'confirm',
  courseSkipped: 'warning',
  raceIncomplete: 'warning',
  finishReminder: 'warning',
  runFinish: 'success',
};

interface CueDependencies {
  recorder: RunRecorder;
  clock: Clock;
  speech: Speech;
  getProfile: () => Profile;
  playHaptic: (intent: HapticIntent) => void;
  logError: (error: unknown) => void;
}

/** Plays each cue by voice and by vibration, as the settings allow. The recorder never waits. */
export function createCuePlayer(dependencies: CueDependencies): RecorderListener {
  const { recorder, clock, speech, getProfile, playHaptic, logError } = dependencies;
  const context: CueContext = { clock, getProfile, getSamples: () => recorder.getSamples() };
  let selectCues: CueSelector | null = null;

  function playCues(cues: readonly Cue[]): void {
    const { voiceCues, units } = getProfile();
    // A second vibration would cut off the first.
    playHaptic(HAPTIC_INTENTS[cues[0].kind]);
    if (!voiceCues) return;
    for (const cue of cues) speech.speakText(formatCue(cue, units)).catch(logError);
  }

  return (run, previousRun) => {
    if (run === null || previousRun === null) {
      selectCues = null;
      return;
    }
    selectCues ??= createCueSelector(previousRun, context);
    const cues = selectCues(run, previousRun);
    if (cues.length > 0) playCues(cues);
  };
}
