import type { VoiceMode } from '@/domain/voice/voiceMode';

export interface RecognitionRequest {
  /** Keeps listening through silence. Otherwise the session ends after one utterance. */
  isContinuous: boolean;
  /** Phrases that the recognizer should favor. */
  expectedPhrases: string[];
  /** Receives the utterance so far, while the person is still speaking. */
  onPartialTranscript(transcript: string): void;
  onTranscript(transcript: string): void;
  /** Called once when the session ends by itself. Silence is not a failure. */
  onEnd(hasFailed: boolean): void;
}

/** Recognition on the device only: an implementation must never send audio to a server. */
export interface SpeechRecognition {
  getVoiceMode(): Promise<VoiceMode>;
  /** Asks the system to download the language. Only for the mode `language_missing`. */
  downloadLanguage(): Promise<void>;
  /** Opens the microphone. Returns the function that closes it; no callback runs after that. */
  startListening(request: RecognitionRequest): () => void;
}

export interface ChatTurn {
  role: 'user' | 'assistant';
  content: string;
}

export interface Companion {
  /** Resolves null when no model answers in time, and the bundled conversation takes over. */
  generateReply(tabletId: string, turns: ChatTurn[]): Promise<string | null>;
}

export interface VoiceServices {
  speechRecognition: SpeechRecognition;
  companion: Companion;
}
