import { serverCompanion } from '@/services/voice/serverCompanion';
import type { VoiceServices } from '@/services/voice/types';

import { exposeControls } from '../controls';
import { FakeSpeechRecognition } from './voice/FakeSpeechRecognition';
import { ScriptedCompanion } from './voice/ScriptedCompanion';
import { installUtterancePrompt } from './voice/utterancePrompt';

export function createDevVoiceServices(): VoiceServices {
  const speechRecognition = new FakeSpeechRecognition();
  const companion = new ScriptedCompanion(serverCompanion);
  exposeControls('microphone', speechRecognition);
  exposeControls('companion', companion);
  installUtterancePrompt(speechRecognition);
  return { speechRecognition, companion };
}
