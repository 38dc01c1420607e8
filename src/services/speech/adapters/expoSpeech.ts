import { speak } from 'expo-speech';
import type { Speech } from '../Speech';

export const expoSpeech: Speech = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      speak(text, {
        // Android passes this to Locale(String), which does not parse a region such as en-US.
        language: 'en',
        // With its own audio session, iOS lowers the runner's music and restores it afterwards.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        // The library's error has no message on Android, the only platform that reports one.
        onError: () => reject(new Error('The text-to-speech engine failed or is not installed')),
      });
    }),
};
