import { useSetAtom, useStore } from 'jotai';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import { WAKE_PHRASE } from '@/domain/voice/wakePhrase';
import { useServices } from '@/hooks/useServices';
import { listenWithRestarts } from '@/services/voice/listenWithRestarts';
import {
  microphoneModeAtom,
  recognitionFailureCountAtom,
  refreshVoiceModeAtom,
} from '@/stores/voice';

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
  const store = useStore();
  const services = useServices();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const handlePartialTranscript = useEffectEvent(listeners.onPartialTranscript);
  const handleTranscript = useEffectEvent(listeners.onTranscript);
  useVoiceModeCheck(isInForeground);

  useEffect(() => {
    if (!isInForeground) return;
    let stopListening: (() => void) | undefined;

    const applyMicrophoneMode = (): void => {
      const mode = store.get(microphoneModeAtom);
      const isContinuous = mode === 'continuous';
      stopListening?.();
      stopListening = undefined;
      if (mode === 'closed') return;
      stopListening = listenWithRestarts(services, {
        isContinuous,
        expectedPhrases: [WAKE_PHRASE],
        onPartialTranscript: (transcript) => handlePartialTranscript(transcript),
        onTranscript: (transcript) => handleTranscript(transcript),
        onEnd(hasFailed) {
          if (!isContinuous) return;
          store.set(recognitionFailureCountAtom, (count) => (hasFailed ? count + 1 : 0));
        },
      });
    };

    applyMicrophoneMode();
    // A subscription runs in the same tick as the change. A render could come after speech began.
    const unsubscribe = store.sub(microphoneModeAtom, applyMicrophoneMode);
    return () => {
      unsubscribe();
      stopListening?.();
    };
  }, [isInForeground, services, store]);
}
