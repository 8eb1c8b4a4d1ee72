import { useAtomValue, useSetAtom } from 'jotai';
import { useRef, useState } from 'react';

import {
  QUESTION_PROMPTS,
  type CheckInAnswers,
  type CheckInQuestion,
} from '@/domain/checkIn/questions';
import { recordAnswer, type CheckInProgress } from '@/domain/checkIn/session';
import { parseSpokenAnswer } from '@/domain/checkIn/spokenAnswers';
import { canSnooze, type Occurrence } from '@/domain/reminders/occurrences';
import { MINUTE_MS } from '@/domain/time';
import { checkInSessionsAtom } from '@/stores/checkIn';
import { nowAtom } from '@/stores/clock';
import { dueCheckInAtom } from '@/stores/reminderAtoms';
import { recipientNameAtom } from '@/stores/tablet';
import { isAnswerWindowOpenAtom } from '@/stores/voice';

import { useOccurrenceActions } from '../reminders/useOccurrenceActions';
import { useAnnouncement, useAnnouncer } from '../useAnnouncer';
import { useGetCurrentTime } from '../useClock';
import { useVoiceAnswer } from '../voice/useVoiceAnswer';

const REPEAT_INTERVAL_MS = 3 * MINUTE_MS;

interface CheckInQuestionControls {
  saveAnswer(answer: CheckInAnswers): Promise<void>;
  /** Present only before the first answer, and while a snooze is left. */
  snoozeCheckIn?: () => Promise<void>;
  /** Whether a spoken answer would count now. */
  isVoiceAvailable: boolean;
}

/** Asks one question aloud and stores its answer. Mount it afresh for each question. */
export function useCheckInQuestion(
  progress: CheckInProgress,
  question: CheckInQuestion,
): CheckInQuestionControls {
  const updateSessions = useSetAtom(checkInSessionsAtom);
  const getCurrentTime = useGetCurrentTime();
  const { completeOccurrence, snoozeOccurrence } = useOccurrenceActions();
  const { announce } = useAnnouncer();
  const recipientName = useAtomValue(recipientNameAtom);
  const dueCheckIn = useAtomValue(dueCheckInAtom);
  const unstartedOccurrence = progress.startedAt === undefined ? dueCheckIn : null;
  const isAnsweredRef = useRef(false);

  const now = useAtomValue(nowAtom);
  const [shownAt] = useState(now);
  const repeatIndex = Math.trunc((now - shownAt) / REPEAT_INTERVAL_MS);
  const greeting = unstartedOccurrence
    ? unstartedOccurrence.speakText || `${recipientName}, it's time for your check-in.`
    : '';
  useAnnouncement(
    {
      text: `${greeting} ${QUESTION_PROMPTS[question]}`.trim(),
      hasChime: unstartedOccurrence !== null || repeatIndex > 0,
    },
    repeatIndex,
  );

  async function saveAnswer(answer: CheckInAnswers): Promise<void> {
    // A second tap can land before the write replaces this question.
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    await updateSessions((sessions) => recordAnswer(sessions, progress, answer, getCurrentTime()));
    // One answer completes the reminder, so that a partial check-in never reads as missed.
    if (unstartedOccurrence) await completeOccurrence(unstartedOccurrence);
  }

  const isAnswerWindowOpen = useAtomValue(isAnswerWindowOpenAtom);
  const isHandsFree = useVoiceAnswer((transcript, isPrompted) => {
    const answer = isPrompted ? parseSpokenAnswer(question, transcript) : undefined;
    if (answer) void saveAnswer(answer);
    return answer !== undefined;
  });

  async function snoozeAndAnnounce(occurrence: Occurrence): Promise<void> {
    await snoozeOccurrence(occurrence);
    void announce({ text: "I'll ask you again in ten minutes." });
  }

  const snoozeCheckIn =
    unstartedOccurrence && canSnooze(unstartedOccurrence)
      ? () => snoozeAndAnnounce(unstartedOccurrence)
      : undefined;

  return { saveAnswer, snoozeCheckIn, isVoiceAvailable: isHandsFree && isAnswerWindowOpen };
}
