import type { FakeSpeechRecognition } from './FakeSpeechRecognition';

const SHORTCUT_KEY = '`';
const SIMULATED_UTTERANCE_MS = 900;

/** Lets a person speak to the preview: the backquote key opens the browser's own prompt. */
export function installUtterancePrompt(recognition: FakeSpeechRecognition): void {
  window.addEventListener('keydown', (event) => {
    if (event.key !== SHORTCUT_KEY || event.target instanceof HTMLInputElement) return;
    if (event.target instanceof HTMLTextAreaElement) return;
    event.preventDefault();
    if (!recognition.isListening) return window.alert('The microphone is closed.');
    const transcript = window.prompt('Say to the tablet:', 'Hey Sunny, ');
    if (!transcript) return;
    recognition.sayPartially(transcript);
    setTimeout(() => recognition.say(transcript), SIMULATED_UTTERANCE_MS);
  });
}
