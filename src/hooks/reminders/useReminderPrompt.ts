import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { canSnooze, type Occurrence } from '@/domain/reminders/occurrences';
import { parseSpokenAnswer } from '@/domain/reminders/spokenAnswer';
import { MINUTE_MS } from '@/domain/time';
import { nowAtom } from '@/stores/clock';
import { recipientNameAtom } from '@/stores/tablet';

import { useAnnouncement, useAnnouncer } from '../useAnnouncer';
import { useVoiceAnswer } from '../voice/useVoiceAnswer';
import { useOccurrenceActions } from './useOccurrenceActions';

const REPEAT_INTERVAL_MS = 3 * MINUTE_MS;

interface ReminderPromptControls {
  answerDone(): Promise<void>;
  answerLater(): Promise<void>;
  isVoiceAvailable: boolean;
}

/** Announces `occurrence` until it is answered. Only the first of a queue opens with a chime. */
export function useReminderPrompt(
  occurrence: Occurrence,
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
): ReminderPromptControls {
  const { completeOccurrence, snoozeOccurrence } = useOccurrenceActions();
  const { announce } = useAnnouncer();
  const recipientName = useAtomValue(recipientNameAtom);
  const now = useAtomValue(nowAtom);
  const [opening] = useState({ shownAt: now, hasChime: isFirst });
  const repeatIndex = Math.trunc((now - opening.shownAt) / REPEAT_INTERVAL_MS);

  const text = `${recipientName}, here is your reminder: ${occurrence.title}. ${occurrence.speakText}`;
  useAnnouncement(
    { text: text.trim(), hasChime: opening.hasChime || repeatIndex > 0 },
    repeatIndex,
  );

  async function answerDone(): Promise<void> {
    await completeOccurrence(occurrence);
    if (isLast) void announce({ text: 'Thank you.' });
  }

  async function answerLater(): Promise<void> {
    await snoozeOccurrence(occurrence);
    if (isLast) void announce({ text: "I'll remind you again in ten minutes." });
  }

  const isVoiceAvailable = useVoiceAnswer((transcript, isPrompted) => {
    const answer = parseSpokenAnswer(transcript);
    if (answer === null || (answer === 'later' && !canSnooze(occurrence))) return false;
    if (answer === 'later') void answerLater();
    else if (isPrompted || occurrence.kind !== 'medication') void answerDone();
    // A television can say "done" once, but does not repeat it on request.
    else void announce({ text: `${recipientName}, if you have taken it, please say done again.` });
    return true;
  });

  return { answerDone, answerLater, isVoiceAvailable };
}
