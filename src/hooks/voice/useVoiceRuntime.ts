import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { listFamilyAnswersOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { classifyUtterance, precompileIntentRules } from '@/domain/voice/classifyUtterance';
import { extractWakeCommand, mentionsWakeName } from '@/domain/voice/wakePhrase';
import { activeScreenAtom } from '@/stores/activeScreen';
import { chooseScreenAtom, recordTouchAtom } from '@/stores/activity';
import {
  endConversationAtom,
  isCompanionOpenAtom,
  listenForCommandAtom,
  startTurnAtom,
  updateConversationAtom,
} from '@/stores/conversation';
import { familyAnswersAtom } from '@/stores/dialogContext';
import { isMusicPlayingAtom } from '@/stores/music';
import { pairedTabletIdAtom } from '@/stores/session';
import {
  isAnswerWindowOpenAtom,
  isCommandWindowOpenAtom,
  isVoiceInputAllowedAtom,
  voiceAnswerHandlersAtom,
  type VoiceAnswerHandler,
} from '@/stores/voice';

import { useSyncedQuery } from '../useSyncedQuery';
import { useConversation } from './useConversation';
import { useMicrophone, type TranscriptListeners } from './useMicrophone';

/** Speech without the wake phrase is discarded, unless the tablet is waiting for an answer. */
function useTranscriptListeners(): TranscriptListeners {
  const store = useStore();
  const { submitUtterance } = useConversation();
  const getAnswerHandler = (): VoiceAnswerHandler | undefined =>
    store.get(voiceAnswerHandlersAtom).at(-1);

  function showListening(transcript: string): void {
    store.set(chooseScreenAtom, 'companion');
    store.set(listenForCommandAtom);
    store.set(updateConversationAtom, { transcript });
  }

  return {
    onPartialTranscript(transcript) {
      if (getAnswerHandler() || store.get(isMusicPlayingAtom)) return;
      const command = extractWakeCommand(transcript);
      if (command !== null || store.get(isCommandWindowOpenAtom)) {
        showListening(command ?? transcript);
      }
    },
    onTranscript(transcript) {
      const command = extractWakeCommand(transcript);
      const utterance = command ?? transcript;
      const handleAnswer = getAnswerHandler();
      const isAddressed = command !== null || store.get(isCommandWindowOpenAtom);
      if (!isAddressed && !handleAnswer && !mentionsWakeName(transcript)) return;
      // Distress may also precede the name, as in "I fell, hey Sunny".
      const distress = [utterance, transcript].find(
        (text) => classifyUtterance(text) === 'request_help',
      );
      if (distress) return void submitUtterance(distress);
      if (command !== null) store.set(recordTouchAtom);
      if (command === '') return showListening('');

      const isPrompted = store.get(isAnswerWindowOpenAtom);
      if (handleAnswer?.(utterance, isPrompted)) return;
      if (isAddressed) void submitUtterance(utterance);
    },
  };
}

/** Sunny falls silent when anything covers its screen, and forgets the conversation when it closes. */
function useConversationLifecycle(): void {
  const store = useStore();

  useEffect(() => {
    let previousScreen = store.get(activeScreenAtom);
    const unsubscribeFromScreen = store.sub(activeScreenAtom, () => {
      const screen = store.get(activeScreenAtom);
      const wasCovered = previousScreen === 'companion' && store.get(isCompanionOpenAtom);
      previousScreen = screen;
      if (wasCovered) store.set(startTurnAtom);
    });
    const unsubscribeFromOpenState = store.sub(isCompanionOpenAtom, () => {
      if (!store.get(isCompanionOpenAtom)) store.set(endConversationAtom);
    });
    return () => {
      unsubscribeFromScreen();
      unsubscribeFromOpenState();
    };
  }, [store]);
}

function usePrecompiledRules(): void {
  const isVoiceInputAllowed = useAtomValue(isVoiceInputAllowedAtom);

  useEffect(() => {
    if (isVoiceInputAllowed) precompileIntentRules();
  }, [isVoiceInputAllowed]);
}

export function useVoiceRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  useSyncedQuery(listFamilyAnswersOptions({ path: { tablet_id: tabletId } }), familyAnswersAtom);
  useMicrophone(useTranscriptListeners());
  useConversationLifecycle();
  usePrecompiledRules();
}
