import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time';
import {
  type CheckInAnswers,
  type CheckInQuestion,
  checkInAnswersSchema,
  checkInQuestionSchema,
} from './questions';

const ANSWER_TIMEOUT_MS = 5 * MINUTE_MS;
const THANKS_DURATION_MS = 5 * SECOND_MS;

/** One pass through a check-in's questions, from its first answer. */
export const checkInSessionSchema = z.object({
  date: z.string(),
  questions: z.array(checkInQuestionSchema),
  answers: checkInAnswersSchema,
  startedAt: z.number(),
  answeredAt: z.number(),
  isReported: z.boolean(),
});

export type CheckInSession = z.infer<typeof checkInSessionSchema>;
export type CheckInProgress = Pick<CheckInSession, 'date' | 'questions' | 'answers'> & {
  startedAt?: number;
};

/** Returns the first unanswered question, or undefined when the check-in is complete. */
export function selectCurrentQuestion(progress: CheckInProgress): CheckInQuestion | undefined {
  return progress.questions.find((question) => progress.answers[question] === undefined);
}

/** Returns the session that is on screen: still being answered, or showing its thanks. */
export function selectActiveSession(
  sessions: CheckInSession[],
  now: number,
): CheckInSession | undefined {
  const session = sessions.at(-1);
  if (!session) return undefined;
  const durationMs = selectCurrentQuestion(session) ? ANSWER_TIMEOUT_MS : THANKS_DURATION_MS;
  // The absolute value keeps a clock that was set back from holding the screen.
  return Math.abs(now - session.answeredAt) < durationMs ? session : undefined;
}

/** Adds `answer` to `progress`. Earlier sessions are kept only until they are reported. */
export function recordAnswer(
  sessions: CheckInSession[],
  progress: CheckInProgress,
  answer: CheckInAnswers,
  now: number,
): CheckInSession[] {
  const { date, questions, startedAt = now } = progress;
  const answers = { ...progress.answers, ...answer };
  return [
    ...sessions.filter((session) => !session.isReported && session.startedAt !== startedAt),
    { date, questions, answers, startedAt, answeredAt: now, isReported: false },
  ];
}

/** Marks `reported` as stored by the server, unless it has gained an answer since it was sent. */
export function markSessionReported(
  sessions: CheckInSession[],
  reported: CheckInSession,
): CheckInSession[] {
  return sessions.map((session) =>
    session.startedAt === reported.startedAt && session.answeredAt === reported.answeredAt
      ? { ...session, isReported: true }
      : session,
  );
}
