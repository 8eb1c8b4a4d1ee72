import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { WAKE_PHRASE } from '@/domain/voice/wakePhrase';
import { useServices } from '@/hooks/useServices';
import {
  isHandsFreeAtom,
  recognitionFailureCountAtom,
  refreshVoiceModeAtom,
  shouldOpenMicrophoneAtom,
} from '@/stores/voice';

const RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 8 * SECOND_MS;
const VOICE_MODE_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

export interface TranscriptListeners {
  onPartialTranscript(transcript: string): void;
  onTranscript(transcript: string): void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Checks the device again at intervals, which also gives continuous listening another try. */
function useVoiceModeCheck(isInForeground: boolean): void {
  const refreshVoiceMode = useSetAtom(refreshVoiceModeAtom);
  const setFailureCount = useSetAtom(recognitionFailureCountAtom);

  useEffect(() => {
    if (!isInForeground) return;
    const checkVoiceMode = (): void => {
      setFailureCount(0);
      void refreshVoiceMode();
    };
    checkVoiceMode();
    const intervalId = setInterval(checkVoiceMode, VOICE_MODE_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isInForeground, refreshVoiceMode, setFailureCount]);
}

/** Keeps recognition running exactly while the microphone may be open. */
export function useMicrophone(listeners: TranscriptListeners): void {
  const { speechRecognition, clock } = useServices();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const shouldListen = useAtomValue(shouldOpenMicrophoneAtom) && isInForeground;
  const isContinuous = useAtomValue(isHandsFreeAtom);
  const setFailureCount = useSetAtom(recognitionFailureCountAtom);
  const handlePartialTranscript = useEffectEvent(listeners.onPartialTranscript);
  const handleTranscript = useEffectEvent(listeners.onTranscript);
  useVoiceModeCheck(isInForeground);

  useEffect(() => {
    if (!shouldListen) return;
    let stopListening: () => void;
    let restartTimeoutId: ReturnType<typeof setTimeout> | undefined;

    const startSession = (previousDelayMs: number): void => {
      const startedAt = clock.getTime();
      stopListening = speechRecognition.startListening({
        isContinuous,
        expectedPhrases: [WAKE_PHRASE],
        onPartialTranscript: (transcript) => handlePartialTranscript(transcript),
        onTranscript: (transcript) => handleTranscript(transcript),
        onEnd(hasFailed) {
          const wasBrief = clock.getTime() - startedAt < SECOND_MS;
          const backoffMs = hasFailed || wasBrief ? previousDelayMs * 2 : 0;
          const delayMs = Math.min(Math.max(backoffMs, RESTART_DELAY_MS), MAX_RESTART_DELAY_MS);
          restartTimeoutId = setTimeout(() => startSession(delayMs), delayMs);
          if (isContinuous) setFailureCount((count) => (hasFailed ? count + 1 : 0));
        },
      });
    };

    startSession(0);
    return () => {
      clearTimeout(restartTimeoutId);
      stopListening();
    };
  }, [shouldListen, isContinuous, speechRecognition, clock, setFailureCount]);
}
