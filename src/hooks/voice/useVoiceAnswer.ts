import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { isHandsFreeAtom, voiceAnswerHandlersAtom, type VoiceAnswerHandler } from '@/stores/voice';

/**
 * While the caller is mounted, passes it what the tablet hears, with no wake phrase needed.
 * Distress never reaches `onTranscript`. Returns whether the recipient can answer by voice.
 */
export function useVoiceAnswer(onTranscript: VoiceAnswerHandler): boolean {
  const setHandlers = useSetAtom(voiceAnswerHandlersAtom);
  const handleTranscript = useEffectEvent(onTranscript);

  useEffect(() => {
    const handler: VoiceAnswerHandler = (...args) => handleTranscript(...args);
    setHandlers((handlers) => [...handlers, handler]);
    return () => setHandlers((handlers) => handlers.filter((other) => other !== handler));
  }, [setHandlers]);

  return useAtomValue(isHandsFreeAtom);
}
