import { speak } from 'expo-speech';
import { expoSpeech } from '../expoSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('speaks English in a separate audio session', () => {
  void expoSpeech.speakText('Paused.');

  const expectedOptions = {
    language: 'en',
    useApplicationAudioSession: false,
    onStart: expect.any(Function),
    onDone: expect.any(Function),
    onStopped: expect.any(Function),
    onError: expect.any(Function),
  };
  expect(speak.mock.calls).toEqual([['Paused.', expectedOptions]]);
});

test.each(['onDone', 'onStopped'])('resolves at %s', async (callbackName) => {
  speak.mockImplementation((_, options) => options[callbackName]());

  await expect(expoSpeech.speakText('Paused.')).resolves.toBeUndefined();
});

test('rejects with a message when the engine reports an error without one', async () => {
  speak.mockImplementation((_, options) => options.onError(new Error()));

  await expect(expoSpeech.speakText('Paused.')).rejects.toThrow('text-to-speech engine');
});
