import { NativeSpeechRecognition } from './NativeSpeechRecognition';
import { serverCompanion } from './serverCompanion';
import type { VoiceServices } from './types';

export function createNativeVoiceServices(): VoiceServices {
  return { speechRecognition: new NativeSpeechRecognition(), companion: serverCompanion };
}
