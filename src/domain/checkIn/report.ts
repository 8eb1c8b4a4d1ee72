import type { CheckInUpdate } from '@/apis/generated/types.gen';

import type { CheckInSession } from './session';

export function buildCheckInReport(session: CheckInSession): CheckInUpdate {
  const { medication, ...otherAnswers } = session.answers;
  return {
    meds_taken: medication,
    ...otherAnswers,
    unsure_questions: session.questions.filter((question) => session.answers[question] === null),
    started_at: new Date(session.startedAt).toISOString(),
    answered_at: new Date(session.answeredAt).toISOString(),
  };
}
