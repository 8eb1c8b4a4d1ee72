import { FakeSpeechRecognition } from '../../dev/services/voice/FakeSpeechRecognition';
import { ScriptedCompanion } from '../../dev/services/voice/ScriptedCompanion';

export function createTestVoiceServices() {
  return { speechRecognition: new FakeSpeechRecognition(), companion: new ScriptedCompanion() };
}
