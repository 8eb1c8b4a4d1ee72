import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactElement } from 'react';

import { conversationAtom, speakReplyAtom } from '@/stores/conversation';
import { recipientNameAtom } from '@/stores/tablet';

import { ConversationView } from './ConversationView';
import { PaintingView } from './painting/PaintingView';
import { TypingView } from './TypingView';

const VIEWS = { face: ConversationView, typing: TypingView, painting: PaintingView };

export function CompanionScreen(): ReactElement {
  const store = useStore();
  const CurrentView = VIEWS[useAtomValue(conversationAtom).view];

  useEffect(() => {
    const wasOpenedByTap = store.get(conversationAtom).turn === null;
    if (!wasOpenedByTap) return;
    const text = `Hello, ${store.get(recipientNameAtom)}. What would you like to do?`;
    void store.set(speakReplyAtom, { text, suggestions: [] });
  }, [store]);

  return <CurrentView />;
}
