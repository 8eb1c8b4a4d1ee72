import { speak, stop } from 'expo-speech';

import type { SpeechSynthesis } from './types';

/** Slightly slower than the default, which older listeners follow more easily. */
const SPEECH_RATE = 0.9;

export const nativeSpeechSynthesis: SpeechSynthesis = {
  speak: (text) =>
    new Promise((resolve) => {
      const finishSpeech = (): void => resolve();
      speak(text, {
        language: 'en-US',
        rate: SPEECH_RATE,
        onDone: finishSpeech,
        onStopped: finishSpeech,
        onError: finishSpeech,
      });
    }),
  stopSpeaking: () => void stop(),
};
