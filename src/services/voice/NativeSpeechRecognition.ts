import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { VoiceMode } from '@/domain/voice/voiceMode';

import type { RecognitionRequest, SpeechRecognition } from './types';

/** Before iOS 18 a continuous session has no final results, so a pause ends the utterance. */
export const UTTERANCE_PAUSE_MS = 2000;
const ABORT_TIMEOUT_MS = 1000;
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

/** iOS reports on-device support for the device's own locale only, so no other may be used. */
function getRecognitionLocale(): string {
  return Platform.OS === 'ios' ? Intl.DateTimeFormat().resolvedOptions().locale : 'en-US';
}

/** Resolves at the aborted session's `end` event, which would otherwise end the next session. */
function abortSession(): Promise<void> {
  return new Promise((resolve) => {
    const finishAbort = (): void => {
      clearTimeout(timeoutId);
      subscription.remove();
      resolve();
    };
    const timeoutId = setTimeout(finishAbort, ABORT_TIMEOUT_MS);
    const subscription = recognizer.addListener('end', finishAbort);
    recognizer.abort();
  });
}

/** iOS keeps the recording category, which plays quietly. A call sets another mode and keeps it. */
function restorePlaybackCategory(): void {
  const { category, mode } = recognizer.getAudioSessionCategoryAndOptionsIOS();
  if (category === 'playAndRecord' && mode === 'default') {
    recognizer.setCategoryIOS({ category: 'playback', categoryOptions: [], mode: 'default' });
  }
}

export class NativeSpeechRecognition implements SpeechRecognition {
  private pendingAbort: Promise<unknown> = Promise.resolve();
  private subscriptions: { remove(): void }[] = [];
  private pauseTimeoutId?: ReturnType<typeof setTimeout>;

  constructor() {
    // On iOS an abort can overtake the start before it, which would leave the microphone open.
    recognizer.addListener('start', () => {
      if (this.subscriptions.length === 0) recognizer.abort();
    });
  }

  async getVoiceMode(): Promise<VoiceMode> {
    // Below Android 13, `requiresOnDeviceRecognition` is only a preference.
    const isOldAndroid = Platform.OS === 'android' && Platform.Version < 33;
    const locale = getRecognitionLocale();
    if (isOldAndroid || !locale.startsWith('en') || !recognizer.supportsOnDeviceRecognition()) {
      return 'unsupported';
    }
    const { installedLocales } = await recognizer.getSupportedLocales({});
    if (!installedLocales.includes(locale)) {
      return Platform.OS === 'android' ? 'language_missing' : 'unsupported';
    }
    const { granted } = await recognizer.getMicrophonePermissionsAsync();
    return granted ? 'wake_phrase' : 'permission_denied';
  }

  async downloadLanguage(): Promise<void> {
    await recognizer.androidTriggerOfflineModelDownload({ locale: getRecognitionLocale() });
  }

  startListening(request: RecognitionRequest): () => void {
    let isStopped = false;
    void this.pendingAbort.then(() => {
      if (!isStopped) this.openSession(request);
    });
    return () => {
      isStopped = true;
      this.closeSession();
      // The category cannot be set during an audio interruption, and the next stop tries again.
      this.pendingAbort = this.pendingAbort.then(restorePlaybackCategory).catch(() => undefined);
    };
  }

  private openSession(request: RecognitionRequest): void {
    const finishSession = (hasFailed: boolean): void => {
      this.closeSession();
      request.onEnd(hasFailed);
    };
    this.subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        const transcript = results[0]?.transcript.trim();
        if (!transcript) return;
        clearTimeout(this.pauseTimeoutId);
        if (isFinal) return request.onTranscript(transcript);
        this.pauseTimeoutId = setTimeout(() => {
          request.onTranscript(transcript);
          if (this.subscriptions.length > 0) finishSession(false);
        }, UTTERANCE_PAUSE_MS);
        request.onPartialTranscript(transcript);
      }),
      // iOS sends no `end` after some errors, so an error ends the session itself.
      recognizer.addListener('error', ({ error }) =>
        finishSession(!SILENCE_ERRORS.includes(error)),
      ),
      recognizer.addListener('end', () => finishSession(false)),
    ];
    recognizer.start({
      lang: getRecognitionLocale(),
      requiresOnDeviceRecognition: true,
      continuous: request.isContinuous,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: request.expectedPhrases,
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'mixWithOthers'],
        mode: 'default',
      },
    });
  }

  private closeSession(): void {
    if (this.subscriptions.length === 0) return;
    clearTimeout(this.pauseTimeoutId);
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    this.pendingAbort = abortSession();
  }
}
