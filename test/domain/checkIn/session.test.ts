import {
  type CheckInProgress,
  markSessionReported,
  recordAnswer,
  selectActiveSession,
  selectCurrentQuestion,
} from '@/domain/checkIn/session';
import { MINUTE_MS } from '@/domain/time';

const UNANSWERED: CheckInProgress = {
  date: '2027-01-11',
  questions: ['mood', 'pain'],
  answers: {},
};
const PARTIAL = {
  ...UNANSWERED,
  answers: { mood: 4 },
  startedAt: 0,
  answeredAt: 0,
  isReported: false,
};

describe('check-in session', () => {
  it('moves past a question answered "Not sure"', () => {
    expect(selectCurrentQuestion({ ...UNANSWERED, answers: { mood: null } })).toBe('pain');
  });

  it('adds an answer to the running session', () => {
    expect(recordAnswer([PARTIAL], PARTIAL, { pain: 0 }, 900)).toEqual([
      { ...PARTIAL, answers: { mood: 4, pain: 0 }, answeredAt: 900 },
    ]);
  });

  it('closes after five minutes without an answer', () => {
    expect(selectActiveSession([PARTIAL], 5 * MINUTE_MS)).toBeUndefined();
  });

  it('closes five seconds after the last question', () => {
    const sessions = recordAnswer([PARTIAL], PARTIAL, { pain: 2 }, 1000);

    expect(selectActiveSession(sessions, 6000)).toBeUndefined();
  });

  it('keeps an unreported session when a second check-in starts', () => {
    expect(recordAnswer([PARTIAL], UNANSWERED, { mood: 1 }, 900)).toHaveLength(2);
  });

  it('drops a reported session when a second check-in starts', () => {
    const sessions = markSessionReported([PARTIAL], PARTIAL);

    expect(recordAnswer(sessions, UNANSWERED, { mood: 1 }, 900)).toHaveLength(1);
  });

  it('leaves an answer unreported when it was given while a report was in flight', () => {
    const sessions = recordAnswer([PARTIAL], PARTIAL, { pain: 8 }, 900);

    expect(markSessionReported(sessions, PARTIAL)).toMatchObject([{ isReported: false }]);
  });
});
