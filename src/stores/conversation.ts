import { atom } from 'jotai';
import { atomWithReset, RESET } from 'jotai/utils';

import type { SunnyState } from '@/components/tablet/SunnyShapes';
import { selectOpenScreen } from '@/domain/tablet/selectActiveScreen';
import { MINUTE_MS } from '@/domain/time';
import type { Reply } from '@/domain/voice/dialog/types';
import type { ChatTurn } from '@/services/voice/types';

import { idleStateAtom, timeSinceTouchAtom } from './activity';
import { announceAtom, stopAnnouncementAtom, type Announcement } from './announcer';
import { isCommandWindowOpenAtom, setCommandWindowOpenAtom, microphoneModeAtom } from './voice';

/** After this long without a touch or the wake phrase, a television could be doing the talking. */
const MAX_HANDS_FREE_DURATION_MS = 5 * MINUTE_MS;

/** One utterance and its reply. Its identity tells a late result that it was superseded. */
export type Turn = Announcement;

interface Conversation {
  view: 'face' | 'typing' | 'painting';
  /** Null until Sunny is first addressed. */
  turn: Turn | null;
  status: 'waiting' | 'thinking' | 'speaking';
  reply: Reply;
  /** What the recipient is saying, or has just said. */
  transcript: string;
  typedText: string;
  /** Held in memory only, and forgotten when the screen closes. */
  chatTurns: ChatTurn[];
}

export const conversationAtom = atomWithReset<Conversation>({
  view: 'face',
  turn: null,
  status: 'waiting',
  reply: {},
  transcript: '',
  typedText: '',
  chatTurns: [],
});

export const updateConversationAtom = atom(null, (get, set, change: Partial<Conversation>) =>
  set(conversationAtom, { ...get(conversationAtom), ...change }),
);

/** Stays true while a reminder or call covers Sunny's screen. */
export const isCompanionOpenAtom = atom(
  (get) => selectOpenScreen(get(idleStateAtom)) === 'companion',
);

export const sunnyStateAtom = atom((get): SunnyState => {
  const { status } = get(conversationAtom);
  if (status !== 'waiting') return status;
  return get(isCommandWindowOpenAtom) && get(microphoneModeAtom) !== 'closed'
    ? 'listening'
    : 'idle';
});

/** Stops Sunny's speech and listening, abandons a reply that is on its way, and applies `change`. */
export const startTurnAtom = atom(null, (get, set, change: Partial<Conversation> = {}): Turn => {
  const previousTurn = get(conversationAtom).turn;
  const turn = {};
  if (previousTurn) set(stopAnnouncementAtom, previousTurn);
  set(setCommandWindowOpenAtom, false);
  set(updateConversationAtom, { turn, status: 'waiting', transcript: '', ...change });
  return turn;
});

export const endConversationAtom = atom(null, (_get, set) => {
  set(startTurnAtom);
  set(conversationAtom, RESET);
});

export const listenForCommandAtom = atom(null, (_get, set) => {
  set(startTurnAtom, { view: 'face' });
  set(setCommandWindowOpenAtom, true);
});

/** Shows and speaks `reply`, then listens if it invites an answer. */
export const speakReplyAtom = atom(null, async (get, set, reply: Reply) => {
  const turn: Turn = { text: reply.text };
  set(startTurnAtom, { turn, status: 'speaking', reply });
  const isComplete = await set(announceAtom, turn);
  if (get(conversationAtom).turn !== turn) return;
  set(updateConversationAtom, { status: 'waiting' });
  const isAnswerExpected = reply.question !== undefined || reply.suggestions !== undefined;
  const isAttended = get(timeSinceTouchAtom) < MAX_HANDS_FREE_DURATION_MS;
  if (isComplete && isAnswerExpected && isAttended) set(setCommandWindowOpenAtom, true);
});
