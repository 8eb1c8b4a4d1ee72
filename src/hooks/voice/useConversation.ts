import { useStore } from 'jotai';

import { replyToUtterance } from '@/domain/voice/dialog/replyToUtterance';
import type { Effect, Handoff, Reply } from '@/domain/voice/dialog/types';
import { chooseScreenAtom } from '@/stores/activity';
import { tickClockAtom } from '@/stores/clock';
import { drawItemAtom, requestChatReplyAtom } from '@/stores/companionActivities';
import { conversationAtom, speakReplyAtom, startTurnAtom } from '@/stores/conversation';
import { dialogContextAtom } from '@/stores/dialogContext';
import { isMusicPlayingAtom } from '@/stores/music';
import { playVideoMessagesAtom } from '@/stores/tabletMessages';
import { deleteTimersAtom, startTimerAtom } from '@/stores/timers';

import { useMusicControls } from '../music/useMusicControls';
import { useCreateVoiceReminder } from '../reminders/useCreateVoiceReminder';
import { useCallContact } from '../useCallContact';
import { useStartHelp } from '../useStartHelp';

interface ConversationControls {
  /** Handles something that the recipient said, typed or tapped. */
  submitUtterance(utterance: string): Promise<void>;
  startActivity(effect: Effect): Promise<void>;
}

function useHandoff(): (handoff: Handoff) => void {
  const store = useStore();
  const startHelp = useStartHelp();
  const callContact = useCallContact();
  const { playMusic } = useMusicControls();

  return (handoff) => {
    store.set(chooseScreenAtom, handoff.target === 'photos' ? 'photos' : null);
    if (handoff.target === 'help') startHelp();
    if (handoff.target === 'call') callContact(handoff.contact);
    if (handoff.target === 'music') playMusic(handoff.query);
    if (handoff.target === 'video') store.set(playVideoMessagesAtom);
  };
}

export function useConversation(): ConversationControls {
  const store = useStore();
  const performHandoff = useHandoff();
  const createReminder = useCreateVoiceReminder();

  /** Carries out the effect of `reply`, and returns what to say afterwards. */
  async function applyEffect({ effect, ...reply }: Reply): Promise<Reply> {
    switch (effect?.type) {
      case 'set_timer':
        await store.set(startTimerAtom, effect);
        break;
      case 'cancel_timers':
        await store.set(deleteTimersAtom, effect.ids);
        break;
      case 'create_reminder':
        await createReminder(effect.draft);
        break;
      case 'chat':
        return applyEffect(await store.set(requestChatReplyAtom, effect.utterance));
      case 'present_item': {
        const item = await store.set(drawItemAtom, effect.setName);
        return { ...item, text: [effect.introduction, item.text].filter(Boolean).join(' ') };
      }
    }
    return reply;
  }

  async function deliverReply(reply: Reply, transcript: string): Promise<void> {
    if (reply.handoff) return performHandoff(reply.handoff);
    // A short answer only pauses the music, since opening Sunny's screen would end it.
    const needsScreen = reply.suggestions || reply.question || !reply.text;
    if (needsScreen || !store.get(isMusicPlayingAtom)) store.set(chooseScreenAtom, 'companion');
    if (reply.effect?.type === 'start_painting') {
      store.set(startTurnAtom, { view: 'painting', reply: {} });
      return;
    }
    const turn = store.set(startTurnAtom, { view: 'face', status: 'thinking', transcript });
    const spokenReply = await applyEffect(reply);
    if (store.get(conversationAtom).turn === turn) await store.set(speakReplyAtom, spokenReply);
  }

  return {
    submitUtterance(utterance) {
      store.set(tickClockAtom);
      const { question } = store.get(conversationAtom).reply;
      const reply = replyToUtterance(utterance, question, store.get(dialogContextAtom));
      return deliverReply(reply, utterance);
    },
    startActivity: (effect) => deliverReply({ effect }, ''),
  };
}
