import type { VoiceMode } from '@/domain/voice/voiceMode';
import type { RecognitionRequest, SpeechRecognition } from '@/services/voice/types';

/** Takes typed utterances. Like a real microphone, it hears nothing while it is closed. */
export class FakeSpeechRecognition implements SpeechRecognition {
  voiceMode: VoiceMode = 'wake_phrase';
  sessionCount = 0;
  request: RecognitionRequest | null = null;

  get isListening(): boolean {
    return this.request !== null;
  }

  /** Returns whether the microphone was open. */
  say(transcript: string): boolean {
    const { request } = this;
    request?.onTranscript(transcript);
    return request !== null;
  }

  sayPartially(transcript: string): void {
    this.request?.onPartialTranscript(transcript);
  }

  finishSession(hasFailed: boolean): void {
    const { request } = this;
    this.request = null;
    request?.onEnd(hasFailed);
  }

  async getVoiceMode(): Promise<VoiceMode> {
    return this.voiceMode;
  }

  async downloadLanguage(): Promise<void> {
    this.voiceMode = 'wake_phrase';
  }

  startListening(request: RecognitionRequest): () => void {
    this.sessionCount += 1;
    this.request = request;
    return () => {
      if (this.request === request) this.request = null;
    };
  }
}
