import { atom } from 'jotai';
import { z } from 'zod';

import {
  CONTENT_SETS,
  drawUnusedIndex,
  type ContentSetName,
} from '@/domain/voice/companionContent';
import { presentItem } from '@/domain/voice/dialog/activityReplies';
import { buildBundledReply, buildModelReply } from '@/domain/voice/dialog/chatReplies';
import { isOfferedAnswer } from '@/domain/voice/dialog/phrases';
import type { Reply } from '@/domain/voice/dialog/types';
import type { ChatTurn } from '@/services/voice/types';

import { isOfflineAtom } from './connection';
import { conversationAtom, updateConversationAtom } from './conversation';
import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';
import { pairedTabletIdAtom } from './session';

/** The server's limits. An odd count keeps the recipient's turn first, as some models require. */
const MAX_CHAT_TURN_COUNT = 11;
const MAX_CHAT_TURN_LENGTH = 1000;

const usedIndexesAtom = createPersistedAtom(
  'usedCompanionItems',
  z.record(z.string(), z.array(z.number())),
  {},
);

export const drawItemAtom = atom(
  null,
  async (get, set, setName: ContentSetName): Promise<Reply> => {
    const { index, usedIndexes } = drawUnusedIndex(
      CONTENT_SETS[setName].length,
      get(usedIndexesAtom)[setName] ?? [],
      Math.random(),
    );
    await set(usedIndexesAtom, (indexesBySet) => ({ ...indexesBySet, [setName]: usedIndexes }));
    return presentItem(setName, index);
  },
);

/** Asks the model, and falls back to the bundled conversation. */
export const requestChatReplyAtom = atom(
  null,
  async (get, set, utterance: string): Promise<Reply> => {
    const { chatTurns, reply, turn } = get(conversationAtom);
    const suggestedReplies = reply.question?.kind === 'chat' ? reply.question.replies : [];
    // The model did not ask a bundled question, so it needs that to make sense of the answer.
    const content =
      suggestedReplies.length > 0 ? `(You asked: ${reply.text}) ${utterance}` : utterance;
    const userTurn: ChatTurn = { role: 'user', content: content.slice(0, MAX_CHAT_TURN_LENGTH) };
    const turns = [...chatTurns, userTurn].slice(-MAX_CHAT_TURN_COUNT);
    const text = get(isOfflineAtom)
      ? null
      : await get(servicesAtom).companion.generateReply(get(pairedTabletIdAtom), turns);
    if (text === null)
      return buildBundledReply(utterance, isOfferedAnswer(utterance, reply.question));
    if (get(conversationAtom).turn === turn) {
      set(updateConversationAtom, { chatTurns: [...turns, { role: 'assistant', content: text }] });
    }
    return buildModelReply(text);
  },
);
