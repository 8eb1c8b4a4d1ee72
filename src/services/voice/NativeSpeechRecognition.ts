import { Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import type { VoiceMode } from '@/domain/voice/voiceMode';

import type { RecognitionRequest, SpeechRecognition } from './types';

/** Before iOS 18 a continuous session has no final results, so a pause ends the utterance. */
export const UTTERANCE_PAUSE_MS = 2000;
const ABORT_TIMEOUT_MS = 1000;
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];
const RECORDER_FILE_PATTERN = /^temp_.+\.pcm$/;

/**
 * iOS reports on-device support for the device's own language only, so no other may be used.
 * `Intl` cannot tell it: iOS resolves the locale of an English-only app to English on any device.
 */
function getRecognitionLocale(): string {
  if (Platform.OS !== 'ios') return 'en-US';
  const preferredLanguages: string[] | undefined = Settings.get('AppleLanguages');
  return preferredLanguages?.[0] ?? '';
}

/** Where this is false, the library ignores `requiresOnDeviceRecognition` and may use a server. */
function canRecognizeOnDevice(): boolean {
  if (Platform.OS === 'android' && Platform.Version < 33) return false;
  return getRecognitionLocale().startsWith('en') && recognizer.supportsOnDeviceRecognition();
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
    recognizer.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'default',
    });
  }
}

/** On Android each continuous session leaves an empty file in the cache, thousands a week. */
function deleteRecorderFiles(): void {
  if (Platform.OS !== 'android') return;
  for (const entry of Paths.cache.list()) {
    if (RECORDER_FILE_PATTERN.test(entry.name)) entry.delete();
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
    if (!canRecognizeOnDevice()) return 'unsupported';
    const { installedLocales } = await recognizer.getSupportedLocales({});
    if (!installedLocales.includes(getRecognitionLocale())) {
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
    // Support can end after `getVoiceMode`, as when Dictation is turned off.
    if (!canRecognizeOnDevice()) return request.onEnd(true);

    let partialTranscript: string | undefined;
    // A session can end without a final result, and what was heard until then still counts.
    const finishSession = (hasFailed: boolean): void => {
      if (partialTranscript && !hasFailed) request.onTranscript(partialTranscript);
      // The listener may have stopped the session, after which no callback runs.
      if (this.subscriptions.length === 0) return;
      this.closeSession();
      request.onEnd(hasFailed);
    };
    this.subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        const transcript = results[0]?.transcript.trim();
        if (!transcript) return;
        clearTimeout(this.pauseTimeoutId);
        partialTranscript = isFinal ? undefined : transcript;
        if (isFinal) return request.onTranscript(transcript);
        this.pauseTimeoutId = setTimeout(() => finishSession(false), UTTERANCE_PAUSE_MS);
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
    // A file that cannot be deleted now is deleted after the next session.
    this.pendingAbort = abortSession()
      .then(deleteRecorderFiles)
      .catch(() => undefined);
  }
}
