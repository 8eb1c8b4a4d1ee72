import { speak, stop } from 'expo-speech';

import type { SpeechSynthesis } from './types';

/** Slightly slower than the default, which older listeners follow more easily. */
const SPEECH_RATE = 0.9;

export function createSpeechSynthesis(): SpeechSynthesis {
  const finishFunctions = new Set<() => void>();

  return {
    speak: (text) =>
      new Promise((resolve) => {
        const finishSpeech = (): void => {
          finishFunctions.delete(finishSpeech);
          resolve();
        };
        finishFunctions.add(finishSpeech);
        speak(text, {
          language: 'en-US',
          rate: SPEECH_RATE,
          // Android holds an utterance until its engine has started, where stop() does not reach it.
          onStart() {
            if (finishFunctions.size === 0) void stop();
          },
          onDone: finishSpeech,
          onStopped: finishSpeech,
          onError: finishSpeech,
        });
      }),
    stopSpeaking() {
      void stop();
      // An utterance that has not started may never report that it was stopped.
      finishFunctions.forEach((finishSpeech) => finishSpeech());
    },
  };
}
