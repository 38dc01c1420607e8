import { speak } from 'expo-speech';
import { cueOutputModule } from '../../../../modules/cue-output';
import type { Speech } from '../Speech';

export const expoSpeech: Speech = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      function endUtterance(error?: Error): void {
        const focusRelease = cueOutputModule?.abandonAudioFocus() ?? Promise.resolve();
        focusRelease.then(() => (error ? reject(error) : resolve()), reject);
      }

      speak(text, {
        // Android passes this to Locale(String), which does not parse a region such as en-US.
        language: 'en',
        // With its own audio session, iOS lowers the runner's music and restores it afterwards.
        useApplicationAudioSession: false,
        // Not before speak, because an engine that never starts would keep the music lowered.
        onStart: () => {
          cueOutputModule?.requestAudioFocus().catch(reject);
        },
        onDone: () => endUtterance(),
        onStopped: () => endUtterance(),
        // The library's error has no message on Android, the only platform that reports one.
        onError: () =>
          endUtterance(new Error('The text-to-speech engine failed or is not installed')),
      });
    }),
};
