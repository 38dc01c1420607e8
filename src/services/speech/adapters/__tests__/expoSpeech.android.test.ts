import { speak } from 'expo-speech';
import { cueOutputModule } from '../../../../../modules/cue-output';
import { flushPromises } from '../../../../../test/support/launchPhone';
import { expoSpeech } from '../expoSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('../../../../../modules/cue-output', () => ({
  cueOutputModule: { requestAudioFocus: jest.fn(), abandonAudioFocus: jest.fn() },
}));

let hasAudioFocus;

beforeEach(() => {
  hasAudioFocus = false;
  cueOutputModule.requestAudioFocus.mockImplementation(async () => (hasAudioFocus = true));
  cueOutputModule.abandonAudioFocus.mockImplementation(async () => (hasAudioFocus = false));
});

/** Returns the callbacks through which the engine reports the utterance's progress. */
function queueUtterance() {
  void Promise.allSettled([expoSpeech.speakText('Paused.')]);
  return speak.mock.lastCall[1];
}

test('requests no audio focus for an utterance that never starts', () => {
  queueUtterance();

  expect(hasAudioFocus).toBe(false);
});

test('holds the audio focus while speaking', () => {
  queueUtterance().onStart();

  expect(hasAudioFocus).toBe(true);
});

test.each(['onDone', 'onStopped', 'onError'])('abandons the audio focus at %s', (callbackName) => {
  const utterance = queueUtterance();
  utterance.onStart();

  utterance[callbackName]();

  expect(hasAudioFocus).toBe(false);
});

test('holds the audio focus for an utterance that starts as the previous one ends', async () => {
  const [first, second] = [queueUtterance(), queueUtterance()];
  first.onStart();

  first.onDone();
  second.onStart();
  await flushPromises();

  expect(hasAudioFocus).toBe(true);
});
