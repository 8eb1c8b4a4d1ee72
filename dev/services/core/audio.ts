import type { SoundName, SoundPlayer, SpeechSynthesis } from '@/services/core/types';

import chimeSource from '../../../assets/sounds/chime.wav';
import ringtoneSource from '../../../assets/sounds/ringtone.wav';

const SIMULATED_SPEECH_MS_PER_CHARACTER = 20;

/** Metro resolves a sound to its address in the browser. */
const SOUND_URLS = { chime: String(chimeSource), ringtone: String(ringtoneSource) };

/** Records each sound, and plays it when the browser allows. */
export function createBrowserSoundPlayer(playedSounds: SoundName[]): SoundPlayer {
  const elements = new Map<SoundName, HTMLAudioElement>();
  const stopSound = (name: SoundName): void => elements.get(name)?.pause();
  return {
    playSound: (name, options) =>
      new Promise((resolve) => {
        stopSound(name);
        playedSounds.push(name);
        const element = new Audio(SOUND_URLS[name]);
        elements.set(name, element);
        element.loop = options?.isLooping ?? false;
        element.onpause = () => resolve();
        element.play().catch(() => resolve());
      }),
    stopSound,
  };
}

/** Records each text and speaks it. A browser without a voice only takes a moment over it. */
export function createBrowserSpeechSynthesis(spokenTexts: string[]): SpeechSynthesis {
  let finishSpeech = (): void => undefined;
  return {
    speak: (text) =>
      new Promise((resolve) => {
        spokenTexts.push(text);
        finishSpeech = resolve;
        if (speechSynthesis.getVoices().length === 0) {
          setTimeout(resolve, text.length * SIMULATED_SPEECH_MS_PER_CHARACTER);
          return;
        }
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.onend = utterance.onerror = () => resolve();
        speechSynthesis.speak(utterance);
      }),
    stopSpeaking() {
      speechSynthesis.cancel();
      finishSpeech();
    },
  };
}
