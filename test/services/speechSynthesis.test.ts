import { speak, stop } from 'expo-speech';

import { createSpeechSynthesis } from '@/services/core/speechSynthesis';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startSpeech(synthesis = createSpeechSynthesis()) {
  const speech = synthesis.speak('Time for your pills');
  const [, options] = (speak as jest.Mock).mock.lastCall;
  return { synthesis, speech, options };
}

afterEach(() => jest.clearAllMocks());

test.each(['onDone', 'onStopped', 'onError'])('speech resolves on %s', async (callbackName) => {
  const { speech, options } = startSpeech();

  options[callbackName]();

  await expect(speech).resolves.toBeUndefined();
});

test('stopped speech resolves without an event from the engine', async () => {
  const { synthesis, speech } = startSpeech();

  synthesis.stopSpeaking();

  await expect(speech).resolves.toBeUndefined();
});

test('an utterance that starts after it was stopped is stopped again', () => {
  const { synthesis, options } = startSpeech();
  synthesis.stopSpeaking();

  options.onStart();

  expect(stop).toHaveBeenCalledTimes(2);
});

test('the late start of a stopped utterance does not discard the next one', () => {
  const { synthesis, options } = startSpeech();
  synthesis.stopSpeaking();
  startSpeech(synthesis);

  options.onStart();

  expect(stop).toHaveBeenCalledTimes(1);
});
