import { useStore } from 'jotai';

import { voiceAnswerHandlersAtom } from '@/stores/voice';

import { useMicrophone } from './useMicrophone';

export function useVoiceRuntime(): void {
  const store = useStore();
  useMicrophone({
    onPartialTranscript: () => undefined,
    onTranscript: (transcript) => store.get(voiceAnswerHandlersAtom).at(-1)?.(transcript),
  });
}
